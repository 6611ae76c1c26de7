import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAudio } from '../../dev/fakes/media/fakeMediaFiles';
import { CLIP_TABLES } from '../../src/clips/clipRows';
import { createSegments } from '../helpers/createSegments';
import { getClipRow, listClipTitles, renderLibrary, searchClips } from '../helpers/libraryScreen';
import { flushUpdates } from '../helpers/renderApp';
import { pressButton } from '../helpers/userActions';

test('acceptance 6: searching for BUDGET lists the clip whose transcript contains budget', async () => {
  await renderLibrary([
    {
      title: 'Tour planning',
      transcriptSegments: createSegments('Hello.', 'The budget is tight.'),
    },
    { title: 'Warm-up', transcriptSegments: createSegments('One, two, three.') },
  ]);

  await searchClips('BUDGET');

  expect(listClipTitles()).toEqual(['Tour planning']);
});

test('acceptance 9: an imported audio file is listed with the origin imported', async () => {
  const { runtime, services } = await renderLibrary([]);
  services.filePicker.selectFiles({ 'Lesson.wav': createFakeAudio({ durationMs: 3000 }) });

  await pressButton('Import');
  await pressButton('Done');

  expect(listClipTitles()).toEqual(['Lesson']);
  expect(await runtime.clips.listClips()).toMatchObject([{ origin: 'imported' }]);
});

test('acceptance 10: a confirmed deletion removes the file and the related rows', async () => {
  const { runtime, services } = await renderLibrary([
    {
      title: 'Old take',
      tagNames: ['Band'],
      markers: [{ offsetMs: 1000, label: 'Start' }],
      transcriptSegments: createSegments('Hello.'),
      actionItems: [{ text: 'Call', done: false }],
    },
  ]);

  fireEvent(getClipRow('Old take'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
  await pressButton('Delete');

  expect(screen.getByText('No clips yet')).toBeOnTheScreen();
  expect(services.fileStore.listAllPaths()).toEqual([]);
  for (const table of CLIP_TABLES) {
    expect(await runtime.database.readRows(`SELECT * FROM ${table}`)).toEqual([]);
  }
});
