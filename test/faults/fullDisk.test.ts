import { readBufferMetadata } from '../../src/recording/buffer/bufferRepository';
import { LOW_FREE_BYTES } from '../../src/storage/freeSpace';
import { addTestClip } from '../helpers/addTestClip';
import { createTestServices } from '../helpers/createTestServices';
import {
  flushPromises,
  getSession,
  listBufferPaths,
  startRecordingRuntime,
} from '../helpers/recordingHelpers';
import { startTestRuntime, type TestRuntime } from '../helpers/startTestRuntime';

import { createFaultyStorage } from './createFaultyStorage';

/** Relaunches without a free byte, so that every file and database write fails. */
async function relaunchOnFullDisk({ services: { storage } }: TestRuntime): Promise<TestRuntime> {
  await flushPromises();
  storage.fileStore.setFreeBytes(0);
  const services = await createTestServices(createFaultyStorage(storage).storage);
  const runtime = await startTestRuntime({ services });
  await flushPromises();
  return runtime;
}

test('the app starts with its buffer', async () => {
  const runtime = await relaunchOnFullDisk(await startRecordingRuntime(15));

  expect(runtime.recording.liveStore.getState().bufferedMs).toBe(15_000);
});

test('a transcription that a kill cut off is shown as failed', async () => {
  const killed = await startTestRuntime();
  const { id } = await addTestClip(killed, { transcriptStatus: 'pending' });

  const { transcription } = await relaunchOnFullDisk(killed);

  expect(transcription.store.getState().failureReasons[id]).toBe('insufficientStorage');
});

test('a pending save waits for Retry, with the lack of space as its reason', async () => {
  const killed = await startRecordingRuntime(15);
  killed.services.mediaEngine.pauseStage('encodeAudio');
  await killed.commands.requestSave('screen');

  const runtime = await relaunchOnFullDisk(killed);

  expect(getSession(runtime).failedSaves).toMatchObject([{ reason: 'insufficientStorage' }]);
});

test('a clip can be deleted', async () => {
  const previous = await startTestRuntime();
  const { id } = await addTestClip(previous);
  const { clips, services } = await relaunchOnFullDisk(previous);

  await clips.deleteClips([id]);

  expect([await clips.listClips(), services.fileStore.listAllPaths()]).toEqual([[], []]);
});

test('the next launch finishes a deletion whose rows could not be written', async () => {
  const previous = await startTestRuntime();
  const { id } = await addTestClip(previous);
  const { clips, services } = await relaunchOnFullDisk(previous);
  jest.spyOn(services.storage.connection, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(clips.deleteClips([id])).rejects.toThrow('SQLITE_FULL');

  const runtime = await startTestRuntime({
    services: await createTestServices(previous.services.storage),
  });

  expect(await runtime.clips.listClips()).toEqual([]);
});

test('the buffer can be discarded', async () => {
  const runtime = await relaunchOnFullDisk(await startRecordingRuntime(15));

  await runtime.commands.discardBuffer();

  expect([listBufferPaths(runtime), await readBufferMetadata(runtime.database)]).toEqual([
    [],
    null,
  ]);
});

test('a failed save of an earlier buffer can be discarded', async () => {
  const killed = await startRecordingRuntime(15);
  killed.services.mediaEngine.pauseStage('encodeAudio');
  await killed.commands.requestSave('screen');
  await killed.commands.discardBuffer();
  const runtime = await relaunchOnFullDisk(killed);

  const result = await runtime.commands.discardFailedSave(
    getSession(runtime).failedSaves[0].clipId,
  );

  expect([result.status, listBufferPaths(runtime)]).toEqual(['discarded', []]);
});

test('deleting a clip ends the low-storage warning', async () => {
  const runtime = await startTestRuntime();
  const { id, sizeBytes } = await addTestClip(runtime);
  runtime.services.fileStore.setFreeBytes(LOW_FREE_BYTES - sizeBytes);
  runtime.services.appLifecycle.setState('active');
  expect(getSession(runtime).isStorageLow).toBe(true);

  await runtime.clips.deleteClips([id]);

  expect(getSession(runtime).isStorageLow).toBe(false);
});

test('discarding a failed save ends the low-storage warning', async () => {
  const runtime = await startRecordingRuntime(15);
  const { commands, services } = runtime;
  jest.spyOn(services.mediaEngine, 'renderClip').mockRejectedValue(new Error('Encoder failure'));
  await commands.saveClip('screen');
  services.fileStore.setFreeBytes(LOW_FREE_BYTES - 1);
  await commands.discardBuffer();
  expect(getSession(runtime).isStorageLow).toBe(true);

  await commands.discardFailedSave(getSession(runtime).failedSaves[0].clipId);

  expect(getSession(runtime).isStorageLow).toBe(false);
});
