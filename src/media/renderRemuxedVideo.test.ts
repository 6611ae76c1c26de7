import { createFakeMediaEngine } from '../../dev/fakes/media/createFakeMediaEngine';
import { createFakeVideo } from '../../dev/fakes/media/fakeMediaFiles';
import { createMemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { createRenderPlan } from '../../test/helpers/createRenderPlan';

import { MediaError, type MediaErrorCode } from './MediaEngine';

type SaveOptions = { allowsVideoLoss?: boolean; signal?: AbortSignal };

const LANDSCAPE = { width: 1920, height: 1080 };

/** A 3 s recording whose camera takes 200 ms to restart each second. */
function createRecording() {
  const fileStore = createMemoryFileStore();
  const engine = createFakeMediaEngine(fileStore);
  const writeSegment = (index: number, size = {}) =>
    fileStore.writeBytes(
      `${index}.mp4`,
      createFakeVideo({ durationMs: 800, hasAudio: false, ...size }),
    );
  const segments = [0, 1, 2].map((index) => {
    writeSegment(index);
    return { path: `${index}.mp4`, endMs: 1000 * (index + 1) };
  });
  fileStore.writeBytes('0.pcm', new Uint8Array(48_000));
  const ranges = [{ path: '0.pcm', startFrame: 0, frameCount: 24_000 }];
  const source = { kind: 'pcm', sampleRate: 8000, channelCount: 1, ranges } as const;
  const saveClip = ({ allowsVideoLoss = false, signal }: SaveOptions = {}) =>
    engine.renderClip(
      createRenderPlan([source], {}, { kind: 'remuxedVideo', segments, allowsVideoLoss }),
      'clip.mp4',
      { signal },
    );
  return {
    fileStore,
    engine,
    writeSegment,
    saveClip,
    /** The segments still pass the probe. */
    damageSamples: (damagedPaths: string[], code: MediaErrorCode = 'failed') => {
      const { remuxVideo } = engine.stages;
      engine.stages.remuxVideo = async (request, options) => {
        if (!request.segments.some(({ path }) => damagedPaths.includes(path))) {
          return remuxVideo(request, options);
        }
        throw new MediaError(code, 'Injected sample failure');
      };
    },
    getRemuxedPaths: () =>
      engine
        .getStageRequests('remuxVideo')
        .at(-1)
        ?.segments.map((segment) => segment.path),
  };
}

it('copies segments of one format without re-encoding', async () => {
  const { engine, saveClip, getRemuxedPaths } = createRecording();

  await saveClip();

  expect(getRemuxedPaths()).toEqual(['0.mp4', '1.mp4', '2.mp4']);
  expect(engine.getStageRequests('composeVideo')).toEqual([]);
});

it('skips missing and unreadable segments and keeps all audio', async () => {
  const { engine, fileStore, saveClip, getRemuxedPaths } = createRecording();
  fileStore.deletePath('0.mp4');
  fileStore.writeBytes('2.mp4', Uint8Array.of(1, 2, 3));

  await saveClip();

  expect(getRemuxedPaths()).toEqual(['1.mp4']);
  expect(await engine.probeFile('clip.mp4')).toMatchObject({ type: 'video', durationMs: 3000 });
});

it('fails instead of dropping a segment whose probe fails for another reason', async () => {
  const { engine, saveClip } = createRecording();
  engine.failNextCall('probeFile');

  await expect(saveClip()).rejects.toMatchObject({ code: 'failed' });
});

it('skips a segment whose probe fails when video loss is allowed', async () => {
  const { engine, saveClip, getRemuxedPaths } = createRecording();
  engine.failNextCall('probeFile');

  await saveClip({ allowsVideoLoss: true });

  expect(getRemuxedPaths()).toEqual(['1.mp4', '2.mp4']);
});

describe('when copying fails', () => {
  it('skips the segment that also fails alone', async () => {
    const { damageSamples, saveClip, getRemuxedPaths } = createRecording();
    damageSamples(['1.mp4']);

    await saveClip();

    expect(getRemuxedPaths()).toEqual(['0.mp4', '2.mp4']);
  });

  it('fails when every segment fails alone, since the cause can be temporary', async () => {
    const { damageSamples, saveClip } = createRecording();
    damageSamples(['0.mp4', '1.mp4', '2.mp4']);

    await expect(saveClip()).rejects.toMatchObject({ code: 'failed' });
  });

  it('skips no segment for a lack of space', async () => {
    const { damageSamples, saveClip } = createRecording();
    damageSamples(['1.mp4'], 'insufficientStorage');

    await expect(saveClip()).rejects.toMatchObject({ code: 'insufficientStorage' });
  });
});

it('reports noUsableVideo before encoding when every segment is lost', async () => {
  const { engine, fileStore, saveClip } = createRecording();
  ['0.mp4', '1.mp4', '2.mp4'].forEach(fileStore.deletePath);

  await expect(saveClip()).rejects.toMatchObject({ code: 'noUsableVideo' });
  expect(engine.getStageRequests('encodeAudio')).toEqual([]);
});

describe('with a rotated segment', () => {
  it('re-encodes at the size of the dominant format', async () => {
    const { engine, writeSegment, saveClip } = createRecording();
    writeSegment(0, LANDSCAPE);

    await saveClip();

    expect(engine.getStageRequests('composeVideo')).toMatchObject([
      { width: 1080, height: 1920, ranges: [{ endMs: 1200 }, { endMs: 1800 }] },
    ]);
  });

  it('fails when re-encoding fails', async () => {
    const { engine, writeSegment, saveClip } = createRecording();
    writeSegment(1, LANDSCAPE);
    engine.failNextCall('composeVideo');

    await expect(saveClip()).rejects.toMatchObject({ code: 'failed' });
  });

  it('saves the dominant format instead when video loss is allowed', async () => {
    const { engine, writeSegment, saveClip, getRemuxedPaths } = createRecording();
    writeSegment(1, LANDSCAPE);
    engine.failNextCall('composeVideo');

    await saveClip({ allowsVideoLoss: true });

    expect(getRemuxedPaths()).toEqual(['0.mp4', '2.mp4']);
  });

  it('does not fall back after a cancellation', async () => {
    const { engine, writeSegment, saveClip } = createRecording();
    writeSegment(1, LANDSCAPE);
    const pause = engine.pauseStage('composeVideo');
    const controller = new AbortController();
    const save = saveClip({ allowsVideoLoss: true, signal: controller.signal });
    await pause.waitUntilCalled();

    controller.abort();

    await expect(save).rejects.toMatchObject({ code: 'cancelled' });
    expect(engine.stageCalls.at(-1)?.name).toBe('composeVideo');
  });
});
