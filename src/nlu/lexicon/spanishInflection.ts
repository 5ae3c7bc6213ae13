import type { Lemmatizer } from '../grammar/types';
import { memoizeByWord } from '../memoizeByWord';

/** What a word is, apart from its neighbors. */
interface WordAnalysis {
  lemmas: readonly string[];
  infinitive: string | undefined;
  /** That of its enclitic. */
  person: string | undefined;
}

/** Stems of the present tense that differ from the infinitive's, by the ending of the infinitive. */
const STEM_CHANGES = Object.entries({
  mostrar: 'muestr',
  cordar: 'cuerd',
  contar: 'cuent',
  contrar: 'cuentr',
  probar: 'prueb',
  sonar: 'suen',
  colgar: 'cuelg',
  olver: 'uelv',
  mover: 'muev',
  cerrar: 'cierr',
  despertar: 'despiert',
  certar: 'ciert',
  empezar: 'empiez',
  comenzar: 'comienz',
  cender: 'ciend',
  tender: 'tiend',
  vertir: 'viert',
  pedir: 'pid',
  petir: 'pit',
  seguir: 'sigu',
  elegir: 'elig',
  dormir: 'duerm',
  cluir: 'cluy',
  minuir: 'minuy',
});

/** Imperative, subjunctive, conditional and past subjunctive stems, by the ending of the infinitive. */
const IRREGULAR_VERBS = Object.entries({
  poner: ['pon', 'pong', 'pondr', 'pusier'],
  tener: ['ten', 'teng', 'tendr', 'tuvier'],
  hacer: ['haz', 'hag', 'har', 'hicier'],
  traer: ['trae', 'traig', 'traer', 'trajer'],
  salir: ['sal', 'salg', 'saldr', 'salier'],
});

/** Verbs whose request forms follow no rule. */
const SUPPLETIVE_FORMS = new Map([
  ['ir', 'ir ve vete vaya vayas vamos anda'],
  ['ver', 'ver vea veas veamos'],
  ['dar', 'dar da das de des darias'],
  ['decir', 'decir di deci dices diga digas dirias dijeras'],
  ['oir', 'oir oiga'],
]);

const LEMMA_PATTERN = /^(.*[aei]r)(me|le)?$/;
const ENCLITIC_PATTERN = /^(.{2,}?)(me|te|se|nos|les?)?(l[oa]s?)?$/;
const ENCLITIC_ENDINGS = new Set(['me', 'te', 'se', 'le', 'lo', 'la', 'es', 'os', 'as']);
const PERSON_BY_PRONOUN = new Map<string | undefined, string>([
  ['me', 'me'],
  ['nos', 'me'],
  ['le', 'le'],
  ['les', 'le'],
  ['se', 'le'],
]);
/** Verb forms that are far more often a preposition. They count as verbs only with an enclitic. */
const PREPOSITIONS = new Set(['de', 'para', 'entre']);
const NO_ANALYSIS: WordAnalysis = { lemmas: [], infinitive: undefined, person: undefined };

function getSubjunctive(stem: string, isFirstConjugation: boolean): string {
  return isFirstConjugation
    ? `${stem.replace(/c$/, 'qu').replace(/g$/, 'gu').replace(/z$/, 'c')}e`
    : `${stem.replace(/g$/, 'j').replace(/gu$/, 'g').replace(/c$/, 'zc')}a`;
}

