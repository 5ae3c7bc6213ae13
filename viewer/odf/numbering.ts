const ROMAN_NUMERALS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const MAX_LETTERED_NUMBER = 3999;

function formatRomanNumeral(number: number): string {
  const numeral = ROMAN_NUMERALS.find(([, value]) => value <= number);
  return numeral ? numeral[0] + formatRomanNumeral(number - numeral[1]) : '';
}

/** `format` is a value of `style:num-format`. An empty format shows no number. */
export function formatListNumber(number: number, format = ''): string {
  if (format === '') return '';
  if (!/^[ai]$/i.test(format) || !(number >= 1 && number <= MAX_LETTERED_NUMBER)) return String(number);
  const label = /i/i.test(format)
    ? formatRomanNumeral(number)
    : String.fromCharCode(97 + ((number - 1) % 26)).repeat(Math.ceil(number / 26));
  return /[AI]/.test(format) ? label.toUpperCase() : label;
}
