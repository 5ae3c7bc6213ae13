import { getUnitSpellings, UNIT_IDS, UNITS, type UnitId } from '../../../domain/units';
import { getTokenText, isAttachedToken } from '../../tokenizer';
import type { ParseContext, SlotParser, Token } from '../../types';
import { memoizeByLanguage } from '../number/lexicon';
import { insertPhrase, matchPhrase, type PhraseTable } from '../phraseTable';

type UnitVariants = Partial<Record<UnitId, UnitId>>;

const US_CUSTOMARY_REGIONS = new Set(['US', 'PR']);
const IMPERIAL_REGIONS = new Set(['GB', 'IE', 'CA', 'AU', 'NZ', 'ZA', 'IN']);
const METRIC_VARIANTS: UnitVariants = {
  cup: 'metricCup',
  tablespoon: 'metricTablespoon',
  teaspoon: 'metricTeaspoon',
  shortTon: 'tonne',
};
const IMPERIAL_VARIANTS: UnitVariants = {
  ...METRIC_VARIANTS,
  gallon: 'imperialGallon',
  quart: 'imperialQuart',
  pint: 'imperialPint',
  fluidOunce: 'imperialFluidOunce',
  milePerGallon: 'milePerImperialGallon',
};
const US_QUALIFIER_PATTERN = /^(?:us|short|estadounidenses?|cortas?|ee)$/;

/** Symbols that are also words or single letters. */
const AMBIGUOUS_SYMBOL_PATTERN = /^(?:[a-z]|in|mi|ha|hm|st|pa|mo|ac|ps|dm|dam|fur|rev)$/;
export const PREPOSITION_PATTERN = /^(?:to|in|into|as|a|en|=)$/;

export const getUnitTable = memoizeByLanguage(language => {
  const table: PhraseTable<UnitId> = {};
  for (const unitId of UNIT_IDS) {
    for (const spelling of getUnitSpellings(unitId, language)) {
      insertPhrase(table, spelling).value = unitId;
      const variant = spelling
        .replace(/(met|lit)er/g, '$1re')
        .replace('²', '2')
        .replace('³', '3');
      if (variant !== spelling) insertPhrase(table, variant).value = unitId;
    }
  }
  return table;
});

/** An ambiguous symbol is a unit after digits, or as the target that ends the request: "5 in to cm", "3 km in mi". */
function isUnitPosition(tokens: readonly Token[], index: number, context: ParseContext): boolean {
  if (tokens.length === 1) return true;
  const isInitial =
    getTokenText(tokens, index - 1) === '.' ||
    (getTokenText(tokens, index + 1) === '.' && getTokenText(tokens, index + 3) === '.');
  if (isInitial) return false;
  if (tokens[index - 1]?.kind !== 'word') {
    if (getTokenText(tokens, index) !== 'in') return index > 0 || PREPOSITION_PATTERN.test(getTokenText(tokens, 1));
    return (
      getTokenText(tokens, index + 1) === 'in' ||
      (index > 0 && !matchPhrase(getUnitTable(context.language), tokens, index + 1))
    );
  }
  return (
    (PREPOSITION_PATTERN.test(getTokenText(tokens, index - 1)) &&
      tokens[index + 1]?.kind !== 'word' &&
      tokens[index + 1]?.kind !== 'number') ||
    (getTokenText(tokens, index).length === 1 &&
      PREPOSITION_PATTERN.test(getTokenText(tokens, index + 1)) &&
      !isAttachedToken(tokens, index))
  );
}

/** Parses a unit's name or symbol. An unqualified "gallon", "cup" or "ton" is the one of `context.region`. */
export const readUnit: SlotParser<UnitId> = (tokens, startIndex, context) => {
  const table = getUnitTable(context.language);
  const match = matchPhrase(table, tokens, startIndex);
  if (!match) return null;
  const { value, endIndex } = match;
  if (value === 'degree') {
    const scale = matchPhrase(table, tokens, endIndex);
    return scale && UNITS[scale.value].dimension === 'temperature' ? scale : match;
  }
  const isAmbiguous = endIndex === startIndex + 1 && AMBIGUOUS_SYMBOL_PATTERN.test(getTokenText(tokens, startIndex));
  if (isAmbiguous && !isUnitPosition(tokens, startIndex, context)) return null;
  const variant = (IMPERIAL_REGIONS.has(context.region) ? IMPERIAL_VARIANTS : METRIC_VARIANTS)[value];
  if (!variant || US_CUSTOMARY_REGIONS.has(context.region)) return match;
  const isQualified = tokens.slice(startIndex, endIndex).some(token => US_QUALIFIER_PATTERN.test(token.text));
  return isQualified ? match : { value: variant, endIndex };
};
