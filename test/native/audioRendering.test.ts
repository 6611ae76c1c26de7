import type { AudioEffects, RenderSource } from '../../src/media/RenderPlan';
import { createFileSource, createRenderPlan } from '../helpers/createRenderPlan';

import { createHostMedia, type HostMedia } from './helpers/createHostMedia';
import {
  findLargestStep,
  findPeak,
  measureFrequencyHz,
  measureRms,
  sliceSamples,
} from './helpers/measureSignal';

/** The amplitude of ffmpeg's `sine` source. */
const TONE_PEAK = 4096;

let host: HostMedia;

beforeEach(() => {
  host = createHostMedia();
});

/** Renders without the AAC encoder, whose artifacts would hide those of the processing. */
async function renderSamples(sources: RenderSource[], effects: Partial<AudioEffects> = {}) {
  await host.mediaEngine.exportPcm(createRenderPlan(sources, effects), 'output.wav');
  return host.decodeSamples('output.wav');
}

describe('a 60 s source trimmed to 10–40 s with 20–25 s cut', () => {
  const plan = createRenderPlan([createFileSource('source.m4a', [10e3, 20e3], [25e3, 40e3])]);

  // The frequency is 200 Hz, plus 100 Hz for each 5 s that has passed.
  beforeEach(() =>
    host.generateFile(
      'source.m4a',
      '-f lavfi -i aevalsrc=0.5*sin(2*PI*t*(200+100*floor(t/5))):s=48000:d=60 -aac_coder fast',
    ),
  );

  it('decodes to 25.00 s', async () => {
    const { durationMs } = await host.mediaEngine.renderClip(plan, 'copy.m4a');

    expect(durationMs).toBe(25_000);
    expect(await host.measureDecodedDurationMs('copy.m4a')).toBeCloseTo(25_000, -1);
  });

  it('contains the kept parts in order', async () => {
    await host.mediaEngine.renderClip(plan, 'copy.m4a');

    const samples = await host.decodeSamples('copy.m4a');
    const frequenciesHz = [0, 5000, 10_000, 15_000, 20_000].map((startMs) =>
      Math.round(measureFrequencyHz(sliceSamples(samples, startMs + 50, startMs + 4950))),
    );
    expect(frequenciesHz).toEqual([400, 500, 700, 800, 900]);
  });

  it('leaves the source unchanged', async () => {
    const sourceHash = await host.hashFile('source.m4a');

    await host.mediaEngine.renderClip(plan, 'copy.m4a');

    expect(await host.hashFile('source.m4a')).toBe(sourceHash);
  });
});

describe('effects', () => {
  const toneSource = createFileSource('tone.wav', [0, 3000]);

  beforeEach(() => host.generateTone('tone.wav', 3));

  it.each([0.5, 0.75, 1, 1.25, 1.5, 1.75, 2])('keeps 440 Hz at speed %d', async (speed) => {
    const samples = await renderSamples([toneSource], { speed });

    expect(samples).toHaveLength(Math.round((3 * 48_000) / speed));
    expect(Math.abs(measureFrequencyHz(samples) / 440 - 1)).toBeLessThan(0.005);
  });

  it('adds no click at a splice between opposite phases', async () => {
    const toneStep = findLargestStep(await host.decodeSamples('tone.wav'));

    const samples = await renderSamples([
      createFileSource('tone.wav', [0, 1000.6], [2001.7, 3000]),
    ]);

    expect(findLargestStep(samples)).toBeLessThan(1.1 * toneStep);
  });

  it('doubles a quiet signal at volume 2', async () => {
    const samples = await renderSamples([toneSource], { volume: 2 });

    expect(findPeak(samples) / TONE_PEAK).toBeCloseTo(2, 2);
  });

  it('does not clip a loud signal at volume 2', async () => {
    await host.generateFile('loud.wav', '-i tone.wav -af volume=7.5');

    const samples = await renderSamples([createFileSource('loud.wav', [0, 3000])], { volume: 2 });

    // Clipping would flatten the sine, and lower this ratio.
    expect(findPeak(samples) / measureRms(samples)).toBeCloseTo(Math.SQRT2, 1);
    expect(findPeak(samples)).toBeLessThan(32_767);
  });

  it('fades in and out', async () => {
    const samples = await renderSamples([toneSource], { fadeInMs: 1000, fadeOutMs: 1000 });

    expect(findPeak(sliceSamples(samples, 0, 50))).toBeLessThan(0.1 * TONE_PEAK);
    expect(findPeak(sliceSamples(samples, 1100, 1900))).toBeGreaterThan(0.99 * TONE_PEAK);
    expect(findPeak(sliceSamples(samples, 2950, 3000))).toBeLessThan(0.1 * TONE_PEAK);
  });

  it('keeps silence silent under cleanup and gain', async () => {
    await host.generateFile('silence.wav', '-i tone.wav -af volume=0');
    const source = createFileSource('silence.wav', [0, 3000]);

    const samples = await renderSamples([source], { cleanup: true, volume: 2, speed: 1.5 });

    expect(findPeak(samples)).toBe(0);
  });

  it('does not remove a sustained chord as noise', async () => {
    const chord = '0.05*(sin(2*PI*262*t)+sin(2*PI*330*t)+sin(2*PI*392*t))';
    await host.generateFile('chord.wav', `-f lavfi -i aevalsrc=${chord}:s=48000:d=5`);
    const sourceRms = measureRms(await host.decodeSamples('chord.wav'));

    const source = createFileSource('chord.wav', [0, 5000]);
    const samples = await renderSamples([source], { cleanup: true });

    expect(measureRms(samples)).toBeGreaterThan(sourceRms);
  });
});

