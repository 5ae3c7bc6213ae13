import { call, put, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../effects';
import { runDeviceAction } from '../layout/deviceAction';
import { navigationRequested } from '../navigation/routes';
import { getTranslator } from '../settings/localization';
import { toastShown } from '../toasts/slice';

export function* setWorkProfilePaused(isPaused: boolean): SagaGenerator<void> {
  const { homeRole } = yield* getServices();
  if (yield* call(homeRole.checkHomeRole)) {
    yield* runDeviceAction('pause the work profile', ({ workProfile }) => workProfile.setPaused(isPaused));
    return;
  }
  const t = yield* getTranslator('drawer');
  const button = { label: t('settings'), action: navigationRequested({ name: 'Settings' }) };
  yield* put(toastShown({ text: t('work.needsHomeRole'), button }));
}
