import type { Language } from '../../../contracts/language';
import { splitAlarmCommand } from '../../commands/alarms/slots';
import { COMMAND_DOMAINS } from '../../commands/registry';
import type { Command } from '../../domain/assistantResult';
import { CompiledGrammar } from '../../nlu/grammar/compiledGrammar';
import { matchText } from '../../nlu/grammar/matchText';
import type { Grammar } from '../../nlu/grammar/types';
import { LEXICONS } from '../../nlu/lexicon';
import { SLOT_TYPES } from '../../nlu/slots/registry';
import type { MatchContext } from '../../nlu/types';
import { grammar as en } from './openQuestions.en';
import { grammar as es } from './openQuestions.es';

const OPEN_QUESTIONS: Record<Language, Grammar> = { en, es };

const compiledGrammars: Partial<Record<Language, CompiledGrammar>> = {};

export function loadGrammars(language: Language): Grammar[] {
  return [...Object.values(COMMAND_DOMAINS).map(domain => domain.loadGrammar[language]()), OPEN_QUESTIONS[language]];
}

/** Returns one command, two joined commands, or none if `text` is a request for the cloud AI. */
export function matchCommands(text: string, context: MatchContext): Command[] {
  const { language } = context;
  compiledGrammars[language] ??= new CompiledGrammar(LEXICONS[language], loadGrammars(language), SLOT_TYPES);
  const commands: Command[] = [];
  matchText(compiledGrammars[language], text, context).forEach(command =>
    commands.push(...splitAlarmCommand(command, context)),
  );
  return commands;
}
