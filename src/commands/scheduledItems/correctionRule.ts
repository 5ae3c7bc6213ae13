import type { Language } from '../../../contracts/language';
import type { Rule } from '../../nlu/grammar/types';
import { addDueAt } from '../dueSlots';
import { requirePreviousIntent } from '../requirePreviousIntent';

const LEAD_INS: Record<Language, string> = {
  en: '[no|actually] (make (it|that)|(change|move) (it|that) to|i meant)',
  es: '[no] (mejor|cámbialo|cámbiala|muévelo|muévela|quería decir)',
};

/** Returns the rule for "no, make it 8", which applies only right after a reply to `intent`. */
export function createCorrectionRule(
  intent: string,
  language: Language,
  buildSlots: Rule['buildSlots'] = addDueAt,
): Rule {
  return {
    intent,
    patterns: [`^ (${LEAD_INS[language]} {dateTime:timeAnswer}) {isChange=true} {isFollowUp=true} $ +4`],
    precondition: requirePreviousIntent(intent),
    buildSlots,
  };
}
