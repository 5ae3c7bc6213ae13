import { call, put, type SagaGenerator } from 'typed-redux-saga';
import type { Services } from '../../services';
import { getServices } from '../effects';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';

/** Returns whether `action` succeeded. A failure is logged as `operation` and shown as a toast with `failureText`. */
export function* runDeviceAction(
  operation: string,
  action: (services: Services) => Promise<unknown>,
  failureText?: string,
): SagaGenerator<boolean> {
  const services = yield* getServices();
  try {
    yield* call(action, services);
    return true;
  } catch (error) {
    services.logger.logError(operation, error);
    const t = yield* getTranslator('home');
    yield* put(toastShown({ text: failureText ?? t('actionFailed') }));
    return false;
  }
}

export function* openStoreUrl(url: string): SagaGenerator<void> {
  const t = yield* getTranslator('common');
  yield* runDeviceAction('open a store page', ({ system }) => system.openUrl(url), t('storeMissing'));
}

export function* openStorePage(packageName: string): SagaGenerator<void> {
  yield* openStoreUrl(`market://details?id=${encodeURIComponent(packageName)}`);
}
