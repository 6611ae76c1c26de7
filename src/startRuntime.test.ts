import { createFakeAudio } from '../dev/fakes/media/fakeMediaFiles';
import { addTestClip } from '../test/helpers/addTestClip';
import { createTestServices } from '../test/helpers/createTestServices';
import {
  flushPromises,
  relaunchRuntime,
  startRecordingRuntime,
} from '../test/helpers/recordingHelpers';
import { startTestRuntime } from '../test/helpers/startTestRuntime';

function throwDeviceError(): never {
  throw new Error('Injected device failure');
}

/** Returns the services of a launch that has a buffer and a clip to restore. */
async function createRelaunchServices() {
  const runtime = await startRecordingRuntime(15);
  await addTestClip(runtime);
  return createTestServices(runtime.services.storage);
}

test('a start that fails at any read leaves no listener for a retry to duplicate', async () => {
  const { storage } = await createRelaunchServices();
  let failedStartCount = 0;

  for (let hasFailed = true; hasFailed; failedStartCount++) {
    let remainingReadCount = failedStartCount;
    const getAllAsync: typeof storage.connection.getAllAsync = (sql, parameters) =>
      remainingReadCount-- === 0
        ? throwDeviceError()
        : storage.connection.getAllAsync(sql, parameters);
    const connection = { ...storage.connection, getAllAsync };
    const services = await createTestServices({ ...storage, connection });
    const subscriptions = [
      jest.spyOn(services.appLifecycle, 'addStateListener'),
      jest.spyOn(services.billing, 'addChangeListener'),
      jest.spyOn(services.networkMonitor, 'addChangeListener'),
    ];

    hasFailed = await startTestRuntime({ services }).then(
      () => false,
      () => true,
    );

    const listenerCount = subscriptions.flatMap((spy) => spy.mock.calls as unknown[]).length;
    expect({ failedStartCount, hasListeners: listenerCount > 0 }).toEqual({
      failedStartCount,
      hasListeners: !hasFailed,
    });
  }
  expect(failedStartCount).toBeGreaterThan(5);
});

test('starts when a temporary file cannot be deleted', async () => {
  const services = await createTestServices();
  services.fileStore.writeBytes('temporary/render.m4a', Uint8Array.of(1));
  jest.spyOn(services.fileStore, 'deletePath').mockImplementation(throwDeviceError);

  await expect(startTestRuntime({ services })).resolves.toBeDefined();
});

test('starts when a directory cannot be created', async () => {
  const services = await createTestServices();
  jest.spyOn(services.fileStore, 'createDirectory').mockImplementation(throwDeviceError);

  await expect(startTestRuntime({ services })).resolves.toBeDefined();
});

test('starts when a permission status cannot be read', async () => {
  const services = await createTestServices();
  jest
    .spyOn(services.permissionService, 'getStatus')
    .mockRejectedValueOnce(new Error('No service'));

  const { commands } = await startTestRuntime({ services });

  expect(await commands.startCapture('screen')).toEqual({ status: 'started' });
});

test('starts with onboarding when its flag cannot be read', async () => {
  const services = await createTestServices();
  jest.spyOn(services.flagStore, 'hasFlag').mockRejectedValue(new Error('SQLITE_FULL'));

  const { onboarding } = await startTestRuntime({ services });

  expect(onboarding.store.getState().isCompleted).toBe(false);
});

test('recovers an orphaned file without delaying the start', async () => {
  const services = await createTestServices();
  services.fileStore.writeBytes('clips/orphan.m4a', createFakeAudio({ durationMs: 1000 }));
  const pause = services.mediaEngine.pauseStage('decodeAudio');

  const { clips } = await startTestRuntime({ services });
  pause.releaseStage();
  await flushPromises();

  expect(await clips.listClips()).toMatchObject([{ filePath: 'clips/orphan.m4a' }]);
}, 5000);

test('excludes the buffer and temporary files from backups', async () => {
  const { audioSession, fileStore } = (await startTestRuntime()).services;

  expect(audioSession.backupExcludedUris.map(fileStore.getPath)).toEqual(['temporary', 'buffer']);
});

test('does not recover the file of a deleted clip', async () => {
  const runtime = await startTestRuntime();
  const { id } = await addTestClip(runtime);
  const { deletePath } = runtime.services.fileStore;
  jest
    .spyOn(runtime.services.fileStore, 'deletePath')
    .mockImplementation((path) =>
      path.startsWith('clips/') ? throwDeviceError() : deletePath(path),
    );
  await runtime.clips.deleteClips([id]);

  const { clips } = await relaunchRuntime(runtime);
  await flushPromises();

  expect(await clips.listClips()).toEqual([]);
});
