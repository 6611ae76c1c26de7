import {
  getOutcome,
  relaunchRuntime,
  startIdleRuntime,
  startRecordingRuntime,
} from '../../../test/helpers/recordingHelpers';
import type { TestRuntime } from '../../../test/helpers/startTestRuntime';

function getStatus(runtime: TestRuntime) {
  return runtime.services.recordingIndicator.getStatus();
}

function listButtonLabels(runtime: TestRuntime) {
  return getStatus(runtime)?.buttons.map(({ label }) => label);
}

afterEach(() => jest.restoreAllMocks());

test('stays hidden until samples arrive', async () => {
  const runtime = await startIdleRuntime();

  await runtime.commands.startCapture('screen');

  expect(getStatus(runtime)).toBeNull();
});

test('offers Save Clip at the selected length, Marker and Stop', async () => {
  const runtime = await startRecordingRuntime(5);

  runtime.commands.selectClipLength(120);

  expect(getStatus(runtime)).toMatchObject({ title: 'Recording', isRecording: true });
  expect(listButtonLabels(runtime)).toEqual(['Save Clip · 2m', 'Marker', 'Stop']);
});

test('shows an interruption at once, with the timer stopped', async () => {
  const runtime = await startRecordingRuntime(75);

  runtime.services.microphone.emitInterruption('call');

  expect(getStatus(runtime)).toMatchObject({
    title: 'Paused for a call',
    isRecording: false,
    timerStartMs: null,
    elapsedText: '01:15',
  });
  expect(listButtonLabels(runtime)).toEqual(['Save Clip · 30s', 'Resume', 'Stop']);
});

test('continues the timer from the buffered duration after a resume', async () => {
  const runtime = await startRecordingRuntime(75);
  runtime.services.microphone.emitInterruption('call');
  const resumedAtMs = Date.now() + 120_000;
  jest.spyOn(Date, 'now').mockReturnValue(resumedAtMs);

  await runtime.commands.startCapture('screen');
  runtime.services.microphone.emitSeconds(1);

  expect(getStatus(runtime)?.timerStartMs).toBe(resumedAtMs - 76_000);
});

test('stops the timer when the buffer is full', async () => {
  const runtime = await startRecordingRuntime(900);

  expect(getStatus(runtime)).toMatchObject({ timerStartMs: null, elapsedText: '15:00' });
});

test('is refreshed once per recorded minute', async () => {
  const runtime = await startRecordingRuntime(1);
  const showStatus = jest.spyOn(runtime.services.recordingIndicator, 'showStatus');

  runtime.services.microphone.emitSeconds(180);

  expect(showStatus).toHaveBeenCalledTimes(3);
});

test('confirms a save only after its commit', async () => {
  const runtime = await startRecordingRuntime(45);
  const showStatus = jest.spyOn(runtime.services.recordingIndicator, 'showStatus');

  await runtime.services.remoteRequestSource.sendCommand('save', 'lockScreen');

  expect(showStatus.mock.calls[0][0].detail).toBe('Saving clip…');
  expect(getStatus(runtime)?.detail).toMatch(/^Saved a 0:30 clip at \d/);
});

test('shows why a save failed', async () => {
  const runtime = await startRecordingRuntime(45);
  jest.spyOn(runtime.services.mediaEngine, 'renderClip').mockRejectedValue(new Error('codec'));

  await runtime.services.remoteRequestSource.sendCommand('save', 'lockScreen');

  expect(getStatus(runtime)?.detail).toBe('Couldn’t save the clip. Open Aftertake to try again.');
});

test('does not carry a confirmation into the next recording', async () => {
  const runtime = await startRecordingRuntime(45);
  await runtime.services.remoteRequestSource.sendCommand('marker', 'lockScreen');
  await runtime.commands.stopCapture();

  await runtime.commands.startCapture('screen');
  runtime.services.microphone.emitSeconds(1);

  expect(getStatus(runtime)?.detail).toBe('Save a clip when something is worth keeping');
});

test('stays after a stop until the last save has finished', async () => {
  const runtime = await startRecordingRuntime(45);
  const { mediaEngine } = runtime.services;
  const { renderClip } = mediaEngine;
  let statusDuringSave;
  jest.spyOn(mediaEngine, 'renderClip').mockImplementation(async (...parameters) => {
    await runtime.commands.stopCapture();
    statusDuringSave = getStatus(runtime);
    return renderClip(...parameters);
  });

  await getOutcome(await runtime.commands.requestSave('screen'));

  expect(statusDuringSave).toMatchObject({ title: 'Recording stopped', buttons: [] });
  expect(getStatus(runtime)).toBeNull();
});

test('stays hidden for a buffer recovered after a crash', async () => {
  const runtime = await relaunchRuntime(await startRecordingRuntime(20));

  expect(getStatus(runtime)).toBeNull();
});
