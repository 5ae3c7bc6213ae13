import type { Lemmatizer } from '../grammar/types';

const NO_LEMMAS: readonly string[] = [];

/** A lemma matches itself, its plural or third person, and its -ing form with or without a doubled consonant. */
export function createEnglishLemmatizer(lemmas: ReadonlySet<string>): Lemmatizer {
  const lemmasByForm = new Map<string, readonly string[]>();
  for (const lemma of lemmas) {
    const plural = /(s|x|ch|sh)$/.test(lemma) ? `${lemma}es` : `${lemma.replace(/(?<![aeou])y$/, 'ie')}s`;
    for (const form of [lemma, plural, `${lemma.replace(/e$/, '')}ing`, `${lemma}${lemma.at(-1)}ing`]) {
      lemmasByForm.set(form, [...(lemmasByForm.get(form) ?? NO_LEMMAS), lemma]);
    }
  }
  return (tokens, index) => lemmasByForm.get(tokens[index]!.text) ?? NO_LEMMAS;
}
