import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ClipType } from '../../src/clips/Clip';
import { startClipLibrary } from '../../src/clips/startClipLibrary';
import { PEAK_INTERVAL_MS } from '../../src/media/peaks';
import { createDatabase } from '../../src/storage/Database';
import { migrateDatabase } from '../../src/storage/migrateDatabase';
import { openSqlJsConnection } from '../fakes/SqlJsConnection';

import { createHostMedia, type HostMedia } from './helpers/createHostMedia';

type ExpectedFile = {
  type: ClipType;
  durationMs: number;
  audio: { decodedDurationMs: number } | null;
};

/** Names a directory of further media files, with an `expected.json` of `ExpectedFile` by name. */
const FIXTURES_DIRECTORY = process.env.IMPORT_FIXTURES_DIRECTORY;
const EXPECTED_FILES: Record<string, ExpectedFile> = FIXTURES_DIRECTORY
  ? JSON.parse(fs.readFileSync(join(FIXTURES_DIRECTORY, 'expected.json'), 'utf8'))
  : {};

const TONE = '-f lavfi -i sine=440:d=2';
const PICTURE = '-f lavfi -i testsrc=s=160x90:d=2';

/** Imports the file at `absolutePath` into an empty library, as if it were named `name`. */
async function importFile(host: HostMedia, absolutePath: string, name: string) {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection);
  const { importer } = await startClipLibrary({
    database: createDatabase(connection),
    services: {
      ...host,
      createId: randomUUID,
      filePicker: { pickMediaFiles: async () => [], releaseFile: () => undefined },
      shareSheet: { shareFile: async () => undefined },
    },
  });
  const sizeBytes = fs.statSync(absolutePath).size;
  await importer.importFiles([{ uri: pathToFileURL(absolutePath).href, name, sizeBytes }]);
  return importer.store.getState().items[0].state;
}

async function importClip(host: HostMedia, absolutePath: string, name: string) {
  const state = await importFile(host, absolutePath, name);
  if (state.status !== 'imported') throw new Error(`Not imported: state=${JSON.stringify(state)}`);
  return state.clip;
}

it.each([
  ['tone.m4a', 'audio', TONE],
  ['tone.mp3', 'audio', TONE],
  ['cover-art.mp3', 'audio', `${TONE} -f lavfi -i color=s=32x32:r=1:d=1 -map 0 -map 1`],
  ['tone.wav', 'audio', TONE],
  ['tone.flac', 'audio', TONE],
  ['tone.ogg', 'audio', TONE],
  ['tone.aac', 'audio', TONE],
  ['tone.aiff', 'audio', TONE],
  ['tone.caf', 'audio', TONE],
  ['movie.mov', 'video', `${TONE} ${PICTURE} -pix_fmt yuv420p`],
  ['no-audio-track.mp4', 'video', `${PICTURE} -pix_fmt yuv420p`],
])('detects the container and type of %s without its extension', async (path, type, args) => {
  const host = createHostMedia();
  await host.generateFile(path, args);

  const clip = await importClip(host, host.fileStore.getAbsolutePath(path), 'recording');

  expect(clip).toMatchObject({ type, filePath: `clips/${clip.id}.${path.split('.')[1]}` });
});

it('stores the decoded duration of an MP3 whose header only allows an estimate', async () => {
  const host = createHostMedia();
  const noiseThenSilence = '-f lavfi -i anoisesrc=d=2:seed=1 -af apad=pad_dur=0.6';
  await host.generateFile('vbr.mp3', `${noiseThenSilence} -q:a 2 -write_xing 0`);

  const clip = await importClip(host, host.fileStore.getAbsolutePath('vbr.mp3'), 'vbr.mp3');

  const decodedDurationMs = await host.measureDecodedDurationMs('vbr.mp3');
  expect(Math.abs(clip.durationMs - decodedDurationMs)).toBeLessThan(PEAK_INTERVAL_MS);
});

it.each([
  [
    'text',
    async (host: HostMedia) => host.fileStore.writeBytes('source.png', Buffer.from('Not media')),
  ],
  ['a picture', (host: HostMedia) => host.generateFile('source.png', `${PICTURE} -frames:v 1`)],
])('refuses %s named as audio and leaves nothing behind', async (_, writeSource) => {
  const host = createHostMedia();
  await writeSource(host);

  const state = await importFile(host, host.fileStore.getAbsolutePath('source.png'), 'song.m4a');

  expect(state).toEqual({ status: 'failed', failure: 'unsupported' });
  expect(host.fileStore.listAllPaths()).toEqual(['source.png']);
});

for (const [name, { type, durationMs, audio }] of Object.entries(EXPECTED_FILES)) {
  it(`imports ${name} with its type and decoded duration`, async () => {
    const clip = await importClip(createHostMedia(), join(FIXTURES_DIRECTORY!, name), name);

    const expectedDurationMs = audio?.decodedDurationMs ?? durationMs;
    expect(clip.type).toBe(type);
    expect(Math.abs(clip.durationMs - expectedDurationMs)).toBeLessThan(PEAK_INTERVAL_MS);
  });
}
