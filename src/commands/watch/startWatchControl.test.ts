import {
  flushPromises,
  getSession,
  startIdleRuntime,
  startRecordingRuntime,
} from '../../../test/helpers/recordingHelpers';

function createSaveRequest(sentAt = Date.now()) {
  return { command: 'saveClip', requestId: 'request-1', sentAt };
}

describe('getRecorderStatus', () => {
  it('reports the state, the buffer and the default length', async () => {
    const { services } = await startRecordingRuntime(42);

    const reply = await services.watchTransport.sendCommand('getRecorderStatus');

    expect(reply).toMatchObject({ state: 'recording', bufferedMs: 42_000, clipLengthSec: 30 });
  });

  it('reports a running save as recording', async () => {
    const { services, commands } = await startRecordingRuntime(42);
    services.mediaEngine.pauseStage('encodeAudio');
    await commands.requestSave('screen');

    const reply = await services.watchTransport.sendCommand('getRecorderStatus');

    expect(reply.state).toBe('recording');
  });
});

describe('startCapture', () => {
  it('starts while the phone app is open', async () => {
    const { services } = await startIdleRuntime();

    const pendingReply = services.watchTransport.sendCommand('startCapture');
    await flushPromises();
    services.microphone.emitSeconds(1);

    expect(await pendingReply).toMatchObject({ outcome: 'succeeded', state: 'recording' });
  });

  it('asks for the phone while the app is in the background', async () => {
    const { services } = await startIdleRuntime();
    services.appLifecycle.setState('background');

    const reply = await services.watchTransport.sendCommand('startCapture');

    expect(reply).toMatchObject({ outcome: 'requiresPhone', state: 'idle' });
  });
});

it('stopCapture stops and reports an empty buffer', async () => {
  const runtime = await startRecordingRuntime(42);

  const reply = await runtime.services.watchTransport.sendCommand('stopCapture');

  expect(reply).toMatchObject({ outcome: 'succeeded', state: 'idle', bufferedMs: 0 });
  expect(getSession(runtime).state).toBe('idle');
});

describe('saveClip', () => {
  it('saves the default length, not the selected one', async () => {
    const { services, commands, clips } = await startRecordingRuntime(90);
    commands.selectClipLength(60);

    await services.watchTransport.sendCommand('saveClip');

    expect(await clips.listClips()).toMatchObject([{ durationMs: 30_000 }]);
  });

  it('applies the free limit to a longer default length', async () => {
    const { services, settings, clips } = await startRecordingRuntime(400, { isPremium: false });
    await settings.updateSettings({ defaultClipSec: 600 });

    await services.watchTransport.sendCommand('saveClip');

    expect(await clips.listClips()).toMatchObject([{ durationMs: 300_000 }]);
  });

  it('replies "Not recording" while idle', async () => {
    const { services } = await startIdleRuntime();

    const reply = await services.watchTransport.sendCommand('saveClip');

    expect(reply).toMatchObject({ outcome: 'notRecording', message: 'Not recording' });
  });

  it('reports a refusal with its reason', async () => {
    const { services } = await startRecordingRuntime(42);
    services.fileStore.setFreeBytes(10_000_000);

    const reply = await services.watchTransport.sendCommand('saveClip');

    expect(reply).toMatchObject({ outcome: 'failed', message: expect.stringMatching(/storage/) });
  });

  it('saves once for a request that arrives twice', async () => {
    const { services, clips } = await startRecordingRuntime(42);

    await services.watchTransport.sendFields(createSaveRequest());
    await services.watchTransport.sendFields(createSaveRequest());

    expect(await clips.listClips()).toHaveLength(1);
  });

  it.each([
    ['stale', () => createSaveRequest(Date.now() - 60_000)],
    ['malformed', () => ({ command: 'saveClip' })],
  ])('refuses a %s request', async (_name, createRequest) => {
    const { services, clips } = await startRecordingRuntime(42);

    const reply = await services.watchTransport.sendFields(createRequest());

    expect(reply.outcome).toBe('failed');
    expect(await clips.listClips()).toEqual([]);
  });
});
