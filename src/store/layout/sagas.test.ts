import { createFakePhone } from '../../../dev/fakes';
import { createInstalledApp } from '../../../dev/fakes/apps';
import { getSampleAppId } from '../../../dev/samples/apps';
import { addLauncherSamples } from '../../../dev/samples/setup/launcher';
import { flushPromises, startTestApp, TEST_NOW } from '../../../test/support/testApp';
import { createRuntime } from '../../app/runtime';
import { suggestDockApps } from '../../domain/layout/appList';
import { appLaunched, selectApps, selectAreAppsLoaded } from '../apps/slice';
import { selectMostUsedApps, selectRecentApps } from '../appUsage/slice';
import { hideApp, unhideApp } from '../drawer/sagas';
import { selectHiddenApps } from '../drawer/slice';
import { acceptDockSuggestion, requestHomeRole } from '../homeSetup/sagas';
import { selectPackIconUris } from '../iconPacks/slice';
import { flushPersisted } from '../persistence/sagas';
import { selectToast } from '../toasts/slice';
import { setWorkProfilePaused } from '../workProfile/sagas';
import { selectIsWorkProfilePaused } from '../workProfile/slice';
import { addAppToHome, deleteHomePage, openStoredApp, removeHomeItem } from './sagas';
import { releaseShortcuts } from './shortcutRelease';
import { appearanceChanged, itemRemoved, selectHomeItems, selectHomeLayout } from './slice';

const MAIL = createInstalledApp('org.example.mail', 'Mail');
const WORK_MAIL = createInstalledApp('org.example.mail', 'Mail', 'work');
const SHORTCUT = { appId: MAIL.id, shortcutId: 'drafts', label: 'Drafts', iconUri: '' };
const DAY_MS = 86_400_000;

const listItems = app => app.select(selectHomeItems).toSorted((first, second) => first.id.localeCompare(second.id));
const listShortcutItems = app => listItems(app).filter(item => item.type === 'shortcut');
const pressUndo = app => app.dispatch(app.select(selectToast).button.action);

async function startSampleApp() {
  const app = await startTestApp();
  await app.runSaga(addLauncherSamples, app.phone);
  await app.runSaga(addAppToHome, WORK_MAIL, 0);
  await app.runSaga(flushPersisted);
  return app;
}

async function replaceMail({ phone: { apps } }, replacements) {
  apps.installedApps.set(apps.installedApps.get().flatMap(app => (app.id === MAIL.id ? replacements : app)));
  await flushPromises();
}

async function advanceClock({ phone: { clock } }, durationMs) {
  clock.advanceBy(durationMs);
  await flushPromises();
}

describe('the layout is unchanged by', () => {
  let app;
  let expectedLayout;
  beforeEach(async () => {
    app = await startSampleApp();
    expectedLayout = app.select(selectHomeLayout);
    await advanceClock(app, 1_000);
  });
  afterEach(async () => expect((await app.restartApp()).select(selectHomeLayout)).toEqual(expectedLayout));

  test('an app update', async () => {
    const installedApps = app.phone.apps.installedApps.get();
    await replaceMail(app, []);
    app.phone.apps.installedApps.set(installedApps);
    await replaceMail(app, [{ ...MAIL, label: 'Mail 2', iconUri: '/new.png' }]);
    await app.runSaga(openStoredApp, MAIL.id);
    expect(app.listCalls('apps.launchApp')).toEqual([MAIL.id]);
  });

  test('an app that changes its icon by switching activities', async () => {
    const aliasId = 'org.example.mail/org.example.mail.BlueIcon#0';
    await replaceMail(app, [{ ...MAIL, id: aliasId }]);
    await app.runSaga(openStoredApp, MAIL.id);
    expect(app.listCalls('apps.launchApp')).toEqual([aliasId]);
  });

  test('a paused work profile', async () => {
    await app.runSaga(setWorkProfilePaused, true);
    await flushPromises();
    expect(app.select(selectIsWorkProfilePaused)).toBe(true);
  });

  test('an unmounted SD card', async () => {
    await replaceMail(app, []);
    await app.runSaga(openStoredApp, MAIL.id);
    expect(app.listCalls('system.openUrl')).toEqual(['market://details?id=org.example.mail']);
  });

  test('process death during a write', async () => {
    const setItems = jest.spyOn(app.phone.storage, 'setItems').mockReturnValue(new Promise(() => {}));
    await app.dispatch(itemRemoved(expectedLayout.items[0].id));
    expect(setItems).toHaveBeenCalledTimes(1);
    app.runtime.stopSagas();
    app = await startTestApp({ disk: app.phone.device.disk });
  });

  test('the uninstall of an app that is not on Home', async () => {
    app.phone.apps.uninstallPackage('org.example.chess');
    await flushPromises();
    expect(app.select(selectHomeLayout)).toBe(expectedLayout);
  });
});

test('an uninstall removes the icons and shortcuts of that profile only', async () => {
  const app = await startSampleApp();
  app.phone.shortcuts.acceptPinRequest(SHORTCUT);
  await flushPromises();
  app.phone.apps.uninstallPackage('org.example.mail');
  app.phone.apps.uninstallPackage('org.example.flights');
  await flushPromises();
  const json = JSON.stringify(listItems(app));
  expect(json).not.toContain(MAIL.id);
  expect(json).not.toContain('org.example.flights');
  expect(json).toContain(WORK_MAIL.id);
});

