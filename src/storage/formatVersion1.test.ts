import { readFileSync } from 'node:fs';

import { createTestServices } from '../../test/helpers/createTestServices';
import { flushPromises, getSession } from '../../test/helpers/recordingHelpers';
import { startTestRuntime } from '../../test/helpers/startTestRuntime';

async function openStoredVersion() {
  const services = await createTestServices();
  const sql = readFileSync('test/fixtures/formatVersion1.sql', 'utf8');
  await services.storage.connection.execAsync(sql);
  services.fileStore.writeBytes('clips/clip-1.m4a', Uint8Array.of(0));
  // Half a second at the fixture's sample rate of 100 Hz.
  services.fileStore.writeBytes('buffer/buffer-1/0.pcm', new Uint8Array(100));
  services.billing.behavior = 'unreachable';
  const runtime = await startTestRuntime({ services });
  await flushPromises();
  return runtime;
}

test('opens a clip with all its content', async () => {
  const { clips } = await openStoredVersion();

  expect({
    clip: await clips.getClip('clip-1'),
    peakCount: (await clips.getPeaks('clip-1')).length,
    tags: await clips.listTags(),
    markers: await clips.listMarkers('clip-1'),
    segments: await clips.listTranscriptSegments('clip-1'),
    actionItems: await clips.listActionItems('clip-1'),
  }).toMatchObject({
    clip: { title: 'Café set', notes: 'Second verse', favorite: true, summary: 'A budget talk.' },
    peakCount: 20,
    tags: [{ name: 'Band' }],
    markers: [{ offsetMs: 500, label: 'Chorus' }],
    segments: [{ text: 'The budget is fine.' }],
    actionItems: [{ text: 'Book the van', done: true }],
  });
});

test.each(['cafe', 'verse', 'band', 'budget'])('finds the stored clip by "%s"', async (query) => {
  const { clips } = await openStoredVersion();

  const { items } = await clips.readClipPage({ query });

  expect(items).toMatchObject([{ clip: { id: 'clip-1' } }]);
});

test('recovers the buffer', async () => {
  const runtime = await openStoredVersion();

  expect(getSession(runtime)).toMatchObject({ hasBuffer: true, interruptionReason: 'recovered' });
});

test('finishes the pending save', async () => {
  const { clips } = await openStoredVersion();

  expect(await clips.getClip('clip-2')).toMatchObject({ durationMs: 500 });
});

test('keeps the settings', async () => {
  const { settings } = await openStoredVersion();

  expect(settings.store.getState().defaultClipSec).toBe(120);
});

test('keeps Premium', async () => {
  const { entitlement } = await openStoredVersion();

  expect(entitlement.store.getState().premium).toBe(true);
});
