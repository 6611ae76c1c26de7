import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  AudioSessionModuleDouble,
  AudioStreamDouble,
} from '../../../test/fakes/audio/audioDoubles';

import { createMicrophone } from './createMicrophone';

let mockStream: AudioStreamDouble;
let mockSession: AudioSessionModuleDouble;

jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn(() => mockStream) } }));
jest.mock('../../../modules/audio-session', () => ({
  get AudioSessionModule() {
    return mockSession;
  },
}));

function setUpMicrophone() {
  mockStream = new AudioStreamDouble();
  mockSession = new AudioSessionModuleDouble();
  const receivedSamples: number[] = [];
  const listener = {
    onSamples: jest.fn((samples: Int16Array) => void receivedSamples.push(...samples)),
    onInterruption: jest.fn(),
    onInterruptionEnd: jest.fn(),
  };
  return { microphone: createMicrophone(), listener, receivedSamples };
}

async function startMicrophone() {
  const context = setUpMicrophone();
  await context.microphone.startStream(context.listener);
  return context;
}

/** iOS stops the engine before it posts the notification. */
async function stopEngineWithEvent(eventName: string) {
  mockStream.isEngineRunning = false;
  mockSession.emit(eventName);
  await flushPromises();
}

describe('streaming', () => {
  test('delivers samples with the sample rate that the device chose', async () => {
    const { listener } = await startMicrophone();

    mockStream.captureSamples([1, -2, 0], { sampleRate: 44_100 });

    expect(listener.onSamples).toHaveBeenCalledWith(Int16Array.of(1, -2, 0), 44_100);
  });

  test('stopping releases the microphone, the session and the watchdog', async () => {
    const { microphone } = await startMicrophone();

    await microphone.stopStream();

    expect(mockStream.isStreaming).toBe(false);
    expect(mockSession).toMatchObject({ isCapturing: false, isWatchdogEnabled: false });
  });

  test('a stop during a pending start leaves the microphone off', async () => {
    const { microphone, listener } = setUpMicrophone();

    await Promise.all([microphone.startStream(listener), microphone.stopStream()]);

    expect(mockStream.isStreaming).toBe(false);
  });

  test('a buffer that was queued before the stop is dropped', async () => {
    const { microphone, listener } = await startMicrophone();
    await microphone.stopStream();

    mockStream.emit('audioStreamBuffer', { data: Int16Array.of(1).buffer, sampleRate: 48_000 });

    expect(listener.onSamples).not.toHaveBeenCalled();
  });

  test('a start without an input rejects and ends the session', async () => {
    const { microphone, listener } = setUpMicrophone();
    mockStream.isInputAvailable = false;

    await expect(microphone.startStream(listener)).rejects.toThrow('No audio input');

    expect(mockSession).toMatchObject({ isCapturing: false, isWatchdogEnabled: false });
  });

  test('a refused foreground service leaves the microphone off', async () => {
    const { microphone, listener } = setUpMicrophone();
    mockSession.refusesCapture = true;

    await expect(microphone.startStream(listener)).rejects.toThrow('app is in background');

    expect(mockStream.isStreaming).toBe(false);
  });
});

