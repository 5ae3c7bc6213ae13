import type { Feature } from './types';

export const calculationFeature: Feature = {
  cardBodies: {
    calculation: () => require('../../components/cards/bodies/CalculationBody').CalculationBody,
    coin: () => require('../../components/cards/bodies/CoinBody').CoinBody,
    dice: () => require('../../components/cards/bodies/DiceBody').DiceBody,
  },
};
