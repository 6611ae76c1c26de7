import { EventEmitter } from 'node:events';

import { flushPromises, startRecordingRuntime } from '../../../test/helpers/recordingHelpers';

import { createCommandServices } from './createCommandServices';

const mockNativeModule = Object.assign(new EventEmitter(), { sendReply: jest.fn() });

jest.mock('../../../modules/remote-commands', () => ({
  get RemoteCommandsModule() {
    return mockNativeModule;
  },
}));
jest.mock('./createLockScreen', () => ({ createLockScreen: () => ({}) }));

async function connectRecordingRuntime(): Promise<void> {
  const { remoteControl } = await startRecordingRuntime(45);
  const { remoteRequestSource } = createCommandServices();
  remoteRequestSource.setRequestHandler(remoteControl.handleRequest);
}

async function emitSaveRequest(sentAt: number): Promise<void> {
  mockNativeModule.emit('onRequest', { requestId: 'a', sentAt, command: 'save', trigger: 'voice' });
  await flushPromises();
}

afterEach(() => {
  mockNativeModule.removeAllListeners();
  mockNativeModule.sendReply.mockClear();
});

test('returns the result of a native request under its ID', async () => {
  await connectRecordingRuntime();

  // Swift's timestamp has a fraction.
  await emitSaveRequest(Date.now() + 0.25);

  expect(mockNativeModule.sendReply.mock.calls).toEqual([['a', true, 'Saved the last 30 seconds']]);
});

test('sends no reply to an ignored request', async () => {
  await connectRecordingRuntime();

  await emitSaveRequest(0);

  expect(mockNativeModule.sendReply).not.toHaveBeenCalled();
});
