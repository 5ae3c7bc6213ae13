const SIDE_NAMES = { heads: 'Heads', tails: 'Tails' };

export const random = {
  side: {
    standard: SIDE_NAMES,
    mexican: SIDE_NAMES,
    andean: SIDE_NAMES,
    argentine: SIDE_NAMES,
  },
  dieResult: 'I rolled {{total}}.',
  diceResult: 'I rolled {{rolls}}. That’s {{total}} in total.',
  total: 'Total',
  numberResult: 'I picked {{value}}.',
  range: 'From {{minimum}} to {{maximum}}',
  again: { coin: 'Flip again', dice: 'Roll again', number: 'Pick another' },
  invalidCount: 'I can do from 1 to {{maximum}} at a time.',
  invalidSideCount: 'A die can have from 2 to {{maximum}} sides.',
  invalidRange: 'I can pick whole numbers up to {{maximum}}.',
};
