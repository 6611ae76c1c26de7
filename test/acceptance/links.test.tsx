import { getSession, startIdleRuntime, startRecordingRuntime } from '../helpers/recordingHelpers';
import { flushUpdates, renderApp } from '../helpers/renderApp';

const ROUTES = ['/', '/rewind', '/settings/shortcuts'];

/** What a web page or another app would try: the command as a path, and as any likely parameter. */
function listLinks(command: string): string[] {
  const request = `command=${command}&requestId=link&sentAt=${Date.now()}&trigger=shortcut`;
  const query = `${request}&action=${command}&${command}=true`;
  return [`/${command}`, ...ROUTES].map((path) => `${path}?${query}`);
}

afterEach(() => jest.useRealTimers());

test.each(listLinks('start').map((url) => [url.split('?')[0], url]))(
  'a link to %s does not start the microphone',
  async (_path, url) => {
    const runtime = await startIdleRuntime();

    await renderApp({ runtime, url });
    await flushUpdates(1000);

    expect(runtime.services.microphone.startCount).toBe(0);
  },
);

test.each([...listLinks('stop'), ...listLinks('save')].map((url) => [url.split('&')[0], url]))(
  'a link to %s neither stops the recording nor saves',
  async (_description, url) => {
    const runtime = await startRecordingRuntime(45);

    await renderApp({ runtime, url });
    await flushUpdates(1000);

    expect(getSession(runtime)).toMatchObject({ state: 'recording', pendingSaveCount: 0 });
    expect(await runtime.database.readRows('SELECT id FROM clips')).toEqual([]);
  },
);
