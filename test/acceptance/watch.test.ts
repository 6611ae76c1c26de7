import { act, screen } from '@testing-library/react-native';

import fixtures from '../fixtures/watchMessages.json';
import { getSession, startRecordingRuntime } from '../helpers/recordingHelpers';
import { flushUpdates, renderApp } from '../helpers/renderApp';

it('acceptance 11: Save Clip on the watch adds a clip and reports success to the watch', async () => {
  const runtime = await startRecordingRuntime(60);
  const { services } = await renderApp({ runtime, url: '/library' });
  const saveRequest = fixtures.requests.find(({ command }) => command === 'saveClip');

  const reply = await act(() =>
    services.watchTransport.sendFields({ ...saveRequest, sentAt: Date.now() }),
  );
  await flushUpdates();

  const [clip] = await runtime.clips.listClips();
  expect(screen.getByText(clip.title)).toBeOnTheScreen();
  expect(reply).toMatchObject({ outcome: 'succeeded', message: 'Saved the last 30 seconds' });
  expect(getSession(runtime).state).toBe('recording');
});
