import { createPermissionService } from './permissions';

test('a permission is granted only when all of its manifest permissions are', async () => {
  const checkMultiple = async names =>
    Object.fromEntries(names.map(name => [name, name.includes('WRITE') ? 'denied' : 'granted']));
  const service = createPermissionService({ checkMultiple }, {});
  expect(await service.checkPermission('contacts')).toBe(true);
  expect(await service.checkPermission('calendar')).toBe(false);
});

test('shows one dialog at a time, and continues after a failed request', async () => {
  let rejectFirstRequest;
  const library = {
    requestMultiple: () => new Promise((_resolve, reject) => (rejectFirstRequest = reject)),
    requestNotifications: jest.fn().mockResolvedValue({ status: 'granted' }),
  };
  const service = createPermissionService(library, {});
  const firstRequest = service.requestPermission('microphone');
  const secondRequest = service.requestPermission('notifications');
  await new Promise(setImmediate);
  expect(library.requestNotifications).not.toHaveBeenCalled();

  rejectFirstRequest(new Error('No activity'));
  await expect(firstRequest).rejects.toThrow('No activity');
  expect(await secondRequest).toBe(true);
});

test('requesting a special permission reports its state without opening settings', async () => {
  const specialPermissions = { checkPermission: async name => name === 'files', openPermissionSettings: jest.fn() };
  const service = createPermissionService({}, specialPermissions);
  expect(await service.requestPermission('files')).toBe(true);
  expect(await service.requestPermission('accessibility')).toBe(false);
  expect(specialPermissions.openPermissionSettings).not.toHaveBeenCalled();
});

test.each([
  ['camera', 'application'],
  ['notifications', 'notifications'],
  ['exactAlarms', 'exactAlarms'],
])('opens the settings of %s at the %s page', async (permission, expectedPage) => {
  const openPage = jest.fn();
  await createPermissionService(
    { openSettings: openPage },
    { openPermissionSettings: openPage },
  ).openPermissionSettings(permission);
  expect(openPage.mock.calls).toEqual([[expectedPage]]);
});
