import {
  flushPromises,
  getSession,
  relaunchRuntime,
  startIdleRuntime,
  startRecordingRuntime,
} from '../../../test/helpers/recordingHelpers';
import type { TestRuntime } from '../../../test/helpers/startTestRuntime';

import { MAXIMUM_REQUEST_AGE_MS } from './createRequestFilter';
import type { RemoteCommand, RemoteTrigger } from './RemoteRequest';

const TRIGGERS: RemoteTrigger[] = ['voice', 'shortcut', 'lockScreen', 'watch'];

function sendCommand(runtime: TestRuntime, command: RemoteCommand, trigger: RemoteTrigger) {
  return runtime.services.remoteRequestSource.sendCommand(command, trigger);
}

async function sendStartWithSamples(runtime: TestRuntime, trigger: RemoteTrigger) {
  const reply = sendCommand(runtime, 'start', trigger);
  await flushPromises();
  runtime.services.microphone.emitSeconds(1);
  return reply;
}

async function listClipDurationsMs(runtime: TestRuntime): Promise<number[]> {
  const rows = await runtime.database.readRows<{ duration_ms: number }>(
    'SELECT duration_ms FROM clips',
  );
  return rows.map((row) => row.duration_ms);
}

function createSaveRequest(fields: object = {}) {
  return { requestId: 'request-a', sentAt: Date.now(), command: 'save', ...fields };
}

afterEach(() => jest.restoreAllMocks());

describe('save', () => {
  test.each(TRIGGERS)('from %s replies after the clip exists', async (trigger) => {
    const runtime = await startRecordingRuntime(60);

    const reply = await sendCommand(runtime, 'save', trigger);

    expect(reply).toMatchObject({ isSuccess: true, message: 'Saved the last 30 seconds' });
    expect(await listClipDurationsMs(runtime)).toEqual([30_000]);
  });

  test.each(TRIGGERS)('from %s answers "Not recording" after a stop', async (trigger) => {
    const runtime = await startRecordingRuntime(60);
    await runtime.commands.stopCapture();

    const reply = await sendCommand(runtime, 'save', trigger);

    expect(reply).toMatchObject({ isSuccess: false, message: 'Not recording' });
    expect(await listClipDurationsMs(runtime)).toEqual([]);
  });

  test('reports the length that was saved, not the selected one', async () => {
    const runtime = await startRecordingRuntime(10);

    const reply = await sendCommand(runtime, 'save', 'voice');

    expect(reply?.message).toBe('Saved the last 10 seconds');
  });

  test('says that recording is paused during a call', async () => {
    const runtime = await startRecordingRuntime(60);
    runtime.services.microphone.emitInterruption('call');

    const reply = await sendCommand(runtime, 'save', 'lockScreen');

    expect(reply?.message).toBe('Saved the last 30 seconds. Recording is paused.');
  });

  test('by voice saves and resumes although the assistant took the microphone', async () => {
    const runtime = await startRecordingRuntime(60);
    const { microphone, appLifecycle } = runtime.services;
    appLifecycle.setState('background');
    microphone.emitInterruption('otherApp');

    const reply = await sendCommand(runtime, 'save', 'voice');
    microphone.emitInterruptionEnd();
    await flushPromises();
    microphone.emitSeconds(1);

    expect(reply?.message).toBe('Saved the last 30 seconds');
    expect(getSession(runtime).state).toBe('recording');
  });

  test('keeps to the free limit whatever the request or the settings hold', async () => {
    const runtime = await startRecordingRuntime(400, { isPremium: false });
    await runtime.settings.updateSettings({ defaultClipSec: 900 });

    await runtime.remoteControl.handleRequest(createSaveRequest({ lengthSec: 900 }), 'shortcut');

    expect(await listClipDurationsMs(runtime)).toEqual([300_000]);
  });

  test('reports a failed save as a failure', async () => {
    const runtime = await startRecordingRuntime(60);
    jest.spyOn(runtime.services.mediaEngine, 'renderClip').mockRejectedValue(new Error('codec'));

    const reply = await sendCommand(runtime, 'save', 'voice');

    expect(reply).toMatchObject({ status: 'failed', isSuccess: false });
  });
});

