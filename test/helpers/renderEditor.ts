import { screen } from '@testing-library/react-native';

import type { ClipType } from '../../src/clips/Clip';

import { addTestClip, type TestClipOptions } from './addTestClip';
import { renderApp } from './renderApp';
import { startTestRuntime } from './startTestRuntime';
import { layOutTimeline } from './timelineHelpers';

type Options = {
  type?: ClipType;
  isPremium?: boolean;
  isFileMissing?: boolean;
  otherClips?: TestClipOptions[];
};

/** Opens the Editor on a 10-second clip. */
export async function renderEditor(options: Options = {}) {
  const { type = 'audio', isPremium = true, isFileMissing = false, otherClips = [] } = options;
  jest.useRealTimers();
  const runtime = await startTestRuntime({ isPremium });
  const clip = await addTestClip(runtime, { type, durationMs: 10_000 });
  if (isFileMissing) runtime.services.fileStore.deletePath(clip.filePath);
  for (const otherClip of otherClips) await addTestClip(runtime, otherClip);
  const app = await renderApp({ runtime, url: `/editor/${clip.id}` });
  if (screen.queryByTestId('timeline')) await layOutTimeline();
  return { ...app, clip };
}

export function expectCopyLength(expectedText: string): void {
  expect(screen.getByText(`Original 0:10 → copy ${expectedText}`)).toBeOnTheScreen();
}
