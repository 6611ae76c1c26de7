import fc from 'fast-check';

import {
  expectCountingSignal,
  getSavedClip,
  listBufferPaths,
  relaunchRuntime,
  startIdleRuntime,
} from '../../test/helpers/recordingHelpers';

const SEED = 20_270_104;

/** 110 Hz has no whole number of frames per peak, like 22,050 Hz. */
const sampleRateArbitrary = fc.constantFrom(100, 110, 160);
const callbackSizesArbitrary = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 12_000 })),
  { minLength: 1, maxLength: 10 },
);
const stepArbitrary = fc.record({
  frameCounts: callbackSizesArbitrary,
  action: fc.constantFrom('save', 'save', 'interrupt', 'none'),
  lengthSec: fc.integer({ min: 15, max: 900 }),
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 16, size: 'max' });

async function startCapture(sampleRate: number) {
  const runtime = await startIdleRuntime();
  runtime.services.microphone.sampleRate = sampleRate;
  await runtime.commands.startCapture('screen');
  return runtime;
}

function getExpectedRange(endFrame: number, lengthSec: number, sampleRate: number) {
  return { startFrame: Math.max(0, endFrame - lengthSec * sampleRate), endFrame };
}

it('encodes exactly the input across boundaries, eviction, interruptions and queued saves', async () => {
  const property = fc.asyncProperty(
    sampleRateArbitrary,
    stepsArbitrary,
    async (sampleRate, steps) => {
      const runtime = await startCapture(sampleRate);
      const { microphone, mediaEngine } = runtime.services;
      const pause = mediaEngine.pauseStage('encodeAudio');
      const saves = [];

      for (const { frameCounts, action, lengthSec } of steps) {
        frameCounts.forEach(microphone.emitFrames);
        if (action === 'save') {
          const range = getExpectedRange(microphone.emittedFrameCount, lengthSec, sampleRate);
          saves.push({ range, result: runtime.commands.saveClip('screen', { lengthSec }) });
        } else if (action === 'interrupt') {
          microphone.emitInterruption('call');
          await runtime.commands.startCapture('screen');
        }
      }
      pause.releaseStage();

      for (const { range, result } of saves) {
        expectCountingSignal(runtime, getSavedClip(await result).filePath, range);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

it('continues without a lost or repeated sample after each relaunch', async () => {
  const launchesArbitrary = fc.array(callbackSizesArbitrary, { minLength: 1, maxLength: 6 });
  const property = fc.asyncProperty(
    sampleRateArbitrary,
    launchesArbitrary,
    async (sampleRate, launches) => {
      let runtime = await startCapture(sampleRate);
      for (const frameCounts of launches) {
        frameCounts.forEach(runtime.services.microphone.emitFrames);
        runtime = await relaunchRuntime(runtime);
        await runtime.commands.startCapture('screen');
      }

      const clip = getSavedClip(await runtime.commands.saveClip('screen', { lengthSec: 900 }));

      const range = getExpectedRange(
        runtime.services.microphone.emittedFrameCount,
        900,
        sampleRate,
      );
      expectCountingSignal(runtime, clip.filePath, range);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 25 });
});

it('never keeps more than 15 minutes plus one segment', async () => {
  const sizesArbitrary = fc.array(fc.integer({ min: 3000, max: 9000 }), {
    minLength: 35,
    maxLength: 50,
  });
  const property = fc.asyncProperty(sizesArbitrary, async (frameCounts) => {
    const runtime = await startCapture(100);
    for (const frameCount of frameCounts) {
      runtime.services.microphone.emitFrames(frameCount);
      expect(listBufferPaths(runtime).length).toBeLessThanOrEqual(91);
      expect(listBufferPaths(runtime, '.peaks').length).toBeLessThanOrEqual(90);
    }
    expect(runtime.recording.liveStore.getState().bufferedMs).toBe(900_000);
  });

  await fc.assert(property, { seed: SEED, numRuns: 10 });
});
