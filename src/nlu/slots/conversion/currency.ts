import type { Language } from '../../../../contracts/language';
import { CURRENCIES, type Currency } from '../../../domain/currencies';
import { foldText } from '../../../domain/text';
import { getTokenText } from '../../tokenizer';
import type { ParseContext, SlotMatch, SlotParser, Token } from '../../types';
import { memoizeByLanguage } from '../number/lexicon';
import { insertPhrase, listLongestWords, matchPhrase, type PhraseTable } from '../phraseTable';
import { CURRENCY_START_FEATURES, getSpellingFeatures } from '../wordFeatures';

const ALIASES: Record<Language, Record<string, string>> = {
  en: {
    USD: 'us$,american dollar,american dollars,united states dollars,u.s. dollar,u.s. dollars,american money,us currency,buck,bucks',
    CAD: 'ca$,canadian money,canadian currency,loonie,loonies,buck,bucks',
    AUD: 'aussie dollar,aussie dollars,australian money,buck,bucks',
    NZD: 'nz dollars,kiwi dollars,buck,bucks',
    GBP: 'quid,sterling,pound sterling,pounds sterling,uk pound,uk pounds,english pounds,british money',
    MXN: 'mx$,mexican money,mexican currency',
    ARS: 'argentinian peso,argentinian pesos,argentinean pesos',
    PEN: 'sols,peruvian sols',
    BRL: 'reals,brazilian reals',
    VES: 'bolivares',
    GTQ: 'quetzals',
    JPY: 'yens,japanese money',
    CNY: 'renminbi,rmb,yuans,chinese money',
    KRW: 'korean won',
    PHP: 'filipino peso,filipino pesos',
    RUB: 'rouble,roubles,russian roubles',
    CZK: 'czech crown,czech crowns',
    ZAR: 'rands',
  },
  es: {
    USD: 'us$,u$s,u$d,dolar americano,dolares americanos,dolares usa,dolares de estados unidos,dls,dlls,verdes',
    EUR: 'pavo,pavos,eurito,euritos',
    GBP: 'libra britanica,libras britanicas,libra inglesa,libras inglesas,esterlinas',
    MXN: 'mx$,peso mejicano,pesos mejicanos,pesos de mexico,varos,baros',
    ARS: 'pesos de argentina,mangos',
    COP: 'pesos de colombia',
    CLP: 'pesos de chile',
    UYU: 'pesos de uruguay',
    BOB: 'peso boliviano,pesos bolivianos',
    PEN: 'nuevo sol,nuevos soles,s/.',
    BRL: 'real brasilero,reales brasileros,reais',
    VES: 'bolos',
    CNY: 'renminbi,rmb',
    KRW: 'won coreano,wones coreanos,wons',
    PLN: 'zloty,zlotys,zlotis',
    HUF: 'florin hungaro,florines hungaros,florines',
    ILS: 'shekel,shekels',
    MAD: 'dirhams de marruecos',
  },
};

/** Codes and nouns that are also common words or names. */
const AMBIGUOUS_WORD_PATTERN =
  /^(?:try|mad|cop|pen|bob|rub|ron|php|won|real|sol|colon|franco|corona|lei|verdes|mangos|bolos)$/;
const CURRENCY_PREFIX_PATTERN = /^(?:to|in|into|a|en|al|un|una|one|many|hundred|thousand|million|cien|mil)$/;
/** "cup" and "ft" are units, and a single letter identifies no currency. */
const EXCLUDED_SPELLING_PATTERN = /^(?:cup|ft|[a-z])$/;

const getCurrencyTable = memoizeByLanguage(language => {
  const table: PhraseTable<Currency[]> = {};
  for (const currency of CURRENCIES) {
    const names = currency.names[language];
    const nouns = names.map(name => name.replace(language === 'en' ? /^.* / : / .*$/, ''));
    const spellings = foldText(
      [currency.code, currency.symbol, ...names, ...nouns, ALIASES[language][currency.code]].join(),
    );
    for (const spelling of spellings.split(',')) {
      if (spelling && !EXCLUDED_SPELLING_PATTERN.test(spelling))
        (insertPhrase(table, spelling).value ??= []).push(currency);
    }
  }
  return table;
});

/** Matches a code that a speech recognizer spelled out: "u. s. d." or "g b p". */
function matchSpelledCode(
  table: PhraseTable<Currency[]>,
  tokens: readonly Token[],
  startIndex: number,
): SlotMatch<Currency[]> | null {
  let code = '';
  let endIndex = startIndex;
  while (code.length < 3 && tokens[endIndex]?.text.length === 1 && tokens[endIndex]!.kind === 'word') {
    code += getTokenText(tokens, endIndex);
    endIndex += getTokenText(tokens, endIndex + 1) === '.' ? 2 : 1;
  }
  const value = code.length === 3 && table.children?.get(code)?.value;
  return value ? { value, endIndex } : null;
}

function isCurrencyPosition(tokens: readonly Token[], index: number): boolean {
  if (tokens.length === 1 || tokens[index - 1]?.kind === 'number') return true;
  return CURRENCY_PREFIX_PATTERN.test(getTokenText(tokens, index - 1));
}

/** Parses a currency to its ISO code. A shared noun or symbol ("peso", "$") prefers the currency of `context.region`. */
export const readCurrency: SlotParser<string> = (tokens, startIndex, context) => {
  const token = tokens[startIndex];
  // Returning here leaves the table unbuilt for a calculation without money.
  if (!token || !(getSpellingFeatures(token, context.language) & CURRENCY_START_FEATURES)) return null;
  const table = getCurrencyTable(context.language);
  const match = matchPhrase(table, tokens, startIndex) ?? matchSpelledCode(table, tokens, startIndex);
  if (!match) return null;
  const isAmbiguous =
    match.endIndex === startIndex + 1 && AMBIGUOUS_WORD_PATTERN.test(getTokenText(tokens, startIndex));
  if (isAmbiguous && !isCurrencyPosition(tokens, startIndex)) return null;
  const currency = match.value.find(({ regions }) => regions.includes(context.region)) ?? match.value[0];
  return currency ? { value: currency.code, endIndex: match.endIndex } : null;
};

/** Returns a token of every spelling. A code that is spelled out letter by letter has none of them. */
export function listCurrencyTriggers(language: Language): string[] {
  return [...new Set(listLongestWords(getCurrencyTable(language)))];
}

/** Returns the first tokens of the spellings, unless they are triggers. */
export function listCurrencyPrefixes(language: Language): string[] {
  const triggers = listCurrencyTriggers(language);
  return [...getCurrencyTable(language).children!.keys()].filter(word => !triggers.includes(word));
}

export function containsCurrency(tokens: readonly Token[], context: ParseContext): boolean {
  const firstWords = getCurrencyTable(context.language).children!;
  return tokens.some(
    ({ text }, index) => (text.length === 1 || firstWords.has(text)) && readCurrency(tokens, index, context),
  );
}
