import { createMemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import type { JobOptions } from '../../../modules/media-engine';
import { createRenderPlan } from '../../../test/helpers/createRenderPlan';

import { createNativeMediaEngine } from './createNativeMediaEngine';

type NativeCall = {
  request: { outputPath: string };
  job: JobOptions;
  resolve: () => void;
  reject: (error: Error) => void;
};

type ProgressListener = (event: { jobId: string; fraction: number }) => void;

/** Like the native modules, it sends the progress of every job to every listener. */
const mockListeners = new Set<ProgressListener>();
const mockModule = {
  encodeAudio: jest.fn(),
  cancelJob: jest.fn(),
  addListener: (_eventName: string, listener: ProgressListener) => {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
};

jest.mock('../../../modules/media-engine', () => ({
  get MediaEngineModule() {
    return mockModule;
  },
}));

const DOCUMENT_DIRECTORY = '/data/My Files/';
const RANGE = { path: 'buffer/0.pcm', startFrame: 10, frameCount: 4800 };
const SAVE_PLAN = createRenderPlan([
  { kind: 'pcm', sampleRate: 48_000, channelCount: 1, ranges: [RANGE] },
]);

/** Starts a save, and returns once its native job is running. */
async function startSave() {
  const memoryStore = createMemoryFileStore();
  const getUri = (path: string) => encodeURI(`file://${DOCUMENT_DIRECTORY}${path}`);
  let idCount = 0;
  const engine = createNativeMediaEngine({ ...memoryStore, getUri }, () => `id${idCount++}`);
  const nativeCall = new Promise<NativeCall>((resolveCall) => {
    mockModule.encodeAudio.mockImplementation(
      (request, job) =>
        new Promise<void>((resolve, reject) => resolveCall({ request, job, resolve, reject })),
    );
  });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const save = engine.renderClip(SAVE_PLAN, 'clip.m4a', { signal: controller.signal, onProgress });
  const { request, job, resolve, reject } = await nativeCall;
  return {
    save,
    request,
    job,
    controller,
    onProgress,
    completeJob: () => {
      memoryStore.writeBytes(request.outputPath.slice(DOCUMENT_DIRECTORY.length), Uint8Array.of(1));
      resolve();
    },
    failJob: (code: string) => reject(Object.assign(new Error('Rejected'), { code })),
  };
}

beforeEach(() => {
  mockListeners.clear();
  mockModule.cancelJob.mockClear();
});

it('passes absolute, decoded paths at every depth', async () => {
  const { request } = await startSave();

  expect(request).toMatchObject({
    ranges: [{ ...RANGE, path: '/data/My Files/buffer/0.pcm' }],
    outputPath: expect.stringMatching(/^\/data\/My Files\/temporary\//),
  });
});

it('passes the queue to the native job', async () => {
  expect((await startSave()).job.queue).toBe('save');
});

it('forwards the progress of its own job only', async () => {
  const { job, onProgress } = await startSave();

  for (const listener of mockListeners) {
    listener({ jobId: job.jobId, fraction: 0.25 });
    listener({ jobId: 'other', fraction: 0.75 });
  }

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('cancels the native job when the signal aborts', async () => {
  const { job, controller } = await startSave();

  controller.abort();

  expect(mockModule.cancelJob).toHaveBeenCalledWith(job.jobId);
});

it('removes its listeners when the job completes', async () => {
  const { save, completeJob, controller } = await startSave();

  completeJob();
  await save;
  controller.abort();

  expect(mockListeners.size).toBe(0);
  expect(mockModule.cancelJob).not.toHaveBeenCalled();
});

it.each([
  ['insufficientStorage', 'insufficientStorage'],
  ['ERR_UNEXPECTED', 'failed'],
])('maps the native code %s to %s', async (nativeCode, expectedCode) => {
  const { save, failJob } = await startSave();

  failJob(nativeCode);

  await expect(save).rejects.toMatchObject({ code: expectedCode });
});
