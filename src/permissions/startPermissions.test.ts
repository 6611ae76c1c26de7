import { createFakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { flushPromises } from '../../test/helpers/recordingHelpers';

import type { PermissionService } from './PermissionService';
import { startPermissions } from './startPermissions';

async function startUndeterminedPermissions() {
  const service: jest.Mocked<PermissionService> = {
    getStatus: jest.fn().mockResolvedValue('undetermined'),
    requestPermission: jest.fn().mockResolvedValue('granted'),
    openSystemSettings: jest.fn(),
  };
  const appLifecycle = createFakeAppLifecycle();
  return { service, appLifecycle, permissions: await startPermissions(service, appLifecycle) };
}

test('does not ask again for a granted permission', async () => {
  const { service, permissions } = await startUndeterminedPermissions();

  await permissions.ensurePermission('camera');
  await permissions.ensurePermission('camera');

  expect(service.requestPermission).toHaveBeenCalledTimes(1);
});

test('treats a prompt that cannot be shown as unanswered', async () => {
  const { service, permissions } = await startUndeterminedPermissions();
  service.requestPermission.mockRejectedValue(new Error('Not attached to an Activity'));

  expect(await permissions.ensurePermission('notifications')).toBe(false);
  expect(permissions.store.getState().notifications).toBe('undetermined');
});

test('reads the statuses again when the app returns', async () => {
  const { service, appLifecycle, permissions } = await startUndeterminedPermissions();
  service.getStatus.mockResolvedValue('denied');

  appLifecycle.setState('active');
  await flushPromises();

  expect(permissions.store.getState().microphone).toBe('denied');
});
