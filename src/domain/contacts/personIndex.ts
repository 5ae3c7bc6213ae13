import { NameIndex } from '../names/nameIndex';
import { getPersonalNameKeys } from '../names/phoneticKeys';
import { listNicknameSpellings } from './nicknames';
import { listFoldedWords, type Relation } from './relations';

/** A contact, or the sender of a message. */
export interface Person {
  name: string;
  nicknames?: readonly string[];
  isFavorite?: boolean;
}

export interface PersonMatch<Item> {
  person: Item;
  score: number;
}

const MIN_PERSON_SCORE = 0.8;
const NICKNAME_SIMILARITY = 0.9;
/** Above the score of any approximate word, and below that of exact words in any position of a name. */
const EXACT_WORDS_SCORE = 0.91;
const FULL_NAME_SCORE = 0.99;
/** Beside a full name that matches exactly, only one that sounds the same is offered. */
const HOMOPHONE_SCORE = 0.93;
/** Outweighs the length of a name, but not a difference in spelling. */
const FAVORITE_BONUS = 0.019;
const MAX_QUERY_WORD_COUNT = 8;

/** Words that people add to "Mom" in an address book. */
const LABEL_WORDS = new Set('a aa aaa ice my mi cell mobile home work new movil celular cel casa trabajo'.split(' '));
/** Someone else's relative: "Jake's mom", "Mamá de Lucas". */
const POSSESSIVE_NAME_PATTERN = /['’]s?\s|\s(?:de|del|of)\s/i;

/** Keeps the best match of each person, in descending order of score. */
export function rankMatches<Item extends Person>(matches: readonly PersonMatch<Item>[]): PersonMatch<Item>[] {
  const getRank = ({ person, score }: PersonMatch<Item>): number => score + (person.isFavorite ? FAVORITE_BONUS : 0);
  const rankedPeople = new Set<Item>();
  return [...matches]
    .sort((first, second) => getRank(second) - getRank(first))
    .filter(({ person }) => !rankedPeople.has(person) && rankedPeople.add(person));
}

export class PersonIndex<Item extends Person> {
  private readonly names = new NameIndex<Item>(getPersonalNameKeys);
  private readonly people: readonly Item[];
  private indexedCount = 0;

  constructor(people: readonly Item[]) {
    this.people = people;
  }

  /** Indexes up to `batchSize` people ahead of the first search, and returns whether any remain. */
  indexBatch(batchSize: number): boolean {
    for (const person of this.people.slice(this.indexedCount, this.indexedCount + batchSize)) {
      this.names.add(person.name, person);
      person.nicknames?.forEach(nickname => this.names.add(nickname, person));
      this.indexedCount++;
    }
    return this.indexedCount < this.people.length;
  }

  findByName(text: string): PersonMatch<Item>[] {
    const words = listFoldedWords(text);
    if (words.length > MAX_QUERY_WORD_COUNT) return [];
    const spellings = /['’]/.test(text) ? [text, words.join(' ')] : [text];
    const matches = rankMatches([
      ...spellings.flatMap(spelling => this.searchNames(spelling, MIN_PERSON_SCORE)),
      ...listNicknameSpellings(words)
        .flatMap(spelling => this.searchNames(spelling, EXACT_WORDS_SCORE))
        .map(({ person, score }) => ({ person, score: score * (1 - (1 - NICKNAME_SIMILARITY) / words.length) })),
    ]);
    if (matches.length === 0) return this.findByInitials(words);
    const hasFullName = words.length > 1 && matches.some(match => match.score >= FULL_NAME_SCORE);
    return hasFullName ? matches.filter(match => match.score >= HOMOPHONE_SCORE) : matches;
  }

  /** Finds people saved under a term of `relation`. Only `spokenTerm` may be a part of a longer name. */
  findByRelation(relation: Relation, spokenTerm: string): PersonMatch<Item>[] {
    const matches = relation.terms.flatMap(term =>
      this.searchNames(term, EXACT_WORDS_SCORE).flatMap(({ person, score }) => {
        const names = [person.name, ...(person.nicknames ?? [])].map(name =>
          listFoldedWords(name)
            .filter(word => !LABEL_WORDS.has(word))
            .join(' '),
        );
        if (names.includes(term)) return [{ person, score: term === spokenTerm ? 1 : FULL_NAME_SCORE }];
        const isPartOfName = term === spokenTerm && ` ${names[0]} `.includes(` ${term} `);
        return isPartOfName && !POSSESSIVE_NAME_PATTERN.test(person.name) ? [{ person, score }] : [];
      }),
    );
    return rankMatches(matches);
  }

  /** Matches "Matt W." and "J. Li". */
  private findByInitials(words: readonly string[]): PersonMatch<Item>[] {
    const fullWords = words.filter(word => word.length > 1);
    if (fullWords.length === 0 || fullWords.length === words.length) return [];
    return this.findByName(fullWords.join(' ')).filter(({ person }) => {
      const otherWords = listFoldedWords(person.name).filter(word => !fullWords.includes(word));
      return words.every(word => word.length > 1 || otherWords.some(otherWord => otherWord.startsWith(word)));
    });
  }

  private searchNames(text: string, minScore: number): PersonMatch<Item>[] {
    this.indexBatch(Infinity);
    return this.names
      .search(text, { minScore, omitsHighlights: true })
      .map(({ item, score }) => ({ person: item, score }));
  }
}

const indexesByList = new WeakMap<readonly Person[], PersonIndex<Person>>();

export function getPersonIndex<Item extends Person>(people: readonly Item[]): PersonIndex<Item> {
  const index = indexesByList.get(people) ?? new PersonIndex(people);
  indexesByList.set(people, index);
  return index as PersonIndex<Item>;
}
