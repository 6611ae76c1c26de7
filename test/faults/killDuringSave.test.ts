import { TEMPORARY_DIRECTORY } from '../../src/storage/paths';
import { createTestServices, createTestStorage } from '../helpers/createTestServices';
import {
  expectCountingSignal,
  flushPromises,
  getSession,
  LOW_SAMPLE_RATE,
} from '../helpers/recordingHelpers';
import { startTestRuntime } from '../helpers/startTestRuntime';

import { createFaultyStorage } from './createFaultyStorage';

/** Records 45 seconds, kills the process `stepCount` steps into a save, and relaunches. */
async function killDuringSave(mode: 'audio' | 'video', stepCount: number) {
  const storage = await createTestStorage();
  const faults = createFaultyStorage(storage);
  const services = await createTestServices(faults.storage);
  const { commands } = await startTestRuntime({ services, isPremium: true });
  services.microphone.sampleRate = LOW_SAMPLE_RATE;
  await commands.switchMode(mode);
  await commands.startCapture('screen');
  for (let second = 0; second < 45; second++) {
    services.microphone.emitSeconds(1);
    await flushPromises();
  }

  let isAcknowledged = false;
  faults.killAfterSteps(stepCount);
  void commands.requestSave('screen').then(() => (isAcknowledged = true));
  await flushPromises();
  const wasKilled = faults.isKilled();
  await faults.endProcess();

  const runtime = await startTestRuntime({ services: await createTestServices(storage) });
  await flushPromises();
  return { runtime, wasKilled, isAcknowledged };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(['audio', 'video'] as const)(
  'loses neither the %s buffer nor the request, and makes no duplicate, at any step',
  async (mode) => {
    let stepCount = 0;
    for (let isComplete = false; !isComplete; stepCount++) {
      const { runtime, wasKilled, isAcknowledged } = await killDuringSave(mode, stepCount);
      const clips = await runtime.clips.listClips();
      const paths = runtime.services.fileStore.listAllPaths();

      expect({ stepCount, ...getSession(runtime) }).toMatchObject({
        stepCount,
        state: 'interrupted',
        pendingSaveCount: 0,
        failedSaves: [],
      });
      expect(runtime.recording.liveStore.getState().bufferedMs).toBe(45_000);
      expect(clips).toMatchObject(isAcknowledged ? [{ type: mode, origin: 'buffer' }] : []);
      for (const { filePath } of clips) {
        expectCountingSignal(runtime, filePath, { startFrame: 1500, endFrame: 4500 });
      }
      expect(paths.filter((path) => path.startsWith(TEMPORARY_DIRECTORY))).toEqual([]);
      isComplete = !wasKilled;
    }
    expect(stepCount).toBeGreaterThan(15);
  },
);

it('stops repeating a save that ends the process at each launch', async () => {
  const storage = await createTestStorage();
  const launchWithHungEncoder = async () => {
    const services = await createTestServices(storage);
    services.mediaEngine.pauseStage('encodeAudio');
    const runtime = await startTestRuntime({ services });
    await flushPromises();
    return runtime;
  };
  const { commands, services } = await launchWithHungEncoder();
  await commands.startCapture('screen');
  services.microphone.emitSeconds(5);
  await commands.requestSave('screen');
  await flushPromises();

  await launchWithHungEncoder();
  const thirdLaunch = await launchWithHungEncoder();

  expect(getSession(thirdLaunch)).toMatchObject({ pendingSaveCount: 0, failedSaves: [{}] });
});
