import { accountBinding, accountSlice } from '../../store/account/slice';
import type { Feature } from './types';

export const premiumFeature: Feature = {
  storeModules: [{ slice: accountSlice, persistence: [accountBinding] }],
};
