import { fireEvent, screen } from '@testing-library/react-native';

import { addTestClip } from '../helpers/addTestClip';
import { flushUpdates, renderApp } from '../helpers/renderApp';
import { renderClipTab } from '../helpers/renderClipTab';
import { startTestRuntime } from '../helpers/startTestRuntime';
import { pressControl } from '../helpers/userActions';

test('acceptance 6: search finds a word of a transcript that the queue made', async () => {
  jest.useRealTimers();
  const runtime = await startTestRuntime();
  const clip = await addTestClip(runtime, { title: 'Tour planning' });
  await addTestClip(runtime, { title: 'Guitar solo' });
  await runtime.transcription.transcribeClip(clip.id);
  await renderApp({ runtime, url: '/library' });

  fireEvent.changeText(screen.getByLabelText('Search clips'), 'BUDGET');
  await flushUpdates(1_000);
  await flushUpdates();

  expect(screen.getByText('Tour planning')).toBeOnTheScreen();
  expect(screen.queryByText('Guitar solo')).not.toBeOnTheScreen();
});

test('acceptance 7: a language that the device cannot transcribe is unsupported', async () => {
  const { readClip } = await renderClipTab('transcript', { settings: { language: 'fi-FI' } });

  await pressControl('button', 'Transcribe');

  expect((await readClip())?.transcriptStatus).toBe('unsupported');
  expect(
    screen.getByText("Transcription isn't available for this language on this device"),
  ).toBeOnTheScreen();
});