describe('start', () => {
  test('replies with success once samples arrive', async () => {
    const runtime = await startIdleRuntime();

    const reply = await sendStartWithSamples(runtime, 'voice');

    expect(reply).toMatchObject({ isSuccess: true, message: 'Recording started' });
  });

  test('replies with a failure when no samples arrive', async () => {
    const runtime = await startIdleRuntime();

    const reply = sendCommand(runtime, 'start', 'voice');
    await flushPromises();
    runtime.services.microphone.emitInterruption('noSignal');

    expect(await reply).toMatchObject({ status: 'microphoneUnavailable', isSuccess: false });
  });

  test('from a shortcut waits until the app has opened', async () => {
    const runtime = await startIdleRuntime();
    const { appLifecycle, microphone } = runtime.services;
    appLifecycle.setState('background');

    void sendCommand(runtime, 'start', 'shortcut');
    await flushPromises();
    expect(microphone.isStreaming).toBe(false);
    appLifecycle.setState('active');
    await flushPromises();

    expect(microphone.isStreaming).toBe(true);
  });

  test('that did not open the app does nothing when the app opens later', async () => {
    const runtime = await startIdleRuntime();
    const { appLifecycle, microphone } = runtime.services;
    appLifecycle.setState('background');
    const reply = sendCommand(runtime, 'start', 'shortcut');

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MAXIMUM_REQUEST_AGE_MS + 1);
    appLifecycle.setState('active');

    expect(await reply).toBeNull();
    expect(microphone.startCount).toBe(0);
  });

  test('from the watch asks to open the app while it is in the background', async () => {
    const runtime = await startIdleRuntime();
    runtime.services.appLifecycle.setState('background');

    const reply = await sendCommand(runtime, 'start', 'watch');

    expect(reply?.status).toBe('needsForeground');
    expect(runtime.services.microphone.startCount).toBe(0);
  });

  test('asks to open the app for a buffer recovered in the background', async () => {
    const runtime = await relaunchRuntime(await startRecordingRuntime(20));
    runtime.services.appLifecycle.setState('background');

    const reply = await sendCommand(runtime, 'start', 'watch');

    expect(reply?.status).toBe('needsForeground');
  });

  test('from the lock screen resumes an interruption in the background', async () => {
    const runtime = await startRecordingRuntime(20);
    runtime.services.appLifecycle.setState('background');
    runtime.services.microphone.emitInterruption('call');

    const reply = await sendStartWithSamples(runtime, 'lockScreen');

    expect(reply?.message).toBe('Recording resumed');
  });
});

describe('stop and marker', () => {
  test('stop releases the microphone', async () => {
    const runtime = await startRecordingRuntime(5);

    const reply = await sendCommand(runtime, 'stop', 'voice');

    expect(reply?.message).toBe('Recording stopped');
    expect(runtime.services.microphone.isStreaming).toBe(false);
  });

  test('marker marks the current moment', async () => {
    const runtime = await startRecordingRuntime(5);

    await sendCommand(runtime, 'marker', 'lockScreen');

    expect(runtime.recording.liveStore.getState().overview.markers).toMatchObject([
      { offsetMs: 5000 },
    ]);
  });
});

describe('ignored requests', () => {
  test('a request that is delivered twice saves one clip', async () => {
    const runtime = await startRecordingRuntime(60);
    const request = createSaveRequest();

    const replies = await Promise.all([
      runtime.remoteControl.handleRequest(request, 'watch'),
      runtime.remoteControl.handleRequest(request, 'watch'),
    ]);

    expect(replies).toMatchObject([{ requestId: 'request-a', status: 'saved' }, null]);
    expect(await listClipDurationsMs(runtime)).toHaveLength(1);
  });

  test('two requests at the same moment save two clips', async () => {
    const runtime = await startRecordingRuntime(60);

    await Promise.all([
      sendCommand(runtime, 'save', 'watch'),
      sendCommand(runtime, 'save', 'watch'),
    ]);

    expect(await listClipDurationsMs(runtime)).toHaveLength(2);
  });

  test.each<[string, () => unknown]>([
    ['an old sentAt', () => createSaveRequest({ sentAt: Date.now() - 16_000 })],
    ['a future sentAt', () => createSaveRequest({ sentAt: Date.now() + 60_000 })],
    ['a sentAt that is NaN', () => createSaveRequest({ sentAt: NaN })],
    ['a sentAt that is a string', () => createSaveRequest({ sentAt: String(Date.now()) })],
    ['no requestId', () => createSaveRequest({ requestId: undefined })],
    ['an empty requestId', () => createSaveRequest({ requestId: '' })],
    ['an unknown command', () => createSaveRequest({ command: 'discardBuffer' })],
    ['a string payload', () => 'save'],
    ['a null payload', () => null],
  ])('a request with %s does nothing', async (_description, createPayload) => {
    const runtime = await startRecordingRuntime(60);

    const reply = await runtime.remoteControl.handleRequest(createPayload(), 'watch');

    expect(reply).toBeNull();
    expect(await listClipDurationsMs(runtime)).toEqual([]);
    expect(getSession(runtime).state).toBe('recording');
  });
});

describe('notices', () => {
  test.each([
    { command: 'stop', expectedMessages: ['Recording stopped'] },
    { command: 'marker', expectedMessages: ['Marker added'] },
    { command: 'start', expectedMessages: ['Already recording'] },
    { command: 'save', expectedMessages: [] },
  ] as const)('$command emits $expectedMessages', async ({ command, expectedMessages }) => {
    const runtime = await startRecordingRuntime(20);
    const messages: string[] = [];
    runtime.remoteControl.addNoticeListener(({ message }) => messages.push(message));

    await sendCommand(runtime, command, 'shortcut');

    expect(messages).toEqual(expectedMessages);
  });
});
