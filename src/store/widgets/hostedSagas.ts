import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../domain/ids';
import { HOSTED_WIDGET_REF } from '../../domain/widgets/catalog';
import { describeHostedItem, type CellGrid } from '../../domain/widgets/hosted';
import type { WidgetHostService, WidgetProvider } from '../../services/widgets';
import { getServices } from '../effects';
import { runDeviceAction } from '../layout/deviceAction';
import { widgetAdded } from '../layout/slice';
import { loadPersisted } from '../persistence/sagas';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import { bindingEnded, bindingStarted, selectWidgetRecord, widgetRecordChanged, widgetRecordsBinding } from './slice';

/** Resolves to a bound and configured id, or to `null` on cancellation. The id is released on cancellation or failure. */
async function obtainWidgetId(host: WidgetHostService, provider: WidgetProvider): Promise<number | null> {
  const widgetId = await host.allocateWidgetId();
  let isReady = false;
  try {
    isReady =
      (await host.bindWidget(widgetId, provider.component, provider.profile)) &&
      (!provider.needsConfiguration || (await host.configureWidget(widgetId)));
    return isReady ? widgetId : null;
  } finally {
    if (!isReady) await host.deleteWidgetId(widgetId);
  }
}

/** Returns whether the item now has a widget id. */
export function* bindHostedWidget(itemId: string, provider: WidgetProvider): SagaGenerator<boolean> {
  const { widgetHost, logger } = yield* getServices();
  let widgetId: number | null = null;
  yield* put(bindingStarted());
  try {
    yield* loadPersisted(widgetRecordsBinding);
    widgetId = yield* call(obtainWidgetId, widgetHost, provider);
    if (widgetId !== null) yield* put(widgetRecordChanged({ itemId, widgetId }));
  } catch (error) {
    logger.logError('bind a hosted widget', error);
    const t = yield* getTranslator('widgets');
    yield* put(toastShown({ text: t('hosted.failure') }));
  }
  yield* put(bindingEnded());
  return widgetId !== null;
}

/** Returns whether the widget was added to Home. */
export function* addHostedWidget(provider: WidgetProvider, grid: CellGrid, pageIndex: number): SagaGenerator<boolean> {
  const id = createId();
  if (!(yield* bindHostedWidget(id, provider))) return false;
  yield* put(widgetAdded({ id, ref: HOSTED_WIDGET_REF, pageIndex, ...describeHostedItem(provider, grid) }));
  return true;
}

export function* reconfigureHostedWidget(itemId: string): SagaGenerator<void> {
  yield* loadPersisted(widgetRecordsBinding);
  const widgetId = (yield* select(selectWidgetRecord, itemId))?.widgetId;
  if (widgetId === undefined) return;
  yield* runDeviceAction('configure a hosted widget', ({ widgetHost }) => widgetHost.configureWidget(widgetId));
}
