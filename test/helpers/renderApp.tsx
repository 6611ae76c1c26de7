import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../../src/AppProviders';

import { startTestRuntime, type TestRuntime, type TestRuntimeOptions } from './startTestRuntime';

type RenderOptions = TestRuntimeOptions & { runtime?: TestRuntime; url?: string };

/** Renders the real routes. It turns on Jest's fake timers. */
export async function renderApp(options: RenderOptions = {}) {
  // sql.js cannot load under the fake timers of an earlier test.
  jest.useRealTimers();
  const runtime = options.runtime ?? (await startTestRuntime(options));
  const { getPathname, getSearchParams } = renderRouter('./app', {
    initialUrl: options.url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  await flushUpdates();
  return { runtime, services: runtime.services, getPathname, getSearchParams };
}

/** Runs pending promises, and the timers due within `durationMs`, inside `act`. */
export async function flushUpdates(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
