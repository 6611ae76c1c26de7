import {
  expectCountingSignal,
  flushPromises,
  getOutcome,
  getSavedClip,
  getSession,
  listBufferPaths,
  relaunchRuntime,
  startIdleRuntime,
  startRecordingRuntime,
} from '../../test/helpers/recordingHelpers';
import { formatDateTime } from '../i18n/formatDate';

import type { CommandEvent } from './CommandResults';

afterEach(() => jest.useRealTimers());

describe('the saved range', () => {
  it('is the selected length before the request, including the open segment', async () => {
    const runtime = await startRecordingRuntime(64.5);

    const clip = getSavedClip(await runtime.commands.saveClip('screen'));

    expectCountingSignal(runtime, clip.filePath, { startFrame: 3450, endFrame: 6450 });
  });

  it('is the whole buffer when that is shorter', async () => {
    const { commands } = await startRecordingRuntime(10);

    expect(getSavedClip(await commands.saveClip('screen')).durationMs).toBe(10_000);
  });

  it('is fixed at the request, and survives eviction while the job waits', async () => {
    const runtime = await startRecordingRuntime(60);
    const pause = runtime.services.mediaEngine.pauseStage('encodeAudio');

    const saving = runtime.commands.saveClip('screen');
    runtime.services.microphone.emitSeconds(1200);
    await pause.waitUntilCalled();
    pause.releaseStage();

    const { filePath } = getSavedClip(await saving);
    expectCountingSignal(runtime, filePath, { startFrame: 3000, endFrame: 6000 });
    expect(listBufferPaths(runtime)).toHaveLength(90);
  });

  it('survives a discard of the buffer', async () => {
    const runtime = await startRecordingRuntime(60);

    const saving = runtime.commands.saveClip('screen');
    await runtime.commands.discardBuffer();

    const { filePath } = getSavedClip(await saving);
    expectCountingSignal(runtime, filePath, { startFrame: 3000, endFrame: 6000 });
    expect(listBufferPaths(runtime, '')).toEqual([]);
  });
});

describe('the clip', () => {
  it('has the markers inside its range, including one added just before the save', async () => {
    const { commands, services, clips } = await startRecordingRuntime(5);
    await commands.addMarker();
    services.microphone.emitSeconds(40);
    await commands.addMarker();
    services.microphone.emitSeconds(10);
    await commands.addMarker();

    const clip = getSavedClip(await commands.saveClip('screen'));

    const markers = await clips.listMarkers(clip.id);
    expect(markers.map((marker) => marker.offsetMs)).toEqual([20_000, 30_000]);
  });

  it('has the peaks of its range without being decoded', async () => {
    const { commands, services, clips } = await startRecordingRuntime(60);

    const clip = getSavedClip(await commands.saveClip('screen'));

    expect(services.mediaEngine.getStageRequests('decodeAudio')).toEqual([]);
    expect(await clips.getPeaks(clip.id)).toEqual(
      await services.mediaEngine.readPeaks(clip.filePath),
    );
  });

  it('is titled with the time of its first sample', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-04T09:00:01Z') });
    const { commands } = await startRecordingRuntime(630);

    const clip = getSavedClip(await commands.saveClip('screen'));

    expect(clip.title).toBe(formatDateTime(new Date('2027-01-04T09:10:00Z')));
  });

  it('is encoded at the bit rate of the quality setting', async () => {
    const { commands, services, settings } = await startIdleRuntime();
    services.microphone.sampleRate = 48_000;
    await commands.startCapture('screen');
    services.microphone.emitSeconds(1);
    await settings.updateSettings({ quality: 'standard' });

    await commands.saveClip('screen');

    expect(services.mediaEngine.getStageRequests('encodeAudio')).toMatchObject([
      { bitRate: 96_000 },
    ]);
  });
});

