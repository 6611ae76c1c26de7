import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { addTestClip } from '../../../test/helpers/addTestClip';
import { createSegments } from '../../../test/helpers/createSegments';
import {
  getClipRow,
  listClipTitles,
  renderLibrary,
  searchClips,
} from '../../../test/helpers/libraryScreen';
import { flushUpdates } from '../../../test/helpers/renderApp';
import { pressButton, pressControl, pressElement } from '../../../test/helpers/userActions';

const TALK = {
  title: 'Talk',
  transcriptSegments: createSegments('Hello.', 'The Budget is tight.'),
};

function pressCheckbox(name: string): Promise<void> {
  return pressElement(screen.getByRole('checkbox', { name }));
}

describe('list', () => {
  it('leads from the empty state to Record', async () => {
    const { getPathname } = await renderLibrary([]);

    await pressButton('Record');

    expect(getPathname()).toBe('/');
  });

  it('heads each day once', async () => {
    const yesterday = new Date(new Date().setHours(-12)).toISOString();

    await renderLibrary([{}, {}, { createdAt: yesterday }]);

    expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
  });

  it('shows a clip that is added while it is open', async () => {
    const { runtime } = await renderLibrary([{ title: 'First' }]);

    await act(() => addTestClip(runtime, { title: 'Second' }));
    await flushUpdates();

    expect(listClipTitles()).toEqual(['First', 'Second']);
  });

  it('opens Clip Detail from a row', async () => {
    const { clips, getPathname } = await renderLibrary([TALK]);

    await pressElement(getClipRow('Talk'));

    expect(getPathname()).toBe(`/clip/${clips[0].id}`);
  });

  it('returns from a double tap on Clip Detail’s Close', async () => {
    const { getPathname } = await renderLibrary([TALK]);
    await pressControl('tab', 'Record');
    await pressControl('tab', 'Library');
    await pressElement(getClipRow('Talk'));
    const closeButton = screen.getByRole('button', { name: 'Close' });

    act(() => {
      fireEvent.press(closeButton);
      fireEvent.press(closeButton);
    });
    await flushUpdates();

    expect(getPathname()).toBe('/library');
  });

  it('lists a clip whose file is missing, without a play button', async () => {
    await renderLibrary([{ title: 'Lost', filePath: 'clips/lost.m4a' }]);

    expect(getClipRow('Lost')).toHaveAccessibleName(/File is missing/);
    expect(screen.queryByRole('button', { name: 'Play Lost' })).toBeNull();
  });

  it('recovers from a failed read with Retry', async () => {
    const { runtime } = await renderLibrary([TALK]);
    jest.spyOn(runtime.database, 'readRows').mockRejectedValueOnce(new Error('I/O error'));
    await searchClips('talk');
    expect(screen.getByText('Couldn’t load your clips')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(listClipTitles()).toEqual(['Talk']);
  });
});

describe('search', () => {
  it('highlights the words as they were written', async () => {
    await renderLibrary([TALK]);

    await searchClips('BUDGET');

    expect(screen.getByTestId('search-match')).toHaveTextContent('Budget');
  });

  it('shows the matching part of the notes', async () => {
    await renderLibrary([{ title: 'Song', notes: 'Use a capo' }]);

    await searchClips('capo');

    expect(getClipRow('Song')).toHaveAccessibleName(/In notes: Use a capo/);
  });

  it('opens a result at the spoken moment', async () => {
    const { getSearchParams } = await renderLibrary([TALK]);
    await searchClips('budget');

    await pressElement(getClipRow('Talk'));

    expect(getSearchParams()).toMatchObject({ startMs: '5000', tab: 'transcript' });
  });

  it('plays a result from the spoken moment', async () => {
    const { services } = await renderLibrary([TALK]);
    await searchClips('budget');

    await pressButton('Play Talk');

    expect(services.getLatestPlayer()).toMatchObject({ isPlaying: true, positionMs: 5000 });
  });

  it('names the query when nothing matches', async () => {
    await renderLibrary([TALK]);

    await searchClips('xylophone');

    expect(screen.getByText('No results for “xylophone”')).toBeOnTheScreen();
  });
});

describe('filter chips', () => {
  const CLIP_OPTIONS = [
    { title: 'Drill', type: 'video' as const, favorite: true },
    { title: 'Riff', favorite: true, tagNames: ['Band'] },
    { title: 'Talk', tagNames: ['Band'] },
  ];

  it('combine', async () => {
    await renderLibrary(CLIP_OPTIONS);

    await pressCheckbox('Favorites');
    await pressCheckbox('Tag: Band');

    expect(listClipTitles()).toEqual(['Riff']);
  });

  it('can be cleared when they match nothing', async () => {
    await renderLibrary(CLIP_OPTIONS);
    await pressCheckbox('Video');
    await pressCheckbox('Tag: Band');

    await pressButton('Clear Filters');

    expect(listClipTitles()).toEqual(['Drill', 'Riff', 'Talk']);
  });

  it('stop filtering by a deleted tag', async () => {
    const { runtime, clips } = await renderLibrary(CLIP_OPTIONS);
    await pressCheckbox('Tag: Band');

    await act(() => runtime.clips.deleteTag(clips[1].tagIds[0]));
    await flushUpdates();
    await flushUpdates();

    expect(listClipTitles()).toEqual(['Drill', 'Riff', 'Talk']);
  });
});

describe('inline playback', () => {
  it('expands only the row that was played last', async () => {
    await renderLibrary([{ title: 'First' }, { title: 'Second', durationMs: 30_000 }]);

    await pressButton('Play First');
    await pressButton('Play Second');

    expect(screen.getAllByText(/^−/, { includeHiddenElements: true })).toMatchObject([
      { children: ['−0:30'] },
    ]);
  });

  it('continues after Clip Detail is opened and closed', async () => {
    const { services } = await renderLibrary([TALK]);
    await pressButton('Play Talk');
    await pressElement(getClipRow('Talk'));

    await pressButton('Close');

    expect(services.getLatestPlayer()).toMatchObject({ isPlaying: true, isReleased: false });
  });

  it('keeps a video in full screen when it ends', async () => {
    const { services } = await renderLibrary([{ title: 'Drill', type: 'video' }]);
    await pressButton('Play Drill');
    await pressButton('Full screen');

    act(() => services.getLatestPlayer().emitEvent({ type: 'ended' }));

    expect(screen.getByTestId('full-screen-video')).toBeOnTheScreen();
  });

  it('skips forward', async () => {
    const { services } = await renderLibrary([TALK]);
    await pressButton('Play Talk');

    await pressButton('Forward 10 seconds');

    expect(services.getLatestPlayer().positionMs).toBe(10_000);
  });

  it('pauses from the same button', async () => {
    const { services } = await renderLibrary([TALK]);
    await pressButton('Play Talk');

    await pressButton('Pause Talk');

    expect(services.getLatestPlayer().isPlaying).toBe(false);
  });
});

describe('deletion', () => {
  it('keeps the clip when the confirmation is cancelled', async () => {
    await renderLibrary([TALK]);
    fireEvent(getClipRow('Talk'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await flushUpdates();

    await pressButton('Cancel');

    expect(listClipTitles()).toEqual(['Talk']);
  });
});

describe('Select mode', () => {
  async function selectFirstTwoClips() {
    const app = await renderLibrary([
      { title: 'First', favorite: true },
      { title: 'Second' },
      { title: 'Third' },
    ]);
    await pressButton('Select');
    await pressElement(getClipRow('First'));
    await pressElement(getClipRow('Second'));
    return app;
  }

  it('starts from a long press on a row', async () => {
    await renderLibrary([TALK]);

    fireEvent(getClipRow('Talk'), 'longPress');
    await flushUpdates();

    expect(screen.getByText('1 Selected')).toBeOnTheScreen();
  });

  it('dismisses the keyboard, which would cover its actions', async () => {
    await renderLibrary([TALK]);
    await pressButton('Select');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressElement(getClipRow('Talk'));

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('makes every selected clip a favorite', async () => {
    const { runtime } = await selectFirstTwoClips();

    await pressElement(screen.getByText('Favorite'));

    expect((await runtime.clips.listClips()).map((clip) => clip.favorite)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('deletes the selected clips after confirmation', async () => {
    await selectFirstTwoClips();

    await pressButton('Delete');
    expect(screen.getByText('Delete 2 clips?')).toBeOnTheScreen();
    await pressButton('Delete');

    expect(listClipTitles()).toEqual(['Third']);
  });

  it('does not delete a selected clip that a search hides', async () => {
    const { runtime } = await selectFirstTwoClips();
    await searchClips('second');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await runtime.clips.listClips()).toMatchObject([{ title: 'First' }, { title: 'Third' }]);
  });
});
