import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { addTestClip } from '../../../../test/helpers/addTestClip';
import { flushUpdates } from '../../../../test/helpers/renderApp';
import { pressControl, renderClipDetail } from '../../../../test/helpers/renderClipDetail';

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
    await pressControl('Close');

    expect(await readClip()).toMatchObject({ notes: 'Check the venue' });
  });

  it('are kept for a retry after a failed write', async () => {
    const { runtime, readClip } = await renderClipDetail();
    jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    typeNotes('Check the venue');
    await flushUpdates(500);

    await pressControl('Retry');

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

    await pressControl('Add marker at 0:14');

    expect(await runtime.clips.listMarkers(clip.id)).toMatchObject([{ offsetMs: 14_500 }]);
  });

  it('seeks to one', async () => {
    const { services } = await renderClipDetail({ clip: MARKED_CLIP });

    await pressControl('Route, 45 seconds');

    expect(services.getLatestPlayer().positionMs).toBe(45_000);
  });

  it('renames one', async () => {
    await renderClipDetail({ clip: MARKED_CLIP });

    await pressControl('Options for Route');
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' Van budget ');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Van budget, 45 seconds' })).toBeOnTheScreen();
  });

  it('deletes one', async () => {
    const { runtime, clip } = await renderClipDetail({ clip: MARKED_CLIP });

    await pressControl('Options for Route');
    await pressControl('Delete');

    expect(await runtime.clips.listMarkers(clip.id)).toEqual([]);
  });

  it('restores a deleted one with Undo', async () => {
    const { runtime, clip } = await renderClipDetail({ clip: MARKED_CLIP });
    await pressControl('Options for Route');
    await pressControl('Delete');

    await pressControl('Undo');

    expect(await runtime.clips.listMarkers(clip.id)).toMatchObject(MARKED_CLIP.markers);
  });
});

it('assigns a tag through the picker', async () => {
  const { readClip } = await renderClipDetail({
    prepareRuntime: ({ clips }) => clips.createTag('Band'),
  });

  await pressControl('Add a tag');
  await pressControl('Band', 'checkbox');

  expect((await readClip())?.tagIds).toHaveLength(1);
});

describe('an edited copy', () => {
  const EDITED_CLIP = { origin: 'edited', sourceClipId: 'original' } as const;

  it('links to its original', async () => {
    const { getPathname } = await renderClipDetail({
      clip: EDITED_CLIP,
      prepareRuntime: (runtime) => addTestClip(runtime, { id: 'original', title: 'First take' }),
    });

    await pressControl('Edited from “First take”', 'link');

    expect(getPathname()).toBe('/clip/original');
  });

  it('says when its original was deleted', async () => {
    await renderClipDetail({ clip: EDITED_CLIP });

    expect(screen.getByText(/original deleted/)).toBeOnTheScreen();
  });
});
