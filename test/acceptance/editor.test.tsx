import { screen } from '@testing-library/react-native';

import { addTestClip } from '../helpers/addTestClip';
import { renderApp } from '../helpers/renderApp';
import { startTestRuntime } from '../helpers/startTestRuntime';
import { dragTimeline, layOutTimeline, typeStepperTime } from '../helpers/timelineHelpers';
import { pressButton, pressControl } from '../helpers/userActions';

test('acceptance 5: a trim and a cut export a 25 s copy, and the original is still 60 s', async () => {
  const runtime = await startTestRuntime({ isPremium: true });
  const { clips, services } = runtime;
  const original = await addTestClip(runtime, { durationMs: 60_000 });
  const originalBytes = Buffer.from(await services.fileStore.readBytes(original.filePath));
  const { getPathname } = await renderApp({ runtime, url: `/editor/${original.id}` });
  await layOutTimeline();

  await dragTimeline(0, 10 / 60);
  await dragTimeline(1, 40 / 60);
  await pressControl('tab', 'Cut');
  await pressButton('Add cut');
  await typeStepperTime('Cut start', '20');
  await typeStepperTime('Cut end', '0:25');
  expect(screen.getByText('Original 1:00 → copy 0:25')).toBeOnTheScreen();
  await pressButton('Export copy');

  const copy = (await clips.listClips()).find((clip) => clip.id !== original.id);
  expect(copy).toMatchObject({ durationMs: 25_000, sourceClipId: original.id });
  expect(getPathname()).toBe(`/clip/${copy?.id}`);
  expect(await services.mediaEngine.probeFile(copy?.filePath ?? '')).toMatchObject({
    durationMs: 25_000,
  });
  expect(await clips.getClip(original.id)).toEqual(original);
  expect(originalBytes.equals(await services.fileStore.readBytes(original.filePath))).toBe(true);
});
