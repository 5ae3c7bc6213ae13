import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { createId } from '../../domain/ids';
import { HOSTED_WIDGET_REF } from '../../domain/widgets/catalog';
import { describeHostedItem, type CellGrid } from '../../domain/widgets/hosted';
import type { WidgetProvider } from '../../services/widgets';
import { getServices } from '../effects';
import { runDeviceAction } from '../layout/deviceAction';
import { widgetAdded } from '../layout/slice';
import { loadPersisted } from '../persistence/sagas';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';
import { bindingEnded, bindingStarted, selectWidgetRecord, widgetRecordChanged, widgetRecordsBinding } from './slice';

/** Gives the item a bound and configured widget id. On cancellation or failure it releases the id and returns `false`. */
export function* bindHostedWidget(itemId: string, provider: WidgetProvider): SagaGenerator<boolean> {
  const { widgetHost, logger } = yield* getServices();
  let isReady = false;
  yield* put(bindingStarted());
  try {
    yield* loadPersisted(widgetRecordsBinding);
    const widgetId = yield* call(widgetHost.allocateWidgetId);
    try {
      isReady =
        (yield* call(widgetHost.bindWidget, widgetId, provider.component, provider.profile)) &&
        (!provider.needsConfiguration || (yield* call(widgetHost.configureWidget, widgetId)));
    } finally {
      if (isReady) yield* put(widgetRecordChanged({ itemId, widgetId }));
      else yield* call(widgetHost.deleteWidgetId, widgetId);
    }
  } catch (error) {
    logger.logError('bind a hosted widget', error);
    const t = yield* getTranslator('widgets');
    yield* put(toastShown({ text: t('hosted.failure') }));
  } finally {
    yield* put(bindingEnded());
  }
  return isReady;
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
