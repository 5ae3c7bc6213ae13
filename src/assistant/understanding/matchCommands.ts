import type { Language } from '../../../contracts/language';
import { COMMAND_DOMAINS } from '../../commands/registry';
import { splitCommandByTime } from '../../commands/splitCommandByTime';
import type { Command } from '../../domain/assistantResult';
import { CompiledGrammar } from '../../nlu/grammar/compiledGrammar';
import { matchText } from '../../nlu/grammar/matchText';
import type { Grammar } from '../../nlu/grammar/types';
import { LEXICONS } from '../../nlu/lexicon';
import { startsInPastTense } from '../../nlu/lexicon/pastTense';
import { SLOT_TYPES } from '../../nlu/slots/registry';
import type { MatchContext } from '../../nlu/types';
import { grammar as en } from './openQuestions.en';
import { grammar as es } from './openQuestions.es';

const OPEN_QUESTIONS: Record<Language, Grammar> = { en, es };

/** Intents that a statement such as "I deleted the list" must not run. */
const ACTION_INTENT_PATTERN = /^(?!dialog|math|memory\.save).+\.(?!query|convert|check|read|open)/;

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
    commands.push(...splitCommandByTime(command, context)),
  );
  const isStatement =
    ACTION_INTENT_PATTERN.test(commands[0]?.intent ?? '') &&
    startsInPastTense(text, language, compiledGrammars[language].findLemmas);
  if (!isStatement) return commands;
  return text.includes(',') ? matchCommands(text.slice(text.indexOf(',') + 1).trim(), context) : [];
}
