import type { Language } from '../../../contracts/language';
import type { GrammarIndex } from '../../nlu/grammar/grammarIndex';
import type { Grammar } from '../../nlu/grammar/types';

export const OPEN_QUESTION_LOADERS: Record<Language, () => Grammar> = {
  en: () => require('./openQuestions.en').grammar,
  es: () => require('./openQuestions.es').grammar,
};

/** `npm run generate:grammar-index` writes these files. */
export const INDEX_LOADERS: Record<Language, () => GrammarIndex> = {
  en: () => require('./generated/grammarIndex.en.json'),
  es: () => require('./generated/grammarIndex.es.json'),
};
