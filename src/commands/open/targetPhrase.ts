import { splitName } from '../../domain/names/nameWords';

/** The object of "open", read as the name of an app or tool. */
export interface TargetPhrase {
  /** The whole phrase, in the user's spelling. */
  text: string;
  /** `text` without its leading and trailing determiners and nouns such as "app". */
  name: string;
  /** The folded words of `name`, separated by spaces. */
  key: string;
  mentionsApp: boolean;
  mentionsTool: boolean;
  mentionsFile: boolean;
}

const APP_NOUNS = ['app', 'apps', 'application', 'aplicacion', 'aplicaciones', 'aplicativo', 'apli'];
const TOOL_NOUNS = ['nimbo', 'nimbos', 'tool', 'herramienta'];
const FILE_NOUNS = ['file', 'document', 'archivo', 'fichero', 'documento'];
const DETERMINERS = 'the my a an your up called named for el la los las mi mis tu un una de del llamada'.split(' ');
const FRAME_WORDS = new Set([...APP_NOUNS, ...TOOL_NOUNS, ...DETERMINERS]);

export function parseTargetPhrase(text: string): TargetPhrase {
  const words = splitName(text);
  const nameWords = words.slice(
    words.findIndex(word => !FRAME_WORDS.has(word.text)),
    words.findLastIndex(word => !FRAME_WORDS.has(word.text)) + 1,
  );
  const mentionsAny = (nouns: string[]): boolean => words.some(word => nouns.includes(word.text));
  return {
    text,
    name: text.slice(nameWords[0]?.startOffset, nameWords.at(-1)?.endOffset ?? 0),
    key: nameWords.map(word => word.text).join(' '),
    mentionsApp: mentionsAny(APP_NOUNS),
    mentionsTool: mentionsAny(TOOL_NOUNS),
    mentionsFile: mentionsAny(FILE_NOUNS),
  };
}
