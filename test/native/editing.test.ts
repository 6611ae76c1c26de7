import { randomUUID } from 'node:crypto';

import { createFakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { createMemoryFileStore } from '../../dev/fakes/MemoryFileStore';
import { loadEntitlement } from '../../src/billing/loadEntitlement';
import type { Clip } from '../../src/clips/Clip';
import { startClipLibrary } from '../../src/clips/startClipLibrary';
import { createAudioPlan } from '../../src/editing/createRenderPlan';
import { createDefaultRecipe, type EditRecipe } from '../../src/editing/EditRecipe';
import { exportCopy } from '../../src/editing/exportCopy';
import { getExportFailure } from '../../src/editing/exportErrors';
import type { OperationOptions } from '../../src/media/MediaEngine';
import { loadSettings } from '../../src/settings/loadSettings';
import { createDatabase } from '../../src/storage/Database';
import { migrateDatabase } from '../../src/storage/migrateDatabase';
import { createTestClipServices } from '../fakes/clips/createTestClipServices';
import { openSqlJsConnection } from '../fakes/SqlJsConnection';

import { createHostMedia } from './helpers/createHostMedia';

const SAMPLE_RATE = 48_000;
/** One AAC packet of padding, and one of rounding by the container. */
const DURATION_TOLERANCE_MS = 50;
/** A tone that is 200 Hz in the first second, and rises by 10 Hz each second. */
const STEPPED_TONE = `aevalsrc=0.5*sin(2*PI*(200+10*floor(t))*t):s=${SAMPLE_RATE}`;
const ACCEPTANCE_CHANGES = {
  trimStartMs: 10_000,
  trimEndMs: 40_000,
  cuts: [{ startMs: 20_000, endMs: 25_000 }],
};

/** The real library, SQLite and engine, on real files. */
async function startHostEditor() {
  const host = createHostMedia();
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection);
  const database = createDatabase(connection);
  const services = {
    ...host,
    ...createTestClipServices(createMemoryFileStore()),
    appLifecycle: createFakeAppLifecycle(),
    createId: randomUUID,
  };
  const clips = await startClipLibrary({ database, services });
  const settings = await loadSettings(database, 'en-US');
  const entitlement = await loadEntitlement(database);
  await entitlement.saveEntitlement({ premium: true, verifiedAt: new Date().toISOString() });

  async function addClip(type: Clip['type'], durationSec: number): Promise<Clip> {
    const path = type === 'video' ? 'source.mp4' : 'source.m4a';
    const videoInput = type === 'video' ? '-f lavfi -i testsrc=s=64x48:r=10 -pix_fmt yuv420p ' : '';
    await host.generateFile(path, `-f lavfi -i ${STEPPED_TONE} ${videoInput}-t ${durationSec}`);
    const durationMs = durationSec * 1000;
    const draft = {
      id: randomUUID(),
      title: 'Source',
      type,
      durationMs,
      origin: 'buffer',
    } as const;
    return clips.addClipFromFile(path, draft);
  }

  function exportChanges(clip: Clip, changes: Partial<EditRecipe>, options?: OperationOptions) {
    const recipe = { ...createDefaultRecipe(clip.durationMs), ...changes };
    return exportCopy({ services, clips, settings, entitlement }, clip.id, recipe, options);
  }

  async function expectDuration(clip: Clip, expectedMs: number): Promise<void> {
    const decodedMs = await host.measureDecodedDurationMs(clip.filePath);
    expect(Math.abs(clip.durationMs - expectedMs)).toBeLessThan(DURATION_TOLERANCE_MS);
    expect(Math.abs(decodedMs - expectedMs)).toBeLessThan(DURATION_TOLERANCE_MS);
  }

  return { ...host, clips, addClip, exportChanges, expectDuration };
}

/** Returns the second of `STEPPED_TONE` that is heard in each whole second of `samples`. */
function listSourceSeconds(samples: Int16Array): number[] {
  return Array.from({ length: Math.floor(samples.length / SAMPLE_RATE) }, (_, second) => {
    const middleHalf = samples.subarray(
      (second + 0.25) * SAMPLE_RATE,
      (second + 0.75) * SAMPLE_RATE,
    );
    const crossingCount = middleHalf.filter(
      (sample, index) => index > 0 && sample < 0 !== middleHalf[index - 1] < 0,
    ).length;
    return Math.abs(Math.round((crossingCount - 200) / 10));
  });
}

function listIntegers(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

test.each(['audio', 'video'] as const)(
  'acceptance 5: a trim and a cut of real %s export the right 25 s, and the original is unchanged',
  async (type) => {
    const editor = await startHostEditor();
    const original = await editor.addClip(type, 60);
    const originalHash = await editor.hashFile(original.filePath);

    const copy = await editor.exportChanges(original, ACCEPTANCE_CHANGES);

    await editor.expectDuration(copy, 25_000);
    expect(await editor.mediaEngine.probeFile(copy.filePath)).toMatchObject({ type });
    expect(listSourceSeconds(await editor.decodeSamples(copy.filePath))).toEqual([
      ...listIntegers(10, 20),
      ...listIntegers(25, 40),
    ]);
    expect(await editor.hashFile(original.filePath)).toBe(originalHash);
  },
);

test('every tool together yields the duration of the formula', async () => {
  const editor = await startHostEditor();
  const original = await editor.addClip('video', 10);
  const joined = await editor.addClip('audio', 3);

  const copy = await editor.exportChanges(original, {
    trimStartMs: 1000,
    cuts: [{ startMs: 4000, endMs: 6000 }],
    joinClipIds: [joined.id],
    speed: 1.25,
    volume: 1.5,
    cleanup: true,
    fadeInMs: 5000,
    fadeOutMs: 5000,
  });

  expect(copy.type).toBe('audio');
  await editor.expectDuration(copy, (9000 - 2000 + 3000) / 1.25);
});

test('a preview window holds its part of the copy', async () => {
  const editor = await startHostEditor();
  const original = await editor.addClip('audio', 40);
  const recipe = { ...createDefaultRecipe(original.durationMs), ...ACCEPTANCE_CHANGES };
  const plan = createAudioPlan(recipe, [original], { startMs: 8000, endMs: 12_000 });

  await editor.mediaEngine.exportPcm(plan, 'preview.wav');

  expect(listSourceSeconds(await editor.decodeSamples('preview.wav'))).toEqual([18, 19, 25, 26]);
});

test('a cancelled export leaves no file and no row', async () => {
  const editor = await startHostEditor();
  const original = await editor.addClip('audio', 20);
  const abortController = new AbortController();
  const onProgress = (fraction: number) => fraction > 0.2 && abortController.abort();

  const failure = await editor
    .exportChanges(original, { cleanup: true }, { signal: abortController.signal, onProgress })
    .catch(getExportFailure);

  expect(failure).toBe('cancelled');
  expect(await editor.clips.listClips()).toEqual([original]);
  expect(editor.fileStore.listAllPaths()).toEqual([original.filePath]);
});
