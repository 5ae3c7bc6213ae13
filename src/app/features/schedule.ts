import { scheduleModule } from '../../store/schedule';
import type { Feature } from './types';

export const scheduleFeature: Feature = { storeModules: [scheduleModule] };
