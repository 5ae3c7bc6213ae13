import { schedule } from './schedule';

export const scheduleNamespaces = { schedule };
