import { createFaultyStorage } from './createFaultyStorage';
import { addTestClip } from '../helpers/addTestClip';
import { createTestServices } from '../helpers/createTestServices';
import {
  flushPromises,
  getSession,
  listBufferPaths,
  startRecordingRuntime,
} from '../helpers/recordingHelpers';
import { startTestRuntime, type TestRuntime } from '../helpers/startTestRuntime';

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

test('the buffer can be discarded', async () => {
  const runtime = await relaunchOnFullDisk(await startRecordingRuntime(15));

  await runtime.commands.discardBuffer();

  expect(listBufferPaths(runtime)).toEqual([]);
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
