import fs from 'node:fs';
import { join } from 'node:path';

import { createFileSource, createRenderPlan } from '../helpers/createRenderPlan';

import { createHostMedia, type HostMedia } from './helpers/createHostMedia';
import { findPeak } from './helpers/measureSignal';

/** Names a directory of further media files to test. */
const FIXTURES_DIRECTORY = process.env.IMPORT_FIXTURES_DIRECTORY;
const AAC_PACKET_MS = 24;

const TONE = '-f lavfi -i sine=440:d=2';
const PICTURE = '-f lavfi -i testsrc=s=160x90:d=2';
const GENERATED_FILES = Object.entries({
  'aac-8khz.m4a': `${TONE} -ar 8000`,
  'cover-art.mp3': `${TONE} -f lavfi -i color=s=32x32:r=1:d=1 -map 0 -map 1 -ac 2`,
  'pcm-24bit-96khz.wav': `${TONE} -ar 96000 -c:a pcm_s24le`,
  'float-6ch.wav': `${TONE} -ac 6 -c:a pcm_f32le`,
  'vorbis.ogg': `${TONE} -ar 22050`,
  'h264-aac.mov': `${TONE} ${PICTURE} -pix_fmt yuv420p`,
  'no-audio-track.mp4': `${PICTURE} -pix_fmt yuv420p`,
});

const FIXTURE_NAMES = FIXTURES_DIRECTORY
  ? fs.readdirSync(FIXTURES_DIRECTORY).filter((name) => !/\.(md|json)$/.test(name))
  : [];

const CASES = [
  ...GENERATED_FILES.map(([path, args]) => ({
    path,
    addFile: (host: HostMedia) => host.generateFile(path, args),
  })),
  ...FIXTURE_NAMES.map((path) => ({
    path,
    addFile: async (host: HostMedia) =>
      host.fileStore.writeBytes(path, fs.readFileSync(join(FIXTURES_DIRECTORY!, path))),
  })),
];

it.each(CASES)('edits and joins $path with the expected duration', async ({ path, addFile }) => {
  const host = createHostMedia();
  await addFile(host);
  await host.generateTone('joined.m4a', 1);
  const { durationMs } = await host.mediaEngine.probeFile(path);
  const sources = [
    createFileSource(path, [0.1 * durationMs, 0.4 * durationMs], [0.6 * durationMs, durationMs]),
    createFileSource('joined.m4a', [0, 1000]),
  ];
  const effects = { speed: 1.25, cleanup: true, volume: 1.5, fadeInMs: 50, fadeOutMs: 50 };

  await host.mediaEngine.renderClip(createRenderPlan(sources, effects), 'copy.m4a');

  const errorMs =
    (await host.measureDecodedDurationMs('copy.m4a')) - (0.7 * durationMs + 1000) / 1.25;
  expect(errorMs).toBeGreaterThan(-1);
  expect(errorMs).toBeLessThan(AAC_PACKET_MS);
});

it('mixes six channels down to audible stereo', async () => {
  const host = createHostMedia();
  await host.generateFile('center.wav', `${TONE} -af pan=5.1|FC=c0`);

  const plan = createRenderPlan([createFileSource('center.wav', [0, 2000])]);
  await host.mediaEngine.renderClip(plan, 'copy.m4a');

  expect((await host.mediaEngine.probeFile('copy.m4a')).audio?.channelCount).toBe(2);
  expect(findPeak(await host.decodeSamples('copy.m4a'))).toBeGreaterThan(1000);
});

it('rejects a file that is not media, whatever its extension', async () => {
  const { fileStore, mediaEngine } = createHostMedia();
  fileStore.writeBytes('notes.m4a', Buffer.from('Plain text'));

  await expect(mediaEngine.probeFile('notes.m4a')).rejects.toMatchObject({
    code: 'unsupportedFile',
  });
});
