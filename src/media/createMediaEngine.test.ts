import {
  createFakeMediaEngine,
  type FakeMediaEngine,
} from '../../dev/fakes/media/createFakeMediaEngine';
import { createFakeAudio, createFakeVideo, decodeWav } from '../../dev/fakes/media/fakeMediaFiles';
import { getBytesView } from '../../dev/fakes/media/wav';
import { createMemoryFileStore, type MemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { createFileSource, createRenderPlan } from '../../test/helpers/createRenderPlan';

import type { PcmSource } from './RenderPlan';

const EDIT_PLAN = createRenderPlan([createFileSource('source.m4a', [0, 400], [600, 1000])]);
const EDIT_STAGES = ['probeFile', 'decodeAudio', 'processAudio', 'encodeAudio'] as const;
const PCM_SOURCE: PcmSource = {
  kind: 'pcm',
  sampleRate: 48_000,
  channelCount: 1,
  ranges: [
    { path: '0.pcm', startFrame: 1, frameCount: 2 },
    { path: '1.pcm', startFrame: 0, frameCount: 1 },
  ],
};

let fileStore: MemoryFileStore;
let engine: FakeMediaEngine;

beforeEach(() => {
  fileStore = createMemoryFileStore();
  engine = createFakeMediaEngine(fileStore);
  fileStore.writeBytes('source.m4a', createFakeAudio({ durationMs: 1000 }));
});

describe('a plan with one PCM source', () => {
  beforeEach(() => {
    fileStore.writeBytes('0.pcm', getBytesView(Int16Array.of(1, 2, 3)));
    fileStore.writeBytes('1.pcm', getBytesView(Int16Array.of(4, 5)));
  });

  it('only encodes, on the save queue', async () => {
    await engine.renderClip(createRenderPlan([PCM_SOURCE]), 'clip.m4a');

    expect(engine.stageCalls).toMatchObject([{ name: 'encodeAudio', queue: 'save' }]);
    expect([...decodeWav(fileStore.getBytes('clip.m4a'))!.samples]).toEqual([2, 3, 4]);
  });

  it('applies its effects', async () => {
    await engine.renderClip(createRenderPlan([PCM_SOURCE], { volume: 2 }), 'clip.m4a');

    expect([...decodeWav(fileStore.getBytes('clip.m4a'))!.samples]).toEqual([4, 6, 8]);
  });

  it('lowers the bit rate at a low sample rate', async () => {
    await engine.renderClip(createRenderPlan([{ ...PCM_SOURCE, sampleRate: 16_000 }]), 'clip.m4a');

    expect(engine.getStageRequests('encodeAudio')).toMatchObject([{ bitRate: 48_000 }]);
  });

  it('is previewed off the save queue', async () => {
    await engine.exportPcm(createRenderPlan([PCM_SOURCE]), 'preview.wav');

    expect(engine.stageCalls).toMatchObject([{ name: 'processAudio', queue: 'default' }]);
  });
});

describe('an edit', () => {
  it('leaves only its output', async () => {
    await engine.renderClip(EDIT_PLAN, 'copy.m4a');

    expect(fileStore.listAllPaths()).toEqual(['source.m4a', 'copy.m4a']);
  });

  it('reports increasing progress that ends at 1', async () => {
    const fractions: number[] = [];

    await engine.renderClip(EDIT_PLAN, 'copy.m4a', {
      onProgress: (value) => fractions.push(value),
    });

    expect(fractions.map((fraction) => Math.round(fraction * 100))).toEqual([17, 33, 50, 100]);
  });

  it.each(EDIT_STAGES)('leaves no file when %s fails', async (name) => {
    engine.failNextCall(name, new Error('Untyped'));

    await expect(engine.renderClip(EDIT_PLAN, 'copy.m4a')).rejects.toMatchObject({
      code: 'failed',
    });
    expect(fileStore.listAllPaths()).toEqual(['source.m4a']);
  });

  it.each(EDIT_STAGES)('leaves no file when cancelled during %s', async (name) => {
    const pause = engine.pauseStage(name);
    const controller = new AbortController();
    const render = engine.renderClip(EDIT_PLAN, 'copy.m4a', { signal: controller.signal });
    await pause.waitUntilCalled();

    controller.abort();

    await expect(render).rejects.toMatchObject({ code: 'cancelled' });
    expect(fileStore.listAllPaths()).toEqual(['source.m4a']);
  });

  it('leaves no file when cancelled as the last stage completes', async () => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction > 0.9 && controller.abort();

    const render = engine.renderClip(EDIT_PLAN, 'copy.m4a', {
      signal: controller.signal,
      onProgress,
    });

    await expect(render).rejects.toMatchObject({ code: 'cancelled' });
    expect(fileStore.listAllPaths()).toEqual(['source.m4a']);
  });

  it('is refused before decoding when the output fits and its temporary files do not', async () => {
    fileStore.writeBytes('long.m4a', createFakeAudio({ durationMs: 900_000 }));
    fileStore.setFreeBytes(60e6);

    const plan = createRenderPlan([createFileSource('long.m4a', [0, 900_000])]);

    await expect(engine.renderClip(plan, 'copy.m4a')).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
    expect(engine.getStageRequests('decodeAudio')).toEqual([]);
  });

  it('fills a range past the end of the track with silence', async () => {
    await engine.renderClip(
      createRenderPlan([createFileSource('source.m4a', [0, 1200])]),
      'copy.m4a',
    );

    expect((await engine.probeFile('copy.m4a')).durationMs).toBe(1200);
  });

  it.each([
    [
      'sources.0.ranges.0.endMs=5000',
      createRenderPlan([createFileSource('source.m4a', [0, 5000])]),
      'copy.m4a',
    ],
    [
      'sources.0: expected a video',
      { ...EDIT_PLAN, output: { kind: 'composedVideo' } as const },
      'copy.mp4',
    ],
    ['outputPath=source.m4a', EDIT_PLAN, 'source.m4a'],
  ])('names the invalid parameter %s', async (text, plan, outputPath) => {
    await expect(engine.renderClip(plan, outputPath)).rejects.toMatchObject({
      code: 'invalidParameter',
      message: expect.stringContaining(text),
    });
  });

  it.each([
    {
      source: { sampleRate: 22_050, channelCount: 1 },
      expected: { sampleRate: 44_100, channelCount: 1 },
    },
    {
      source: { sampleRate: 8000, channelCount: 2 },
      expected: { sampleRate: 48_000, channelCount: 2 },
    },
    {
      source: { sampleRate: 96_000, channelCount: 6 },
      expected: { sampleRate: 48_000, channelCount: 2 },
    },
  ])('encodes $source as $expected', async ({ source, expected }) => {
    fileStore.writeBytes('source.m4a', createFakeAudio({ durationMs: 1000, ...source }));

    await engine.renderClip(EDIT_PLAN, 'copy.m4a');

    expect(engine.getStageRequests('encodeAudio')).toMatchObject([expected]);
  });

  it('rounds an odd video size up to an even one', async () => {
    fileStore.writeBytes(
      'source.m4a',
      createFakeVideo({ durationMs: 1000, width: 641, height: 427 }),
    );

    await engine.renderClip({ ...EDIT_PLAN, output: { kind: 'composedVideo' } }, 'copy.mp4');

    expect((await engine.probeFile('copy.mp4')).video).toEqual({ width: 642, height: 428 });
  });
});

