import { useStore } from 'zustand';

import type { PreviewPlayer } from '../../editing/preview/PreviewPlayer';
import { TransportControls } from '../TransportControls';

type Props = { preview: PreviewPlayer; disabled?: boolean };

export function PreviewTransport({ preview, disabled }: Props) {
  const status = useStore(preview.store, (state) => state.status);
  return (
    <TransportControls
      isPlaying={status === 'playing'}
      isLoading={status === 'rendering'}
      disabled={disabled}
      onTogglePlayback={preview.togglePreview}
      onSkip={preview.skipPreview}
    />
  );
}
