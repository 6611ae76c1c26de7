import type { FileStore } from '../storage/FileStore';
import { assertFreeSpace, assertTemporarySpace } from '../storage/freeSpace';

import { selectOutputFormat } from './audioFormat';
import { estimateAudioBytes } from './estimateOutputBytes';
import { MediaError, type MediaEngine, type PcmExportOptions } from './MediaEngine';
import type { MediaStages } from './MediaStages';
import { runOperation, type Operation } from './Operation';
import { getPlanDurationMs } from './planDuration';
import { probeFile, probeSources } from './probeSources';
import { readPeaks } from './readPeaks';
import {
  estimateProcessingBytes,
  estimateTemporaryPcmBytes,
  renderAudioTrack,
  renderPcm,
  type ProbedRenderPlan,
} from './renderAudio';
import { renderComposedVideo } from './renderComposedVideo';
import type { AudioPlan, RenderPlan } from './RenderPlan';
import { renderRemuxedVideo } from './renderRemuxedVideo';
import { validatePcmExport, validateRenderPlan } from './validatePlan';

function assertOutputIsNotSource(plan: AudioPlan, outputPath: string): void {
  if (plan.sources.some((source) => source.kind === 'file' && source.path === outputPath)) {
    throw new MediaError('invalidParameter', `outputPath=${outputPath}: is also a source`);
  }
}

function renderOutput(operation: Operation, plan: ProbedRenderPlan): Promise<string> {
  switch (plan.output.kind) {
    case 'audio':
      assertFreeSpace(
        operation.fileStore,
        estimateTemporaryPcmBytes(plan) + estimateAudioBytes(plan),
      );
      return renderAudioTrack(operation, plan);
    case 'composedVideo':
      return renderComposedVideo(operation, plan);
    case 'remuxedVideo':
      return renderRemuxedVideo(operation, plan, plan.output);
  }
}

async function renderClip(operation: Operation, plan: RenderPlan, outputPath: string) {
  validateRenderPlan(plan);
  assertOutputIsNotSource(plan, outputPath);
  const sources = await probeSources(operation, plan.sources);
  await operation.commitOutput(await renderOutput(operation, { ...plan, sources }), outputPath);
  return { durationMs: Math.round(getPlanDurationMs(plan)) };
}

async function exportPcm(
  operation: Operation,
  plan: AudioPlan,
  outputPath: string,
  { sampleRate, channelCount }: PcmExportOptions,
): Promise<void> {
  validatePcmExport(plan, { sampleRate, channelCount });
  assertOutputIsNotSource(plan, outputPath);
  const probedPlan = { ...plan, sources: await probeSources(operation, plan.sources) };
  const defaultFormat = selectOutputFormat(probedPlan.sources);
  const format = {
    sampleRate: sampleRate ?? defaultFormat.sampleRate,
    channelCount: channelCount ?? defaultFormat.channelCount,
  };
  assertTemporarySpace(operation.fileStore, estimateProcessingBytes(probedPlan, format));
  const { path } = await renderPcm(operation, probedPlan, format, 'wav');
  await operation.commitOutput(path, outputPath);
}

async function extractThumbnail(operation: Operation, path: string, outputPath: string) {
  const { video } = await probeFile(operation, path);
  if (!video) throw new MediaError('unsupportedFile', `No video track: path=${path}`);
  const temporaryPath = operation.createTemporaryPath('jpg');
  await operation.runStage('extractThumbnail', { path, outputPath: temporaryPath });
  await operation.commitOutput(temporaryPath, outputPath);
}

export function createMediaEngine(
  stages: MediaStages,
  fileStore: FileStore,
  createId: () => string,
): MediaEngine {
  const dependencies = { stages, fileStore, createId };
  return {
    probeFile: (path) =>
      runOperation(dependencies, { queue: 'default' }, async (operation) => {
        const { type, durationMs, audio, video } = await probeFile(operation, path);
        return { type, durationMs: Math.round(durationMs), audio, video };
      }),
    renderClip: (plan, outputPath, options) => {
      const queue = plan.sources.some((source) => source.kind === 'pcm') ? 'save' : 'default';
      return runOperation(dependencies, { ...options, queue }, (operation) =>
        renderClip(operation, plan, outputPath),
      );
    },
    readPeaks: (path, options) =>
      runOperation(dependencies, { ...options, queue: 'default' }, (operation) =>
        readPeaks(operation, path),
      ),
    extractThumbnail: (path, outputPath) =>
      runOperation(dependencies, { queue: 'default' }, (operation) =>
        extractThumbnail(operation, path, outputPath),
      ),
    exportPcm: (plan, outputPath, options = {}) =>
      runOperation(dependencies, { ...options, queue: 'default' }, (operation) =>
        exportPcm(operation, plan, outputPath, options),
      ),
  };
}
