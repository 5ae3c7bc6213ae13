import type { Language } from '../../../contracts/language';
import { COMMAND_DOMAINS } from '../../commands/registry';
import { splitCommandByTime } from '../../commands/splitCommandByTime';
import type { Command } from '../../domain/assistantResult';
import { CompiledGrammar } from '../../nlu/grammar/compiledGrammar';
import { measureSources } from '../../nlu/grammar/grammarIndex';
import { matchText } from '../../nlu/grammar/matchText';
import type { Grammar } from '../../nlu/grammar/types';
import { LEXICONS } from '../../nlu/lexicon';
import { SLOT_TYPES } from '../../nlu/slots/registry';
import type { MatchContext } from '../../nlu/types';
import { INDEX_LOADERS, OPEN_QUESTION_LOADERS } from './registry';
import { isStatement } from './statements';

const compiledGrammars: Partial<Record<Language, CompiledGrammar>> = {};

export function loadGrammars(language: Language): Grammar[] {
  return [
    ...Object.values(COMMAND_DOMAINS).map(domain => domain.loadGrammar[language]()),
    OPEN_QUESTION_LOADERS[language](),
  ];
}

function compileGrammar(language: Language): CompiledGrammar {
  const grammars = loadGrammars(language);
  const index = INDEX_LOADERS[language]();
  // While a grammar is being edited, the generated index is stale, and one is built in memory.
  const isCurrent = index.sourceLength === measureSources(LEXICONS[language], grammars);
  return new CompiledGrammar(LEXICONS[language], grammars, SLOT_TYPES, isCurrent ? index : undefined);
}

/** Returns one command, two joined commands, or none if `text` is a request for the cloud AI. */
export function matchCommands(text: string, context: MatchContext): Command[] {
  const { language } = context;
  compiledGrammars[language] ??= compileGrammar(language);
  const commands: Command[] = [];
  matchText(compiledGrammars[language], text, context).forEach(command =>
    commands.push(...splitCommandByTime(command, context)),
  );
  if (!commands[0] || !isStatement(text, commands[0].intent, context, compiledGrammars[language].findLemmas))
    return commands;
  return text.includes(',') ? matchCommands(text.slice(text.indexOf(',') + 1).trim(), context) : [];
}
