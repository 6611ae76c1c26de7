import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createFakeAudio } from '../../../dev/fakes/media/fakeMediaFiles';
import { listClipTitles, renderLibrary, searchClips } from '../../../test/helpers/libraryScreen';
import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { pressButton } from '../../../test/helpers/userActions';

const FILES = { 'Good.wav': createFakeAudio({ durationMs: 3000 }), 'Bad.mp3': new Uint8Array(100) };

async function startPausedImport() {
  const app = await renderLibrary([]);
  const { releaseStage } = app.services.mediaEngine.pauseStage('decodeAudio');
  app.services.filePicker.selectFiles(FILES);
  await pressButton('Import');
  return { ...app, releaseStage };
}

it('shows a result for each file', async () => {
  const { services } = await renderApp({ url: '/import' });
  services.filePicker.selectFiles(FILES);

  await pressButton('Choose Files');

  expect(screen.getByText('Audio · 0:03 · 49 KB')).toBeOnTheScreen();
  expect(screen.getByText('Unsupported file')).toBeOnTheScreen();
});

it('announces the result to VoiceOver', async () => {
  const { releaseStage } = await startPausedImport();
  const platformOs = jest.replaceProperty(Platform, 'OS', 'ios');

  releaseStage();
  await flushUpdates();
  platformOs.restore();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    '1 clip imported. 1 file couldn’t be imported.',
    expect.anything(),
  );
});

it('clears a search that would hide the imported clips', async () => {
  const { services } = await renderLibrary([{ title: 'Talk' }]);
  await searchClips('talk');
  services.filePicker.selectFiles(FILES);
  await pressButton('Import files');

  await pressButton('Done');

  expect(listClipTitles()).toEqual(['Good', 'Talk']);
});

it('stays in the Library when the picker is cancelled', async () => {
  const { getPathname } = await renderLibrary([]);

  await pressButton('Import');

  expect(getPathname()).toBe('/library');
});

it('reports a picker that fails to open', async () => {
  const { services } = await renderLibrary([]);
  jest.spyOn(services.filePicker, 'pickMediaFiles').mockRejectedValue(new Error('No activity'));

  await pressButton('Import');

  expect(screen.getByText('Couldn’t open your files')).toBeOnTheScreen();
});

it('shows the progress of the current file', async () => {
  await startPausedImport();

  expect(screen.getByText('Importing 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

it('stops the pending files', async () => {
  await startPausedImport();

  await pressButton('Stop Importing');

  expect(screen.getAllByText('Stopped')).toHaveLength(2);
});

it('reports in the Library a failure that occurs after the sheet is closed', async () => {
  const { releaseStage } = await startPausedImport();
  await pressButton('Close');

  releaseStage();
  await flushUpdates();

  expect(screen.getByText('1 file couldn’t be imported.')).toBeOnTheScreen();
});

it('does not report again a failure that the sheet has shown', async () => {
  const { releaseStage } = await startPausedImport();
  releaseStage();
  await flushUpdates();

  await pressButton('Done');

  expect(screen.queryByText('1 file couldn’t be imported.')).toBeNull();
});
