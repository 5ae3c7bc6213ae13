import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    coin: '(~coin|dime|quarter|penny|nickel) {kind=coin}',
    dice: '(dice|die|dices|bones) {kind=dice}',
    toss: '~flip|flipped|~toss|tossed|~throw|thrown|~spin|~flick',
    roll: '~roll|rolled|~throw|thrown|~toss|~cast|shake',
  },
  rules: [
    {
      intent: 'random.generate',
      examples: ['Flip a coin'],
      modifiers: 'heads|tails|virtual|fair|{count:integer} times',
      patterns: [
        '... <toss> ([{count:integer}] <coin>) ... +2',
        '... <coin> <toss> ... +2',
        '^ (use|simulate|<want>) <coin> [to (decide|choose)] $',
        '... (heads or tails) {kind=coin} ... +2',
        '^ (flip [it|one|again|for it]) {kind=coin} $',
      ],
    },
    {
      intent: 'random.generate',
      examples: ['Roll two dice'],
      modifiers: `{sideCount:integer} (sided|sides|side|faces)|virtual|fair|{count:integer} times|pair of {count=2}
        |(what|how much) [do] you get [when|if]`,
      patterns: [
        '... <roll> ([{count:integer} [{sideCount:integer} sided]] <dice>) ... +2',
        '<roll> ([{count:integer}] d {sideCount:integer}) {kind=dice} +2',
        '^ <roll> ({sideCount:integer} sided) {kind=dice} $',
        '... (dice {kind=dice}) <roll> ... +2',
        '^ [use|simulate|<want>] ([a] (dice|die)) {kind=dice} $',
        '... (die (roll|rolled)) {kind=dice} ... +1',
        '^ (roll [it|again]) {kind=dice} $',
        '(d {sideCount:integer} roll) {kind=dice} +1',
      ],
    },
    {
      intent: 'random.generate',
      examples: ['Pick a number between 1 and 50'],
      modifiers: '[between|from] {minimum:integer} (and|to|through) {maximum:integer} | up to {maximum:integer}',
      patterns: [
        '^ (pick|choose|generate|give me|think of|select|draw|say) ([random] number) {kind=number} $ +2',
        '(random number) {kind=number} $ +1',
      ],
    },
  ],
};
