import type { Grammar } from '../../nlu/grammar/types';
import { createFollowUpRule } from '../units/followUpRules';
import { buildCurrencySlots } from './slots';

export const grammar: Grammar = {
  classes: {
    exchangeRate: `((exchange|conversion|currency|forex|fx) ~rate|~rate of exchange|(currency|foreign|money) (exchange
      |conversion)|forex) +2`,
    sourceCurrency: '{money}|{from:currency}',
    currencyWord: `<conversionWord>|~exchange|~rate|worth|value|price|cost|today|today's|current|currently|going|get
      |buy|trade|trading|currency|difference|doing|latest|strong|weak|~compare|exchanged|valued|money|<ask>|<show>
      |right|these days|take|foreign|market|trend`,
    comparedWith: `(compared|compare|compares|relative) (to|with)|against|versus|vs|(stronger|weaker|higher|lower|more
      |less|better) than`,
  },
  rules: [
    {
      intent: 'currency.convert',
      examples: ['How much is 50 dollars in euros?', 'Exchange rate from pounds to yen'],
      modifiers: '<currencyWord>',
      buildSlots: buildCurrencySlots,
      patterns: [
        '<sourceCurrency> (<convertTo>|for|<comparedWith>) {to:currency} +0.9',
        '<howMany> {to:currency} <sourceCurrency> +0.9',
        '<sourceCurrency> <howMany> {to:currency} +0.9',
        '... <exchangeRate> [... <sourceCurrency> [... {to:currency}]] ...',
        '... <sourceCurrency> [{to:currency}] <exchangeRate> ...',
        '(<convert>|~exchange|~rate|value|<whatIs>) <sourceCurrency> {to:currency}',
        '(<howMany>|<convert>|~exchange) ... <sourceCurrency> ... (currency|~exchange|~convert) ...',
        '(<whatIs>|how much) <sourceCurrency> worth *',
        '(<whatIs>|how much|how [is]|hows|convert) <sourceCurrency> [(worth|<convertTo>) ...] -1.5',
        '^ (<whatIs>|how much|convert) ({amount:number} <convertTo> {to:currency})',
        '(<whatIs>|convert) ({from:currency} {to:currency}) ...',
        '^ <whatIs> {from:currency} at $',
        '[<ask>] (value|price|rate|worth|exchange) {from:currency} [and ...] -0.5',
        '(value|price|rate|worth|cost) {money} [in ...]',
        `[<ask>] {from:currency} (value|price|rate|worth|doing|trading|[gone] (up|down)|risen|fallen|rising|falling
          |stronger|weaker) ... -0.5`,
        '<sourceCurrency> (and|with|or|<comparedWith>|against|over) ... {to:currency} -0.5',
        '^ how many ... ((in|is|for|per) [a|one] <sourceCurrency>) $ -1.5',
        '^ (convert|exchange) (currency|currencies|money) ...',
        '^ ({from:currency} [/|-] {to:currency}) $',
        '^ (is the {from:currency} (strong|weak|high|low)|trend (of|for) [the] {from:currency}) $',
        '^ (<whatIs>|how much is) ({money} in {place}) $ +1',
        '^ (<whatIs> the rate (between|from) {place}) ...',
        '^ (<whatIs> [a|an|the] {from:currency} worth) ... +3',
      ],
    },
    createFollowUpRule('currency.convert', 'en'),
  ],
};
