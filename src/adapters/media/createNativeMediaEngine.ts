import { MediaEngineModule, type NativeStages } from '../../../modules/media-engine';
import { createMediaEngine } from '../../media/createMediaEngine';
import { MediaError, type MediaEngine, type MediaErrorCode } from '../../media/MediaEngine';
import type {
  MediaStages,
  StageName,
  StageOptions,
  StageRequest,
  StageResult,
} from '../../media/MediaStages';
import type { FileStore } from '../../storage/FileStore';

const NATIVE_ERROR_CODES: MediaErrorCode[] = [
  'unsupportedFile',
  'missingFile',
  'invalidParameter',
  'insufficientStorage',
  'cancelled',
];

const PATH_KEYS = ['path', 'audioPath', 'outputPath'];

function convertError(error: unknown): MediaError {
  const { code, message } = error as { code?: string; message: string };
  const knownCode = NATIVE_ERROR_CODES.find((nativeCode) => nativeCode === code);
  return new MediaError(knownCode ?? 'failed', message, { cause: error });
}

/** Returns a copy of `request` in which every path, at any depth, is absolute. */
function resolvePaths<Request>(request: Request, fileStore: FileStore): Request {
  return JSON.parse(JSON.stringify(request), (key, value: unknown) =>
    PATH_KEYS.includes(key) && typeof value === 'string'
      ? decodeURIComponent(fileStore.getUri(value).replace(/^file:\/\//, ''))
      : value,
  ) as Request;
}

export function createNativeMediaEngine(fileStore: FileStore, createId: () => string): MediaEngine {
  const nativeStages: NativeStages = MediaEngineModule;

  function createStage<Name extends StageName>(name: Name) {
    return async (
      request: StageRequest<Name>,
      { queue, signal, onProgress }: StageOptions,
    ): Promise<StageResult<Name>> => {
      const jobId = createId();
      const cancelJob = () => MediaEngineModule.cancelJob(jobId);
      signal?.addEventListener('abort', cancelJob);
      const subscription = MediaEngineModule.addListener('onProgress', (event) => {
        if (event.jobId === jobId) onProgress?.(event.fraction);
      });
      try {
        return await nativeStages[name](resolvePaths(request, fileStore), { jobId, queue });
      } catch (error) {
        throw convertError(error);
      } finally {
        subscription.remove();
        signal?.removeEventListener('abort', cancelJob);
      }
    };
  }

  const stages: MediaStages = {
    probeFile: createStage('probeFile'),
    extractThumbnail: createStage('extractThumbnail'),
    decodeAudio: createStage('decodeAudio'),
    computePeaks: createStage('computePeaks'),
    processAudio: createStage('processAudio'),
    encodeAudio: createStage('encodeAudio'),
    remuxVideo: createStage('remuxVideo'),
    composeVideo: createStage('composeVideo'),
  };
  return createMediaEngine(stages, fileStore, createId);
}
