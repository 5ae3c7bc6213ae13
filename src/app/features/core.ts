import { appsModule } from '../../store/apps/sagas';
import { deviceModule } from '../../store/device';
import { onboardingModule } from '../../store/onboarding/slice';
import { permissionsModule } from '../../store/permissions/sagas';
import { persistenceModule } from '../../store/persistence';
import { settingsModule } from '../../store/settings/slice';
import { toastsSlice } from '../../store/toasts/slice';
import type { Feature } from './types';

export const coreFeature: Feature = {
  storeModules: [
    persistenceModule,
    deviceModule,
    settingsModule,
    onboardingModule,
    permissionsModule,
    appsModule,
    { slice: toastsSlice },
  ],
};
