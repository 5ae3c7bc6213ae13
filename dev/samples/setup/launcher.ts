import { put, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../../src/domain/ids';
import { createAppFolder } from '../../../src/domain/layout/appFolders';
import { createAppItem } from '../../../src/domain/layout/operations';
import { DOCK_PAGE, type AppReference, type GridArea, type HomeItem } from '../../../src/domain/layout/schemas';
import { getInstalledApps } from '../../../src/store/apps/sagas';
import { appLaunched } from '../../../src/store/apps/slice';
import { groupSaved } from '../../../src/store/drawer/slice';
import { dockSuggestionDismissed } from '../../../src/store/homeSetup/slice';
import { itemsAdded } from '../../../src/store/layout/slice';
import type { FakePhone } from '../../fakes';
import { getSampleAppId } from '../apps';

/** `names` are the last segments of sample package names, separated by spaces. */
function listAppIds(names: string): string[] {
  return names.split(' ').map(name => getSampleAppId(`org.example.${name}`));
}

function createWidget(ref: string, area: GridArea): HomeItem {
  return { ...area, id: createId(), type: 'widget', ref, config: {} };
}

export function* addLauncherSamples(phone: FakePhone): SagaGenerator<void> {
  const apps = yield* getInstalledApps();
  const isSpanish = phone.system.getLocale().languageCode === 'es';
  const listReferences = (names: string): AppReference[] =>
    listAppIds(names).map(appId => ({ appId, label: apps.find(app => app.id === appId)?.label ?? '' }));
  const createRow = (page: number, y: number, names: string): HomeItem[] =>
    listReferences(names).map((app, x) => createAppItem(createId(), app, { page, x, y }));

  phone.homeRole.isHeld.set(true);
  yield* put(dockSuggestionDismissed(true));
  yield* put(
    itemsAdded([
      ...createRow(DOCK_PAGE, 0, 'phone messages browser camera'),
      createWidget('reminders', { page: 0, x: 0, y: 0, w: 2, h: 1 }),
      createWidget('stepsToday', { page: 0, x: 2, y: 0, w: 2, h: 1 }),
      ...createRow(0, 1, 'mail maps music photos'),
      createWidget('analogClock', { page: 1, x: 0, y: 0, w: 2, h: 2 }),
      createWidget('battery', { page: 1, x: 2, y: 0, w: 2, h: 1 }),
      createWidget('nextAlarm', { page: 1, x: 2, y: 1, w: 2, h: 1 }),
      createWidget('agenda', { page: 1, x: 0, y: 2, w: 4, h: 2 }),
      ...createRow(1, 4, 'bank news podcasts'),
      createAppFolder(
        createId(),
        isSpanish ? 'Viajes' : 'Travel',
        listReferences('flights transit languages wallet delivery'),
        { page: 1, x: 3, y: 4 },
      ),
    ]),
  );
  const group = {
    id: createId(),
    name: isSpanish ? 'Ocio' : 'Fun',
    appIds: listAppIds('books chess music podcasts video'),
  };
  yield* put(groupSaved({ group }));
  for (const appId of listAppIds('transit video fitness bank podcasts calendar recipes news'))
    yield* put(appLaunched(appId));
}
