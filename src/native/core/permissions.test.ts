import { createFakeWindows } from '../../../dev/fakes/core/windows';
import { createPermissionService } from './permissions';

/** Only the camera is granted, and only the notification dialog reports a result. */
function createLibrary() {
  return {
    checkMultiple: async ([name]) => ({ [name]: name.endsWith('CAMERA') ? 'granted' : 'denied' }),
    checkNotifications: async () => ({ status: 'denied' }),
    requestMultiple: jest.fn(() => new Promise(() => undefined)),
    requestNotifications: jest.fn().mockResolvedValue({ status: 'granted' }),
  };
}

test('a permission is granted only when all of its manifest permissions are', async () => {
  const checkMultiple = async names =>
    Object.fromEntries(names.map(name => [name, name.includes('WRITE') ? 'denied' : 'granted']));
  const service = createPermissionService({ checkMultiple }, {});
  expect(await service.checkPermission('contacts')).toBe(true);
  expect(await service.checkPermission('calendar')).toBe(false);
});

test('shows one dialog at a time, and continues after a failed request', async () => {
  let rejectFirstRequest;
  const library = createLibrary();
  library.requestMultiple.mockReturnValue(new Promise((_resolve, reject) => (rejectFirstRequest = reject)));
  const service = createPermissionService(library, {}, createFakeWindows());
  const firstRequest = service.requestPermission('microphone');
  const secondRequest = service.requestPermission('notifications');
  await new Promise(setImmediate);
  expect(library.requestNotifications).not.toHaveBeenCalled();

  rejectFirstRequest(new Error('No activity'));
  await expect(firstRequest).rejects.toThrow('No activity');
  expect(await secondRequest).toBe(true);
});

test('a dialog whose result is lost does not block later requests', async () => {
  const windows = createFakeWindows();
  const service = createPermissionService(createLibrary(), {}, windows);
  const onResult = jest.fn();
  void service.requestPermission('contacts').then(onResult);
  await new Promise(setImmediate);
  windows.openWindow({ name: 'Assist' });
  windows.openExternalScreen({ title: 'Permission dialog' });
  expect(await service.requestPermission('camera')).toBe(true);
  await new Promise(setImmediate);
  expect(onResult).not.toHaveBeenCalled();

  windows.pressHome();
  expect(await service.requestPermission('notifications')).toBe(true);
  expect(onResult.mock.calls).toEqual([[false]]);
});

test('reports a grant only after the window is active again', async () => {
  const windows = createFakeWindows();
  const library = createLibrary();
  library.requestNotifications.mockImplementation(() => {
    windows.openExternalScreen({ title: 'Permission dialog' });
    library.checkNotifications = async () => ({ status: 'granted' });
    return library.checkNotifications();
  });
  const request = createPermissionService(library, {}, windows)
    .requestPermission('notifications')
    .then(isGranted => [isGranted, windows.getActiveWindowId()]);
  await new Promise(setImmediate);
  windows.pressBack();
  expect(await request).toEqual([true, 'home']);
});

test('requesting a special permission reports its state without opening settings', async () => {
  const specialPermissions = { checkPermission: async name => name === 'files', openPermissionSettings: jest.fn() };
  const service = createPermissionService({}, specialPermissions, createFakeWindows());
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
