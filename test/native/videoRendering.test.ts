import type { CameraSegment, RenderSource } from '../../src/media/RenderPlan';
import { createFileSource, createRenderPlan } from '../helpers/createRenderPlan';

import { createHostMedia, type HostMedia } from './helpers/createHostMedia';
import { findPeak, sliceSamples } from './helpers/measureSignal';
import { runFfmpeg, runProcess } from './helpers/runProcess';

const FRAME_MS = 100;

let host: HostMedia;

beforeEach(() => {
  host = createHostMedia();
});

/** Writes a muted video with one keyframe. Each frame's luma is its frame number. */
function generateVideo(path: string, firstFrame: number, frameCount: number, size = '64x48') {
  const source = `color=s=${size}:r=10,geq=lum=${firstFrame}+N:cb=128:cr=128`;
  const encoder = '-c:v libx264 -qp 0 -g 999 -bf 0 -sc_threshold 0 -video_track_timescale 90000';
  return host.generateFile(path, `-f lavfi -i ${source} -frames:v ${frameCount} ${encoder}`);
}

/** Returns the frame number that a player shows at each of `timesMs`. */
async function readFrameNumbers(path: string, timesMs: number[]): Promise<number[]> {
  const absolutePath = host.fileStore.getAbsolutePath(path);
  const decodeOptions = '-vf crop=2:2,extractplanes=y -vsync passthrough -f rawvideo -';
  const lumas = await runFfmpeg(['-i', absolutePath, ...decodeOptions.split(' ')]);
  const probeOptions =
    '-v error -select_streams v -show_entries frame=pts_time -of default=nw=1:nk=1';
  const { stdout } = await runProcess('ffprobe', [...probeOptions.split(' '), absolutePath]);
  const frameTimesMs = stdout
    .toString()
    .trim()
    .split('\n')
    .map((line) => Number(line) * 1000);
  return timesMs.map(
    (timeMs) => lumas[4 * frameTimesMs.findLastIndex((frameTimeMs) => frameTimeMs <= timeMs)],
  );
}

describe('remuxedVideo', () => {
  /** Records the frames from `firstFrame` up to `endFrame`, for a clip that starts at `clipStartMs`. */
  async function recordSegment(
    firstFrame: number,
    endFrame: number,
    clipStartMs = 0,
    size?: string,
  ) {
    const path = `segment-${firstFrame}.mp4`;
    await generateVideo(path, firstFrame, endFrame - firstFrame, size);
    return { path, endMs: endFrame * FRAME_MS - clipStartMs };
  }

  async function saveClip(segments: CameraSegment[], durationMs: number) {
    await host.generateFile('audio.pcm', `-f lavfi -i sine=r=48000:d=${durationMs}ms -f s16le`);
    const ranges = [{ path: 'audio.pcm', startFrame: 0, frameCount: durationMs * 48 }];
    const source: RenderSource = { kind: 'pcm', sampleRate: 48_000, channelCount: 1, ranges };
    const plan = createRenderPlan([source], {}, { kind: 'remuxedVideo', segments });
    await host.mediaEngine.renderClip(plan, 'clip.mp4');
  }

  it('starts at the exact frame between keyframes', async () => {
    await saveClip([await recordSegment(0, 30, 1200)], 1800);

    expect(await readFrameNumbers('clip.mp4', [0, 1750])).toEqual([12, 29]);
  });

  it('holds the last frame across a camera restart', async () => {
    await saveClip([await recordSegment(0, 20), await recordSegment(25, 40)], 4000);

    expect(await readFrameNumbers('clip.mp4', [1950, 2450, 2550])).toEqual([19, 19, 25]);
  });

  it('shows the first frame early when the camera starts late', async () => {
    await saveClip([await recordSegment(5, 20)], 2000);

    expect(await readFrameNumbers('clip.mp4', [0, 550, 650])).toEqual([5, 5, 6]);
  });

  it('accumulates no timing error over many restarts', async () => {
    const segments: CameraSegment[] = [];
    for (let index = 0; index < 20; index++) {
      segments.push(await recordSegment(10 * index + (index % 6), 10 * (index + 1)));
    }

    await saveClip(segments, 20_000);

    const frameNumbers = await readFrameNumbers('clip.mp4', [805, 10_805, 19_795, 19_805]);
    expect(frameNumbers).toEqual([8, 108, 197, 198]);
  });

  it('ends inside the last segment', async () => {
    await saveClip([await recordSegment(0, 40)], 2500);

    expect(await readFrameNumbers('clip.mp4', [Infinity])).toEqual([24]);
  });

  it('keeps the audio of a truncated segment', async () => {
    const segments = await Promise.all(
      [0, 10, 20].map((frame) => recordSegment(frame, frame + 10)),
    );
    const bytes = await host.fileStore.readBytes(segments[1].path);
    host.fileStore.writeBytes(segments[1].path, bytes.subarray(0, 500));

    await saveClip(segments, 3000);

    expect(await readFrameNumbers('clip.mp4', [1500, 2050])).toEqual([9, 20]);
    const samples = await host.decodeSamples('clip.mp4');
    expect(findPeak(sliceSamples(samples, 1400, 1600))).toBeGreaterThan(3000);
  });

  it('keeps both orientations of a recording that was rotated', async () => {
    const segments = [
      await recordSegment(50, 70, 5000),
      await recordSegment(73, 80, 5000, '48x64'),
    ];

    await saveClip(segments, 3000);

    const frameNumbers = await readFrameNumbers('clip.mp4', [1050, 2250, 2750]);
    expect(frameNumbers).toEqual([60, 69, 77]);
    expect((await host.mediaEngine.probeFile('clip.mp4')).video).toEqual({ width: 64, height: 48 });
  });
});

