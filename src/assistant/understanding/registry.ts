import type { Language } from '../../../contracts/language';
import type { GrammarIndex } from '../../nlu/grammar/grammarIndex';
import type { Grammar } from '../../nlu/grammar/types';
import type { StatementPatterns } from './statements/patterns';

export const OPEN_QUESTION_LOADERS: Record<Language, () => Grammar> = {
  en: () => require('./openQuestions.en').grammar,
  es: () => require('./openQuestions.es').grammar,
};

export const STATEMENT_LOADERS: Record<Language, () => StatementPatterns> = {
  en: () => require('./statements/en').patterns,
  es: () => require('./statements/es').patterns,
};

/** `npm run generate:grammar-index` writes these files. */
export const INDEX_LOADERS: Record<Language, () => GrammarIndex> = {
  en: () => require('./generated/grammarIndex.en.json'),
  es: () => require('./generated/grammarIndex.es.json'),
};
