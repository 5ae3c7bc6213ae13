const DECIMAL_COMMA_REGIONS = new Set(
  (
    'AD AL AM AO AR AT AZ BA BE BG BO BR BY CL CM CO CR CY CZ DE DK DZ EC EE ES FI FR GE GQ GR HR HU ID IS IT KZ LT ' +
    'LU LV MA MC MD ME MK MZ NL NO PL PT PY RO RS RU SE SI SK SN TN TR UA UY UZ VE VN'
  ).split(' '),
);

export interface NumberSeparators {
  decimal: '.' | ',';
  group: '.' | ',';
}

export function getNumberSeparators(region: string): NumberSeparators {
  return DECIMAL_COMMA_REGIONS.has(region) ? { decimal: ',', group: '.' } : { decimal: '.', group: ',' };
}

/** Thousands groups, or the Indian grouping 12,34,567. */
const GROUPED_INTEGER_PATTERN = /^(?:[1-9]\d{0,2}(?:(?:,\d{3})+|(?:\.\d{3})+)|[1-9]\d?(?:,\d\d)+,\d{3})$/;
const INTEGER_PATTERN = /^\d+$/;
const NORMALIZED_INTEGER_PATTERN = /^[1-9]\d*$/;

function joinDigits(integerDigits: string, fractionDigits = ''): string {
  const integer = integerDigits.replace(/[.,]/g, '').replace(/^0+(?=\d)/, '');
  const fraction = fractionDigits.replace(/0+$/, '');
  return fraction ? `${integer}.${fraction}` : integer;
}

/** Converts digits with periods and commas to a decimal string. Returns `null` for invalid grouping, as in "4,8,15". */
export function normalizeDigits(text: string, region: string): string | null {
  if (NORMALIZED_INTEGER_PATTERN.test(text)) return text;
  const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (separatorIndex < 0) return joinDigits(text);
  const separator = text.charAt(separatorIndex);
  const head = text.slice(0, separatorIndex);
  const isLoneSeparator = INTEGER_PATTERN.test(head);
  if (GROUPED_INTEGER_PATTERN.test(text) && (!isLoneSeparator || separator === getNumberSeparators(region).group)) {
    return joinDigits(text);
  }
  const isValidHead = isLoneSeparator || (GROUPED_INTEGER_PATTERN.test(head) && !head.includes(separator));
  return isValidHead ? joinDigits(head, text.slice(separatorIndex + 1)) : null;
}

/** Converts the content of a number field, such as "-1 234,5", ".5" or "12.", to a decimal string or `null`. */
export function parseTypedNumber(text: string, region: string): string | null {
  const [, sign, digits = ''] =
    /^(?:\+|([-−]))?([\d.,]+)$/.exec(text.trim().replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '')) ?? [];
  if (!/\d/.test(digits)) return null;
  const value = normalizeDigits(digits.replace(/^[.,]/, '0$&').replace(/(?<=\d)[.,]$/, ''), region);
  return value && sign && value !== '0' ? `-${value}` : value;
}
