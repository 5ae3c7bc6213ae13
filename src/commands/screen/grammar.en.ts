import type { Grammar } from '../../nlu/grammar/types';

export const grammar: Grammar = {
  classes: {
    screen: `[what's on|what is on|the text on|everything on] [the|my|this] [current] (screen|page|display)
      | this article`,
    summarize: `summarize|summarise|sum up|recap|[give me|make|write|get|i want|i need] [a|the] [quick|short
      |brief] (summary|gist|overview|key points|main points) of`,
  },
  rules: [
    {
      intent: 'screen.read',
      examples: ['Read the screen'],
      modifiers: '<aloud>',
      patterns: [
        '^ (read [out] [me]|speak) _ <screen> $ +3',
        '^ (read [me] this [out]) $',
        '^ (<whatIs> on (the|my|this) screen|what does <screen> say) $ +3',
      ],
    },
    {
      intent: 'screen.summarize',
      examples: ['Summarize the screen'],
      patterns: ['^ <summarize> _ (<screen>|this|that|it) $ +3', '^ (<whatIs> <screen> about | summarize | tldr) $ +3'],
    },
    {
      intent: 'screen.back',
      examples: ['Go back'],
      patterns: [
        `^ ([go|navigate|take me|press] back [(a|one) (screen|page|step)]|[go [back] to the|return to the] (previous
          |last) (screen|page)) $ +1`,
      ],
    },
    {
      intent: 'screen.recents',
      examples: ['Show recent apps'],
      patterns: [
        `^ [<show>|open|go to] ([my|the] (recents|(recent|running|recently used) (apps|applications)
          |(app|task) switcher)|open apps|switch apps) $ +3`,
      ],
    },
    {
      intent: 'screen.capture',
      examples: ['Take a screenshot'],
      patterns: [
        `^ ([(take|grab|capture|make|get|snap|save|do) [a]] (screenshot|screen (shot|capture|grab)) [[of] (<screen>
          |this|that)]) $ +3`,
        '^ ((capture|take a (picture|photo) of) <screen>) $ +3',
      ],
    },
    {
      intent: 'screen.lock',
      examples: ['Lock the screen'],
      patterns: [
        `^ (lock [[the|my|this] (screen|phone|device)|it]|(turn|switch|shut) (off <screen>|<screen> off)|screen off
          |put (the|my) phone to sleep) $ +2`,
      ],
    },
  ],
};
