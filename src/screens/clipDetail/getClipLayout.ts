import type { ClipType } from '../../clips/Clip';
import { CONTENT_COLUMN, SCREEN_PADDING } from '../../theme/tokens';

import type { ClipTab } from './parseClipParameters';

/** Below this window height, in points at the default text size, the tabs need the toolbar's room. */
const COMPACT_HEIGHT = 700;
/** From this height on, in the same unit, the player can grow without crowding the tabs. */
const TALL_HEIGHT = 1000;
const VIDEO_ASPECT_RATIO = 16 / 9;

type LayoutInput = {
  windowWidth: number;
  windowHeight: number;
  fontScale: number;
  clipType: ClipType;
  tab: ClipTab;
  /** The notes have the focus and the keyboard is open. */
  isTypingNotes: boolean;
};

export type ClipLayout = {
  isTitleVisible: boolean;
  titleLineCount: number;
  /** 0 hides the picture. */
  videoHeight: number;
  /** 0 hides the waveform. */
  waveformHeight: number;
  isToolbarVisible: boolean;
};

/** Shrinks the fixed parts of the screen so that the selected tab keeps usable room. */
export function getClipLayout(input: LayoutInput): ClipLayout {
  const { windowWidth, windowHeight, fontScale, clipType, tab, isTypingNotes } = input;
  // The fixed parts are mostly not text, so they grow by about a quarter of the text scale.
  const scaledHeight = windowHeight / (1 + (fontScale - 1) / 4);
  const isCompact = scaledHeight < COMPACT_HEIGHT;
  const isTall = scaledHeight >= TALL_HEIGHT;
  const isVideoVisible =
    clipType === 'video' && !isTypingNotes && (!isCompact || tab === 'details');

  const columnWidth = Math.min(windowWidth, Number(CONTENT_COLUMN.maxWidth));
  const videoHeight = Math.min(
    (columnWidth - 2 * SCREEN_PADDING) / VIDEO_ASPECT_RATIO,
    windowHeight / (isTall ? 3 : 4),
  );

  function getWaveformHeight(): number {
    if (isTypingNotes) return isCompact ? 0 : 56;
    if (isVideoVisible) return 44;
    if (isTall) return 180;
    return isCompact ? 60 : 112;
  }

  return {
    isTitleVisible: !(isTypingNotes && isCompact),
    titleLineCount: isCompact || isTypingNotes || isVideoVisible ? 1 : 2,
    videoHeight: isVideoVisible ? videoHeight : 0,
    waveformHeight: getWaveformHeight(),
    isToolbarVisible: !isCompact && !isTypingNotes,
  };
}
