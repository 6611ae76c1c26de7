import { decodeWav } from '../../dev/fakes/media/wav';
import { getCountingSample } from '../../test/fakes/recording/createFakeMicrophone';
import {
  expectCountingSignal,
  flushPromises,
  getSavedClip,
  getSession,
  listBufferPaths,
  relaunchRuntime,
  startIdleRuntime,
  startRecordingRuntime,
} from '../../test/helpers/recordingHelpers';

afterEach(() => jest.useRealTimers());

describe('recovery', () => {
  it('restores the buffer as interrupted, without starting the microphone', async () => {
    const runtime = await relaunchRuntime(await startRecordingRuntime(25));

    expect(getSession(runtime)).toMatchObject({
      state: 'interrupted',
      interruptionReason: 'recovered',
    });
    expect(runtime.services.microphone.startCount).toBe(0);
  });

  it('restores the markers and the waveform, including that of the open segment', async () => {
    const runtime = await startRecordingRuntime(25);
    await runtime.commands.addMarker();
    const live = runtime.recording.liveStore.getState();

    const relaunched = await relaunchRuntime(runtime);

    expect(live.overview.markers).toHaveLength(1);
    expect(relaunched.recording.liveStore.getState()).toEqual(live);
  });

  it('restores a stopped buffer as idle', async () => {
    const runtime = await startRecordingRuntime(25);
    await runtime.commands.stopCapture();

    expect(getSession(await relaunchRuntime(runtime))).toMatchObject({
      state: 'idle',
      hasBuffer: true,
    });
  });

  it('restores nothing after a discard', async () => {
    const runtime = await startRecordingRuntime(25);
    await runtime.commands.discardBuffer();

    expect(getSession(await relaunchRuntime(runtime))).toMatchObject({
      state: 'idle',
      hasBuffer: false,
    });
  });

  it('asks about a buffer that was recorded more than 15 minutes before the launch', async () => {
    jest.useFakeTimers();
    const runtime = await startRecordingRuntime(25);
    jest.advanceTimersByTime(20 * 60_000);

    const { commands } = await relaunchRuntime(runtime);

    expect(await commands.startCapture('screen')).toEqual({ status: 'needsBufferDecision' });
  });

  it('deletes the files of a buffer that nothing refers to', async () => {
    const runtime = await startIdleRuntime();
    runtime.services.fileStore.writeBytes('buffer/abandoned/0.pcm', new Uint8Array(8));

    expect(listBufferPaths(await relaunchRuntime(runtime))).toEqual([]);
  });

  it('repeats a failed metadata write after the next segment', async () => {
    const runtime = await startIdleRuntime();
    const { microphone, storage } = runtime.services;
    await runtime.commands.startCapture('screen');
    jest.spyOn(storage.connection, 'runAsync').mockRejectedValueOnce(new Error('I/O error'));
    microphone.emitSeconds(1);
    await flushPromises();

    microphone.emitSeconds(10);

    expect(getSession(await relaunchRuntime(runtime)).hasBuffer).toBe(true);
  });

  it('keeps later samples aligned after half a sample was written', async () => {
    const killed = await startRecordingRuntime(5);
    killed.services.fileStore
      .openForAppend(listBufferPaths(killed)[0])
      .appendBytes(Uint8Array.of(7));
    const { commands, services } = await relaunchRuntime(killed);
    await commands.startCapture('screen');
    services.microphone.emitFrames(2);

    const clip = getSavedClip(await commands.saveClip('screen'));

    const samples = decodeWav(services.fileStore.getBytes(clip.filePath))?.samples ?? [];
    expect([...samples].slice(499)).toEqual([
      getCountingSample(499),
      7,
      getCountingSample(500),
      getCountingSample(501),
    ]);
  });

  it('keeps the timeline when a power loss emptied an earlier segment', async () => {
    const killed = await startRecordingRuntime(25);
    killed.services.fileStore.writeBytes(listBufferPaths(killed)[1], new Uint8Array());
    const { commands } = await relaunchRuntime(killed);

    expect(getSavedClip(await commands.saveClip('screen')).durationMs).toBe(25_000);
  });
});

describe('storage', () => {
  it('warns below 200 MB, and keeps recording', async () => {
    const runtime = await startRecordingRuntime(1);
    runtime.services.fileStore.setFreeBytes(199e6);

    runtime.services.microphone.emitSeconds(10);

    expect(getSession(runtime)).toMatchObject({ state: 'recording', isStorageLow: true });
  });

  it('interrupts before the disk is completely full', async () => {
    const runtime = await startRecordingRuntime(1);
    runtime.services.fileStore.setFreeBytes(19e6);

    runtime.services.microphone.emitSeconds(10);
    await flushPromises();

    expect(getSession(runtime)).toMatchObject({
      state: 'interrupted',
      interruptionReason: 'storageFull',
    });
    expect(runtime.services.microphone.isStreaming).toBe(false);
  });

  it('interrupts at a failed write, and keeps everything before it', async () => {
    const runtime = await startRecordingRuntime(25);
    runtime.services.fileStore.setFreeBytes(0);

    runtime.services.microphone.emitSeconds(3);
    runtime.services.fileStore.setFreeBytes(1e9);

    expect(getSession(runtime).interruptionReason).toBe('storageFull');
    const clip = getSavedClip(await runtime.commands.saveClip('screen'));
    expectCountingSignal(runtime, clip.filePath, { startFrame: 0, endFrame: 2500 });
  });
});

describe('capture', () => {
  it('continues in the background in audio mode', async () => {
    const runtime = await startRecordingRuntime(5);

    runtime.services.appLifecycle.setState('background');
    runtime.services.microphone.emitSeconds(5);

    expect(runtime.recording.liveStore.getState().bufferedMs).toBe(10_000);
  });

  it('updates the waveforms only in the foreground', async () => {
    const { services, recording } = await startRecordingRuntime(5);

    services.appLifecycle.setState('background');
    services.microphone.emitSeconds(5);
    expect(recording.liveStore.getState().recent.durationMs).toBe(5000);

    services.appLifecycle.setState('active');
    expect(recording.liveStore.getState().recent.durationMs).toBe(10_000);
  });

  it('keeps the duration of audio that resumes at another sample rate', async () => {
    const { commands, services } = await startRecordingRuntime(10);
    services.microphone.emitInterruption('systemReset');
    services.microphone.sampleRate = 160;
    await commands.startCapture('screen');

    services.microphone.emitSeconds(10);

    expect(getSavedClip(await commands.saveClip('screen')).durationMs).toBe(20_000);
  });

  it('is interrupted when a started microphone delivers nothing', async () => {
    const runtime = await startIdleRuntime();
    await runtime.commands.startCapture('screen');

    runtime.services.microphone.emitInterruption('noSignal');

    expect(getSession(runtime)).toMatchObject({
      state: 'interrupted',
      isStarting: false,
      hasBuffer: false,
    });
  });
});

it('returns the audio session to playback when the microphone fails to start', async () => {
  const { commands, playback, services } = await startIdleRuntime();
  const setCaptureActive = jest.spyOn(playback, 'setCaptureActive');
  services.microphone.isUnavailable = true;

  await commands.startCapture('screen');

  expect(setCaptureActive).toHaveBeenLastCalledWith(false);
});
