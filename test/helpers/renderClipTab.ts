import type { Settings } from '../../src/settings/Settings';

import { addTestClip, type TestClipOptions } from './addTestClip';
import { createTestServices, type TestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { startTestRuntime } from './startTestRuntime';

type Options = {
  clip?: TestClipOptions;
  settings?: Partial<Settings>;
  isPremium?: boolean;
  prepareServices?: (services: TestServices) => void;
};

/** Adds a clip and renders the real routes on one tab of its Clip Detail. */
export async function renderClipTab(tab: 'transcript' | 'assistant', options: Options = {}) {
  jest.useRealTimers();
  const services = await createTestServices();
  options.prepareServices?.(services);
  const runtime = await startTestRuntime({ services, isPremium: options.isPremium ?? true });
  await runtime.settings.updateSettings(options.settings ?? {});
  const { id: clipId } = await addTestClip(runtime, options.clip);
  const app = await renderApp({ runtime, url: `/clip/${clipId}?tab=${tab}` });
  return { ...app, clipId, readClip: () => runtime.clips.getClip(clipId) };
}
