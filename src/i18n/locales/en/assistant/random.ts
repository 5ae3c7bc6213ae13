export const random = {
  side: { heads: 'Heads', tails: 'Tails' },
  coinTally: 'Heads: {{headsCount}}, tails: {{tailsCount}}',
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
