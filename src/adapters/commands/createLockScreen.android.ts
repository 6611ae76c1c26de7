import { RemoteCommandsModule } from '../../../modules/remote-commands';

import type { LockScreen } from './LockScreen';

export function createLockScreen(): LockScreen {
  return {
    recordingIndicator: {
      showStatus: (status) => void RemoteCommandsModule.showStatus(status),
      hideStatus: () => void RemoteCommandsModule.hideStatus(),
    },
  };
}