describe('the clip length', () => {
  it('is the default for the watch, and the selected one for other triggers', async () => {
    const { commands } = await startRecordingRuntime(200);
    commands.selectClipLength(120);

    expect(getSavedClip(await commands.saveClip('watch')).durationMs).toBe(30_000);
    expect(getSavedClip(await commands.saveClip('lockScreen')).durationMs).toBe(120_000);
  });

  it('follows a change of the default', async () => {
    const runtime = await startIdleRuntime();

    await runtime.settings.updateSettings({ defaultClipSec: 60 });

    expect(getSession(runtime).selectedClipSec).toBe(60);
  });

  it('needs Premium above five minutes', async () => {
    const runtime = await startIdleRuntime({ isPremium: false });

    expect(runtime.commands.selectClipLength(301).status).toBe('premiumRequired');
    expect(getSession(runtime).selectedClipSec).toBe(30);
  });

  it('is clamped after a refund, and the save is not refused', async () => {
    const { commands, entitlement } = await startRecordingRuntime(700);
    commands.selectClipLength(600);
    await entitlement.saveEntitlement({ premium: false, verifiedAt: new Date().toISOString() });

    expect(getSavedClip(await commands.saveClip('screen')).durationMs).toBe(300_000);
  });

  it.each([14, 901, 30.5, NaN])('cannot be %d seconds', async (lengthSec) => {
    const { commands } = await startRecordingRuntime(60);

    expect(await commands.saveClip('shortcut', { lengthSec })).toEqual({ status: 'invalidLength' });
  });
});

describe('without a running recording', () => {
  it('answers notRecording without a buffer', async () => {
    const { commands } = await startIdleRuntime();

    expect(await commands.saveClip('screen')).toEqual({ status: 'notRecording' });
  });

  it('saves a stopped buffer only from the screen', async () => {
    const { commands } = await startRecordingRuntime(20);
    await commands.stopCapture();

    expect(await commands.saveClip('voice')).toEqual({ status: 'notRecording' });
    expect(await commands.saveClip('screen')).toMatchObject({ captureStatus: 'stopped' });
  });

  it('saves an interrupted buffer from any trigger, and says that it is paused', async () => {
    const { commands, services } = await startRecordingRuntime(20);
    services.microphone.emitInterruption('call');

    expect(await commands.saveClip('watch')).toMatchObject({
      status: 'saved',
      captureStatus: 'paused',
    });
  });
});

describe('storage', () => {
  it('refuses a save below 50 MB, and keeps the buffer', async () => {
    const runtime = await startRecordingRuntime(20);
    runtime.services.fileStore.setFreeBytes(49e6);

    expect(await runtime.commands.saveClip('screen')).toEqual({ status: 'insufficientStorage' });
    expect(getSession(runtime)).toMatchObject({ state: 'recording', hasBuffer: true });
  });

  it('refuses a save whose job cannot be stored', async () => {
    const runtime = await startRecordingRuntime(20);
    jest
      .spyOn(runtime.services.storage.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('I/O'));

    expect(await runtime.commands.saveClip('screen')).toEqual({ status: 'requestFailed' });
    expect(getSession(runtime).pendingSaveCount).toBe(0);
  });
});

describe('events', () => {
  it('reports a save once, after the commit', async () => {
    const { commands, services } = await startRecordingRuntime(60);
    const events: CommandEvent[] = [];
    commands.addEventListener((event) => events.push(event));
    const pause = services.mediaEngine.pauseStage('encodeAudio');

    const request = await commands.requestSave('watch');
    await pause.waitUntilCalled();
    expect(events).toEqual([]);

    pause.releaseStage();
    await getOutcome(request);
    expect(events).toMatchObject([{ type: 'save', trigger: 'watch', result: { status: 'saved' } }]);
  });

  it('reports a recovered save to a listener that is added after it', async () => {
    const runtime = await startRecordingRuntime(60);
    runtime.services.mediaEngine.pauseStage('encodeAudio');
    await runtime.commands.requestSave('screen');
    const { commands } = await relaunchRuntime(runtime);
    await flushPromises();
    const listener = jest.fn();

    commands.addEventListener(listener);

    expect(listener.mock.calls).toMatchObject([
      [{ trigger: 'recovery', result: { status: 'saved' } }],
    ]);
  });
});
