/** The language of a format code, as in `[$-C0A]` and `[$-es-MX]`. A Windows locale id ends with its language id. */
const LANGUAGE_RULES: [pattern: RegExp, language: string][] = [
  [/\[\$-(?:[\da-f]*09]|en\b)/i, 'en'],
  [/\[\$-(?:[\da-f]*0a]|es\b)/i, 'es'],
];
/** The first days of a year's months include every weekday. */
const SAMPLE_DATES = Array.from({ length: 12 }, (_, monthIndex) => new Date(2001, monthIndex));

/** Returns a function that translates English month and weekday names to the language of `formatCode`, or `locale`. */
export function createDateNameTranslator(formatCode: string, locale: string): (text: string) => string {
  if (!/mmm|ddd/i.test(formatCode)) return text => text;
  const language = LANGUAGE_RULES.find(([pattern]) => pattern.test(formatCode))?.[1] ?? locale;
  const nameOptions: Intl.DateTimeFormatOptions[] = [
    { month: /mmmm/i.test(formatCode) ? 'long' : 'short' },
    { weekday: /dddd/i.test(formatCode) ? 'long' : 'short' },
  ];
  const translations = new Map<string, string>();
  for (const options of nameOptions) {
    for (const date of SAMPLE_DATES)
      translations.set(date.toLocaleDateString('en-US', options), date.toLocaleDateString(language, options));
  }
  return text => text.replace(/[A-Z][a-z]+/g, name => translations.get(name) ?? name);
}
