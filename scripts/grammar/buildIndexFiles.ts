import { LANGUAGES, type Language } from '../../contracts/language';
import { loadGrammars } from '../../src/assistant/understanding/matchCommands';
import { buildGrammarIndex } from '../../src/nlu/grammar/grammarIndex';
import { LEXICONS } from '../../src/nlu/lexicon';
import { listCurrencyPrefixes, listCurrencyTriggers } from '../../src/nlu/slots/conversion/currency';
import { listUnitTriggers } from '../../src/nlu/slots/conversion/quantity';
import { listDateTimeFirstWords, listDateTimeTriggers } from '../../src/nlu/slots/dateTime';

function buildTriggerWords(language: Language): Record<string, string> {
  return {
    currency: listCurrencyTriggers(language).join(' '),
    currencyPrefix: listCurrencyPrefixes(language).join(' '),
    dateTime: listDateTimeTriggers(language).join(' '),
    dateTimeStart: listDateTimeFirstWords(language).join(' '),
    unit: listUnitTriggers(language).join(' '),
  };
}

/** Returns the JSON value of each generated file, by its path from the project root. */
export function buildIndexFiles(): Record<string, object> {
  const files: Record<string, object> = {
    'src/nlu/slots/generated/triggerWords.json': Object.fromEntries(
      LANGUAGES.map(language => [language, buildTriggerWords(language)]),
    ),
  };
  for (const language of LANGUAGES) {
    const path = `src/assistant/understanding/generated/grammarIndex.${language}.json`;
    files[path] = buildGrammarIndex(LEXICONS[language], loadGrammars(language));
  }
  return files;
}
