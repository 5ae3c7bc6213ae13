import type { Language } from '../../../contracts/language';
import { COMMAND_DOMAINS } from '../../commands/registry';
import { splitCommandByTime } from '../../commands/splitCommandByTime';
import type { Command } from '../../domain/assistantResult';
import { CompiledGrammar } from '../../nlu/grammar/compiledGrammar';
import { measureSources } from '../../nlu/grammar/grammarIndex';
import { matchText } from '../../nlu/grammar/matchText';
import { NO_INTENT, type Grammar } from '../../nlu/grammar/types';
import { LEXICONS } from '../../nlu/lexicon';
import { SLOT_TYPES } from '../../nlu/slots/registry';
import type { MatchContext } from '../../nlu/types';
import { INDEX_LOADERS, OPEN_QUESTION_LOADERS } from './registry';
import { removeStatement } from './statements';

/** With these, a pronoun takes its meaning from the statement: "I set an alarm for 7 cancel it". */
const ANAPHORIC_INTENT_PATTERN = /\.(?:cancel|snooze)$|^reminder\.set|^list\./;
const PRONOUN_PATTERN = /^(?:\w+ ){1,3}(?:it|them)\b|^\S+l[oa]s?(?!\S)/i;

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

function matchRequest(grammar: CompiledGrammar, text: string, context: MatchContext): Command[] {
  const commands: Command[] = [];
  matchText(grammar, text, context).forEach(command => commands.push(...splitCommandByTime(command, context)));
  return commands;
}

/** Returns one command, two joined commands, or none if `text` is a request for the cloud AI. */
export function matchCommands(text: string, context: MatchContext): Command[] {
  const { language } = context;
  const grammar = (compiledGrammars[language] ??= compileGrammar(language));
  const commands = matchRequest(grammar, text, context);
  const intent = commands[0]?.intent ?? NO_INTENT;
  const request = removeStatement(text, intent, language, grammar.findLemmas);
  if (request === '') return [];
  if (request === null || (ANAPHORIC_INTENT_PATTERN.test(intent) && PRONOUN_PATTERN.test(request))) return commands;
  return matchRequest(grammar, request, context).filter(command => !command.intent.startsWith('dialog.'));
}
