import { addTestClip, type TestClipOptions } from './addTestClip';
import { flushUpdates, renderApp } from './renderApp';
import { startTestRuntime, type TestRuntime } from './startTestRuntime';

type Options = {
  clip?: TestClipOptions;
  /** Starts with `?`. */
  query?: string;
  isPremium?: boolean;
  prepareRuntime?: (runtime: TestRuntime) => unknown;
};

export const DETAIL_CLIP_ID = 'detail-clip';

/** Adds a clip and opens its Clip Detail route. */
export async function renderClipDetail(options: Options = {}) {
  jest.useRealTimers();
  const runtime = await startTestRuntime({ isPremium: options.isPremium });
  const clip = await addTestClip(runtime, { id: DETAIL_CLIP_ID, ...options.clip });
  await options.prepareRuntime?.(runtime);
  const app = await renderApp({ runtime, url: `/clip/${clip.id}${options.query ?? ''}` });
  await flushUpdates();
  return { ...app, clip, readClip: () => runtime.clips.getClip(clip.id) };
}
