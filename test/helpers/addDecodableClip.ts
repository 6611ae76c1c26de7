import { addTestClip, type TestClipOptions } from './addTestClip';
import type { TestRuntime } from './startTestRuntime';
import { createFakeAudio, createFakeVideo } from '../../dev/fakes/media/fakeMediaFiles';
import type { Clip } from '../../src/clips/Clip';

/** Adds a clip whose file the fake media engine can decode. */
export function addDecodableClip(
  runtime: TestRuntime,
  options: TestClipOptions = {},
): Promise<Clip> {
  const { type = 'audio', durationMs = 60_000 } = options;
  const bytes =
    type === 'audio' ? createFakeAudio({ durationMs }) : createFakeVideo({ durationMs });
  return addTestClip(runtime, { ...options, bytes });
}
