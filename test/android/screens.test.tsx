import { act, screen } from '@testing-library/react-native';
import { STORAGE_ROOT } from '../../dev/fakes/files/fileTree';
import { FEATURES } from '../../src/app/features';
import { runTextTurn } from '../../src/assistant/turn';
import { WIDGET_TYPES } from '../../src/domain/widgets/catalog';
import { isConfigurableType } from '../../src/domain/widgets/configs';
import { accountReceived } from '../../src/store/account/slice';
import { DEFAULT_FRAMING } from '../../src/store/background/slice';
import { itemRemoved, selectHomeItems, widgetAdded } from '../../src/store/layout/slice';
import { selectLists } from '../../src/store/lists/slice';
import { navigationRequested } from '../../src/store/navigation/routes';
import { settingsChanged } from '../../src/store/settings/slice';
import { emitLayoutEvents, pressElement, renderApp } from '../support/renderApp';
import { flushPromises } from '../support/testApp';

const SCREENS = FEATURES.flatMap(feature => Object.entries(feature.screens ?? {}));
const CARD_BODIES = FEATURES.flatMap(feature => Object.entries(feature.cardBodies ?? {}));

const ACCOUNT = { userId: 'user', email: 'ana@example.org', plan: 'lifetime', planExpiresAt: null, lastBackupAt: null };
const LICENSES = { packages: [{ name: 'react', license: 'MIT', textIndex: 0 }], texts: ['MIT License'] };
const WIDGET = { id: 'added', ref: 'countdown', config: {}, pageIndex: 0, w: 4, h: 1 };

const PARAMS_SELECTORS = {
  List: state => ({ listId: selectLists(state)[0].id }),
  PhotoPreview: () => ({ photo: { uri: 'file:///photo.jpg', width: 900, height: 1600, framing: DEFAULT_FRAMING } }),
  ScenePreview: () => ({ sceneId: 'koiPond' }),
  SharedDocument: () => ({ text: 'Gate 12' }),
  Viewer: () => ({ path: `${STORAGE_ROOT}/Documents/Packing list.txt` }),
  WidgetPicker: () => ({ pageIndex: 0 }),
  WidgetSettings: () => ({ itemId: WIDGET.id }),
};

const REQUESTS_BY_BODY_TYPE = {
  calculation: 'what is 15% of 80',
  calendarEvents: 'what is on my calendar tomorrow',
  clock: 'what time is it in Tokyo',
  coin: 'flip a coin',
  deviceLevel: 'set the volume to 40 percent',
  dice: 'roll two dice',
  factList: 'what is my locker code',
  list: 'what is on my shopping list',
  mediaKeys: 'next song',
  messageList: 'read my messages',
  notes: 'take a note buy stamps',
  recipientNote: 'call my sister',
  scheduledItems: 'set a timer for 5 minutes',
  screenText: 'read the screen',
  steps: 'how many steps today',
};

const consoleError = jest.spyOn(console, 'error');
afterEach(() => consoleError.mockClear());

/** Error boundaries report to the logger. */
function expectNoErrors(phone) {
  expect(phone.logger.entries.get()).toEqual([]);
  expect(consoleError.mock.calls).toEqual([]);
}

async function dispatchAndLayOut(store, action) {
  await act(async () => store.dispatch(action));
  await emitLayoutEvents();
  await act(flushPromises);
}

test.each(SCREENS)('the %s screen mounts', async (name, { getComponent }) => {
  const { phone, store } = await renderApp({ route: { name: 'Privacy' } });
  if (name === 'Ringing') phone.alerts.displayedAlerts.set([{ id: 'alert', itemId: 'alarm', type: 'ring' }]);
  if (name === 'Account') await dispatchAndLayOut(store, accountReceived(ACCOUNT));
  if (name === 'WidgetSettings') await dispatchAndLayOut(store, widgetAdded(WIDGET));
  jest.spyOn(phone.licenses, 'readLicenses').mockResolvedValue(LICENSES);
  await dispatchAndLayOut(store, navigationRequested({ name, params: PARAMS_SELECTORS[name]?.(store.getState()) }));
  expectNoErrors(phone);
  expect(screen.UNSAFE_queryAllByType(getComponent())).toHaveLength(1);
});

test.each(CARD_BODIES)('the %s card body mounts', async (type, getBody) => {
  const { phone, runtime, store } = await renderApp({ route: { name: 'Chat' } });
  phone.permissions.grantPermissions(['accessibility']);
  const snapshot = { text: 'Opening hours', packageName: 'org.example.browser', expiresAt: phone.clock.getNow() + 1 };
  jest.spyOn(phone.screenAccess, 'getSnapshot').mockResolvedValue(snapshot);
  await dispatchAndLayOut(store, settingsChanged({ readScreen: true }));
  await act(() => runtime.runSaga(runTextTurn, REQUESTS_BY_BODY_TYPE[type]).toPromise());
  expectNoErrors(phone);
  expect(screen.UNSAFE_queryAllByType(getBody())).toHaveLength(1);
});

test('every widget mounts on Home', async () => {
  const { phone, store } = await renderApp();
  await act(async () => selectHomeItems(store.getState()).forEach(({ id }) => store.dispatch(itemRemoved(id))));
  for (const ref of WIDGET_TYPES) {
    await dispatchAndLayOut(store, widgetAdded({ ...WIDGET, ref }));
    expect(screen.getAllByTestId(`widget-${ref}`).at(-1)).not.toBeEmptyElement();
    await act(async () => store.dispatch(itemRemoved(WIDGET.id)));
  }
  expectNoErrors(phone);
});

test.each(WIDGET_TYPES.filter(isConfigurableType))('the settings of the %s widget mount', async ref => {
  const { phone, store } = await renderApp({ route: { name: 'WidgetSettings', params: { itemId: WIDGET.id } } });
  await dispatchAndLayOut(store, widgetAdded({ ...WIDGET, ref }));
  expectNoErrors(phone);
  expect(screen.getByTestId(`preview-${ref}`, { includeHiddenElements: true })).not.toBeEmptyElement();
});

test.each([
  ['Benchmark', 'Start test', 'Keep this screen open'],
  ['Calculator', 'π', '3.141592654'],
  ['Camera', 'Document', 'Fit the whole page in view'],
  ['Cleaner', 'Scan storage', 'Duplicates'],
  ['Converter', 'Inches', '39.370079 in'],
  ['Files', 'Downloads', 'Invoice-1204.pdf'],
  ['Files', 'Images', '9 items'],
  ['Lists', 'Shopping', 'Clear completed'],
  ['Notes', 'Pancakes', /^Edited /],
  ['Steps', 'Daily goal', 'Save'],
  ['Tools', 'Calculator', 'π'],
])('the %s screen responds to a press on %s', async (name, pressedText, expectedText) => {
  const { phone } = await renderApp({ route: { name } });
  jest.spyOn(phone.benchmark, 'measureWorkload').mockReturnValue(new Promise(() => {}));
  await pressElement(await screen.findByText(pressedText));
  await emitLayoutEvents();
  expect(await screen.findByText(expectedText, {}, { timeout: 30_000 })).toBeOnTheScreen();
  expectNoErrors(phone);
});
