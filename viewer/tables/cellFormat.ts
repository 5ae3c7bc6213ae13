import { SSF } from '@e965/xlsx';
import { memoizeByKey } from '../utilities';

export type CellFormatter = (value: number | string, formatCode: string) => string;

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
  const getRegionalFormat = memoizeByKey((formatCode: string) => ({
    code: formatCode.replace(REGIONAL_DATE_PATTERN, dateCode),
    hasOtherSeparators: decimalSeparator !== '.' && !numberFormats.is_date(formatCode),
  }));
  return function formatCell(value, formatCode): string {
    const { code, hasOtherSeparators } = getRegionalFormat(formatCode);
    try {
      const text = numberFormats.format(code, value, { date1904 });
      if (typeof value === 'string' || !hasOtherSeparators) return text;
      return text.replace(/(?<=\d)[.,](?=\d)/g, separator => (separator === '.' ? decimalSeparator : groupSeparator));
    } catch (error) {
      if (formatCode === 'General') throw error;
      // SheetJS rejects some valid codes, and the value must still be shown.
      return formatCell(value, 'General');
    }
  };
}
