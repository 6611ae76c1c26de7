import { createMemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { FakeSpeechRecognitionModule } from '../../../test/fakes/transcription/FakeSpeechRecognitionModule';

import { createRecognizers } from './createRecognizers.android';

let mockModule: FakeSpeechRecognitionModule;
jest.mock('expo-speech-recognition', () => ({
  get ExpoSpeechRecognitionModule() {
    return mockModule;
  },
}));

const [recognizer] = createRecognizers(createMemoryFileStore());

function setInstalledLocales(installedLocales: string[]): void {
  mockModule.getSupportedLocales.mockResolvedValue({
    locales: ['en-US', 'fr-FR'],
    installedLocales,
  });
}

/** Resolves with the outcome: `installed`, or the error's code. */
function installFrench(signal = new AbortController().signal) {
  return recognizer.installLocale('fr-FR', signal).then(
    () => 'installed',
    (error) => error.code ?? error.message,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  mockModule = new FakeSpeechRecognitionModule();
  mockModule.androidTriggerOfflineModelDownload.mockResolvedValue({ status: 'opened_dialog' });
  setInstalledLocales(['en-US']);
});

test('a locale without its model is only downloadable', async () => {
  expect(await recognizer.listLocales()).toEqual({ installed: ['en-US'], downloadable: ['fr-FR'] });
});

test.each(['opened_dialog', 'download_scheduled'])(
  'after %s the download ends only when the locale is installed',
  async (status) => {
    mockModule.androidTriggerOfflineModelDownload.mockResolvedValue({ status });
    const onOutcome = jest.fn();
    void installFrench().then(onOutcome);

    await jest.advanceTimersByTimeAsync(10_000);
    expect(onOutcome).not.toHaveBeenCalled();

    setInstalledLocales(['en-US', 'fr-FR']);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(onOutcome).toHaveBeenCalledWith('installed');
  },
);

test('a download that never arrives fails', async () => {
  const outcome = installFrench();

  await jest.runAllTimersAsync();

  expect(await outcome).toBe('languageDownload');
});

test.each([
  ['error_12', 'unsupported'],
  ['error_2', 'languageDownload'],
])('the download error %s becomes %s', async (code, expected) => {
  mockModule.androidTriggerOfflineModelDownload.mockRejectedValue({ code });

  expect(await installFrench()).toBe(expected);
});

test('cancellation ends the wait for a download', async () => {
  const controller = new AbortController();
  const outcome = installFrench(controller.signal);
  await jest.advanceTimersByTimeAsync(1_000);

  controller.abort();

  expect(await outcome).toContain('aborted');
});