describe('composedVideo', () => {
  const output = { kind: 'composedVideo' } as const;

  beforeEach(() => generateVideo('silent.mp4', 50, 40));

  it('applies cuts and speed to the picture', async () => {
    const source = createFileSource('silent.mp4', [0, 1000], [3000, 4000]);

    await host.mediaEngine.renderClip(
      createRenderPlan([source], { speed: 0.5 }, output),
      'copy.mp4',
    );

    expect(await readFrameNumbers('copy.mp4', [100, 1900, 2100, 3900])).toEqual([50, 59, 80, 89]);
  });

  it('adds no audio track to a silent video', async () => {
    const source = createFileSource('silent.mp4', [0, 1000]);

    await host.mediaEngine.renderClip(createRenderPlan([source], {}, output), 'copy.mp4');

    expect(await host.mediaEngine.probeFile('copy.mp4')).toMatchObject({
      type: 'video',
      audio: null,
    });
  });

  it('joins a silent video and a portrait video with its sound in sync', async () => {
    await generateVideo('picture.mp4', 100, 10, '90x160');
    await host.generateFile('portrait.mp4', '-i picture.mp4 -f lavfi -i sine=d=1 -c:v copy');
    const sources = ['silent.mp4', 'portrait.mp4'].map((path) => createFileSource(path, [0, 1000]));

    await host.mediaEngine.renderClip(createRenderPlan(sources, {}, output), 'copy.mp4');

    const samples = await host.decodeSamples('copy.mp4');
    expect(findPeak(sliceSamples(samples, 0, 950))).toBe(0);
    expect(findPeak(sliceSamples(samples, 1010, 1050))).toBeGreaterThan(3000);
    expect(await readFrameNumbers('copy.mp4', [950, 1050])).toEqual([59, 100]);
  });
});

it('extracts a JPEG thumbnail', async () => {
  await generateVideo('video.mp4', 50, 10);

  await host.mediaEngine.extractThumbnail('video.mp4', 'thumbnails/video.jpg');

  const bytes = await host.fileStore.readBytes('thumbnails/video.jpg');
  expect([...bytes.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});
