import { MediaError, type MediaInfo } from './MediaEngine';
import type { PcmFormat, ProbeResult } from './MediaStages';
import type { Operation } from './Operation';
import type { FileSource, PcmSource, RenderSource } from './RenderPlan';

/** Platforms disagree slightly on a file's duration. Silence fills the difference. */
export const DURATION_TOLERANCE_MS = 1000;

export type ProbedSource = PcmSource | (FileSource & { info: MediaInfo });

export async function probeFile(operation: Operation, path: string): Promise<ProbeResult> {
  const sizeBytes = operation.fileStore.getFileSize(path);
  if (sizeBytes === null) throw new MediaError('missingFile', `No such file: path=${path}`);
  const result = sizeBytes > 0 ? await operation.runStage('probeFile', { path }) : null;
  if (!result || !(result.durationMs > 0) || !(result.audio ?? result.video)) {
    throw new MediaError('unsupportedFile', `No audio or video: path=${path}`);
  }
  return result;
}

/** Also checks that each range lies within its file. */
export async function probeSources(
  operation: Operation,
  sources: RenderSource[],
): Promise<ProbedSource[]> {
  const probedSources: ProbedSource[] = [];
  for (const [sourceIndex, source] of sources.entries()) {
    if (source.kind === 'pcm') {
      probedSources.push(source);
      continue;
    }
    const info = await probeFile(operation, source.path);
    source.ranges.forEach(({ endMs }, rangeIndex) => {
      if (endMs <= info.durationMs + DURATION_TOLERANCE_MS) return;
      throw new MediaError(
        'invalidParameter',
        `sources.${sourceIndex}.ranges.${rangeIndex}.endMs=${endMs}: exceeds durationMs=${info.durationMs}`,
      );
    });
    probedSources.push({ ...source, info });
  }
  return probedSources;
}

/** Returns null for a file without an audio track. */
export function getSourceFormat(source: ProbedSource): PcmFormat | null {
  return source.kind === 'pcm' ? source : source.info.audio;
}