/** Returns the forms of `infinitive` that express a request (tú, vos, usted, plural and conditional), unaccented. */
function listRequestForms(infinitive: string): string[] {
  const suppletiveForms = SUPPLETIVE_FORMS.get(infinitive);
  if (suppletiveForms) return suppletiveForms.split(' ');

  const isFirstConjugation = infinitive.endsWith('ar');
  const change = STEM_CHANGES.find(entry => infinitive.endsWith(entry[0]));
  const stem = change ? infinitive.slice(0, -change[0].length) + change[1] : infinitive.slice(0, -2);
  const present = stem + (isFirstConjugation ? 'a' : 'e');
  const irregular = IRREGULAR_VERBS.find(entry => infinitive.endsWith(entry[0]));
  const [imperative = present, subjunctiveStem, conditionalStem = infinitive, pastStem] =
    irregular?.[1].map(ending => infinitive.slice(0, -irregular[0].length) + ending) ?? [];
  const subjunctive = subjunctiveStem ? `${subjunctiveStem}a` : getSubjunctive(stem, isFirstConjugation);
  const vosImperative = infinitive.slice(0, -1);
  return [
    infinitive,
    imperative,
    present,
    `${present}s`,
    vosImperative,
    `${vosImperative}s`,
    `${vosImperative}d`,
    subjunctive,
    `${subjunctive}s`,
    `${subjunctive}mos`,
    `${subjunctive}n`,
    `${conditionalStem}ias`,
    `${pastStem ?? (isFirstConjugation ? infinitive : `${infinitive.slice(0, -2)}ier`)}as`,
  ];
}

/**
 * A lemma is a noun or adjective, which also matches its plural; an infinitive, which matches its request forms
 * with any enclitics; or an infinitive with "me" or "le", which also requires that pronoun, attached or nearby.
 */
export function createSpanishLemmatizer(lemmas: ReadonlySet<string>): Lemmatizer {
  const nounsByForm = new Map<string, string>();
  const unconjugatedByInitial = new Map<string, string[]>();
  const infinitivesByForm = new Map<string, string>();
  const conjugateVerb = (infinitive: string): void =>
    listRequestForms(infinitive).forEach(form => infinitivesByForm.set(form, infinitive));
  for (const lemma of lemmas) {
    const infinitive = LEMMA_PATTERN.exec(lemma)?.[1];
    if (!infinitive) nounsByForm.set(lemma, lemma).set(lemma + (/[aeiou]$/.test(lemma) ? 's' : 'es'), lemma);
    // The forms of every other verb keep its initial, so it is conjugated when a word with that initial first occurs.
    else if (infinitive === 'ir') conjugateVerb(infinitive);
    else {
      const infinitives = unconjugatedByInitial.get(lemma[0]!);
      if (!infinitives) unconjugatedByInitial.set(lemma[0]!, [infinitive]);
      else if (!infinitives.includes(infinitive)) infinitives.push(infinitive);
    }
  }

  const analyzeWord = memoizeByWord((text): WordAnalysis => {
    if (PREPOSITIONS.has(text)) return NO_ANALYSIS;
    const unconjugated = unconjugatedByInitial.get(text[0]!);
    if (unconjugated) {
      unconjugated.forEach(conjugateVerb);
      unconjugatedByInitial.delete(text[0]!);
    }
    const noun = nounsByForm.get(text);
    const mayHaveEnclitic = text.length > 3 && ENCLITIC_ENDINGS.has(text.slice(-2)) && !infinitivesByForm.has(text);
    const parts = mayHaveEnclitic ? ENCLITIC_PATTERN.exec(text) : null;
    const infinitive = infinitivesByForm.get(parts?.[1] ?? text);
    const wordLemmas = [infinitive, noun].filter(lemma => lemma !== undefined);
    return { lemmas: wordLemmas, infinitive, person: PERSON_BY_PRONOUN.get(parts?.[2]) };
  });

  return (tokens, index) => {
    const word = analyzeWord(tokens[index]!.text);
    if (!word.infinitive) return word.lemmas;
    const person =
      word.person ??
      PERSON_BY_PRONOUN.get(tokens[index - 1]?.text) ??
      PERSON_BY_PRONOUN.get(tokens[index + 1]?.text) ??
      PERSON_BY_PRONOUN.get(tokens[index - 2]?.text);
    return person ? [word.infinitive, word.infinitive + person, ...word.lemmas.slice(1)] : word.lemmas;
  };
}
