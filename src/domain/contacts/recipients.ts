import { stripPossessive, type FactContent } from '../memory/facts';
import { findFactsByKey } from '../memory/recall';
import { rankMatches, type Person, type PersonIndex, type PersonMatch } from './personIndex';
import { getRelation, listFoldedWords, matchLeadingRelation } from './relations';

export interface RecipientResolution<Item> {
  /** Best first. */
  matches: PersonMatch<Item>[];
  isRelation?: boolean;
  /** The name or number that memory holds for the request's words. */
  rememberedValue?: string;
  /** The request names several people. */
  isGroup?: boolean;
}

const NAME_SEPARATOR_PATTERN = /\s*,\s*(?:(?:and|y)\s+)?|\s+(?:and|y|e|&)\s+/i;
const ARTICLE_PATTERN = /^(?:the|el|la|los|las) /i;
/** "Félix, my brother" is "brother Félix". */
const APPOSITION_PATTERN = /^([^,]+), (?:my|mi) ([^,]+)$/i;
const HONORIFICS = new Set('mr mrs ms miss mister dr dra sr sra senor senora don dona'.split(' '));
/** A word that the name matcher would ignore or take as an initial, and that more probably begins the message. */
const TRAILING_FUNCTION_WORD_PATTERN = / (?:[aeiouy]|the|of|and|for|my|de|del|el|la|los|las|mi)$|['’]\w{1,2}$/i;
/** The rest of "madre de Ana" or "Ana and Mark". */
const NAME_CONTINUATION_PATTERN = /^(?:and|y|of|del?) \p{Lu}\p{Ll}/u;
const UNCAPITALIZED_NAME_SIMILARITY = 0.9;
/** A longer name wins a split although one of its words only sounds alike. */
const SPLIT_SCORE_TOLERANCE = 0.035;

/** Resolves the words of a request to people: by name, by relation through memory, or by both. */
export class RecipientResolver<Item extends Person> {
  private readonly index: PersonIndex<Item>;
  private readonly facts: readonly FactContent[];

  constructor(index: PersonIndex<Item>, facts: readonly FactContent[]) {
    this.index = index;
    this.facts = facts;
  }

  resolveRecipient(text: string): RecipientResolution<Item> {
    const resolution = this.resolvePerson(text);
    const names = text.split(NAME_SEPARATOR_PATTERN);
    if (resolution.matches.length > 0 || names.length < 2) return resolution;
    const matchLists = names.map(name => this.resolvePerson(name).matches);
    const isResolved = matchLists.every(matches => matches.length > 0);
    return isResolved ? { matches: matchLists.flat(), isGroup: true } : resolution;
  }

  /** Returns the one of `splits`, which are ordered longest recipient first, whose recipient is the most plausible. */
  selectSplit<Split extends { recipient?: string; body?: string }>(splits: readonly Split[]): Split | undefined {
    const candidates: (RecipientResolution<Item> & { split: Split; score: number })[] = [];
    for (const split of splits.toReversed()) {
      const { recipient = '', body = '' } = split;
      if (TRAILING_FUNCTION_WORD_PATTERN.test(recipient) || NAME_CONTINUATION_PATTERN.test(body)) continue;
      const resolution = this.resolveRecipient(recipient);
      const score = Math.max(0, ...resolution.matches.map(match => match.score));
      // Once a word has ended a matching name, no longer recipient matches. A relation can continue: "sister in law".
      if (score === 0 && candidates[0]?.score && !candidates[0].isRelation) break;
      candidates.unshift({ ...resolution, split, score });
    }
    const minScore = Math.max(...candidates.map(({ score }) => score)) - SPLIT_SCORE_TOLERANCE;
    return (
      candidates.find(({ score, isGroup }) => isGroup ?? (score > 0 && score >= minScore)) ??
      candidates.find(({ isRelation, rememberedValue }) => isRelation || rememberedValue)
    )?.split;
  }

  private resolvePerson(phrase: string): RecipientResolution<Item> {
    const text = stripPossessive(phrase).replace(ARTICLE_PATTERN, '').replace(APPOSITION_PATTERN, '$2 $1');
    const words = listFoldedWords(text);
    const relation = getRelation(words);
    const namedMatches = relation ? this.index.findByRelation(relation, words.join(' ')) : this.index.findByName(text);
    if (!relation && namedMatches.length > 0) return { matches: namedMatches };

    const facts = [text, `${text} number`, `${text} phone`, `${text} phone number`].flatMap(key =>
      findFactsByKey(this.facts, key),
    );
    const rememberedMatches = rankMatches(facts.flatMap(fact => this.index.findByName(fact.value)));
    const matches =
      [rememberedMatches, namedMatches].find(list => list.length > 0) ?? this.findByTitledName(text, words);
    return { matches, isRelation: relation !== undefined, rememberedValue: facts[0]?.value };
  }

  /** Matches "Mrs. Davis" and "cousin Katie", but not "hermana de Katie", which is someone else. */
  private findByTitledName(text: string, words: readonly string[]): PersonMatch<Item>[] {
    if (words.length > 1 && HONORIFICS.has(words[0]!)) return this.index.findByName(words.slice(1).join(' '));
    const wordCount = matchLeadingRelation(words)?.wordCount ?? words.length;
    const name = words.slice(wordCount).join(' ');
    if (name === '' || /^(?:de|del|of) /.test(name) || /['’]s\s/i.test(text)) return [];
    const matches = this.index.findByName(name);
    const relatives = this.resolvePerson(words.slice(0, wordCount).join(' ')).matches.map(match => match.person);
    const knownMatches = matches.filter(({ person }) => relatives.includes(person));
    if (knownMatches.length > 0) return knownMatches.map(({ person }) => ({ person, score: 1 }));
    // In "mom will you come", "will" is not a name.
    const similarity = /\s\p{Lu}/u.test(text) ? 1 : UNCAPITALIZED_NAME_SIMILARITY;
    return matches.map(({ person, score }) => ({ person, score: score * similarity }));
  }
}
