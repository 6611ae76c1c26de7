import { fireEvent, screen } from '@testing-library/react-native';

import { addTestClip, type TestClipOptions } from './addTestClip';
import { flushUpdates, renderApp } from './renderApp';
import { startTestRuntime } from './startTestRuntime';

/** Opens the Library with `clipOptions`, which it lists in the given order. */
export async function renderLibrary(clipOptions: TestClipOptions[]) {
  jest.useRealTimers();
  const runtime = await startTestRuntime();
  const noonMs = new Date().setHours(12, 0, 0, 0);
  const clips = [];
  for (const [index, options] of clipOptions.entries()) {
    const createdAt = new Date(noonMs - index * 1000).toISOString();
    clips.push(await addTestClip(runtime, { createdAt, ...options }));
  }
  const app = await renderApp({ runtime, url: '/library' });
  // The list mounts after its query resolves, and its rows after that.
  await flushUpdates();
  return { ...app, clips };
}

export function getClipRow(title: string) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

/** Sorted, since a recycled row keeps its position in the tree. */
export function listClipTitles(): string[] {
  const rows = screen.queryAllByLabelText(/, (Audio|Video), /);
  return rows.map((row) => String(row.props.accessibilityLabel).split(', ')[0]).sort();
}

export async function searchClips(query: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search clips'), query);
  await flushUpdates();
}
