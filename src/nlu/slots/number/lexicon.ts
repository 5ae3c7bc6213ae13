import type { Language } from '../../../../contracts/language';

/** The roles of one word. "cuarto" is both an ordinal and a denominator. */
export interface NumberWord {
  /** A value below 1,000. */
  cardinal?: number;
  /** A multiplier of the preceding number: dozen, hundred, million. */
  scale?: number;
  /** Whether the word is a number only after another number: "millones", "grand", "fifths". */
  requiresCount?: boolean;
  /** The regions in which a slang word has its `scale`. */
  regions?: readonly string[];
  ordinal?: number;
  denominator?: number;
  /** The numerator of a fraction character such as ¾. */
  numerator?: number;
  /** The digit that a speech recognizer confuses with this word. */
  homophone?: number;
  role?: 'article' | 'point' | 'sign' | 'conjunction';
}

export type NumberLexicon = ReadonlyMap<string, NumberWord>;
type WordDefiner = (words: string, getRoles: (index: number) => NumberWord) => void;

const FRACTION_CHARACTERS = '½ ⅓ ⅔ ¼ ¾ ⅕ ⅖ ⅗ ⅘ ⅙ ⅚ ⅐ ⅛ ⅜ ⅝ ⅞ ⅑ ⅒';

/** Appends each of `suffixes` to every word of a word list. */
function inflectWords(words: string, ...suffixes: string[]): string {
  return words.replace(/[a-z]+/g, stem => suffixes.map(suffix => stem + suffix).join('|'));
}

function defineEnglishWords(define: WordDefiner): void {
  const defineOrdinals = (words: string, getValue: (index: number) => number): void => {
    define(words, index => ({ ordinal: getValue(index), denominator: getValue(index), requiresCount: true }));
    define(inflectWords(words, 's'), index => ({ denominator: getValue(index), requiresCount: true }));
  };
  define(
    'zero|nought|naught one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
      'sixteen seventeen eighteen nineteen',
    cardinal => ({ cardinal }),
  );
  define('twenty thirty forty|fourty fifty sixty seventy eighty ninety|ninty', index => ({
    cardinal: 20 + index * 10,
  }));
  define('dozen', () => ({ scale: 12 }));
  define('dozens', () => ({ scale: 12, requiresCount: true }));
  define('hundred', () => ({ scale: 100 }));
  define('hundreds', () => ({ scale: 100, requiresCount: true }));
  define('thousand million billion trillion quadrillion', index => ({ scale: 1000 ** (index + 1) }));
  define('thousands|grand|k millions|mil|mln billions|bn|bln trillions|tn|tln', index => ({
    scale: 1000 ** (index + 1),
    requiresCount: true,
  }));
  define('lakh|lakhs crore|crores', index => ({ scale: 1e5 * 100 ** index, requiresCount: true }));
  define('first second', index => ({ ordinal: index + 1 }));
  defineOrdinals(
    'third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth ' +
      'seventeenth eighteenth nineteenth',
    index => index + 3,
  );
  defineOrdinals(
    'twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth hundredth',
    index => 20 + index * 10,
  );
  defineOrdinals('thousandth millionth billionth trillionth', index => 1000 ** (index + 1));
  define('half quarter', index => ({ denominator: 2 + index * 2 }));
  define('halves quarters', index => ({ denominator: 2 + index * 2, requiresCount: true }));
  define('won to|too for|fore ate', index => ({ homophone: 2 ** index }));
  define('oh', () => ({}));
  define('a|an', () => ({ role: 'article' }));
  define('point|dot|decimal', () => ({ role: 'point' }));
  define('minus|negative', () => ({ role: 'sign' }));
  define('and', () => ({ role: 'conjunction' }));
}

