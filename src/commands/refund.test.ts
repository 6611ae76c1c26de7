import {
  flushPromises,
  getSavedClip,
  getSession,
  startRecordingRuntime,
} from '../../test/helpers/recordingHelpers';
import type { TestRuntime } from '../../test/helpers/startTestRuntime';
import { recordVideoSeconds, startVideoRuntime } from '../../test/helpers/videoHelpers';

async function refundPremium({ services }: TestRuntime): Promise<void> {
  services.billing.reportOwnership(false);
  await flushPromises();
}

async function refundWhileFilming(): Promise<TestRuntime> {
  const runtime = await startVideoRuntime();
  await recordVideoSeconds(runtime, 3);
  await refundPremium(runtime);
  return runtime;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a save of an explicit length is clamped to the free limit', async () => {
  const runtime = await startRecordingRuntime(400);
  await refundPremium(runtime);

  const result = await runtime.commands.saveClip('screen', { lengthSec: 900 });

  expect(getSavedClip(result).durationMs).toBe(300_000);
});

test('a running video recording keeps its mode', async () => {
  const runtime = await refundWhileFilming();

  expect(getSession(runtime)).toMatchObject({ state: 'recording', mode: 'video' });
});

test('a video buffer can still be saved', async () => {
  const { commands } = await refundWhileFilming();

  expect(getSavedClip(await commands.saveClip('screen')).type).toBe('video');
});

test('an interrupted video recording cannot be resumed', async () => {
  const { commands, services } = await refundWhileFilming();
  services.microphone.emitInterruption();

  const result = await commands.startCapture('screen');

  expect(result).toEqual({ status: 'premiumRequired', feature: 'video' });
});
