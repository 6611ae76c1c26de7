import { createDefaultRecipe } from '../../src/editing/EditRecipe';
import { exportCopy } from '../../src/editing/exportCopy';
import { addTestClip } from '../helpers/addTestClip';
import { startRecordingRuntime } from '../helpers/recordingHelpers';

async function startExportWhileRecording(
  pausedStage: 'decodeAudio' | 'processAudio' | 'composeVideo' | 'computePeaks',
) {
  const runtime = await startRecordingRuntime(30);
  const original = await addTestClip(runtime, { type: 'video', durationMs: 2000 });
  const pause = runtime.services.mediaEngine.pauseStage(pausedStage);
  const recipe = { ...createDefaultRecipe(original.durationMs), volume: 2 };
  const pendingCopy = exportCopy(runtime, original.id, recipe);
  await pause.waitUntilCalled();
  return { runtime, pause, pendingCopy };
}

test.each(['decodeAudio', 'processAudio', 'composeVideo', 'computePeaks'] as const)(
  'Save Clip commits while an export is blocked in %s',
  async (stage) => {
    const { runtime, pause, pendingCopy } = await startExportWhileRecording(stage);

    const result = await runtime.commands.saveClip('screen');

    expect(result.status).toBe('saved');
    pause.releaseStage();
    await expect(pendingCopy).resolves.toMatchObject({ origin: 'edited' });
  },
);

test('an export and a Save Clip use different native queues', async () => {
  const { runtime } = await startExportWhileRecording('computePeaks');
  const { stageCalls } = runtime.services.mediaEngine;
  const exportCalls = stageCalls.splice(0);

  await runtime.commands.saveClip('screen');

  expect(new Set(exportCalls.map((call) => call.queue))).toEqual(new Set(['default']));
  expect(new Set(stageCalls.map((call) => call.queue))).toEqual(new Set(['save']));
});
