import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { addTestClip } from '../../../../test/helpers/addTestClip';
import { flushUpdates } from '../../../../test/helpers/renderApp';
import { renderClipDetail } from '../../../../test/helpers/renderClipDetail';
import { pressButton, pressControl } from '../../../../test/helpers/userActions';

const MARKED_CLIP = { markers: [{ offsetMs: 45_000, label: 'Route' }] };

function typeNotes(text: string): void {
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Notes'), text);
}

describe('notes', () => {
  it('are saved while the field still has the focus', async () => {
    const { readClip } = await renderClipDetail();

    typeNotes('Check the venue');
    await flushUpdates(500);

    expect(await readClip()).toMatchObject({ notes: 'Check the venue' });
  });

  it('are saved when the sheet closes right after a keystroke', async () => {
    const { readClip } = await renderClipDetail();

    typeNotes('Check the venue');
    await pressButton('Close');

    expect(await readClip()).toMatchObject({ notes: 'Check the venue' });
  });

  it('are saved at once when the app leaves the foreground', async () => {
    const { services, readClip } = await renderClipDetail();
    typeNotes('Check the venue');

    act(() => services.appLifecycle.setState('background'));
    await flushUpdates(0);

    expect(await readClip()).toMatchObject({ notes: 'Check the venue' });
  });

  it('are kept for a retry after a failed write', async () => {
    const { runtime, readClip } = await renderClipDetail();
    jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    typeNotes('Check the venue');
    await flushUpdates(500);

    await pressButton('Retry');

    expect(await readClip()).toMatchObject({ notes: 'Check the venue' });
    expect(screen.queryByText(/isn’t saved yet/)).toBeNull();
  });

  it('replace the tabs, but not the transport, while the keyboard is open', async () => {
    await renderClipDetail();

    typeNotes('Check');
    act(() => {
      for (const name of ['keyboardWillShow', 'keyboardDidShow']) {
        DeviceEventEmitter.emit(name, { endCoordinates: { height: 300 } });
      }
    });

    expect(screen.queryByRole('tab', { name: 'Details' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('markers', () => {
  it('adds one at the playhead', async () => {
    const { runtime, clip } = await renderClipDetail({ query: '?startMs=14500' });

    await pressButton('Add marker at 0:14');

    expect(await runtime.clips.listMarkers(clip.id)).toMatchObject([{ offsetMs: 14_500 }]);
  });

  it('adds one on a double tap', async () => {
    const { runtime, clip } = await renderClipDetail();

    await pressButton('Add marker at 0:00');
    await pressButton('Add marker at 0:00');

    expect(await runtime.clips.listMarkers(clip.id)).toHaveLength(1);
  });

  it('seeks to one', async () => {
    const { services } = await renderClipDetail({ clip: MARKED_CLIP });

    await pressButton('Route, 45 seconds');

    expect(services.getLatestPlayer().positionMs).toBe(45_000);
  });

  it('renames one', async () => {
    await renderClipDetail({ clip: MARKED_CLIP });

    await pressButton('Options for Route');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' Van budget ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Van budget, 45 seconds' })).toBeOnTheScreen();
  });

  it('deletes one', async () => {
    const { runtime, clip } = await renderClipDetail({ clip: MARKED_CLIP });

    await pressButton('Options for Route');
    await pressButton('Delete');

    expect(await runtime.clips.listMarkers(clip.id)).toEqual([]);
  });

  it('restores a deleted one with Undo', async () => {
    const { runtime, clip } = await renderClipDetail({ clip: MARKED_CLIP });
    await pressButton('Options for Route');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await runtime.clips.listMarkers(clip.id)).toMatchObject(MARKED_CLIP.markers);
  });
});

it('assigns a tag through the picker', async () => {
  const { readClip } = await renderClipDetail({
    prepareRuntime: ({ clips }) => clips.createTag('Band'),
  });

  await pressButton('Add a tag');
  await pressControl('checkbox', 'Band');

  expect((await readClip())?.tagIds).toHaveLength(1);
});

describe('an edited copy', () => {
  const EDITED_CLIP = { origin: 'edited', sourceClipId: 'original' } as const;

  it('links to its original', async () => {
    const { getPathname } = await renderClipDetail({
      clip: EDITED_CLIP,
      prepareRuntime: (runtime) => addTestClip(runtime, { id: 'original', title: 'First take' }),
    });

    await pressControl('link', 'Edited from “First take”');

    expect(getPathname()).toBe('/clip/original');
  });

  it('says when its original was deleted', async () => {
    await renderClipDetail({ clip: EDITED_CLIP });

    expect(screen.getByText(/original deleted/)).toBeOnTheScreen();
  });
});
