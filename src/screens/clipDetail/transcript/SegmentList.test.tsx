import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '../../../../test/helpers/renderApp';
import { renderClipTab } from '../../../../test/helpers/renderClipTab';
import { pressControl } from '../../../../test/helpers/userActions';
import type { TouchableProps } from '../../../components/Touchable';

/** The label of every `Touchable` render. Each segment row renders one. */
const mockRenderedLabels: string[] = [];
jest.mock('../../../components/Touchable', () => {
  const { Touchable } = jest.requireActual('../../../components/Touchable');
  return {
    Touchable: (props: TouchableProps) => {
      mockRenderedLabels.push(props['aria-label'] ?? '');
      return <Touchable {...props} />;
    },
  };
});

const SEGMENT_MS = 4_000;
const SEGMENT_COUNT = 1_800;

function takeRenderedRows(): string[] {
  return mockRenderedLabels.splice(0).filter((label) => label.includes('Sentence'));
}

/** Renders a two-hour transcript that plays its first segment. */
async function renderPlayingTranscript() {
  const transcriptSegments = Array.from({ length: SEGMENT_COUNT }, (_, index) => ({
    startMs: index * SEGMENT_MS,
    endMs: (index + 1) * SEGMENT_MS,
    text: `Sentence ${index}`,
    language: 'en-US',
  }));
  const { services } = await renderClipTab('transcript', {
    clip: { durationMs: SEGMENT_COUNT * SEGMENT_MS, transcriptSegments },
  });
  await pressControl('button', '0:00, Sentence 0');
  await flushUpdates(1_000);
  takeRenderedRows();
  return async function playUntil(positionMs: number): Promise<void> {
    act(() => services.getLatestPlayer().reportPosition(positionMs));
    await flushUpdates();
  };
}

test('only the rows near the viewport are mounted', async () => {
  await renderPlayingTranscript();

  expect(screen.getAllByText(/Sentence/).length).toBeLessThan(40);
});

test('playback inside a segment renders no row', async () => {
  const playUntil = await renderPlayingTranscript();

  await playUntil(2_000);

  expect(takeRenderedRows()).toEqual([]);
});

test('playback into the next segment renders two rows', async () => {
  const playUntil = await renderPlayingTranscript();

  await playUntil(SEGMENT_MS);

  expect(takeRenderedRows()).toEqual(['0:00, Sentence 0', '0:04, Sentence 1']);
});

test('the list follows playback to a distant segment', async () => {
  const playUntil = await renderPlayingTranscript();

  await playUntil(1_500 * SEGMENT_MS);

  expect(screen.getByRole('button', { name: '1:40:00, Sentence 1500' })).toBeSelected();
});

test('after a drag the list stays where it is until Follow playback is pressed', async () => {
  const playUntil = await renderPlayingTranscript();
  fireEvent(screen.getByTestId('transcript-segments'), 'scrollBeginDrag');

  await playUntil(1_500 * SEGMENT_MS);
  expect(screen.queryByText('Sentence 1500')).not.toBeOnTheScreen();

  await pressControl('button', 'Follow playback');
  expect(screen.getByText('Sentence 1500')).toBeOnTheScreen();
});