describe('formats', () => {
  it('keeps stereo channels apart', async () => {
    await host.generateFile('left.wav', '-f lavfi -i aevalsrc=0.5*sin(2*PI*440*t)|0:d=1');

    const plan = createRenderPlan([createFileSource('left.wav', [0, 1000])]);
    await host.mediaEngine.exportPcm(plan, 'output.wav');

    await host.generateFile('right.wav', '-i output.wav -af pan=mono|c0=c1');
    expect(findPeak(await host.decodeSamples('right.wav'))).toBe(0);
    expect(findPeak(await host.decodeSamples('output.wav'))).toBeGreaterThan(0);
  });

  it('exports 16 kHz mono for speech recognition', async () => {
    await host.generateFile('stereo.m4a', '-f lavfi -i sine=440:r=44100:d=2 -ac 2');
    const format = { sampleRate: 16_000, channelCount: 1 };

    const plan = createRenderPlan([createFileSource('stereo.m4a', [500, 1500])]);
    await host.mediaEngine.exportPcm(plan, 'speech.wav', format);

    const info = await host.mediaEngine.probeFile('speech.wav');
    expect(info).toMatchObject({ durationMs: 1000, audio: format });
  });

  it('encodes the exact range of consecutive buffer segments without a seam', async () => {
    await host.generateFile('0.pcm', '-f lavfi -i sine=440:r=48000:d=2 -t 1.001 -f s16le');
    await host.generateFile('1.pcm', '-f lavfi -i sine=440:r=48000:d=3 -ss 1.001 -f s16le');
    const ranges = [
      { path: '0.pcm', startFrame: 24_000, frameCount: 24_048 },
      { path: '1.pcm', startFrame: 0, frameCount: 71_952 },
    ];

    const plan = createRenderPlan([{ kind: 'pcm', sampleRate: 48_000, channelCount: 1, ranges }]);
    await host.mediaEngine.renderClip(plan, 'clip.m4a');

    const samples = await host.decodeSamples('clip.m4a');
    expect(samples.length).toBe(Math.ceil(96_000 / 1024) * 1024);
    expect(findLargestStep(sliceSamples(samples, 100, 1900))).toBeLessThan(0.1 * TONE_PEAK);
  });

  it('reads peaks at the right times across decoding windows', async () => {
    const burst = 'sin(2*PI*1000*t)*between(t\\,130.01\\,130.99)/4';
    await host.generateFile('long.wav', `-f lavfi -i aevalsrc=${burst}:s=8000:d=150`);

    const peaks = await host.mediaEngine.readPeaks('long.wav');

    expect(peaks).toEqual(new Uint8Array(3000).fill(128, 2600, 2620));
  });
});

describe('an interrupted render', () => {
  const plan = createRenderPlan([createFileSource('tone.wav', [0, 60_000])], { cleanup: true });

  beforeEach(() => host.generateTone('tone.wav', 60));

  it.each([0, 0.35, 0.6])('leaves no file when cancelled past progress %d', async (threshold) => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction > threshold && controller.abort();

    const render = host.mediaEngine.renderClip(plan, 'copy.m4a', {
      signal: controller.signal,
      onProgress,
    });

    await expect(render).rejects.toMatchObject({ code: 'cancelled' });
    expect(host.fileStore.listAllPaths()).toEqual(['tone.wav']);
  });

  it('leaves no file when the encoder fails', async () => {
    const { encodeAudio } = host.stages;
    host.stages.encodeAudio = (request, options) =>
      encodeAudio({ ...request, channelCount: 99 }, options);

    const render = host.mediaEngine.renderClip(plan, 'copy.m4a');

    await expect(render).rejects.toMatchObject({ code: 'failed' });
    expect(host.fileStore.listAllPaths()).toEqual(['tone.wav']);
  });
});
