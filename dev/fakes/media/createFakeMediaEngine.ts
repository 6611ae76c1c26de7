import { createMediaEngine } from '../../../src/media/createMediaEngine';
import { MediaError, type MediaEngine } from '../../../src/media/MediaEngine';
import type {
  MediaStages,
  StageName,
  StageOptions,
  StageRequest,
} from '../../../src/media/MediaStages';
import type { MemoryFileStore } from '../MemoryFileStore';

import { createFakeMediaStages, type FileDecoder } from './createFakeMediaStages';

type AnyStage = (request: unknown, options: StageOptions) => Promise<unknown>;

export type StageCall = { name: StageName; request: unknown; queue: StageOptions['queue'] };

export type StagePause = {
  /** Resolves once a call of the stage is waiting, with its progress at one half. */
  waitUntilCalled: () => Promise<void>;
  releaseStage: () => void;
};

export type FakeMediaEngine = MediaEngine & {
  /** Looked up at each call, so a test can replace or spy on a stage. */
  stages: MediaStages;
  stageCalls: StageCall[];
  getStageRequests: <Name extends StageName>(name: Name) => StageRequest<Name>[];
  /** Calls of the stage wait until it is released or they are cancelled. */
  pauseStage: (name: StageName) => StagePause;
  /** Each use fails one more call. */
  failNextCall: (name: StageName, error?: Error) => void;
};

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

type Deferred = ReturnType<typeof createDeferred>;

function waitForRelease(released: Deferred, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new MediaError('cancelled', 'Cancelled')));
    void released.promise.then(resolve);
  });
}

let operationCount = 0;

/** The real sequencing over stages in memory. */
export function createFakeMediaEngine(
  fileStore: MemoryFileStore,
  decodeOtherFile?: FileDecoder,
): FakeMediaEngine {
  const stageCalls: StageCall[] = [];
  const pauses = new Map<StageName, { called: Deferred; released: Deferred }>();
  const failures = new Map<StageName, Error[]>();

  function addHooks(name: StageName, stage: AnyStage): AnyStage {
    return async (request, options) => {
      stageCalls.push({ name, request, queue: options.queue });
      const reportsProgress = name !== 'probeFile';
      const pause = pauses.get(name);
      if (pause) {
        if (reportsProgress) options.onProgress?.(0.5);
        pause.called.resolve();
        await waitForRelease(pause.released, options.signal);
      }
      const failure = failures.get(name)?.shift();
      if (failure) throw failure;
      const result = await stage(request, options);
      if (reportsProgress) options.onProgress?.(1);
      return result;
    };
  }

  const stages = Object.fromEntries(
    Object.entries(createFakeMediaStages(fileStore, decodeOtherFile)).map(([name, stage]) => [
      name,
      addHooks(name as StageName, stage as AnyStage),
    ]),
  ) as MediaStages;

  return {
    ...createMediaEngine(stages, fileStore, () => String(operationCount++)),
    stages,
    stageCalls,
    getStageRequests: (name) =>
      stageCalls
        .filter((call) => call.name === name)
        .map((call) => call.request as StageRequest<typeof name>),
    pauseStage: (name) => {
      const pause = { called: createDeferred(), released: createDeferred() };
      pauses.set(name, pause);
      return {
        waitUntilCalled: () => pause.called.promise,
        releaseStage: () => {
          pauses.delete(name);
          pause.released.resolve();
        },
      };
    },
    failNextCall: (name, error = new MediaError('failed', `Injected failure: stage=${name}`)) => {
      failures.set(name, [...(failures.get(name) ?? []), error]);
    },
  };
}
