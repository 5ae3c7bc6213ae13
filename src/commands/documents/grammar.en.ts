import type { Grammar } from '../../nlu/grammar/types';
import { buildFollowUpSlots } from './slots';

export const grammar: Grammar = {
  classes: { openDocument: '(this|the|that) [current|open] (document|file|pdf|book|doc)' },
  rules: [
    {
      intent: 'document.read',
      examples: ['Read the rental agreement aloud'],
      patterns: [
        '^ (read [out] [me]) _ <openDocument> [<aloud>] $ +4',
        '^ (read (me|out)) {query:name} ?<documentNoun> +1.5',
        '^ read {query:name} ?<documentNoun> (to me) $ +2',
        '^ (read [me]) {query:name} ?<documentNoun> (aloud|out loud) $ +4',
        '^ (read [me]) {query:name} (aloud|out loud) $',
        '^ (read (aloud|out loud)|narrate) {query:name}',
        '^ (read [me] (the|my)) {query:name} ?(essay|story|poem|recipe|book|report) (aloud|out loud) $ +1',
      ],
    },
    {
      intent: 'document.summarize',
      examples: ['Summarize the rental agreement'],
      patterns: [
        '^ (<summarize> <openDocument>|<whatIs> <openDocument> about) $ +4',
        '^ (<summarize> my) {query:name} +1',
        '^ <summarize> {query:name} ?<documentNoun> +2',
      ],
    },
    {
      intent: 'document.read',
      buildSlots: buildFollowUpSlots,
      patterns: ['^ (read [me] (it|this|that) [out] [<aloud>]) $ +1'],
    },
    { intent: 'document.summarize', buildSlots: buildFollowUpSlots, patterns: ['^ (<summarize> [it|this|that]) $ +4'] },
  ],
};
