import type { Feature } from './types';

export const clockFeature: Feature = {
  cardBodies: { clock: () => require('../../components/cards/bodies/ClockBody').ClockBody },
};
