import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { posix, sep } from 'node:path';

/** File contents by path. */
export type SourceFiles = Record<string, string>;

export interface KotlinClass {
  name: string;
  modifiers: string;
  /** Simple names, without type arguments. */
  supertypes: string[];
  body: string;
}

export interface KotlinFile {
  path: string;
  /** The source without comments and with empty string literals. */
  code: string;
  packageName: string;
  imports: string[];
  /** Names of the top-level declarations that are not private. */
  declarations: string[];
  /** Top-level classes. */
  classes: KotlinClass[];
}

const COMMENT_OR_LITERAL = /"""[^]*?"""|"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])'|\/\*[^]*?\*\/|\/\/.*/g;
const TYPE_DECLARATION = /^(?!private )(?:\w+ )*(?:class|interface|object|typealias) (\w+)/gm;
const CALLABLE_DECLARATION =
  /^(?!private )(?:\w+ )*(?:fun|val|var) (?!interface )(?:<.*?> )?(?:[\w<>?*, .]+\.)?(\w+)/gm;
/** ktlint indents everything inside a class, so it ends before the next line that starts with a letter or `@`. */
const CLASS_DECLARATION = /^((?:\w+ )*)class (\w+)([^]*?)(?=^[\w@]|(?![^]))/gm;

export function listFiles(directory: string, pattern: RegExp): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(path => posix.join(directory, ...path.split(sep)))
    .filter(path => pattern.test(path));
}

export function readSourceFiles(directory: string, pattern: RegExp): SourceFiles {
  return Object.fromEntries(listFiles(directory, pattern).map(path => [path, readFileSync(path, 'utf8')]));
}

/** Returns the first capture group of every match. */
export function captureAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}

/** Removes every match of `pattern`, innermost first. */
export function removeNested(text: string, pattern: RegExp): string {
  const result = text.replace(pattern, '');
  return result === text ? result : removeNested(result, pattern);
}

function parseClass([, modifiers = '', name = '', body = '']: RegExpMatchArray): KotlinClass {
  const [header = ''] = removeNested(removeNested(body, /\([^()]*\)/g), /<[^<>{}]*>/g).split('{');
  return { name, modifiers, supertypes: captureAll(header, /[:,]\s*(?:\w+\.)*(\w+)/g), body };
}

/** Parses the `.kt` files among `files`. They must be formatted with ktlint. */
export function parseKotlinFiles(files: SourceFiles): KotlinFile[] {
  return Object.entries(files)
    .filter(([path]) => path.endsWith('.kt'))
    .map(([path, source]) => {
      const code = source.replace(COMMENT_OR_LITERAL, match => (match.startsWith('/') ? '' : '""'));
      return {
        path,
        code,
        packageName: /^package ([\w.]+)/m.exec(code)?.[1] ?? '',
        imports: captureAll(code, /^import ([\w.]+)/gm),
        declarations: [...captureAll(code, TYPE_DECLARATION), ...captureAll(code, CALLABLE_DECLARATION)],
        classes: [...code.matchAll(CLASS_DECLARATION)].map(parseClass),
      };
    });
}
