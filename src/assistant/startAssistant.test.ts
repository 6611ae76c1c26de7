import { FAKE_SUMMARY, FAKE_TITLE, FakeAssistant } from '../../test/fakes/assistant/FakeAssistant';
import { addTestClip, type TestClipOptions } from '../../test/helpers/addTestClip';
import { createTestServices } from '../../test/helpers/createTestServices';
import { flushPromises, relaunchRuntime } from '../../test/helpers/recordingHelpers';
import { startTestRuntime } from '../../test/helpers/startTestRuntime';

import type { AssistantErrorCode } from './Assistant';

const SEGMENTS = [{ startMs: 0, endMs: 900, text: 'Wir brauchen einen Bus.', language: 'de-DE' }];

/** The cloud assistant is configured and opted in, and the device has a model. */
async function createFixture(clipOptions: TestClipOptions = { transcriptSegments: SEGMENTS }) {
  const services = await createTestServices();
  const cloudAssistant = new FakeAssistant();
  services.cloudAssistant = cloudAssistant;
  const runtime = await startTestRuntime({ services, isPremium: true });
  await runtime.settings.updateSettings({ cloudFallback: true });
  const { id: clipId } = await addTestClip(runtime, clipOptions);
  const errorCodes: AssistantErrorCode[] = [];
  runtime.assistant.addFailureListener(({ code }) => errorCodes.push(code));
  return { ...runtime, cloudAssistant, clipId, errorCodes };
}

test('the device model is preferred to the cloud', async () => {
  const { assistant, clips, cloudAssistant, clipId } = await createFixture();

  await assistant.runTask(clipId, 'summary');

  expect(await clips.getClip(clipId)).toMatchObject({
    summary: FAKE_SUMMARY,
    summarySource: 'device',
  });
  expect(cloudAssistant.receivedTranscripts).toEqual([]);
});

test('a failure of the device model does not fall back to the cloud', async () => {
  const { assistant, services, cloudAssistant, clipId, errorCodes } = await createFixture();
  services.deviceAssistant.error = new Error('Guardrail violation');

  await assistant.runTask(clipId, 'summary');

  expect(errorCodes).toEqual(['generation']);
  expect(cloudAssistant.receivedTranscripts).toEqual([]);
});

test('the model receives the language of the transcript, not of the settings', async () => {
  const { assistant, services, clipId } = await createFixture();

  await assistant.runTask(clipId, 'title');

  expect(services.deviceAssistant.receivedTranscripts).toEqual([
    { text: 'Wir brauchen einen Bus.', language: 'de-DE' },
  ]);
});

test('a suggested title is stored only when it is accepted', async () => {
  const { assistant, clips, clipId } = await createFixture();

  await assistant.runTask(clipId, 'title');
  expect((await clips.getClip(clipId))?.title).toBe('Test clip');

  await assistant.acceptTitle(clipId);
  expect((await clips.getClip(clipId))?.title).toBe(FAKE_TITLE);
});

test('a clip without a transcript is transcribed first', async () => {
  const { assistant, clips, clipId } = await createFixture({});

  await assistant.runTask(clipId, 'summary');

  expect(await clips.getClip(clipId)).toMatchObject({
    transcriptStatus: 'done',
    summary: FAKE_SUMMARY,
  });
});

test('a clip without speech does not reach the model', async () => {
  const { assistant, services, clipId, errorCodes } = await createFixture({});
  services.transcriber.segments = [];

  await assistant.runTask(clipId, 'summary');

  expect(errorCodes).toEqual(['noSpeech']);
  expect(services.deviceAssistant.receivedTranscripts).toEqual([]);
});

test('a failed transcription fails the task', async () => {
  const { assistant, services, clipId, errorCodes } = await createFixture({});
  services.transcriber.failureReason = 'recognition';

  await assistant.runTask(clipId, 'summary');

  expect(errorCodes).toEqual(['noTranscript']);
});

test('a second run keeps the items that are done and replaces the others', async () => {
  const { assistant, clips, services, clipId } = await createFixture();
  services.deviceAssistant.actionItems = ['Call Sam', 'Book the van', 'Print posters'];
  await assistant.runTask(clipId, 'actionItems');
  const [callSam, bookVan] = await clips.listActionItems(clipId);
  await clips.setActionItemDone(callSam.id, true);
  await clips.setActionItemDone(bookVan.id, true);
  services.deviceAssistant.actionItems = ['call sam.', 'Pay the deposit', 'Pay the deposit'];

  await assistant.runTask(clipId, 'actionItems');

  expect(await clips.listActionItems(clipId)).toMatchObject([
    { text: 'Call Sam', done: true },
    { text: 'Book the van', done: true },
    { text: 'Pay the deposit', done: false },
  ]);
});

test('the free tier cannot run a task', async () => {
  const { assistant, entitlement, clipId, errorCodes } = await createFixture();
  await entitlement.saveEntitlement({ premium: false, verifiedAt: new Date().toISOString() });

  await assistant.runTask(clipId, 'summary');

  expect(errorCodes).toEqual(['locked']);
});

test('an opt-in that is withdrawn during transcription sends nothing', async () => {
  const { assistant, services, settings, cloudAssistant, clipId } = await createFixture({});
  services.deviceAssistant.availability = 'unavailable';
  const heldJob = services.transcriber.holdNextJob();
  const task = assistant.runTask(clipId, 'summary');
  const { finishJob } = await heldJob;

  await settings.updateSettings({ cloudFallback: false });
  finishJob();
  await task;

  expect(cloudAssistant.receivedTranscripts).toEqual([]);
});

test('cancelling a task also cancels its transcription, without an error', async () => {
  const { assistant, clips, services, clipId, errorCodes } = await createFixture({});
  const heldJob = services.transcriber.holdNextJob();
  const task = assistant.runTask(clipId, 'summary');
  await heldJob;

  assistant.cancelTask(clipId);
  await task;
  await new Promise((resolve) => setTimeout(resolve));

  expect((await clips.getClip(clipId))?.transcriptStatus).toBe('none');
  expect(errorCodes).toEqual([]);
});

test('deleting a clip ends its task and leaves no rows', async () => {
  const { assistant, clips, database, services, clipId, errorCodes } = await createFixture();
  services.deviceAssistant.isStalled = true;
  const task = assistant.runTask(clipId, 'actionItems');
  await new Promise((resolve) => setTimeout(resolve));

  await clips.deleteClips([clipId]);
  await task;

  expect(await database.readRows('SELECT * FROM action_items')).toEqual([]);
  expect(errorCodes).toEqual([]);
});

describe('with the assistant turned off', () => {
  async function createDisabledFixture() {
    const fixture = await createFixture();
    await fixture.settings.updateSettings({ assistantEnabled: false });
    return fixture;
  }

  test('a task reaches neither model', async () => {
    const { assistant, clipId, errorCodes } = await createDisabledFixture();

    await assistant.runTask(clipId, 'summary');

    expect(errorCodes).toEqual(['unavailable']);
  });

  test('the device model is not queried', async () => {
    const { services } = await createDisabledFixture();
    const getAvailability = jest.spyOn(services.deviceAssistant, 'getAvailability');

    services.appLifecycle.setState('active');

    expect(getAvailability).not.toHaveBeenCalled();
  });

  test('turning it on after a launch finds the device model', async () => {
    const { assistant, settings } = await relaunchRuntime(await createDisabledFixture());

    await settings.updateSettings({ assistantEnabled: true });
    await flushPromises();

    expect(assistant.capabilityStore.getState().hasDeviceModel).toBe(true);
  });
});
