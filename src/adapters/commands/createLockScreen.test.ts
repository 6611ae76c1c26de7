import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { LiveActivityFactoryDouble } from '../../../test/fakes/commands/LiveActivityFactoryDouble';
import { flushPromises } from '../../../test/helpers/recordingHelpers';
import type { IndicatorStatus } from '../../commands/remote/RecordingIndicator';
import { parseRemoteRequest } from '../../commands/remote/RemoteRequest';

import { createLockScreen } from './createLockScreen.ios';

let mockFactory: LiveActivityFactoryDouble;
let mockWidgetEvents: EventEmitter;

jest.mock('expo-widgets', () => ({
  addUserInteractionListener: (listener: () => void) => mockWidgetEvents.on('tap', listener),
}));
jest.mock('../../widgets/RecordingActivity', () => ({
  get recordingActivity() {
    return mockFactory;
  },
}));

const RECORDING: IndicatorStatus = {
  title: 'Recording',
  detail: '',
  isRecording: true,
  timerStartMs: 0,
  elapsedText: '00:00',
  buttons: [{ command: 'stop', label: 'Stop' }],
};
const PAUSED: IndicatorStatus = { ...RECORDING, title: 'Paused', isRecording: false };

function setSystemVersion(version: string): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

async function listActivities() {
  await flushPromises();
  return [...mockFactory.activities];
}

beforeEach(() => {
  mockFactory = new LiveActivityFactoryDouble();
  mockWidgetEvents = new EventEmitter();
  setSystemVersion('18.2');
});

test('a second status updates the same activity', async () => {
  const { recordingIndicator } = createLockScreen();

  recordingIndicator.showStatus(RECORDING);
  recordingIndicator.showStatus(PAUSED);

  expect(await listActivities()).toMatchObject([{ props: { status: PAUSED } }]);
});

test('a status right after a hide starts a new activity', async () => {
  const { recordingIndicator } = createLockScreen();
  recordingIndicator.showStatus(RECORDING);

  recordingIndicator.hideStatus();
  recordingIndicator.showStatus(RECORDING);

  expect(await listActivities()).toHaveLength(1);
});

test('hiding ends an activity of an earlier launch', async () => {
  mockFactory.start({});

  createLockScreen().recordingIndicator.hideStatus();

  expect(await listActivities()).toEqual([]);
});

test('a refused start is tried again with the next status', async () => {
  const { recordingIndicator } = createLockScreen();
  mockFactory.canStart = false;
  recordingIndicator.showStatus(RECORDING);
  await flushPromises();

  mockFactory.canStart = true;
  recordingIndicator.showStatus(RECORDING);

  expect(await listActivities()).toHaveLength(1);
});

test('only a recording status expires', async () => {
  const { recordingIndicator } = createLockScreen();

  recordingIndicator.showStatus(RECORDING);
  expect(await listActivities()).toMatchObject([{ staleDate: expect.any(Date) }]);
  recordingIndicator.showStatus(PAUSED);

  expect(await listActivities()).toMatchObject([{ staleDate: undefined }]);
});

test('iOS 16 gets no buttons, which it cannot run', async () => {
  setSystemVersion('16.7');

  createLockScreen().recordingIndicator.showStatus(RECORDING);

  expect(await listActivities()).toMatchObject([{ props: { status: { buttons: [] } } }]);
});

test('a tap on a button becomes a valid request', () => {
  const requests: unknown[] = [];
  createLockScreen().addButtonListener?.((payload) => requests.push(parseRemoteRequest(payload)));

  mockWidgetEvents.emit('tap', { source: 'activity-id', target: 'save', timestamp: 1234 });

  expect(requests).toMatchObject([{ command: 'save', sentAt: 1234 }]);
});
