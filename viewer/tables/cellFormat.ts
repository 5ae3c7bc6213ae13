import { SSF } from '@e965/xlsx';
import { memoizeByKey } from '../utilities';
import { createDateNameTranslator } from './dateNames';

export type CellFormatter = (value: number | string, formatCode: string) => string;
type NumberFormatter = (value: number) => string;

const numberFormats = SSF as {
  format: (formatCode: string, value: unknown, options: { date1904?: boolean }) => string;
  get_table: () => Partial<Record<string, string>>;
  is_date: (formatCode: string) => boolean;
};

/** The two built-in formats that Excel shows in the reader's date order. */
const REGIONAL_DATE_PATTERN = /^m\/d\/yy(?= h:mm$|$)/;
const DATE_PART_CODES: Partial<Record<Intl.DateTimeFormatPartTypes, string>> = { day: 'd', month: 'm', year: 'yyyy' };
/** The built-in currency, accounting and East Asian formats depend on the region, so each has a neutral substitute. */
const SUBSTITUTE_FORMAT_IDS: [pattern: RegExp, formatId: number][] = [
  [/^(?:[56]|4[12])$/, 37],
  [/^(?:[78]|4[34])$/, 39],
  [/^3[2-5]$/, 21],
  [/^(?:2[7-9]|3[016]|5[0-8])$/, 14],
];
/** Quoted text, an escaped character, padding, or a color, condition or locale in brackets. */
const ESCAPED_TOKEN_PATTERN = /("[^"]*"|[\\_*].|\[[^\]]*])/g;
/** Characters that Excel accepts as literals without an escape, and SheetJS does not. */
const NUMBER_LITERAL_PATTERN = /[\u0080-\uffff]/g;
const DATE_LITERAL_PATTERN = /[T\u0080-\uffff]|\.(?!0)/g;
/** Excel rounds a decimal tie such as 1.005 away from zero, although its binary value is slightly smaller. */
const TIE_BREAKING_FACTOR = 1 + 2 * Number.EPSILON;
/** Codes whose condition or precision would expose `TIE_BREAKING_FACTOR`. */
const EXACT_VALUE_PATTERN = /General|\[[<>=]|\.[0#?]{7}|^@$/i;

function escapeLiterals(formatCode: string, literalPattern: RegExp): string {
  return formatCode
    .split(ESCAPED_TOKEN_PATTERN)
    .map((part, index) => (index % 2 === 0 ? part.replace(literalPattern, '\\$&') : part))
    .join('');
}

export function getBuiltInFormatCode(formatId: string): string {
  const substituteId = SUBSTITUTE_FORMAT_IDS.find(([pattern]) => pattern.test(formatId))?.[1];
  return numberFormats.get_table()[substituteId ?? formatId] ?? 'General';
}

/** SheetJS formats for the United States, whose "3/4/27" and "1,250" are other values in Spain. */
export function createCellFormatter(locale: string, date1904?: boolean): CellFormatter {
  const dateCode = new Intl.DateTimeFormat(locale)
    .formatToParts()
    .flatMap(({ type }) => DATE_PART_CODES[type] ?? [])
    .join('/');
  const [groupSeparator = ',', decimalSeparator = '.'] =
    new Intl.NumberFormat(locale).format(12_345.6).match(/\D/g) ?? [];
  const replaceSeparators = (text: string): string =>
    decimalSeparator === '.'
      ? text
      : text.replace(/(?<=\d)[.,](?=\d)/g, separator => (separator === '.' ? decimalSeparator : groupSeparator));

  function createDateFormatter(formatCode: string): NumberFormatter {
    const code = escapeLiterals(formatCode.replace(REGIONAL_DATE_PATTERN, dateCode), DATE_LITERAL_PATTERN)
      // The table of SheetJS omits the colon of built-in format 47.
      .replace(/^mmss\.0$/, 'mm:ss.0');
    const translateNames = createDateNameTranslator(code, locale);
    const isDuration = !/[dy]|mmm/i.test(code.replace(ESCAPED_TOKEN_PATTERN, ''));
    return value => {
      if (value < 0 && isDuration) return `-${numberFormats.format(code, -value, {})}`;
      // SheetJS returns no text for a number outside the range of dates.
      return (
        translateNames(numberFormats.format(code, value, { date1904 })) || (value ? formatCell(value, 'General') : '')
      );
    };
  }

  function createNumberFormatter(formatCode: string): NumberFormatter {
    // SheetJS ignores the rest of a code that starts with "General".
    const code = escapeLiterals(formatCode, NUMBER_LITERAL_PATTERN).replace(/^General(?=.)/i, '""$&');
    const factor = EXACT_VALUE_PATTERN.test(code) ? 1 : TIE_BREAKING_FACTOR;
    return value => replaceSeparators(numberFormats.format(code, Number.isInteger(value) ? value : value * factor, {}));
  }

  const getFormatter = memoizeByKey((formatCode: string) =>
    numberFormats.is_date(formatCode) ? createDateFormatter(formatCode) : createNumberFormatter(formatCode),
  );

  function formatCell(value: number | string, formatCode: string): string {
    try {
      return typeof value === 'string' ? numberFormats.format(formatCode, value, {}) : getFormatter(formatCode)(value);
    } catch (error) {
      if (formatCode === 'General') throw error;
      // SheetJS rejects some valid codes, and the value must still be shown.
      return formatCell(value, 'General');
    }
  }

  return formatCell;
}
