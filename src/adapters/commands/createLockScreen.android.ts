import type { LockScreen } from './LockScreen';
import { RemoteCommandsModule } from '../../../modules/remote-commands';

export function createLockScreen(): LockScreen {
  return {
    recordingIndicator: {
      showStatus: (status) => void RemoteCommandsModule.showStatus(status),
      hideStatus: () => void RemoteCommandsModule.hideStatus(),
    },
  };
}
