import fc from 'fast-check';
import { tokenizeText } from '../tokenizer';
import { listRuleWords } from './dateTime/ruleTable';
import { englishRules } from './dateTime/rules.en';
import { spanishRules } from './dateTime/rules.es';
import { SLOT_TYPES } from './registry';
import { getUtteranceFeatures, getWordFeatures } from './wordFeatures';

const FREQUENT_WORDS = {
  en: `a an the at in on of to for ate oh and point half hundred third plus times pi 5 30 : . ' $ u s d m am noon
    next every day minutes miles feet dollars yen maps , - by another couple new`,
  es: `un una a la las el de en por y con coma medio mil tercero más pi 5 30 : . ' € u s d m mediodía próximo cada día
    minutos millas pies dólares sol maps , - otra par nuevo`,
};
const DATE_TIME_RULES = { en: englishRules, es: spanishRules };

test.each(['en', 'es'])('a slot type matches nothing where its filter fails (%s)', language => {
  const context = { language, region: 'US', now: 0, previousIntent: null, previousValue: null, appLabels: ['Maps'] };
  const word = fc.oneof(
    fc.constantFrom(...FREQUENT_WORDS[language].split(/\s+/)),
    fc.constantFrom(...listRuleWords(DATE_TIME_RULES[language].createRuleTable())),
  );
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), words => {
      const tokens = tokenizeText(words.join(' '));
      const wordFeatures = tokens.map(token => getWordFeatures(token, language));
      const features = getUtteranceFeatures(
        tokens,
        context,
        wordFeatures.reduce((union, bits) => union | bits, 0),
      );
      const passesFilter = (filter, index) =>
        filter.features & features &&
        filter.startFeatures & wordFeatures[index] &&
        filter.precondition?.(tokens, context) !== false;
      const missedTypeNames = Object.entries(SLOT_TYPES)
        .filter(([, { parse, filter }]) =>
          tokens.some((_, index) => !passesFilter(filter, index) && parse(tokens, index, context)),
        )
        .map(([name]) => name);
      expect(missedTypeNames).toEqual([]);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
