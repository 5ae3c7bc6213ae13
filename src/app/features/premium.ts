import { accountModule } from '../../store/account';
import { appListBinding, appListSlice } from '../../store/backup/appList';
import { backupSettingsBinding, backupSlice } from '../../store/backup/slice';
import { purchasesSlice } from '../../store/purchases/slice';
import type { Feature } from './types';

declare module '../../store/navigation/routes' {
  interface RouteParams {
    Plans: undefined;
    Account: undefined;
    SignIn: undefined;
    MissingApps: undefined;
  }
}

export const premiumFeature: Feature = {
  storeModules: [
    accountModule,
    { slice: backupSlice, persistence: [backupSettingsBinding] },
    { slice: appListSlice, persistence: [appListBinding] },
    { slice: purchasesSlice },
  ],
  screens: {
    Premium: { getComponent: () => require('../../screens/premium/PremiumScreen').PremiumScreen },
    Plans: { getComponent: () => require('../../screens/premium/PlansScreen').PlansScreen },
    Account: { getComponent: () => require('../../screens/account/AccountScreen').AccountScreen },
    SignIn: { getComponent: () => require('../../screens/signIn/SignInScreen').SignInScreen },
    MissingApps: { getComponent: () => require('../../screens/missingApps/MissingAppsScreen').MissingAppsScreen },
  },
};
