import { flushPromises, startTestApp } from '../../../test/support/testApp';
import { DEFAULT_LAYOUT } from '../../domain/layout/schemas';
import { i18n } from '../../i18n';
import { deleteHomePage, removeHomeItem } from '../layout/sagas';
import { layoutRestored, selectHomeItems, widgetAdded } from '../layout/slice';
import { settingsChanged } from '../settings/slice';
import { selectToast } from '../toasts/slice';
import { RELEASE_DELAY_MS } from './index';
import { addHostedWidget } from './hostedSagas';
import { addFramePhoto } from './photoSagas';
import { selectWidgetRecords } from './slice';
import { loadPersisted } from '../persistence/sagas';
import { getElapsedMs, lapRecorded, selectStopwatch, stopwatchBinding, stopwatchToggled } from './stopwatch';

const GRID = { cellWidth: 92, cellHeight: 112, columnCount: 4, rowCount: 6, gap: 10 };

async function addDepartures(app, pageIndex = 0) {
  const providers = await app.phone.widgetHost.listProviders();
  return app.runSaga(
    addHostedWidget,
    providers.find(provider => provider.needsConfiguration),
    GRID,
    pageIndex,
  );
}

/** The first period includes the preload at start-up, which restarts the delay. */
async function waitForRelease(app) {
  for (let periodIndex = 0; periodIndex < 2; periodIndex++) {
    app.phone.clock.advanceBy(RELEASE_DELAY_MS);
    await flushPromises();
  }
}

describe('a hosted widget', () => {
  test('keeps its id across a restart and out of the backed-up layout', async () => {
    const firstApp = await startTestApp();
    expect(await addDepartures(firstApp)).toBe(true);
    const app = await firstApp.restartApp();
    await waitForRelease(app);

    const [item] = app.select(selectHomeItems);
    expect(item).toMatchObject({ ref: 'hosted', w: 4, h: 1, config: { label: 'Departures' } });
    expect(item.config).not.toHaveProperty('widgetId');
    expect(app.select(selectWidgetRecords)).toEqual([{ itemId: item.id, widgetId: 1 }]);
    expect(await app.phone.widgetHost.listWidgetIds()).toEqual([1]);
  });

  test.each([
    ['bindOutcome', 'cancelled'],
    ['configureOutcome', 'cancelled'],
    ['configureOutcome', 'failed'],
  ])('releases its id when %s is %s', async (stateName, outcome) => {
    const app = await startTestApp();
    app.phone.widgetHost[stateName].set(outcome);
    expect(await addDepartures(app)).toBe(false);
    expect(app.select(selectHomeItems)).toEqual([]);
    expect(await app.phone.widgetHost.listWidgetIds()).toEqual([]);
    expect(app.select(selectToast) !== null).toBe(outcome === 'failed');
  });

  test('keeps its id when its removal is undone', async () => {
    const app = await startTestApp();
    await addDepartures(app);
    await app.runSaga(removeHomeItem, app.select(selectHomeItems)[0]);
    await app.dispatch(app.select(selectToast).button.action);
    await waitForRelease(app);
    expect(await app.phone.widgetHost.listWidgetIds()).toEqual([1]);
  });

  test.each([
    ['it is removed', app => app.runSaga(removeHomeItem, app.select(selectHomeItems)[0])],
    ['its page is deleted', app => app.runSaga(deleteHomePage, 1)],
    ['a restore replaces it', app => app.dispatch(layoutRestored({ ...DEFAULT_LAYOUT, updatedAt: 1 }))],
  ])('releases its id after %s', async (_name, removeWidget) => {
    const app = await startTestApp();
    await addDepartures(app, 1);
    await removeWidget(app);
    await waitForRelease(app);
    expect(await app.phone.widgetHost.listWidgetIds()).toEqual([]);
    expect(app.select(selectWidgetRecords)).toEqual([]);
  });

  test('keeps an id during its configuration, and releases it after the process ends there', async () => {
    const firstApp = await startTestApp();
    firstApp.phone.widgetHost.configureWidget = () => new Promise(() => {});
    void addDepartures(firstApp);
    await waitForRelease(firstApp);
    expect(await firstApp.phone.widgetHost.listWidgetIds()).toEqual([1]);

    const app = await firstApp.restartApp();
    await waitForRelease(app);
    expect(await app.phone.widgetHost.listWidgetIds()).toEqual([]);
  });
});

test('the photos of a removed frame are deleted, and those of another frame are kept', async () => {
  const app = await startTestApp();
  for (const id of ['first', 'second']) {
    await app.dispatch(widgetAdded({ id, ref: 'photoFrame', w: 2, h: 2, config: {}, pageIndex: 0 }));
    await app.runSaga(addFramePhoto, id);
  }
  await app.runSaga(removeHomeItem, app.select(selectHomeItems)[0]);
  await waitForRelease(app);
  expect(app.phone.photoPicker.storedIds.get()).toEqual([2]);
});

test('the stopwatch leaves out pauses and keeps running across a restart', async () => {
  const firstApp = await startTestApp();
  await firstApp.runSaga(loadPersisted, stopwatchBinding);
  for (const createAction of [stopwatchToggled, lapRecorded, stopwatchToggled, stopwatchToggled, lapRecorded]) {
    await firstApp.dispatch(createAction());
    firstApp.phone.clock.advanceBy(1000);
  }
  const app = await firstApp.restartApp();
  await app.runSaga(loadPersisted, stopwatchBinding);
  app.phone.clock.advanceBy(500);
  const stopwatch = app.select(selectStopwatch);
  expect(getElapsedMs(stopwatch, app.phone.clock.getNow())).toBe(4500);
  expect(stopwatch.lastLap).toEqual({ number: 2, durationMs: 2000, endMs: 3000 });
});

test.each(['en', 'es'])('the default quick commands run offline in %s', async language => {
  const app = await startTestApp();
  app.phone.permissions.grantPermissions(['calendar', 'exactAlarms', 'notificationAccess', 'notifications']);
  await app.dispatch(settingsChanged({ language }));
  for (const command of i18n.getFixedT(language, 'widgets')('quickCommands.defaults').split('\n')) {
    const result = await app.submitText(command);
    expect([command, result.kind, result.cloud]).toEqual([command, expect.stringMatching(/done|answer/), undefined]);
  }
});
