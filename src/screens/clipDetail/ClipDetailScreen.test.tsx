import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { DETAIL_CLIP_ID, renderClipDetail } from '../../../test/helpers/renderClipDetail';
import { pressButton, pressControl } from '../../../test/helpers/userActions';
import { getClipPath } from '../../storage/paths';

async function typeTitle(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Title'), text);
  await flushUpdates(500);
}

describe('route', () => {
  it('offers the Library for an unknown ID', async () => {
    const { getPathname } = await renderApp({ url: '/clip/unknown' });

    await pressButton('Open Library');

    expect(getPathname()).toBe('/library');
  });

  it('opens the tab that `tab` names', async () => {
    await renderClipDetail({ query: '?tab=transcript' });

    expect(screen.getByRole('tab', { name: 'Transcript' })).toBeSelected();
  });

  it('ignores invalid parameters', async () => {
    const { services } = await renderClipDetail({ query: '?tab=other&startMs=soon' });

    expect(screen.getByRole('tab', { name: 'Details' })).toBeSelected();
    expect(services.players).toEqual([]);
  });

  it('falls back to Details while the assistant is turned off', async () => {
    await renderClipDetail({
      query: '?tab=assistant',
      prepareRuntime: ({ settings }) => settings.updateSettings({ assistantEnabled: false }),
    });

    expect(screen.queryByRole('tab', { name: 'Assistant' })).toBeNull();
    expect(screen.getByRole('tab', { name: 'Details' })).toBeSelected();
  });
});

describe('title', () => {
  it('is saved as it is typed', async () => {
    const { readClip } = await renderClipDetail();
    await pressButton('Test clip, rename');

    await typeTitle('Bridge ');

    expect(await readClip()).toMatchObject({ title: 'Bridge' });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(/^Bridge $/, {
      normalizer: (text) => text,
    });
  });

  it('returns to its previous value when it is left blank', async () => {
    const { readClip } = await renderClipDetail();
    await pressButton('Test clip, rename');
    await typeTitle('T');

    await typeTitle(' ');

    expect(await readClip()).toMatchObject({ title: 'Test clip' });
  });

  it('is edited from its previous value after it was left blank', async () => {
    await renderClipDetail();
    await pressButton('Test clip, rename');
    await typeTitle('');
    fireEvent(screen.getByLabelText('Title'), 'blur');

    await pressButton('Test clip, rename');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Test clip');
  });

  it('loses the keyboard when a tab is selected', async () => {
    await renderClipDetail();
    await pressButton('Test clip, rename');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('tab', 'Transcript');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('follows a change from elsewhere after an edit', async () => {
    const { runtime, clip } = await renderClipDetail();
    await pressButton('Test clip, rename');
    await typeTitle('Bridge');
    fireEvent(screen.getByLabelText('Title'), 'blur');

    await act(() => runtime.clips.updateClip(clip.id, { title: 'Suggested title' }));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Suggested title, rename' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('marks the clip as a favorite', async () => {
    await renderClipDetail();

    await pressButton('Add to Favorites');

    expect(screen.getByRole('button', { name: 'Remove from Favorites' })).toBeOnTheScreen();
  });

  it.each([
    [true, `/editor/${DETAIL_CLIP_ID}`],
    [false, '/paywall'],
  ])('Edit with isPremium=%s opens %s', async (isPremium, expectedPathname) => {
    const { getPathname } = await renderClipDetail({ isPremium });

    await pressButton(/^Edit/);

    expect(getPathname()).toBe(expectedPathname);
  });

  it('opens one Editor on a double tap', async () => {
    const { getPathname } = await renderClipDetail({ isPremium: true });
    const editButton = screen.getByRole('button', { name: 'Edit' });
    fireEvent.press(editButton);
    fireEvent.press(editButton);
    await flushUpdates();

    act(() => router.back());
    await flushUpdates();

    expect(getPathname()).toBe(`/clip/${DETAIL_CLIP_ID}`);
  });

  it('shares the file under its title from the More menu', async () => {
    const { services } = await renderClipDetail();
    const shareFile = jest.spyOn(services.shareSheet, 'shareFile');

    await pressButton('More actions');
    await pressButton('Share');

    expect(shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/Test clip\.m4a$/),
      expect.anything(),
    );
  });

  it('duplicates the clip and offers the copy', async () => {
    await renderClipDetail();

    await pressButton('Duplicate');
    await pressButton('View');

    expect(screen.getByRole('button', { name: 'Test clip copy, rename' })).toBeOnTheScreen();
  });

  it('makes one duplicate on a double tap', async () => {
    const { runtime } = await renderClipDetail();

    await pressButton('Duplicate');
    await pressButton('Duplicate');

    expect(await runtime.clips.countClips()).toBe(2);
  });

  it('makes another duplicate on a later tap', async () => {
    const { runtime } = await renderClipDetail();
    await pressButton('Duplicate');
    await flushUpdates(1000);

    await pressButton('Duplicate');

    expect(await runtime.clips.countClips()).toBe(3);
  });

  it('explains a duplication that does not fit', async () => {
    const { services } = await renderClipDetail();
    services.fileStore.setFreeBytes(1_000_000);

    await pressButton('Duplicate');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });

  it('keeps the clip when the deletion is cancelled', async () => {
    const { readClip } = await renderClipDetail();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await readClip()).not.toBeNull();
  });

  it('deletes the clip and closes after the confirmation', async () => {
    const { readClip, getPathname } = await renderClipDetail();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await readClip()).toBeNull();
    expect(getPathname()).not.toMatch(/^\/clip/);
  });
});

it('leaves only Delete enabled for a clip whose file is missing', async () => {
  await renderClipDetail({
    prepareRuntime: ({ services }) =>
      services.fileStore.deletePath(getClipPath(DETAIL_CLIP_ID, 'm4a')),
  });

  expect(screen.getByText(/file is missing, so/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});
