import { flushPromises, startRecordingRuntime } from '../../test/helpers/recordingHelpers';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a voice command', () => {
  it('resumes the recording when its interruption ends', async () => {
    const { commands, services } = await startRecordingRuntime(20);
    services.microphone.emitInterruption('otherApp');

    expect(await commands.saveClip('voice')).toMatchObject({ captureStatus: 'resuming' });
    expect(services.microphone.isStreaming).toBe(false);
    services.microphone.emitInterruptionEnd();
    await flushPromises();

    expect(services.microphone.isStreaming).toBe(true);
  });

  it('resumes when the interruption ended before the command arrived', async () => {
    const { commands, services } = await startRecordingRuntime(20);
    services.microphone.emitInterruption('otherApp');
    services.microphone.emitInterruptionEnd();

    await commands.saveClip('voice');

    expect(services.microphone.isStreaming).toBe(true);
  });

  it.each([
    { name: 'a call', reason: 'call', delayMs: 0, trigger: 'voice' },
    { name: 'an older interruption', reason: 'otherApp', delayMs: 2 * MINUTE_MS, trigger: 'voice' },
    { name: 'a save from the watch', reason: 'otherApp', delayMs: 0, trigger: 'watch' },
  ] as const)('does not resume after $name', async ({ reason, delayMs, trigger }) => {
    const { commands, services } = await startRecordingRuntime(20);
    services.microphone.emitInterruption(reason);
    jest.advanceTimersByTime(delayMs);

    await commands.saveClip(trigger);
    services.microphone.emitInterruptionEnd();
    await flushPromises();

    expect(services.microphone.isStreaming).toBe(false);
  });

  it('does not restart a recording that is being stopped', async () => {
    const { commands, services } = await startRecordingRuntime(20);
    services.microphone.emitInterruption('otherApp');
    await commands.saveClip('voice');

    void commands.stopCapture();
    services.microphone.emitInterruptionEnd();
    await flushPromises();

    expect(services.microphone.isStreaming).toBe(false);
  });
});
