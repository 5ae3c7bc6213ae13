import { appUsageModule } from '../../store/appUsage/slice';
import { drawerModule } from '../../store/drawer/slice';
import { homeSetupModule } from '../../store/homeSetup/slice';
import { iconPacksModule } from '../../store/iconPacks/sagas';
import { layoutModule } from '../../store/layout/sagas';
import { shortcutsModule } from '../../store/layout/shortcutSagas';
import { workProfileModule } from '../../store/workProfile/slice';
import type { Feature } from './types';

export const launcherFeature: Feature = {
  storeModules: [
    layoutModule,
    shortcutsModule,
    drawerModule,
    appUsageModule,
    iconPacksModule,
    homeSetupModule,
    workProfileModule,
  ],
  screens: {
    Home: { getComponent: () => require('../../screens/home/HomeScreen').HomeScreen },
    Onboarding: { getComponent: () => require('../../screens/home/HomeScreen').HomeScreen },
  },
};
