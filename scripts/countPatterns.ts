import { LANGUAGES } from '../contracts/language';
import { countTemplates, expandGrammar } from './grammar/expandGrammar';

const SAMPLES_PER_PATTERN = 100;

console.log(`Distinct expansions among ${SAMPLES_PER_PATTERN} samples of each pattern, which is a lower bound:`);
console.table(
  LANGUAGES.map(language => {
    const expansions = expandGrammar(language, SAMPLES_PER_PATTERN);
    return {
      language,
      intents: new Set(expansions.map(expansion => expansion.intent)).size,
      sourcePatterns: new Set(expansions.map(expansion => expansion.pattern)).size,
      expansions: countTemplates(expansions),
      reachingTheirIntent: countTemplates(expansions.filter(expansion => expansion.isReachable)),
    };
  }),
);