describe('stall detection', () => {
  test('reports noSignal once two full seconds pass without a buffer', async () => {
    const { listener } = await startMicrophone();

    // The first tick can follow the last buffer immediately.
    mockSession.advanceTime(2000);
    expect(listener.onInterruption).not.toHaveBeenCalled();
    mockSession.advanceTime(10_000);

    expect(listener.onInterruption.mock.calls).toEqual([['noSignal']]);
  });

  test('each buffer restarts the timeout', async () => {
    const { listener } = await startMicrophone();

    mockSession.advanceTime(2000);
    mockStream.captureSamples([1]);
    mockSession.advanceTime(2000);

    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('releases the microphone after a stall', async () => {
    await startMicrophone();

    mockSession.advanceTime(2500);
    await flushPromises();

    expect(mockStream.isStreaming).toBe(false);
  });
});

describe('iOS session events', () => {
  test.each([
    { eventName: 'onInterruptionBegan', hasActiveCall: true, expectedReason: 'call' },
    { eventName: 'onInterruptionBegan', hasActiveCall: false, expectedReason: 'otherApp' },
    { eventName: 'onMediaServicesReset', hasActiveCall: false, expectedReason: 'systemReset' },
  ])('$eventName reports $expectedReason', async ({ eventName, hasActiveCall, expectedReason }) => {
    const { listener } = await startMicrophone();
    mockSession.hasActiveCall = hasActiveCall;

    await stopEngineWithEvent(eventName);

    expect(listener.onInterruption.mock.calls).toEqual([[expectedReason]]);
  });

  test('reports the end of an interruption without resuming', async () => {
    const { listener } = await startMicrophone();
    await stopEngineWithEvent('onInterruptionBegan');

    mockSession.emit('onInterruptionEnded');
    await flushPromises();

    expect(listener.onInterruptionEnd).toHaveBeenCalledTimes(1);
    expect(mockStream.isEngineRunning).toBe(false);
  });

  test('a resume delivers samples again', async () => {
    const { microphone, listener, receivedSamples } = await startMicrophone();
    await stopEngineWithEvent('onInterruptionBegan');

    await microphone.startStream(listener);
    mockStream.captureSamples([7]);

    expect(receivedSamples).toEqual([7]);
  });

  test('a failed resume keeps the session for the next attempt', async () => {
    const { microphone, listener } = await startMicrophone();
    await stopEngineWithEvent('onInterruptionBegan');
    mockStream.isInputAvailable = false;

    await expect(microphone.startStream(listener)).rejects.toThrow();

    expect(mockSession.isCapturing).toBe(true);
  });

  test('a route change restarts the engine without an interruption', async () => {
    const { listener, receivedSamples } = await startMicrophone();

    await stopEngineWithEvent('onEngineConfigurationChange');
    mockStream.captureSamples([7]);

    expect(receivedSamples).toEqual([7]);
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  test('a route that gains its input late is picked up at the next tick', async () => {
    await startMicrophone();
    mockStream.isInputAvailable = false;
    await stopEngineWithEvent('onEngineConfigurationChange');

    mockStream.isInputAvailable = true;
    mockSession.advanceTime(500);
    await flushPromises();

    expect(mockStream.isEngineRunning).toBe(true);
  });

  test('a route change during an interruption does not start the microphone', async () => {
    await startMicrophone();
    await stopEngineWithEvent('onInterruptionBegan');

    await stopEngineWithEvent('onEngineConfigurationChange');

    expect(mockStream.isEngineRunning).toBe(false);
  });
});

describe('Android silencing', () => {
  test('keeps the samples before the silence and drops the rest', async () => {
    const { receivedSamples } = await startMicrophone();

    mockStream.captureSamples([1, 0, 2, 0, 0], { isSilenced: true });
    mockStream.captureSamples([0, 0, 0, 0, 0], { isSilenced: true });

    expect(receivedSamples).toEqual([1, 0, 2]);
  });

  test('reports one interruption for the whole call', async () => {
    const { listener } = await startMicrophone();
    mockSession.hasActiveCall = true;

    mockStream.captureSamples([0], { isSilenced: true });
    mockStream.captureSamples([0], { isSilenced: true });

    expect(listener.onInterruption.mock.calls).toEqual([['call']]);
  });

  test('reports the end and releases the microphone when sound returns', async () => {
    const { listener, receivedSamples } = await startMicrophone();
    mockStream.captureSamples([0], { isSilenced: true });

    mockStream.captureSamples([5], { isSilenced: false });
    await flushPromises();

    expect(listener.onInterruptionEnd).toHaveBeenCalledTimes(1);
    expect(receivedSamples).toEqual([]);
    expect(mockStream.isStreaming).toBe(false);
  });

  test('a resume from onInterruptionEnd keeps the stream running', async () => {
    const { microphone, listener, receivedSamples } = await startMicrophone();
    listener.onInterruptionEnd.mockImplementation(() => microphone.startStream(listener));
    mockStream.captureSamples([0], { isSilenced: true });

    mockStream.captureSamples([5], { isSilenced: false });
    await flushPromises();
    mockStream.captureSamples([6], { isSilenced: false });

    expect(receivedSamples).toEqual([6]);
  });
});
