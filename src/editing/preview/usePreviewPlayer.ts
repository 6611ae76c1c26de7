import { useEffect, useState } from 'react';

import { useRuntime } from '../../RuntimeContext';

import { PreviewPlayer, type PreviewContent } from './PreviewPlayer';

/** A change of the identity of `content` discards what was rendered. Null disables the preview. */
export function usePreviewPlayer(content: PreviewContent | null, initialPositionMs = 0) {
  const runtime = useRuntime();
  const [player] = useState(() => {
    const newPlayer = new PreviewPlayer(runtime);
    newPlayer.seekPreview(initialPositionMs);
    return newPlayer;
  });
  useEffect(() => player.setContent(content), [player, content]);
  useEffect(() => () => player.setContent(null), [player]);
  return player;
}
