import { createTestServices } from '../../test/helpers/createTestServices';
import { startTestRuntime } from '../../test/helpers/startTestRuntime';

test('keeps an updated setting across a relaunch', async () => {
  const { settings, services } = await startTestRuntime();
  await settings.updateSettings({ defaultClipSec: 120 });

  const relaunched = await startTestRuntime({
    services: await createTestServices(services.storage),
  });

  expect(relaunched.settings.store.getState().defaultClipSec).toBe(120);
});

test('replaces an invalid stored value with its default', async () => {
  const { settings, services } = await startTestRuntime();
  await settings.updateSettings({ defaultClipSec: 5 });

  const relaunched = await startTestRuntime({
    services: await createTestServices(services.storage),
  });

  expect(relaunched.settings.store.getState().defaultClipSec).toBe(30);
});

test('keeps the cloud fallback and automatic transcription off by default', async () => {
  const { settings } = await startTestRuntime();

  expect(settings.store.getState()).toMatchObject({
    cloudFallback: false,
    transcribeNewClips: false,
  });
});
