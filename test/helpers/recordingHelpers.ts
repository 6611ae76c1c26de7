import { decodeWav } from '../../dev/fakes/media/wav';
import type { Clip } from '../../src/clips/Clip';
import type { SaveOutcome, SaveRequestResult, SaveResult } from '../../src/commands/CommandResults';
import { BUFFER_DIRECTORY } from '../../src/storage/paths';
import { getCountingSample } from '../fakes/recording/createFakeMicrophone';

import { createTestServices } from './createTestServices';
import { startTestRuntime, type TestRuntime } from './startTestRuntime';

/** Low enough that a 15-minute buffer takes milliseconds to fill. */
export const LOW_SAMPLE_RATE = 100;

/** Resolves once every pending promise callback has run, also with fake timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => jest.requireActual('timers').setImmediate(resolve));
}

export async function startIdleRuntime({ isPremium = true } = {}): Promise<TestRuntime> {
  const runtime = await startTestRuntime({ isPremium });
  runtime.services.microphone.sampleRate = LOW_SAMPLE_RATE;
  return runtime;
}

/** Starts a runtime that is recording audio, with `durationSec` in its buffer. */
export async function startRecordingRuntime(durationSec: number, options?: { isPremium: boolean }) {
  const runtime = await startIdleRuntime(options);
  await runtime.commands.startCapture('screen');
  runtime.services.microphone.emitSeconds(durationSec);
  await flushPromises();
  return runtime;
}

/** Starts a second runtime on the storage of `runtime`, which must have no work in progress. */
export async function relaunchRuntime(runtime: TestRuntime): Promise<TestRuntime> {
  await flushPromises();
  const services = await createTestServices(runtime.services.storage);
  services.microphone.sampleRate = runtime.services.microphone.sampleRate;
  services.microphone.emittedFrameCount = runtime.services.microphone.emittedFrameCount;
  return startTestRuntime({ services });
}

export function getSession(runtime: TestRuntime) {
  return runtime.recording.sessionStore.getState();
}

export function getSavedClip(result: SaveResult | null): Clip {
  if (result?.status !== 'saved')
    throw new Error(`Expected a saved clip: status=${result?.status}`);
  return result.clip;
}

export function getOutcome(result: SaveRequestResult): Promise<SaveOutcome> {
  if (result.status !== 'queued') throw new Error(`Expected a job: status=${result.status}`);
  return result.outcome;
}

export function listBufferPaths(runtime: TestRuntime, extension = '.pcm'): string[] {
  return runtime.services.fileStore
    .listAllPaths()
    .filter((path) => path.startsWith(BUFFER_DIRECTORY) && path.endsWith(extension));
}

/** Checks that the file at `path` holds exactly the microphone's frames from `startFrame` to `endFrame`. */
export function expectCountingSignal(
  runtime: TestRuntime,
  path: string,
  { startFrame, endFrame }: { startFrame: number; endFrame: number },
): void {
  const samples = decodeWav(runtime.services.fileStore.getBytes(path))?.samples ?? new Int16Array();
  expect({
    frameCount: samples.length,
    firstMismatchIndex: samples.findIndex(
      (sample, index) => sample !== getCountingSample(startFrame + index),
    ),
  }).toEqual({ frameCount: endFrame - startFrame, firstMismatchIndex: -1 });
}
