import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { createMediaEngine } from '../../../src/media/createMediaEngine';

import { createCoreStages } from './createCoreStages';
import { createFfmpegStages } from './createFfmpegStages';
import { createNodeFileStore } from './createNodeFileStore';
import { runFfmpeg } from './runProcess';

export type HostMedia = ReturnType<typeof createHostMedia>;

const rootDirectories: string[] = [];

afterAll(() => {
  for (const directory of rootDirectories) fs.rmSync(directory, { recursive: true, force: true });
});

/** The real sequencing and C++ core on real files, in a directory that is deleted after the suite. */
export function createHostMedia() {
  const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'aftertake-'));
  rootDirectories.push(rootDirectory);
  const fileStore = createNodeFileStore(rootDirectory);
  const stages = { ...createFfmpegStages(rootDirectory), ...createCoreStages(rootDirectory) };

  /** `ffmpegArguments` holds the inputs and output options, separated by spaces. */
  async function generateFile(path: string, ffmpegArguments: string): Promise<void> {
    fileStore.createDirectory(dirname(path));
    await runFfmpeg([...ffmpegArguments.split(' '), path], { cwd: rootDirectory });
  }

  /** Decodes the first audio track to 48 kHz mono, without the engine. */
  async function decodeSamples(path: string): Promise<Int16Array> {
    const args = ['-i', path, ...'-map 0:a:0 -ar 48000 -ac 1 -f s16le -'.split(' ')];
    return new Int16Array(new Uint8Array(await runFfmpeg(args, { cwd: rootDirectory })).buffer);
  }

  return {
    fileStore,
    stages,
    mediaEngine: createMediaEngine(stages, fileStore, randomUUID),
    generateFile,
    /** Writes a 440 Hz tone at 48 kHz, in the format of the extension of `path`. */
    generateTone: (path: string, durationSeconds: number) =>
      generateFile(path, `-f lavfi -i sine=440:r=48000:d=${durationSeconds}`),
    decodeSamples,
    /** An AAC track decodes up to one packet (23 ms) longer than the signal that was encoded. */
    measureDecodedDurationMs: async (path: string) => (await decodeSamples(path)).length / 48,
    hashFile: async (path: string) =>
      createHash('sha256')
        .update(await fileStore.readBytes(path))
        .digest('hex'),
  };
}
