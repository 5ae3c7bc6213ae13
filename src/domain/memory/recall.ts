import { getRelation } from '../contacts/relations';
import { createNameIndex } from '../names/nameIndex';
import { getFactIdentity, listKeyWords, type FactContent } from './facts';

const MIN_RECALL_SCORE = 0.8;
const SUBJECT_PATTERN = /^(.+?) (?:is|are|es|son|est[aá]n?) /i;
/** Words of "that I am vegetarian" that a stored statement may spell differently. */
const CLAUSE_WORDS = new Set('i m am is are have ve to that soy es son tengo que a al'.split(' '));

/** Returns the facts of `key`. A gender-neutral relation and its gendered translations find each other. */
export function findFactsByKey<Fact extends FactContent>(facts: readonly Fact[], key: string): Fact[] {
  const identity = getFactIdentity({ key, value: '' });
  const exactFacts = facts.filter(fact => getFactIdentity(fact) === identity);
  const relation = getRelation([identity]);
  if (exactFacts.length > 0 || !relation) return exactFacts;
  return facts.filter(fact => {
    const factRelation = getRelation([getFactIdentity(fact)]);
    return factRelation?.id === relation.neutralId || factRelation?.neutralId === relation.id;
  });
}

/** Returns the key words that say whom `text` is about. */
function listOwners(text: string): string[] {
  const possessives = text.match(/\p{L}+['’]s\b/gu) ?? [];
  return [...listKeyWords(text).filter(word => getRelation([word])), ...listKeyWords(possessives.join(' '))];
}

/** Returns whether a fact has the key `key`, or is a statement whose subject is `key`. */
export function hasFactAbout(facts: readonly FactContent[], key: string): boolean {
  const subjects = facts.map(fact => (fact.key ? fact : { ...fact, key: SUBJECT_PATTERN.exec(fact.value)?.[1] ?? '' }));
  return findFactsByKey(subjects, key).length > 0;
}

/** Returns the facts of the key `query`, or else those whose key or statement has its words, best first. */
export function searchFacts<Fact extends FactContent>(facts: readonly Fact[], query: string): Fact[] {
  const exactFacts = findFactsByKey(facts, query);
  if (exactFacts.length > 0) return exactFacts;
  const words = listKeyWords(query).filter(word => !CLAUSE_WORDS.has(word));
  // "My birthday" and "my grandmother's birthday" are not "my mother's birthday".
  const candidates = facts.filter(fact => listOwners(fact.key || fact.value).every(owner => words.includes(owner)));
  return createNameIndex(candidates, ({ key, value }) => listKeyWords(key || value).join(' '))
    .search(words.filter(word => word !== 'name').join(' '), { minScore: MIN_RECALL_SCORE })
    .map(match => match.item);
}

export function isRelationFact(fact: FactContent): boolean {
  return getRelation([getFactIdentity(fact)]) !== undefined;
}
