import { memoizeByWord } from '../memoizeByWord';
import { getWordFeatures } from '../slots/wordFeatures';
import { tokenizeText } from '../tokenizer';
import type { Token } from '../types';
import type { AnchorIndex, Posting } from './anchorIndex';
import { assignRoles, splitWords } from './grammarSources';
import { findSimilarKeyword } from './misspellings';
import type { Lemmatizer, Lexicon, WordRole } from './types';

const MIN_MISSPELLED_LENGTH = 5;
const CONTENT_WORD_SCORE = 1;
const MINOR_WORD_SCORE = 0.4;
const WORD_PATTERN = /^[a-z]+$/;

/** A word or `~lemma` of the patterns. Each has one object, so that tries compare symbols by identity. */
export interface GrammarSymbol {
  score: number;
}

/** What the grammar knows about the text of a token. */
export interface Word {
  /** `undefined` if no list of the lexicon has the word. */
  listedRole: WordRole | undefined;
  role: WordRole;
  isQuestionOpener: boolean;
  /** Whether the lexicon or a pattern has the word or one of its lemmas. */
  isKnown: boolean;
  /** The result of `getWordFeatures`. */
  features: number;
  /** The lemmas that it has without neighbors, or `null` if it has none. */
  lemmas: readonly string[] | null;
  reading: Reading;
}

/** The symbols that a word matches, given its lemmas, and their entry in the index. */
export interface Reading extends Posting {
  symbols: readonly GrammarSymbol[];
}

export interface WordToken extends Token {
  word: Word;
}

const EMPTY_READING: Reading = { symbols: [], patterns: [], satisfiedRequirements: 0n };

/** Analyzes each distinct word once. */
export class Vocabulary {
  private readonly roles: ReadonlyMap<string, WordRole>;
  private readonly hesitations: ReadonlySet<string>;
  private readonly questionOpeners: ReadonlySet<string>;
  private readonly keywords: readonly string[];
  private readonly symbols = new Map<string, GrammarSymbol>();
  /** No token contains a space, so the text between two spaces is tokenized on its own. */
  private readonly getChunkTokens = memoizeByWord(chunk =>
    tokenizeText(chunk)
      .filter(token => !this.hesitations.has(token.text))
      .map(token => this.analyzeToken(token)),
  );
  /** The key is a word and its `~lemma`s, separated by spaces. */
  private readonly getReadingByKey = memoizeByWord((key): Reading => {
    const texts = key.split(' ');
    const { patterns, satisfiedRequirements } = this.index.createPosting(texts);
    return { symbols: texts.map(text => this.getSymbol(text)), patterns, satisfiedRequirements };
  });

  constructor(
    private readonly lexicon: Lexicon,
    private readonly index: AnchorIndex,
    private readonly findLemmas: Lemmatizer,
  ) {
    this.roles = assignRoles(lexicon);
    this.hesitations = new Set(splitWords(lexicon.hesitations));
    this.questionOpeners = new Set(splitWords(lexicon.questionOpeners));
    this.keywords = splitWords(lexicon.keywords);
  }

  getSymbol(text: string): GrammarSymbol {
    let symbol = this.symbols.get(text);
    if (!symbol) {
      const role = this.roles.get(text);
      symbol = { score: role === 'function' || role === 'clause' ? MINOR_WORD_SCORE : CONTENT_WORD_SCORE };
      this.symbols.set(text, symbol);
    }
    return symbol;
  }

  /** Tokenizes `source`, drops hesitations and corrects misspelled keywords. */
  readTokens(source: string): WordToken[] {
    const { getChunkTokens } = this;
    const tokens: WordToken[] = [];
    const chunks = source.split(' ');
    for (let chunkIndex = 0, offset = 0; chunkIndex < chunks.length; chunkIndex++) {
      const chunk = chunks[chunkIndex]!;
      const chunkTokens = getChunkTokens(chunk);
      for (let index = 0; index < chunkTokens.length; index++) {
        const { kind, text, startOffset, endOffset, isCapitalLetter, word } = chunkTokens[index]!;
        tokens.push({
          kind,
          text,
          startOffset: offset + startOffset,
          endOffset: offset + endOffset,
          isCapitalLetter,
          word,
        });
      }
      offset += chunk.length + 1;
    }
    return tokens;
  }

  /** Returns the reading of a word that has lemmas, to which its neighbors can add one: "me recuerdes". */
  getReading(tokens: readonly WordToken[], index: number): Reading {
    const { text, word } = tokens[index]!;
    const lemmas = this.findLemmas(tokens, index);
    return lemmas === word.lemmas ? word.reading : this.getReadingByKey([text, ...lemmas].join(' ~'));
  }

  private analyzeToken(token: Token): WordToken {
    const { kind, text, startOffset, endOffset, isCapitalLetter } = token;
    const lemmas = this.findLemmas([token], 0);
    const listedRole = this.roles.get(text);
    const isIndexed = lemmas.length > 0 || this.index.hasSymbol(text);
    const isKnown = lemmas.length > 0 || listedRole !== undefined || (isIndexed && WORD_PATTERN.test(text));
    const keyword = !isKnown && text.length >= MIN_MISSPELLED_LENGTH && findSimilarKeyword(text, this.keywords);
    if (keyword) return this.analyzeToken({ ...token, text: keyword });
    const word: Word = {
      listedRole,
      role: kind === 'symbol' ? 'filler' : (listedRole ?? 'content'),
      isQuestionOpener: this.questionOpeners.has(text),
      isKnown,
      features: getWordFeatures(token, this.lexicon.language),
      lemmas: lemmas.length > 0 ? lemmas : null,
      reading: isIndexed ? this.getReadingByKey([text, ...lemmas].join(' ~')) : EMPTY_READING,
    };
    return { kind, text, startOffset, endOffset, isCapitalLetter, word };
  }
}
