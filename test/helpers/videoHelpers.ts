import { flushPromises, startIdleRuntime } from './recordingHelpers';
import type { TestRuntime } from './startTestRuntime';

export const CALLBACK_MS = 100;

export async function startVideoRuntime(): Promise<TestRuntime> {
  const runtime = await startIdleRuntime();
  runtime.services.camera.hasRealDurations = true;
  await runtime.commands.switchMode('video');
  await runtime.commands.startCapture('screen');
  return runtime;
}

/** Advances the wall clock and the microphone together. */
export async function recordVideoSeconds(
  { services }: TestRuntime,
  durationSec: number,
): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationSec * 1000; elapsedMs += CALLBACK_MS) {
    jest.advanceTimersByTime(CALLBACK_MS);
    services.microphone.emitSeconds(CALLBACK_MS / 1000);
    await flushPromises();
  }
}

export function getRemuxedSegments({ services }: TestRuntime) {
  return services.mediaEngine.getStageRequests('remuxVideo').flatMap(({ segments }) => segments);
}
