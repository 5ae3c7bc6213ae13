import { accountModule } from '../../store/account';
import { appListBinding, appListSlice } from '../../store/backup/appList';
import { backupSettingsBinding, backupSlice } from '../../store/backup/slice';
import { purchasesSlice } from '../../store/purchases/slice';
import type { Feature } from './types';

export const premiumFeature: Feature = {
  storeModules: [
    accountModule,
    { slice: backupSlice, persistence: [backupSettingsBinding] },
    { slice: appListSlice, persistence: [appListBinding] },
    { slice: purchasesSlice },
  ],
};