function defineSpanishWords(define: WordDefiner): void {
  const defineOrdinals = (stems: string, getValue: (index: number) => number): void =>
    define(inflectWords(stems, 'o', 'a'), index => ({ ordinal: getValue(index) }));
  const defineDenominators = (stems: string, getValue: (index: number) => number): void =>
    define(inflectWords(stems, 'o', 'a', 'os', 'as'), index => ({ denominator: getValue(index), requiresCount: true }));
  const units = 'uno|un|una dos tres cuatro cinco seis siete ocho nueve';
  const teens = 'once doce trece catorce quince dieciseis diecisiete dieciocho diecinueve';
  const tens = 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa';
  define(`cero ${units} diez ${teens}`, cardinal => ({ cardinal }));
  define(tens, index => ({ cardinal: 20 + index * 10 }));
  tens.split(' ').forEach((ten, tenIndex) => {
    const compound = tenIndex === 0 ? 'veinti$&|venti$&' : `${ten}i$&`;
    define(units.replace(/[a-z]+/g, compound), index => ({ cardinal: 21 + tenIndex * 10 + index }));
  });
  define('cien|ciento', () => ({ cardinal: 100 }));
  define(
    inflectWords(
      'doscient|docient trescient|trecient cuatrocient quinient seiscient setecient ochocient novecient',
      'os',
      'as',
    ),
    index => ({ cardinal: 200 + index * 100 }),
  );
  define('docena', () => ({ scale: 12 }));
  define('docenas', () => ({ scale: 12, requiresCount: true }));
  define('decena|decenas cientos|centena|centenas|centenar|centenares k|millar|millares', index => ({
    scale: 10 ** (index + 1),
    requiresCount: true,
  }));
  define('mil millon millardo billon', index => ({ scale: 1000 ** (index + 1) }));
  define('millones millardos billones', index => ({ scale: 1000 ** (index + 2), requiresCount: true }));
  define('trillon|trillones', () => ({ scale: 1e18, requiresCount: true }));
  define('luca|lucas palo|palos', index => ({
    scale: 1000 ** (index + 1),
    requiresCount: true,
    regions: ['AR', 'CL', 'CO', 'UY'],
  }));
  define('primer tercer', index => ({ ordinal: 1 + index * 2 }));
  defineOrdinals('primer segund tercer', index => index + 1);
  defineOrdinals(
    'decimoprimer|undecim decimosegund|duodecim decimotercer decimocuart decimoquint decimosext decimoseptim decimoctav decimonoven',
    index => index + 11,
  );
  for (const defineStems of [defineOrdinals, defineDenominators]) {
    defineStems('cuart quint sext septim|setim octav noven decim', index => index + 4);
    defineStems(
      'vigesim trigesim cuadragesim quincuagesim sexagesim septuagesim octogesim nonagesim centesim',
      index => 20 + index * 10,
    );
    defineStems('milesim millonesim milmillonesim billonesim', index => 1000 ** (index + 1));
  }
  define('medios|mitades tercio|tercios|tercera|terceras', index => ({ denominator: index + 2, requiresCount: true }));
  define('medio|media cuarto', index => ({ denominator: 2 + index * 2, requiresCount: false }));
  define('coma|punto', () => ({ role: 'point' }));
  define('menos|negativo', () => ({ role: 'sign' }));
  define('y', () => ({ role: 'conjunction' }));
}

/** Returns a function that calls `createValue` at most once per language. */
export function memoizeByLanguage<Value>(createValue: (language: Language) => Value): (language: Language) => Value {
  const values: Partial<Record<Language, Value>> = {};
  return language => (values[language] ??= createValue(language));
}

export const getNumberLexicon = memoizeByLanguage((language): NumberLexicon => {
  const lexicon = new Map<string, NumberWord>();
  // Spaces separate consecutive indexes, and bars separate the spellings of one index.
  const define: WordDefiner = (words, getRoles) =>
    words.split(' ').forEach((spellings, index) => {
      const roles = getRoles(index);
      for (const word of spellings.split('|')) {
        const previousRoles = lexicon.get(word);
        lexicon.set(word, previousRoles ? { ...previousRoles, ...roles } : roles);
      }
    });
  define(FRACTION_CHARACTERS, index => {
    const [numerator, denominator] = FRACTION_CHARACTERS.charAt(index * 2)
      .normalize('NFKD')
      .split('⁄')
      .map(Number);
    return { numerator, denominator };
  });
  define('-|−|–', () => ({ role: 'sign' }));
  define('.|,', () => ({}));
  (language === 'en' ? defineEnglishWords : defineSpanishWords)(define);
  return lexicon;
});
