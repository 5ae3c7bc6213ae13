import type { random as english } from '../../en/assistant/random';

export const random: typeof english = {
  side: {
    standard: { heads: 'Cara', tails: 'Cruz' },
    mexican: { heads: 'Sol', tails: 'Águila' },
    andean: { heads: 'Cara', tails: 'Sello' },
    argentine: { heads: 'Cara', tails: 'Ceca' },
  },
  dieResult: 'Ha salido un {{total}}.',
  diceResult: 'Han salido {{rolls}}. En total, {{total}}.',
  total: 'Total',
  numberResult: 'He elegido {{value}}.',
  range: 'Del {{minimum}} al {{maximum}}',
  again: { coin: 'Lanzar otra vez', dice: 'Tirar otra vez', number: 'Elegir otro' },
  invalidCount: 'Puedo hacer de 1 a {{maximum}} a la vez.',
  invalidSideCount: 'Un dado puede tener de 2 a {{maximum}} caras.',
  invalidRange: 'Puedo elegir números enteros hasta {{maximum}}.',
};