test('Undo restores any removed item, and a deleted page', async () => {
  const app = await startSampleApp();
  const expectedItems = listItems(app);
  for (const [saga, target] of [...expectedItems.map(item => [removeHomeItem, item]), [deleteHomePage, 1]]) {
    await app.runSaga(saga, target);
    expect(listItems(app).length).toBeLessThan(expectedItems.length);
    await pressUndo(app);
    expect(listItems(app)).toEqual(expectedItems);
  }
});

test('a shortcut that was pinned while Nimbo was not running is added once', async () => {
  const app = await startTestApp({ preparePhone: phone => phone.shortcuts.acceptPinRequest(SHORTCUT) });
  const restartedApp = await app.restartApp();
  await flushPromises();
  expect(listShortcutItems(restartedApp)).toMatchObject([{ ref: MAIL.id, shortcutId: 'drafts' }]);
  expect(await restartedApp.phone.shortcuts.listPendingShortcuts()).toEqual([]);
});

test('a removed shortcut is unpinned unless the removal is undone', async () => {
  const app = await startTestApp({ preparePhone: phone => phone.shortcuts.acceptPinRequest(SHORTCUT) });
  await flushPromises();
  const [item] = listShortcutItems(app);
  await app.runSaga(removeHomeItem, item);
  await pressUndo(app);
  await advanceClock(app, 60_000);
  expect(app.listCalls('shortcuts.setShortcutPinned')).toEqual([]);

  await app.runSaga(removeHomeItem, item);
  await advanceClock(app, 60_000);
  expect(app.listCalls('shortcuts.setShortcutPinned')).toEqual([
    { appId: MAIL.id, shortcutId: 'drafts', isPinned: false },
  ]);
});

test('a shortcut that cannot be unpinned does not keep the others pinned', async () => {
  const app = await startTestApp();
  jest.spyOn(app.phone.shortcuts, 'setShortcutPinned').mockRejectedValueOnce(new Error('the profile is paused'));
  const items = ['inbox', 'drafts'].map(shortcutId => ({ type: 'shortcut', ref: MAIL.id, shortcutId }));
  await Promise.all([app.runSaga(releaseShortcuts, items), advanceClock(app, 60_000)]);
  expect(app.phone.shortcuts.setShortcutPinned).toHaveBeenLastCalledWith(MAIL.id, 'drafts', false);
});

test('the dock suggestion adds the default apps in order', async () => {
  const app = await startTestApp();
  const defaultPackages = await app.phone.appManager.listDefaultPackages();
  await app.runSaga(acceptDockSuggestion, suggestDockApps(app.select(selectApps), defaultPackages));
  expect(app.select(selectHomeItems).map(item => item.label)).toEqual(['Phone', 'Messages', 'Browser', 'Camera']);
});

test('the settings page opens when Android refuses to show the home app chooser', async () => {
  const app = await startTestApp({ preparePhone: phone => phone.homeRole.chooserAnswer.set('blocked') });
  await app.runSaga(requestHomeRole);
  expect(app.listCalls('homeRole.openHomeSettings')).toHaveLength(1);
});

test('the apps and pack icons of the last run are available before Android has listed them', async () => {
  const app = await startTestApp();
  await app.dispatch(appearanceChanged({ iconPack: 'org.example.icons.neon' }));
  const phone = createFakePhone({ disk: app.phone.device.disk, frozenAt: TEST_NOW });
  jest.spyOn(phone.apps, 'listApps').mockReturnValue(new Promise(() => {}));
  const { startup, store } = createRuntime(phone);
  await startup;
  expect(selectAreAppsLoaded(store.getState())).toBe(false);
  expect(selectApps(store.getState())).toEqual(phone.apps.installedApps.get());
  expect(selectPackIconUris(store.getState()).get(MAIL.id)).toBe(
    '/icon-packs/org.example.icons.neon/org.example.mail.svg',
  );
});

test('an icon pack that is not installed leaves the original icons', async () => {
  const app = await startTestApp();
  await app.dispatch(appearanceChanged({ iconPack: 'org.example.icons.neon' }));
  await app.dispatch(appearanceChanged({ iconPack: 'org.example.icons.missing' }));
  expect(app.select(selectPackIconUris).size).toBe(0);
});

test('a hidden app stays hidden after switching activities, and can be shown again', async () => {
  const app = await startTestApp();
  const alias = { ...MAIL, id: 'org.example.mail/org.example.mail.BlueIcon#0' };
  await app.dispatch(appLaunched(MAIL.id));
  await app.runSaga(hideApp, MAIL);
  await replaceMail(app, [alias]);
  expect([app.select(selectHiddenApps), app.select(selectRecentApps)]).toEqual([[alias], []]);
  await app.runSaga(unhideApp, alias);
  expect([app.select(selectHiddenApps), app.select(selectRecentApps)]).toEqual([[], [alias]]);
});

test('recent launches outweigh old ones in the most used apps', async () => {
  const app = await startTestApp();
  async function launchApp(name, launchCount) {
    for (let index = 0; index < launchCount; index++)
      await app.dispatch(appLaunched(getSampleAppId(`org.example.${name}`)));
  }
  await launchApp('chess', 8);
  await advanceClock(app, 28 * DAY_MS);
  await launchApp('bank', 3);
  await launchApp('news', 1);
  expect(app.select(selectMostUsedApps).map(({ label }) => label)).toEqual(['Bank', 'Chess', 'News']);
  expect(app.select(selectRecentApps).map(({ label }) => label)).toEqual(['News', 'Bank', 'Chess']);
});
