import { splitName } from '../names/nameWords';

export interface Relation {
  /** Equal for synonyms and translations. */
  id: string;
  /** The `id` of the gender-neutral relation: `cousin` for "prima". */
  neutralId: string;
  /** Folded terms that can name the same person. */
  terms: string[];
}

/** Synonyms in both languages. After a slash come the masculine and the feminine terms of a neutral relation. */
const RELATION_TERMS = `
  mother mom mum mommy mummy momma mama madre mami, father dad daddy papa padre papi, parents padres papas,
  sister sis hermana, brother bro hermano, spouse / husband hubby esposo marido / wife wifey esposa mujer,
  partner pareja, girlfriend novia, boyfriend novio, fiance prometido, fiancee prometida, son hijo, daughter hija,
  grandmother grandma granny nana abuela abuelita yaya, grandfather grandpa granddad abuelo abuelito yayo,
  grandparents abuelos, grandson nieto, granddaughter nieta, aunt auntie tia, uncle tio, niece sobrina,
  nephew sobrino, stepmother stepmom madrastra, stepfather stepdad padrastro, stepsister hermanastra,
  stepbrother hermanastro, godmother madrina, godfather padrino, mother_in_law suegra, father_in_law suegro,
  sister_in_law cunada, brother_in_law cunado, daughter_in_law nuera, son_in_law yerno, cousin / primo / prima,
  boss / jefe / jefa, manager gerente, supervisor, friend / amigo / amiga,
  best_friend bestie / mejor_amigo / mejor_amiga, neighbor neighbour / vecino / vecina,
  roommate flatmate / companero_de_piso / companera_de_piso, coworker colleague colega / companero / companera,
  doctor / medico / medica doctora, dentist dentista, lawyer attorney / abogado / abogada,
  landlord / casero / landlady casera, plumber fontanero plomero, electrician electricista, mechanic mecanico,
  babysitter nanny ninera canguro, vet / veterinario / veterinaria, teacher / profesor maestro / profesora maestra,
  accountant contable contador, therapist terapeuta, hairdresser / peluquero / peluquera,
  coach / entrenador / entrenadora`;

const relationsByTerm = new Map<string, Relation>();
for (const row of RELATION_TERMS.split(',')) {
  const groups = row.split('/').map(group => group.trim().split(' '));
  const neutralGroup = groups[0]!;
  for (const group of groups) {
    const terms = (group === neutralGroup ? groups.flat() : [...group, ...neutralGroup]).map(term =>
      term.replaceAll('_', ' '),
    );
    for (const term of group) relationsByTerm.set(term, { id: group[0]!, neutralId: neutralGroup[0]!, terms });
  }
}

const MAX_TERM_WORD_COUNT = 3;

/** Returns the folded words of `text`, without the English possessive ending. */
export function listFoldedWords(text: string): string[] {
  return splitName(text.replace(/['’]s\b/gi, '')).map(word => word.text);
}

export function getRelation(words: readonly string[]): Relation | undefined {
  return relationsByTerm.get(words.join('_'));
}

/** Returns the longest relation term at the start of the folded `words`. */
export function matchLeadingRelation(words: readonly string[]): { relation: Relation; wordCount: number } | null {
  for (let wordCount = Math.min(words.length, MAX_TERM_WORD_COUNT); wordCount > 0; wordCount--) {
    const relation = getRelation(words.slice(0, wordCount));
    if (relation) return { relation, wordCount };
  }
  return null;
}
