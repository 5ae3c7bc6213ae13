import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    mathLeadIn: `<whatIs>|what [does|do|would|will]|how (much|many) [is|are|does|do|(would|will) [be]]|calculate
      |compute|solve|evaluate|(work|figure) out|find [out]|give me|do|with|what number is|tell|(what|how) about
      |how (do|can|would) (i|you|we)|help|figuring out|calculating|solving|[quick] math|(when|if) (you|i)|this
      |problem|answer|[the] (result|value|answer|solution|total) [of|to|for]|the [equation|math|calculation]
      |what [do] (you|i) get [if|when|from] [you|i]|(remains|is left|is remaining|remaining|left) [after|if
      |when] [you|i]|and|then|what number [do] (you|i) get|calculator|crunch|check|quick|exactly|determine
      |show me|get|like|:`,
    mathLeadOut: `is|are|be|~equal [to]|~make|~come [out] to|what|how much|=|again|in total|altogether|all together
      |roughly|right|give|gives|lol`,
  },
  rules: [
    {
      intent: 'math.calculate',
      examples: [
        "What's 15% of 80?",
        '128 times 46',
        '20% off 59.99',
        'Split 150 between 4 people',
        'Square root of 729',
        'What percent of 250 is 40?',
      ],
      modifiers: '<mathLeadIn>|<mathLeadOut>',
      patterns: ['^ {calculation} $ +4', '* (<whatIs>|how much is|calculate) _ {calculation} $ +2'],
    },
    {
      intent: 'math.calculate',
      patterns: [
        `^ ((help [me] [with|do|solve]|do|solve|i have) [a|some|my|this] (math [problem|question|equation]|arithmetic
          |calculation|sum)) $`,
        '^ [how do you] (solve|calculate|how much is) _ ({operand:number} [[and] {operand:number}]) $',
        '^ calculate [something] $',
      ],
    },
  ],
};