describe('probeFile', () => {
  it('reports a missing file', async () => {
    await expect(engine.probeFile('absent.m4a')).rejects.toMatchObject({ code: 'missingFile' });
  });

  it.each([
    ['is empty', new Uint8Array()],
    ['has no duration', createFakeAudio({ durationMs: 0 })],
  ])('rejects a file that %s', async (_description, bytes) => {
    fileStore.writeBytes('file.m4a', bytes);

    await expect(engine.probeFile('file.m4a')).rejects.toMatchObject({ code: 'unsupportedFile' });
  });
});

describe('readPeaks', () => {
  it('needs space for one window only, at any duration', async () => {
    const durationMs = 3_600_025;
    fileStore.writeBytes('long.m4a', createFakeAudio({ durationMs, sampleRate: 1000 }));
    fileStore.setFreeBytes(250_000);

    const peaks = await engine.readPeaks('long.m4a');

    expect(peaks).toHaveLength(72_001);
    expect(peaks.includes(0)).toBe(false);
  });

  it.each([800, 1200])(
    'covers the decoded audio when the container claims %d ms',
    async (durationMs) => {
      const { probeFile } = engine.stages;
      engine.stages.probeFile = async (...args) => ({ ...(await probeFile(...args)), durationMs });

      expect(await engine.readPeaks('source.m4a')).toHaveLength(20);
    },
  );

  it('returns zeros for a silent video', async () => {
    fileStore.writeBytes('silent.mp4', createFakeVideo({ durationMs: 1000, hasAudio: false }));

    expect(await engine.readPeaks('silent.mp4')).toEqual(new Uint8Array(20));
  });
});

it('extracts no thumbnail from an audio file', async () => {
  await expect(engine.extractThumbnail('source.m4a', 'thumbnail.jpg')).rejects.toMatchObject({
    code: 'unsupportedFile',
  });
});
