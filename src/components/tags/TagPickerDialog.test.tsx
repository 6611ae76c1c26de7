import { fireEvent, screen } from '@testing-library/react-native';

import { getClipRow, renderLibrary } from '../../../test/helpers/libraryScreen';
import { pressButton, pressElement } from '../../../test/helpers/userActions';

/** Opens the picker for two clips, of which the first has the tag Band. */
async function openTagPicker() {
  const { runtime, clips } = await renderLibrary([
    { title: 'First', tagNames: ['Band'] },
    { title: 'Second' },
  ]);
  await pressButton('Select');
  await pressElement(getClipRow('First'));
  await pressElement(getClipRow('Second'));
  await pressButton('Tag');
  return { library: runtime.clips, clipIds: clips.map(({ id }) => id) };
}

function getBandCheckbox() {
  return screen.getByRole('checkbox', { name: 'Band' });
}

it('assigns a tag that only some clips have to all of them', async () => {
  await openTagPicker();
  expect(getBandCheckbox()).toBePartiallyChecked();

  await pressElement(getBandCheckbox());

  expect(getBandCheckbox()).toBeChecked();
});

it('removes a tag that all clips have', async () => {
  const { library, clipIds } = await openTagPicker();
  await pressElement(getBandCheckbox());

  await pressElement(getBandCheckbox());

  expect(await library.countTagAssignments(clipIds)).toEqual({});
});

it('assigns a new tag to the clips', async () => {
  await openTagPicker();
  await pressButton('New Tag');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ideas');
  await pressButton('Create');

  expect(screen.getByRole('checkbox', { name: 'Ideas' })).toBeChecked();
});

it('creates one tag on a double tap', async () => {
  const { library } = await openTagPicker();
  const createTag = jest.spyOn(library, 'createTag');
  await pressButton('New Tag');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ideas');

  fireEvent.press(screen.getByRole('button', { name: 'Create' }));
  await pressButton('Create');

  expect(createTag).toHaveBeenCalledTimes(1);
});

it.each([
  ['BAND', 'You already have a tag with this name.'],
  [' ', 'Enter a name.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
])('explains why %j is not a valid name', async (name, message) => {
  await openTagPicker();
  await pressButton('New Tag');

  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Create');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('renames and recolors a tag', async () => {
  const { library } = await openTagPicker();
  await pressButton('Edit Band');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Choir');
  await pressElement(screen.getByRole('radio', { name: 'Teal' }));
  await pressButton('Save');

  expect(await library.listTags()).toMatchObject([{ name: 'Choir', color: 'teal' }]);
});

it('deletes a tag after confirmation', async () => {
  const { library } = await openTagPicker();
  await pressButton('Edit Band');

  await pressButton('Delete Tag');
  await pressButton('Delete');

  expect(await library.listTags()).toEqual([]);
});
