import type { Grammar } from '../../nlu/grammar/types';
import { buildMemorySaveSlots } from './slots';

export const grammar: Grammar = {
  classes: {
    factNoun: `name|birthday|anniversary|address|email|password|passcode|pin|code|number|plate|size|blood type|spot|age
      |nickname|color|colour|combination|id|(favorite|favourite) {word} [{word} !!is]`,
    memorize: '(remember|memorize|memorise|keep in mind|save the fact) [that]',
  },
  rules: [
    {
      intent: 'memory.save',
      examples: ['My sister is Laura', 'Remember that my locker code is 2580'],
      buildSlots: buildMemorySaveSlots,
      patterns: [
        '^ (<memorize> (my|our|the)) {key:name} (is|are) [_ (called|named)] {value:text} +5',
        '^ <memorize> {value:name} ((is|are) (my|our)) {key:name} +5',
        '^ my {key:name} ((is|are) (called|named)) {value:name} +1',
        `^ my {key:name} ?<factNoun> _ (is !((a|an) !(positive|negative|{number}|small|medium|large) {word}|too|very))
          {value:name} {isBare=true} +1`,
        `^ my {key:name} ?<relation> _ (is !(a|an|the|from|in|at|on|with|into|about|like|not|so|too|very|my|up|out))
          {value:name} {requiresPerson=true} +1`,
        '^ my {key:name} ?(email [address]) _ is {value:text} {isBare=true} +4',
        '^ {value:name} (is my) {key:name} ?<relation> $ {requiresPerson=true} +1',
        '^ (call me !(a|an|at|by|if|in|on|back|when|later|tomorrow|maybe)) {value:name} {key=name} {requiresPerson=true}',
        `^ (<memorize> !(to|when|the|a|an|me|what|where|how|who|that|you|your|our last|my {word} !{word})
          |<memorize> that !(you|your|time)) {value:text} +2`,
        '^ (i parked [the car|my car]) {value:text} {key=parking}',
      ],
    },
    {
      intent: 'memory.query',
      examples: ["What's my locker code?", 'What do you know about me?'],
      patterns: [
        `^ ((<whatIs>|when is|when's|do you remember|remind me [of|what]|what) (my|our)) {key:name} ?(<factNoun>
          |favorite|favourite) [is $] +1`,
        '^ (do you remember [what|who|when|where] my) {key:name} [is $] +1',
        '^ (what (do you (know|remember)|did i tell you) about my) {key:name} +2',
        `^ (what (do|did|have) you (know|remember|remembered|saved|learned|stored) [about me]
          |what (did|have) i (tell|told) you [about (me|myself)]) {all=true} $ +2`,
        '^ (<show> [me] (my|your) [saved] (memories|facts)) {all=true} $',
        "^ ((who is|who's) my) {key:name} +4",
        '^ (who am i) {key=name} $ +3',
        "^ (where (did i park|i parked) [the car|my car]|(where is|where's) my car [parked]) {key=parking} $ +2",
        '^ (what am i) {key:name} ?allergic +1',
        '^ (remind me what my) {key:name} is $ +7',
      ],
    },
    {
      intent: 'memory.delete',
      examples: ['Forget my locker code'],
      patterns: [
        '^ (forget [about|that|what|who|when] (my|our)) {key:name} [(is|are) *] +1',
        '^ (forget (that i|what i (said|told you) about [my])) {key:phrase} +1',
        `^ (forget (everything|it all) [[you know] about me|i told you]
          |<delete> ([all] (your|my) (memory|memories|facts)|(everything|all|what) you (know|remember) about me))
          {all=true} $ +2`,
        '^ <delete> {key:name} (from [your] memory) $ +2',
        '^ (forget where i parked) {key=parking} $',
      ],
    },
  ],
};
