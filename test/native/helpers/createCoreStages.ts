import { resolve } from 'node:path';

import { MediaError, type MediaErrorCode } from '../../../src/media/MediaEngine';
import type { MediaStages, PcmInput, StageOptions } from '../../../src/media/MediaStages';

import { createProgressParser, runProcess } from './runProcess';

const MEDIA_CLI_PATH = resolve(__dirname, '../../../build/native/media-cli');

const ERROR_CODES_BY_EXIT_CODE: Record<string, MediaErrorCode> = {
  1: 'invalidParameter',
  2: 'missingFile',
  3: 'insufficientStorage',
  4: 'cancelled',
};

function formatSource({ sampleRate, channelCount, ranges }: PcmInput): (string | number)[] {
  return [
    ...['--source', sampleRate, channelCount],
    ...ranges.flatMap((range) => ['--range', range.path ?? '', range.startFrame, range.frameCount]),
  ];
}

/** The C++ stages, through the host build of the code that the phone runs. */
export function createCoreStages(
  rootDirectory: string,
): Pick<MediaStages, 'computePeaks' | 'processAudio'> {
  /** Returns the value on the last line of the output. */
  async function runCli(args: (string | number)[], { signal, onProgress }: StageOptions) {
    const onOutput = createProgressParser(/^progress (\S+)\n/gm, 1, onProgress);
    const result = await runProcess(MEDIA_CLI_PATH, args, { cwd: rootDirectory, signal, onOutput });
    if (result.exitCode !== 0) {
      const code = ERROR_CODES_BY_EXIT_CODE[String(result.exitCode)] ?? 'failed';
      throw new MediaError(code, result.stderr);
    }
    return /(\S*)\n$/.exec(result.stdout.toString())?.[1] ?? '';
  }

  return {
    computePeaks: async (input, options) => {
      const hex = await runCli(['compute-pcm-peaks', ...formatSource(input)], options);
      return new Uint8Array(Buffer.from(hex, 'hex'));
    },
    processAudio: async ({ effects, inputs, ...output }, options) => {
      const args = [
        ...['process-audio', '--progress', '--speed', effects.speed, '--volume', effects.volume],
        ...['--fade-in-ms', effects.fadeInMs, '--fade-out-ms', effects.fadeOutMs],
        ...(effects.cleanup ? ['--reduce-noise', '--normalize-loudness'] : []),
        ...(output.container === 'wav' ? ['--wav'] : []),
        ...['--output', output.outputPath, output.sampleRate, output.channelCount],
        ...inputs.flatMap(formatSource),
      ];
      return { frameCount: Number(await runCli(args, options)) };
    },
  };
}
