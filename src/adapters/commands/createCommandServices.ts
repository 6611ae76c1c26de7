import { Platform } from 'react-native';

import { RemoteCommandsModule } from '../../../modules/remote-commands';
import type { CommandServices } from '../../commands/CommandServices';
import type { RemoteRequestHandler } from '../../commands/remote/RemoteRequest';

import { createLockScreen } from './createLockScreen';

export function createCommandServices(): CommandServices {
  const { recordingIndicator, addButtonListener } = createLockScreen();

  function setRequestHandler(handleRequest: RemoteRequestHandler): void {
    RemoteCommandsModule.addListener('onRequest', async (request) => {
      const reply = await handleRequest(request, request.trigger);
      if (!reply) return;
      await RemoteCommandsModule.sendReply(reply.requestId, reply.isSuccess, reply.message);
    });
    // The indicator itself shows the result of a button.
    addButtonListener?.((payload) => void handleRequest(payload, 'lockScreen'));
  }

  return {
    handsFreePlatform: Platform.OS === 'android' ? 'android' : 'ios',
    remoteRequestSource: { setRequestHandler },
    recordingIndicator,
  };
}
