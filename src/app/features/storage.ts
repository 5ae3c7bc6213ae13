import { cleanerBinding, cleanerSlice } from '../../store/cleaner/slice';
import type { Feature } from './types';

export const storageFeature: Feature = {
  storeModules: [{ slice: cleanerSlice, persistence: [cleanerBinding] }],
};
