import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '../../../../test/helpers/renderApp';
import { expectCopyLength, renderEditor } from '../../../../test/helpers/renderEditor';
import {
  adjustSlider,
  dragTimeline,
  getSlider,
  tapTimeline,
  typeStepperTime,
} from '../../../../test/helpers/timelineHelpers';
import { pressButton, pressControl } from '../../../../test/helpers/userActions';

function expectSliderText(name: string, expectedText: string): void {
  expect(getSlider(name)).toHaveAccessibilityValue({ text: expectedText });
}

function selectTool(name: string): Promise<void> {
  return pressControl('tab', new RegExp(`^${name}`));
}

/** Exports, and returns the plan that reached the engine. */
async function exportPlan({ services }: Awaited<ReturnType<typeof renderEditor>>) {
  const renderClip = jest.spyOn(services.mediaEngine, 'renderClip');
  await pressButton('Export copy');
  return renderClip.mock.calls[0][0];
}

describe('trim', () => {
  test('a stepper moves its handle by a tenth of a second', async () => {
    await renderEditor();

    await pressButton('Trim end earlier');

    expectSliderText('Trim end', '0 min 9.9 sec');
  });

  test('holding a stepper repeats, as one undo step', async () => {
    await renderEditor();
    const button = screen.getByRole('button', { name: 'Trim start later' });

    fireEvent(button, 'longPress');
    for (let repeatIndex = 0; repeatIndex < 3; repeatIndex++) await flushUpdates(80);
    fireEvent(button, 'pressOut');
    expectSliderText('Trim start', '0 min 0.3 sec');
    await pressButton('Undo');

    expectSliderText('Trim start', '0 min 0 sec');
  });

  test('a screen reader moves a handle', async () => {
    await renderEditor();

    await adjustSlider('Trim start', 5);

    expectCopyLength('0:09');
  });

  test('a handle stops before the other one', async () => {
    await renderEditor();
    await dragTimeline(1, 0.5);

    await dragTimeline(0, 0.9);

    expectSliderText('Trim start', '0 min 4.9 sec');
  });

  test.each([
    ['soon', 'Type a time such as 1:05.5 or 65.5.'],
    ['0:11', 'Type a time from 00:00.1 to 00:10.0.'],
  ])('the typed time %j is refused', async (text, expectedMessage) => {
    await renderEditor();

    await typeStepperTime('Trim end', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a copy below one second is explained and cannot be exported', async () => {
    await renderEditor();

    await dragTimeline(1, 0.05);

    expect(screen.getByText('The copy must be at least 1 second long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export copy' })).toBeDisabled();
  });

  test('redo restores an undone trim', async () => {
    await renderEditor();
    await dragTimeline(0, 0.4);
    await pressButton('Undo');
    expectCopyLength('0:10');

    await pressButton('Redo');

    expectCopyLength('0:06');
  });
});

describe('cut', () => {
  async function addCutsAt(...fractions: number[]): Promise<void> {
    await selectTool('Cut');
    for (const fraction of fractions) {
      await tapTimeline(fraction);
      await pressButton('Add cut');
    }
  }

  test('several cuts shorten the copy', async () => {
    await renderEditor();

    await addCutsAt(0.2, 0.7);

    expectCopyLength('0:08');
  });

  test('removing a cut keeps the other', async () => {
    await renderEditor();
    await addCutsAt(0.2, 0.7);
    await pressControl('radio', 'Cut 1');

    await pressButton('Remove cut 1');

    expectSliderText('Cut start', '0 min 7 sec');
  });

  test('a trim that excludes a cut leads to that cut', async () => {
    await renderEditor();
    await addCutsAt(0.2, 0.7);
    await selectTool('Trim');
    await dragTimeline(0, 0.5);
    expect(screen.getByText(/^Cut 1 is outside the trimmed part/)).toBeOnTheScreen();

    await pressButton('Show');

    expect(screen.getByRole('tab', { name: 'Cut, needs attention' })).toBeSelected();
    expect(screen.getByRole('radio', { name: 'Cut 1' })).toBeChecked();
  });
});

describe('effects', () => {
  test.each([
    ['Fade', 'Fade in', 3, { fadeInMs: 300 }],
    ['Fade', 'Fade out', 2, { fadeOutMs: 200 }],
    ['Volume', 'Volume', -2, { volume: 0.9 }],
    ['Speed', 'Speed', 3, { speed: 1.15 }],
  ])('%s: the slider %s reaches the export', async (tool, slider, stepCount, expectedEffects) => {
    const editor = await renderEditor();
    await selectTool(tool);

    await adjustSlider(slider, stepCount);

    expect((await exportPlan(editor)).effects).toMatchObject(expectedEffects);
  });

  test('a fade handle sets the fade, up to five seconds', async () => {
    await renderEditor();
    await selectTool('Fade');

    await dragTimeline(1, 0.1);

    expectSliderText('Fade out', '5.0 s');
  });

  test('the clean up switch reaches the export', async () => {
    const editor = await renderEditor();
    await selectTool('Clean Up');

    fireEvent(screen.getByLabelText('Clean up audio'), 'valueChange', true);

    expect((await exportPlan(editor)).effects.cleanup).toBe(true);
  });
});

describe('extract audio', () => {
  test('is not offered for audio', async () => {
    await renderEditor();

    expect(screen.queryByRole('tab', { name: 'Extract' })).toBeNull();
  });

  test('exports a video as audio', async () => {
    const editor = await renderEditor({ type: 'video' });
    await selectTool('Extract');

    fireEvent(screen.getByLabelText('Extract audio'), 'valueChange', true);

    expect((await exportPlan(editor)).output.kind).toBe('audio');
  });
});

describe('join', () => {
  async function renderJoin(...titles: string[]) {
    const editor = await renderEditor({
      otherClips: [
        { id: 'verse', title: 'Verse', durationMs: 2000 },
        { id: 'solo', title: 'Solo', durationMs: 3000, type: 'video' },
      ],
    });
    await selectTool('Join');
    await pressButton('Add clips');
    for (const title of titles) await pressControl('checkbox', new RegExp(`^${title}`));
    await pressButton(`Add ${titles.length}`);
    await flushUpdates();
    return editor;
  }

  test('picked clips lengthen the copy', async () => {
    await renderJoin('Verse', 'Solo');

    expectCopyLength('0:15');
  });

  test('reordering changes the order in the export', async () => {
    const editor = await renderJoin('Verse', 'Solo');

    await pressButton('Move Solo up');

    expect((await exportPlan(editor)).sources).toMatchObject([
      { path: editor.clip.filePath },
      { path: 'clips/solo.mp4' },
      { path: 'clips/verse.m4a' },
    ]);
  });

  test('the conversion to audio is announced while the types are mixed', async () => {
    await renderJoin('Verse', 'Solo');
    expect(screen.getByText(/the copy will be audio only/)).toBeOnTheScreen();

    await pressButton('Remove Solo');
    await flushUpdates();

    expect(screen.queryByText(/the copy will be audio only/)).toBeNull();
  });

  test('removing the clip under the playhead moves the playhead to the end', async () => {
    await renderJoin('Solo');
    await tapTimeline(0.95);

    await pressButton('Remove Solo');
    await flushUpdates();

    expectSliderText('Playhead', '0 min 10 sec');
  });

  test('a deleted clip blocks the export until it is removed', async () => {
    const { runtime } = await renderJoin('Verse');

    await act(() => runtime.clips.deleteClips(['verse']));
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'Export copy' })).toBeDisabled();
    await pressButton('Remove Deleted clip');

    expect(screen.getByRole('button', { name: 'Export copy' })).toBeEnabled();
  });
});
