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

/** Chooses between the match of the whole text and that of its `request`, which follows a statement. */
function selectCommands(wholeCommands: Command[], requestCommands: Command[], request: string): Command[] {
  const [wholeCommand] = wholeCommands;
  const [requestCommand] = requestCommands;
  if (!wholeCommand) return requestCommands;
  const { intent, slots } = wholeCommand;
  // In "borré la lista, apúntalo", the verb that removes belongs to the statement.
  if (intent !== 'list.add' && requestCommand?.intent === 'note.create') return requestCommands;
  if (ANAPHORIC_INTENT_PATTERN.test(intent) && PRONOUN_PATTERN.test(request)) return wholeCommands;
  if (requestCommand?.intent !== intent) return requestCommands;
  // The statement can supply a slot that the request lacks: "I can't miss my flight at 6 am set an alarm".
  if (intent === 'reminder.set') return slots.text && !requestCommand.slots.text ? wholeCommands : requestCommands;
  const isScheduled = intent === 'alarm.set' || intent === 'calendar.create';
  if (!isScheduled || !slots.dateTime || requestCommand.slots.dateTime) return requestCommands;
  const { dateTime, dueAt } = slots;
  return [{ intent, slots: { ...requestCommand.slots, dateTime, dueAt } }, ...requestCommands.slice(1)];
}

/** Returns one command, two joined commands, or none if `text` is a request for the cloud AI. */
export function matchCommands(text: string, context: MatchContext): Command[] {
  const { language } = context;
  const grammar = (compiledGrammars[language] ??= compileGrammar(language));
  const commands = matchRequest(grammar, text, context);
  const intent = commands[0]?.intent ?? NO_INTENT;
  const request = removeStatement(text, intent, language, grammar.findLemmas);
  if (request === '') return [];
  if (request === null) return commands;
  const requestCommands = matchRequest(grammar, request, context).filter(
    command => !command.intent.startsWith('dialog.'),
  );
  return selectCommands(commands, requestCommands, request);
}
