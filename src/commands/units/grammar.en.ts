import type { Grammar } from '../../nlu/grammar/types';
import { createFollowUpRule } from './followUpRules';
import { buildUnitSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    convert: '~convert|converted|conversion|change|turn|switch|express|translate',
    convertTo: 'to|in|into|as|in terms of|equals|equal to|=',
    howMany: 'how (many|much) | what (amount|number) of | the (amount|number) of',
    conversionWord: `<whatIs>|what [would|does]|how (much|many|long|far|heavy|tall|big|hot|cold|fast)
      |how (do|does|can|would|are|is|to) [i|you|one|we]|<convert>|~equal|equivalent|equivalence|same|~make [up]|fit
      |go|between|per|need|had|understand|formula|ratio|exactly|measure|way|metric|multiply`,
    sourceUnit: '{quantity}|{from:unitName}',
  },
  rules: [
    {
      intent: 'unit.convert',
      examples: ['Convert 5 miles to kilometers', 'How many ounces are in 2 pounds?', '70 Fahrenheit in Celsius'],
      modifiers: '<conversionWord>',
      buildSlots: buildUnitSlots,
      patterns: [
        '<sourceUnit> <convertTo> {to:unit} +1',
        '<convert> <sourceUnit> and {to:unit}',
        '(get|<convert>) ({to:unitName} from <sourceUnit>)',
        '<howMany> {to:unitName} <sourceUnit> +1',
        '<sourceUnit> <howMany> {to:unitName} +1',
        '^ convert <sourceUnit> $',
        '(equivalent of) <sourceUnit> $',
        '^ ({to:unit} (in|per) {quantity}) $ +1',
        '^ (convert [that|it|this] (to|into) {to:unit}) $ +1',
        '(difference between) {from:unitName} and {to:unitName} $ +1',
        '^ ({to:unitName} per {from:unitName}) $',
        `^ <sourceUnit> ((compare|compares) (to|with)|(more|less|bigger|smaller|longer) than [a|an])
          {to:unitName} $ +2`,
      ],
    },
    createFollowUpRule('unit.convert', 'en'),
  ],
};
