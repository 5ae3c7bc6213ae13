import { getRelation, listFoldedWords, matchLeadingRelation } from '../contacts/relations';
import { foldText } from '../text';

export interface FactContent {
  /** Empty for a plain statement. */
  key: string;
  value: string;
}

export const MAX_FACT_KEY_LENGTH = 80;
export const MAX_FACT_VALUE_LENGTH = 500;

const DETERMINERS = new Set('my our the mi mis nuestro nuestra el la los las'.split(' '));
const GENITIVE_WORDS = new Set(['of', 'de', 'del']);

/** Exact equivalents only, since a fact replaces the one whose key has the same meaning. */
const TRANSLATIONS = new Map(
  `name nombre, birthday cumpleanos cumple, anniversary aniversario, address direccion, email correo,
  password contrasena, code codigo, number numero, phone telefono, size talla, age edad, nickname apodo,
  parking aparcamiento estacionamiento, car coche carro, locker taquilla casillero, passport pasaporte,
  favorite favourite favorito favorita preferido preferida, color colour, food comida, team equipo, movie pelicula,
  song cancion, book libro, drink bebida, restaurant restaurante, shoe zapato zapatos, dog perro, cat gato,
  door puerta, work trabajo, home casa, blood sangre, type tipo, allergic alergico alergica`
    .split(',')
    .map(row => row.trim().split(' '))
    .flatMap(words => words.map(word => [word, words[0]!] as const)),
);

/** Returns `text` without a leading "my" or "mi", and with single spaces. */
export function stripPossessive(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^(?:my|our|mis?|nuestr[oa]s?) /i, '');
}

/** Returns language-neutral words, owner first: "cumpleaños de mi madre" and "Mom's birthday" give the same. */
export function listKeyWords(key: string): string[] {
  const words = listFoldedWords(key.toLowerCase().replace(/\bwi[- ]fi\b/, 'wifi'));
  const phrases: string[][] = [[]];
  while (words.length > 0) {
    const match = matchLeadingRelation(words);
    const word = words.splice(0, match?.wordCount ?? 1)[0]!;
    if (GENITIVE_WORDS.has(word)) phrases.unshift([]);
    else if (!DETERMINERS.has(word)) phrases[0]!.push(match?.relation.id ?? TRANSLATIONS.get(word) ?? word);
  }
  const keyWords = phrases.flat();
  const isRelativeName = keyWords.at(-1) === 'name' && getRelation(keyWords.slice(-2, -1));
  return isRelativeName ? keyWords.slice(0, -1) : keyWords;
}

const identitiesByFact = new WeakMap<FactContent, string>();

/** Facts with the same identity replace each other. */
export function getFactIdentity(fact: FactContent): string {
  const identity =
    identitiesByFact.get(fact) ??
    (fact.key === '' ? `:${foldText(fact.value)}` : listKeyWords(fact.key).join(' ') || fact.key);
  identitiesByFact.set(fact, identity);
  return identity;
}

export function findReplacedFact<Fact extends FactContent>(
  facts: readonly Fact[],
  content: FactContent,
): Fact | undefined {
  return facts.find(fact => getFactIdentity(fact) === getFactIdentity(content));
}
