import type { Grammar } from '../../nlu/grammar/types';
import { buildStepsQuerySlots } from './slots';

export const grammar: Grammar = {
  rules: [
    {
      intent: 'steps.query',
      examples: ['How many steps have I taken today?'],
      buildSlots: buildStepsQuerySlots,
      modifiers: 'since {since:day} | !since {dateTime} | so far | total | daily | current',
      patterns: [
        '^ (how many steps) [(have|did|do) i|i] [take|taken|took|walk|walked|do|done|have|get|got] $ +2',
        `^ (how (far|much) (have|did) i (walk|walked)|(did|have) i (reach|reached|hit|meet|met) my (step
          |steps) goal) $ +1`,
        '^ [<whatIs>|<show>] ([my] (steps|step (count|total|goal|progress))) $ +1',
      ],
    },
    {
      intent: 'steps.setGoal',
      examples: ['Set my step goal to 8,000'],
      modifiers: 'daily | a day | per day',
      patterns: [
        '(set|change|make|update) ((step|steps) (goal|target)) [{stepCount:integer} [steps]] +3',
        '(set|change|make|update) (goal|target) ({stepCount:integer} steps) +3',
      ],
    },
  ],
};
