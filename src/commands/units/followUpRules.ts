import type { Language } from '../../../contracts/language';
import type { Rule } from '../../nlu/grammar/types';
import { buildCurrencySlots } from '../currency/slots';
import { requirePreviousIntent } from '../requirePreviousIntent';

export interface FollowUpSlots {
  /** The slots that the request omits are those of the previous conversion. */
  isFollowUp?: boolean;
}

const CAPTURES = {
  'unit.convert': { source: '{quantity}', target: '{to:unit}', targetName: '{to:unitName}' },
  'currency.convert': { source: '{money}', target: '{to:currency}', targetName: '{to:currency}' },
};

const PATTERN_BUILDERS: Record<Language, (captures: (typeof CAPTURES)['unit.convert']) => string[]> = {
  en: ({ source, target, targetName }) => [
    `[and|now] [(what|how) about | (<whatIs>|how (much|many|far|long) is|<convert>|give me|show) [that|it|this]] (in|to|into) ${target}`,
    `(and | [and] (what|how) about) (${targetName} | ${source} | {amount:number})`,
    `[and] how many ${targetName} (is (that|it|this) | would (that|it) be)`,
  ],
  es: ({ source, target, targetName }) => [
    `[y] [ahora] [eso] [cuánto (es|son|sería) | ~convertir | ~pasar | dímelo | dámelo] [eso] (a|en) ${target} [cuánto (es|son|sería)]`,
    `y [si son] (${targetName} | ${source} | {amount:number})`,
    `[y] [eso] (cuántos|cuántas) ${targetName} (es|son|serían) [eso]`,
  ],
};

/** Returns the rule for "and in meters" or "what about 20". It matches only right after a conversion of its kind. */
export function createFollowUpRule(intent: keyof typeof CAPTURES, language: Language): Rule {
  return {
    intent,
    patterns: PATTERN_BUILDERS[language](CAPTURES[intent]).map(pattern => `^ (${pattern}) $ +4`),
    precondition: requirePreviousIntent(intent),
    buildSlots: (captures: object) => ({ ...buildCurrencySlots(captures), isFollowUp: true }),
  };
}
