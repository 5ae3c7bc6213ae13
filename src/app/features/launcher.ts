import { appUsageModule } from '../../store/appUsage/slice';
import { drawerModule } from '../../store/drawer/slice';
import { homeSetupModule } from '../../store/homeSetup/slice';
import { iconPacksModule } from '../../store/iconPacks/sagas';
import { layoutModule } from '../../store/layout/sagas';
import { shortcutsModule } from '../../store/layout/shortcutSagas';
import { workProfileModule } from '../../store/workProfile/slice';
import type { Feature } from './types';

declare module '../../store/navigation/routes' {
  interface RouteParams {
    Gestures: undefined;
    HiddenApps: undefined;
    Privacy: undefined;
    Licenses: undefined;
  }
}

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
    Home: { getComponent: () => require('../../screens/home/HomeScreen').HomeScreen, options: { animation: 'fade' } },
    Onboarding: { getComponent: () => require('../../screens/onboarding/OnboardingScreen').OnboardingScreen },
    Settings: { getComponent: () => require('../../screens/settings/SettingsScreen').SettingsScreen },
    Gestures: { getComponent: () => require('../../screens/settings/GesturesScreen').GesturesScreen },
    HiddenApps: { getComponent: () => require('../../screens/settings/HiddenAppsScreen').HiddenAppsScreen },
    Privacy: { getComponent: () => require('../../screens/settings/PrivacyScreen').PrivacyScreen },
    Licenses: { getComponent: () => require('../../screens/settings/LicensesScreen').LicensesScreen },
  },
};
