import { formatShortClipLength, formatTimer } from '../../i18n/formatDuration';
import { i18next } from '../../i18n/i18n';
import { BUFFER_CAPACITY_MS } from '../../recording/buffer/frames';
import type { RecorderSession } from '../../recording/RecorderSession';

import type { IndicatorStatus } from './RecordingIndicator';
import type { RemoteCommand } from './RemoteRequest';

/** Android shows at most three buttons. */
const BUTTON_COMMANDS: Record<RecorderSession['state'], RemoteCommand[]> = {
  idle: [],
  recording: ['save', 'marker', 'stop'],
  saving: ['save', 'marker', 'stop'],
  interrupted: ['save', 'start', 'stop'],
};

function getTitle({ state, interruptionReason }: RecorderSession): string {
  return interruptionReason && interruptionReason !== 'recovered'
    ? i18next.t(`handsFree:indicator.interruptions.${interruptionReason}`)
    : i18next.t(`handsFree:indicator.states.${state === 'idle' ? 'stopped' : 'recording'}`);
}

function getDetail(session: RecorderSession, lastResultText: string | null): string {
  if (session.pendingSaveCount > 0) return i18next.t('handsFree:indicator.saving');
  const hint = session.state === 'interrupted' ? 'pausedHint' : 'recordingHint';
  return lastResultText ?? i18next.t(`handsFree:indicator.${hint}`);
}

/** Returns null when the lock screen has nothing to show. */
export function getIndicatorStatus(
  session: RecorderSession,
  bufferedMs: number,
  lastResultText: string | null,
): IndicatorStatus | null {
  const { state, interruptionReason, pendingSaveCount, selectedClipSec } = session;
  if (interruptionReason === 'recovered' || (state === 'idle' && pendingSaveCount === 0)) {
    return null;
  }
  const isRecording = state === 'recording' || state === 'saving';
  const length = formatShortClipLength(selectedClipSec);
  return {
    title: getTitle(session),
    detail: getDetail(session, lastResultText),
    isRecording,
    timerStartMs: isRecording && bufferedMs < BUFFER_CAPACITY_MS ? Date.now() - bufferedMs : null,
    elapsedText: formatTimer(bufferedMs),
    buttons: BUTTON_COMMANDS[state].map((command) => ({
      command,
      label: i18next.t(`handsFree:indicator.buttons.${command}`, { length }),
    })),
  };
}
