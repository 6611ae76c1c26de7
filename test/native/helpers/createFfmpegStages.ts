import fs from 'node:fs/promises';
import { join } from 'node:path';

import {
  BYTES_PER_SAMPLE,
  type ComposeRequest,
  type MediaStages,
  type RemuxRequest,
  type StageOptions,
} from '../../../src/media/MediaStages';
import { countFrames, sumValues } from '../../../src/media/planDuration';

import { probeWithFfprobe } from './probeWithFfprobe';
import { createProgressParser, runFfmpeg } from './runProcess';

function formatTime(timeMs: number): string {
  return `${Math.round(timeMs * 1000)}us`;
}

/** Each segment lasts until the next one starts, which holds its last frame. */
function createConcatScript({ segments, durationMs }: RemuxRequest, rootDirectory: string): string {
  return segments
    .flatMap(({ path, offsetMs, endMs }, index) => [
      `file '${join(rootDirectory, path)}'`,
      `inpoint ${formatTime(Math.max(-offsetMs, 0))}`,
      `outpoint ${formatTime(endMs - offsetMs)}`,
      `duration ${formatTime((segments[index + 1]?.offsetMs ?? durationMs) - Math.max(offsetMs, 0))}`,
    ])
    .join('\n');
}

function createComposeFilter({ ranges, speed, width, height }: ComposeRequest): string {
  const size = `${width}:${height}`;
  const rangeFilters = ranges.map(
    ({ startMs, endMs }, index) =>
      `[${index}:V:0]tpad=stop=-1:stop_mode=clone,fps=30,` +
      `trim=start=${formatTime(startMs)}:end=${formatTime(endMs)},setpts=PTS-STARTPTS,` +
      `scale=${size}:force_original_aspect_ratio=decrease,pad=${size}:-1:-1,setsar=1,` +
      `format=yuv420p[range${index}];`,
  );
  const labels = ranges.map((_, index) => `[range${index}]`).join('');
  return `${rangeFilters.join('')}${labels}concat=n=${ranges.length},setpts=PTS/${speed},fps=30[video]`;
}

/** ffmpeg in the role of the Swift and Kotlin stages. */
export function createFfmpegStages(
  rootDirectory: string,
): Omit<MediaStages, 'computePeaks' | 'processAudio'> {
  const getAbsolutePath = (path: string) => join(rootDirectory, path);

  async function runStage(args: (string | number)[], durationMs: number, options: StageOptions) {
    const { signal, onProgress } = options;
    const onOutput = createProgressParser(/out_time_us=(\d+)\n/g, durationMs * 1000, onProgress);
    await runFfmpeg(['-progress', 'pipe:1', ...args], { cwd: rootDirectory, signal, onOutput });
  }

  function copyAudioTrack(audioPath: string | null, inputIndex: number): string[] {
    return audioPath ? ['-i', audioPath, '-map', `${inputIndex}:a`, '-c:a', 'copy'] : [];
  }

  return {
    probeFile: ({ path }) => probeWithFfprobe(getAbsolutePath(path)),
    extractThumbnail: async ({ path, outputPath }) => {
      await runFfmpeg(['-i', path, '-frames:v', 1, outputPath], { cwd: rootDirectory });
    },
    decodeAudio: async ({ path, startMs, endMs, outputPath }, options) => {
      const format = (await probeWithFfprobe(getAbsolutePath(path))).audio!;
      const range = ['-ss', formatTime(startMs), '-to', formatTime(endMs)];
      const output = ['-map', '0:a:0', '-af', 'aresample=first_pts=0', '-f', 's16le', outputPath];
      await runStage(['-i', path, ...range, ...output], endMs - startMs, options);
      const { size } = await fs.stat(getAbsolutePath(outputPath));
      return { ...format, frameCount: size / format.channelCount / BYTES_PER_SAMPLE };
    },
    encodeAudio: async ({ ranges, sampleRate, channelCount, bitRate, outputPath }, options) => {
      const frameBytes = channelCount * BYTES_PER_SAMPLE;
      const urls = ranges.map(({ path, startFrame, frameCount }) => {
        const [start, end] = [startFrame * frameBytes, (startFrame + frameCount) * frameBytes];
        return `subfile,,start,${start},end,${end},,:${path}`;
      });
      const input = ['-f', 's16le', '-ar', sampleRate, '-ac', channelCount];
      const output = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', bitRate, outputPath];
      const durationMs = (countFrames(ranges) * 1000) / sampleRate;
      await runStage([...input, '-i', `concat:${urls.join('|')}`, ...output], durationMs, options);
    },
    remuxVideo: async (request, options) => {
      const { segments, audioPath, durationMs, outputPath } = request;
      const scriptPath = getAbsolutePath(`${outputPath}.ffconcat`);
      await fs.writeFile(scriptPath, createConcatScript(request, rootDirectory));
      const leadingGapSeconds = Math.max(segments[0].offsetMs, 0) / 1000;
      const delay = `gt(N\\,0)*${leadingGapSeconds}/TB`;
      const args = [
        ...['-copyts', '-f', 'concat', '-safe', 0, '-i', scriptPath],
        ...copyAudioTrack(audioPath, 1),
        ...['-map', '0:v', '-c:v', 'copy', '-bsf:v', `setts=pts=PTS+${delay}:dts=DTS+${delay}`],
      ];
      await runStage([...args, outputPath], durationMs, options);
    },
    composeVideo: async (request, options) => {
      const { ranges, speed, audioPath, outputPath } = request;
      const args = [
        ...ranges.flatMap(({ path }) => ['-i', path]),
        ...copyAudioTrack(audioPath, ranges.length),
        ...['-filter_complex', createComposeFilter(request), '-map', '[video]'],
        ...['-c:v', 'libx264', '-preset', 'ultrafast', outputPath],
      ];
      const durationMs = sumValues(ranges.map((range) => range.endMs - range.startMs)) / speed;
      await runStage(args, durationMs, options);
    },
  };
}
