import type { SagaGenerator } from 'typed-redux-saga';
import type { Language } from '../../contracts/language';
import type { Command } from '../domain/assistantResult';
import { getFileCategory } from '../domain/files/categories';
import type { FileQuery } from '../domain/files/fileQuery';
import { countBits } from '../domain/names/nameWords';
import { parseFileQuery } from '../nlu/slots/fileQuery';
import { ARTICLES, INDEFINITE_ARTICLES } from '../nlu/slots/fileQuery/lexicon';
import type { MatchContext } from '../nlu/types';
import { getServices } from '../store/effects';
import { getFileSearchIndex } from '../store/files/sagas';
import { checkPermission } from '../store/permissions/sagas';
import { executeCommand } from './execution';
import { matchAnswer } from './understanding/matchAnswer';

const REQUEST_PATTERNS: Record<Language, string> = {
  en: `^ ((open [up]|(pull|bring) up|show|display|find|view|see|read|get|fetch|locate
    |look (at|for)|search for|play|watch|listen to|unzip
    |extract|put on|start|i'm looking for|check|review|go to|(continue|keep) reading|<want> !to) [me]
    | (where is|where are|where's) {asksLocation=yes}) {query:phrase} [(aloud|out loud) {isAloud=true} $] +3`,
  es: `^ ([me] (~abrir|~mostrar|~enseñar|~buscar|~encontrar|~ver|~leer|~sacar|~poner|~reproducir|~escuchar|<want>
    |~seguir leyendo|~descomprimir|~traer|~darme|~revisar|~visualizar|estoy buscando|~echar un vistazo [a]
    |~mirar|~consultar|~ir (a|al))
    | ~leer <aloud> {isAloud=true}
    | dónde (está|están) {asksLocation=yes}) {query:phrase} [<aloud> {isAloud=true} $] +3`,
};

/** A request that is only a document's name: "timesheet.xlsx". */
const FILE_NAME_PATTERN = /^[^\s/]+\.(?:pdf|docx?|xlsx?|pptx?|od[pst]|csv|txt|epub)$/i;

/** Intents whose keyword occurs in file names: "Meeting agenda.docx", "Packing list.txt", "Volume 2.pdf". */
const OVERLAPPING_INTENTS = [
  'alarm.query',
  'calendar.query',
  'currency.convert',
  'list.query',
  'media.control',
  'message.read',
  'note.query',
  'reminder.query',
  'timer.query',
  'volume.set',
  'weather.query',
];
/** Read-only intents for the user's own records, which come before a file of the same name. */
const RECORD_INTENTS = ['list.query', 'note.query'];

/** Returns whether `query` has a word besides the other intent's keyword, unlike "my calendar for today". */
function isDistinctName({ words, optionalMask, dates, order }: FileQuery): boolean {
  return words.length - countBits(optionalMask) >= 2 && !order && !dates.some(date => date.isRelative);
}

function* findsOwnRecord(command: Command): SagaGenerator<boolean> {
  return RECORD_INTENTS.includes(command.intent) && (yield* executeCommand(command))?.kind !== 'error';
}

function* namesStoredFile(query: FileQuery, asksLocation: boolean): SagaGenerator<boolean> {
  const firstWord = query.words[0] ?? '';
  if (INDEFINITE_ARTICLES.has(firstWord) || !(yield* checkPermission('files'))) return false;
  const resolution = (yield* getFileSearchIndex()).resolveQuery(query, 1);
  if (!resolution?.isLiteral || resolution.quality === 'attributes') return false;
  const hasArticle = ARTICLES.has(firstWord);
  if (!asksLocation) return hasArticle || resolution.quality === 'wholeName';
  // "Where is the Eiffel Tower?" is not about a photo of it.
  return hasArticle && !['audio', 'image', 'video'].includes(getFileCategory(resolution.matches[0]!.file.path));
}

/**
 * Returns a command that opens or reads a file if `text` names one on the phone, and otherwise `commands`.
 * Only the phone's files can tell "show me the garden layout" from an open question.
 */
export function* preferStoredFile(text: string, commands: Command[], context: MatchContext): SagaGenerator<Command[]> {
  const [command] = commands;
  if (command && (commands.length > 1 || !OVERLAPPING_INTENTS.includes(command.intent))) return commands;
  if (FILE_NAME_PATTERN.test(text)) return [{ intent: 'file.open', slots: { query: text } }];
  const { query, asksLocation, isAloud } = matchAnswer(text, REQUEST_PATTERNS[context.language], context) ?? {};
  if (typeof query !== 'string') return commands;
  const fileQuery = parseFileQuery(query, context);
  if (command && !isDistinctName(fileQuery)) return commands;
  try {
    if (!(yield* namesStoredFile(fileQuery, Boolean(asksLocation)))) return commands;
  } catch (error) {
    (yield* getServices()).logger.logError('search the file index', error);
    return commands;
  }
  return command && (yield* findsOwnRecord(command))
    ? commands
    : [{ intent: isAloud ? 'document.read' : 'file.open', slots: { query } }];
}

/** Returns the path of the one file that fits both a request's `query` and the `answer` to its choice, or `null`. */
export function* narrowFileChoice(query: string, answer: string, context: MatchContext): SagaGenerator<string | null> {
  const detail = matchAnswer(answer, '^ [<choose>] {detail:name} [<optionNoun> $] +2', context)?.detail;
  if (typeof detail !== 'string') return null;
  const resolution = (yield* getFileSearchIndex()).resolveQuery(parseFileQuery(`${query} ${detail}`, context), 1);
  return resolution?.matchCount === 1 && resolution.quality !== 'suggestion' ? resolution.matches[0]!.file.path : null;
}
