import { screen, userEvent } from '@testing-library/react-native';

import {
  FAKE_SUMMARY,
  FAKE_TITLE,
  FakeAssistant,
} from '../../../../test/fakes/assistant/FakeAssistant';
import type { TestServices } from '../../../../test/helpers/createTestServices';
import { renderClipTab } from '../../../../test/helpers/renderClipTab';
import { pressControl } from '../../../../test/helpers/userActions';

function removeDeviceModel(services: TestServices): void {
  services.deviceAssistant.availability = 'unavailable';
  services.cloudAssistant = new FakeAssistant();
}

test('a summary says that it was made on the phone', async () => {
  await renderClipTab('assistant');

  await pressControl('button', 'Summarize');

  expect(screen.getByText(FAKE_SUMMARY)).toBeOnTheScreen();
  expect(screen.getByText('Summary · made on this phone')).toBeOnTheScreen();
});

test.each([
  ['Use title', FAKE_TITLE],
  ['Dismiss', 'Test clip'],
])('after "%s" on a suggested title, the title is "%s"', async (label, expectedTitle) => {
  const { readClip } = await renderClipTab('assistant');
  await pressControl('button', 'Suggest title');

  await pressControl('button', label);

  expect((await readClip())?.title).toBe(expectedTitle);
  expect(screen.queryByText(/Suggested title/)).not.toBeOnTheScreen();
});

test('a ticked action item stays ticked after another run', async () => {
  await renderClipTab('assistant');
  await pressControl('button', 'Action items');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Confirm the venue' }));

  await pressControl('button', 'Action items');

  expect(screen.getByRole('checkbox', { name: 'Confirm the venue' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Announce on Friday' })).not.toBeChecked();
});

test('a clip without action items says so', async () => {
  const { services } = await renderClipTab('assistant');
  services.deviceAssistant.actionItems = [];

  await pressControl('button', 'Action items');

  expect(screen.getByText('No action items in this clip')).toBeOnTheScreen();
});

test('a task shows that it transcribes first', async () => {
  const { services } = await renderClipTab('assistant');
  void services.transcriber.holdNextJob();

  await pressControl('button', 'Summarize');

  expect(screen.getByText('Transcribing first')).toBeOnTheScreen();
});

test('the tasks are disabled until a running one is cancelled', async () => {
  const { services } = await renderClipTab('assistant');
  services.deviceAssistant.isStalled = true;

  await pressControl('button', 'Summarize');
  expect(screen.getByRole('button', { name: 'Suggest title' })).toBeDisabled();

  await pressControl('button', 'Cancel');
  expect(screen.getByRole('button', { name: 'Suggest title' })).toBeEnabled();
});

test('a model error shows a toast without the exception message', async () => {
  const { services } = await renderClipTab('assistant');
  services.deviceAssistant.error = new Error('GenerationError 4');

  await pressControl('button', 'Suggest title');

  expect(screen.getByText('Couldn’t suggest a title')).toBeOnTheScreen();
  expect(screen.queryByText(/GenerationError/)).not.toBeOnTheScreen();
});

test('without premium the tab leads to the Paywall', async () => {
  const { getPathname } = await renderClipTab('assistant', { isPremium: false });

  await pressControl('button', 'See Premium');

  expect(getPathname()).toBe('/paywall');
});

test('a stored summary stays readable without premium', async () => {
  await renderClipTab('assistant', {
    isPremium: false,
    clip: { summary: 'Earlier summary', summarySource: 'device' },
  });

  expect(screen.getByText('Earlier summary')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Summarize, Premium' })).toBeOnTheScreen();
});

test('offline, the tab explains why the tasks are dimmed', async () => {
  await renderClipTab('assistant', {
    settings: { cloudFallback: true },
    prepareServices: (services) => {
      removeDeviceModel(services);
      services.networkMonitor.setOnline(false);
    },
  });

  expect(screen.getByText(/Go online to use the cloud assistant/)).toBeOnTheScreen();
});

test.each([
  ['without a model or the cloud opt-in', { prepareServices: removeDeviceModel }],
  ['when the assistant is turned off', { settings: { assistantEnabled: false } }],
])('the tab is hidden %s', async (_name, options) => {
  await renderClipTab('assistant', options);

  expect(screen.getByText('Transcript')).toBeOnTheScreen();
  expect(screen.queryByText('Assistant')).not.toBeOnTheScreen();
});
