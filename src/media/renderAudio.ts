import { limitBitRate, selectOutputFormat } from './audioFormat';
import { estimatePcmBytes } from './estimateOutputBytes';
import { convertMsToFrames } from './frameConversion';
import type { PcmFormat, PcmInput, ProcessRequest, FileRange } from './MediaStages';
import type { Operation } from './Operation';
import { getPlanDurationMs, getSourceDurationMs, sumValues } from './planDuration';
import { getSourceFormat, type ProbedSource } from './probeSources';
import { NO_EFFECTS, type AudioEffects, type PcmSource, type RenderPlan } from './RenderPlan';

export type ProbedAudioPlan = { sources: ProbedSource[]; effects: AudioEffects };
export type ProbedRenderPlan = Omit<RenderPlan, 'sources'> & ProbedAudioPlan;

/** Relative processing times, for progress. */
const WEIGHTS = { decode: 2, process: 1, encode: 3 };

/** Returns the source of a plan that the encoder can read as it is, such as a Save Clip. */
function findDirectSource({ sources, effects }: ProbedAudioPlan): PcmSource | null {
  const effectNames = Object.keys(NO_EFFECTS) as (keyof AudioEffects)[];
  const hasEffects = effectNames.some((name) => effects[name] !== NO_EFFECTS[name]);
  return !hasEffects && sources.length === 1 && sources[0].kind === 'pcm' ? sources[0] : null;
}

/** The size of the decoded sources and of the processed result in `format`. */
export function estimateProcessingBytes(plan: ProbedAudioPlan, format: PcmFormat): number {
  const decodedBytes = plan.sources.map((source) => {
    const sourceFormat = source.kind === 'file' && getSourceFormat(source);
    return sourceFormat ? estimatePcmBytes(getSourceDurationMs(source), sourceFormat) : 0;
  });
  return sumValues(decodedBytes) + estimatePcmBytes(getPlanDurationMs(plan), format);
}

/** The size of the PCM files that `renderAudioTrack` writes. */
export function estimateTemporaryPcmBytes(plan: ProbedAudioPlan): number {
  if (findDirectSource(plan)) return 0;
  return estimateProcessingBytes(plan, selectOutputFormat(plan.sources));
}

function createSilence(format: PcmFormat, durationMs: number): PcmInput {
  const frameCount = convertMsToFrames(durationMs, format.sampleRate);
  return { ...format, ranges: [{ path: null, startFrame: 0, frameCount }] };
}

/** Returns exactly the range's duration, so that later ranges stay in sync with their video. */
async function decodeRange(operation: Operation, range: FileRange): Promise<PcmInput> {
  const outputPath = operation.createTemporaryPath('pcm');
  const decoded = await operation.runStage('decodeAudio', { ...range, outputPath });
  const { sampleRate, channelCount } = decoded;
  const expectedFrameCount = convertMsToFrames(range.endMs - range.startMs, sampleRate);
  const frameCount = Math.min(decoded.frameCount, expectedFrameCount);
  const ranges: PcmInput['ranges'] = [
    { path: outputPath, startFrame: 0, frameCount },
    { path: null, startFrame: 0, frameCount: expectedFrameCount - frameCount },
  ];
  return { sampleRate, channelCount, ranges };
}

async function decodeSources(
  operation: Operation,
  sources: ProbedSource[],
  silenceFormat: PcmFormat,
): Promise<PcmInput[]> {
  const inputs: PcmInput[] = [];
  const sourceParts = operation.splitProgress(sources.map(getSourceDurationMs));
  for (const [sourceIndex, source] of sources.entries()) {
    if (source.kind === 'pcm') {
      const { sampleRate, channelCount, ranges } = source;
      inputs.push({ sampleRate, channelCount, ranges });
    } else if (!source.info.audio) {
      inputs.push(createSilence(silenceFormat, getSourceDurationMs(source)));
    } else {
      const durationsMs = source.ranges.map((range) => range.endMs - range.startMs);
      const rangeParts = sourceParts[sourceIndex].splitProgress(durationsMs);
      for (const [rangeIndex, { startMs, endMs }] of source.ranges.entries()) {
        const range = { path: source.path, startMs, endMs };
        inputs.push(await decodeRange(rangeParts[rangeIndex], range));
      }
    }
  }
  return inputs
    .map((input) => ({ ...input, ranges: input.ranges.filter((range) => range.frameCount > 0) }))
    .filter((input) => input.ranges.length > 0);
}

/** Decodes, splices and processes the sources into one temporary file. */
export async function renderPcm(
  operation: Operation,
  { sources, effects }: ProbedAudioPlan,
  format: PcmFormat,
  container: ProcessRequest['container'],
): Promise<{ path: string; frameCount: number }> {
  const decodeWeight = sources.some((source) => source.kind === 'file') ? WEIGHTS.decode : 0;
  const [decodePart, processPart] = operation.splitProgress([decodeWeight, WEIGHTS.process]);
  const inputs = await decodeSources(decodePart, sources, format);
  const outputPath = operation.createTemporaryPath(container);
  const request = { ...format, inputs, effects, container, outputPath };
  const { frameCount } = await processPart.runStage('processAudio', request);
  return { path: outputPath, frameCount };
}

async function encodeSource(
  operation: Operation,
  { sampleRate, channelCount, ranges }: Omit<PcmSource, 'kind'>,
  requestedBitRate: number,
): Promise<string> {
  const format = { sampleRate, channelCount };
  const bitRate = limitBitRate(requestedBitRate, format);
  const outputPath = operation.createTemporaryPath('m4a');
  await operation.runStage('encodeAudio', { ...format, ranges, bitRate, outputPath });
  return outputPath;
}

/** Returns the path of a temporary `.m4a` file. */
export async function renderAudioTrack(
  operation: Operation,
  plan: ProbedRenderPlan,
): Promise<string> {
  const directSource = findDirectSource(plan);
  if (directSource) return encodeSource(operation, directSource, plan.audioBitRate);

  const [pcmPart, encodePart] = operation.splitProgress([
    WEIGHTS.decode + WEIGHTS.process,
    WEIGHTS.encode,
  ]);
  const format = selectOutputFormat(plan.sources);
  const { path, frameCount } = await renderPcm(pcmPart, plan, format, 'raw');
  const ranges = [{ path, startFrame: 0, frameCount }];
  return encodeSource(encodePart, { ...format, ranges }, plan.audioBitRate);
}
