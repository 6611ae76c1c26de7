import { act, screen } from '@testing-library/react-native';

import { FAKE_SEGMENTS } from '../../../../test/fakes/transcription/FakeTranscriber';
import { flushUpdates } from '../../../../test/helpers/renderApp';
import { renderClipTab } from '../../../../test/helpers/renderClipTab';
import type { TestRuntime } from '../../../../test/helpers/startTestRuntime';
import { pressControl } from '../../../../test/helpers/userActions';

const TRANSCRIBED_CLIP = {
  title: 'Tour',
  transcriptSegments: FAKE_SEGMENTS.map((segment) => ({ ...segment, language: 'en-US' })),
};
const BUDGET_TEXT = 'The budget has to cover the van.';

async function startHeldJob(services: TestRuntime['services']) {
  const heldJob = services.transcriber.holdNextJob();
  await pressControl('button', 'Transcribe');
  return heldJob;
}

test('Transcribe shows the segments with their times', async () => {
  await renderClipTab('transcript');

  await pressControl('button', 'Transcribe');

  expect(screen.getByRole('button', { name: `0:12, ${BUDGET_TEXT}` })).toBeOnTheScreen();
});

test('a running job shows its progress', async () => {
  const { services } = await renderClipTab('transcript');
  const { reportProgress } = await startHeldJob(services);

  act(() => reportProgress({ phase: 'transcribing', fraction: 0.4 }));

  expect(screen.getByRole('progressbar', { name: 'Transcribing' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('a language download names the language', async () => {
  const { services } = await renderClipTab('transcript', { settings: { language: 'fr-FR' } });
  const { reportProgress } = await startHeldJob(services);

  act(() => reportProgress({ phase: 'downloadingLanguage' }));

  expect(screen.getByText('Downloading French')).toBeOnTheScreen();
});

test('Cancel returns to the Transcribe button', async () => {
  const { services } = await renderClipTab('transcript');
  await startHeldJob(services);

  await pressControl('button', 'Cancel');

  expect(screen.getByText('No transcript yet')).toBeOnTheScreen();
});

test('a clip without speech says so', async () => {
  const { services } = await renderClipTab('transcript');
  services.transcriber.segments = [];

  await pressControl('button', 'Transcribe');

  expect(screen.getByText('No speech found')).toBeOnTheScreen();
});

test('a failure says its reason once, in the tab', async () => {
  const { services } = await renderClipTab('transcript');
  services.transcriber.failureReason = 'languageDownload';

  await pressControl('button', 'Transcribe');

  expect(screen.getAllByText(/The language didn’t download/)).toHaveLength(1);
});

test('Retry transcribes a clip that failed', async () => {
  await renderClipTab('transcript', { clip: { transcriptStatus: 'failed' } });

  await pressControl('button', 'Retry');

  expect(screen.getByText(BUDGET_TEXT)).toBeOnTheScreen();
});

test('a job that fails after the screen has closed shows a toast', async () => {
  const { services } = await renderClipTab('transcript');
  const { finishJob } = await startHeldJob(services);
  await pressControl('button', 'Close');
  services.transcriber.failureReason = 'recognition';

  finishJob();
  await flushUpdates();

  expect(screen.getByText('Couldn’t transcribe “Test clip”')).toBeOnTheScreen();
});

test('denying the permission prompt offers the system settings', async () => {
  const { services } = await renderClipTab('transcript', {
    prepareServices: ({ permissionService }) => {
      permissionService.statuses.speech = 'undetermined';
      permissionService.promptAnswer = 'denied';
    },
  });

  await pressControl('button', 'Transcribe');
  await pressControl('button', 'Open Settings');

  expect(services.permissionService.settingsOpenCount).toBe(1);
});

test('an unsupported clip can be transcribed in another language', async () => {
  await renderClipTab('transcript', {
    clip: { transcriptStatus: 'unsupported' },
    settings: { language: 'fi-FI' },
  });

  await pressControl('button', 'Spoken language, Finnish');
  await pressControl('radio', 'German');
  await pressControl('button', 'Retry');

  expect(screen.getByText(BUDGET_TEXT)).toBeOnTheScreen();
});

test('transcribing again replaces the transcript after a confirmation', async () => {
  const { services } = await renderClipTab('transcript', { clip: TRANSCRIBED_CLIP });
  services.transcriber.segments = [{ startMs: 0, endMs: 900, text: 'Guten Tag.' }];

  await pressControl('button', 'Transcribe again');
  await pressControl('radio', 'German');
  await pressControl('button', 'Transcribe');

  expect(screen.getByText('Guten Tag.')).toBeOnTheScreen();
  expect(screen.queryByText(BUDGET_TEXT)).not.toBeOnTheScreen();
});

test('tapping a segment plays from its start', async () => {
  const { services } = await renderClipTab('transcript', { clip: TRANSCRIBED_CLIP });

  await pressControl('button', `0:12, ${BUDGET_TEXT}`);

  expect(services.getLatestPlayer()).toMatchObject({ isPlaying: true, positionMs: 12_000 });
});

test('Copy puts the text on the clipboard', async () => {
  const { services } = await renderClipTab('transcript', { clip: TRANSCRIBED_CLIP });

  await pressControl('button', 'Copy transcript');

  expect(services.copyToClipboard).toHaveBeenCalledWith(
    `Let’s plan the spring tour.\n${BUDGET_TEXT}\nI will confirm the venue.`,
  );
});

test.each([
  ['Share as text', 'Tour.txt', 'Let’s plan the spring tour.\nThe budget'],
  ['Share as subtitles (SRT)', 'Tour.srt', '1\n00:00:01,000 --> 00:00:04,000\nLet’s plan'],
])('"%s" shares %s', async (label, name, expectedText) => {
  const { services } = await renderClipTab('transcript', { clip: TRANSCRIBED_CLIP });

  await pressControl('button', 'Share transcript');
  await pressControl('button', label);

  const [file] = services.shareSheet.sharedFiles;
  expect(file.name).toBe(name);
  expect(new TextDecoder().decode(file.bytes)).toContain(expectedText);
});

test('a recording continues through a transcription', async () => {
  const { runtime, services } = await renderClipTab('transcript');
  await act(async () => {
    await runtime.commands.startCapture('screen');
    services.microphone.emitSeconds(1);
  });

  await pressControl('button', 'Transcribe');
  act(() => services.microphone.emitSeconds(1));

  expect(runtime.recording.sessionStore.getState().state).toBe('recording');
  expect(runtime.recording.liveStore.getState().bufferedMs).toBe(2_000);
});
