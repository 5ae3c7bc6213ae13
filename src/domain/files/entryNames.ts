import type { DirectoryEntry } from '../../services/files/fileSystem';
import { truncateText } from '../text';
import { getFileCategory } from './categories';
import { getExtension, getFileStem } from './paths';

export const MAX_NAME_BYTES = 255;

/** Shared storage follows the naming rules of FAT. */
const FORBIDDEN_CHARACTER_PATTERN = /[/\\:*?"<>|\p{Cc}]/u;
const UTF8_LIMITS = [0x80, 0x800, 0x10000, Infinity];
const COPY_NUMBER_PATTERN = / \(\d{1,2}\)$/;

type NameProblem = 'forbiddenCharacter' | 'leadingDot' | 'taken' | 'tooLong' | 'trailingDot';

type NamedEntry = Pick<DirectoryEntry, 'name' | 'isDirectory'>;

function isTooLong(name: string): boolean {
  const countUtf8Bytes = (codePoint: number): number => UTF8_LIMITS.findIndex(limit => codePoint < limit) + 1;
  return (
    Array.from(name).reduce((sum, character) => sum + countUtf8Bytes(character.codePointAt(0)!), 0) > MAX_NAME_BYTES
  );
}

/** Returns the lowercase names of `entries`, since shared storage ignores case. */
export function collectNames(entries: readonly NamedEntry[]): Set<string> {
  return new Set(entries.map(entry => entry.name.toLowerCase()));
}

/** `takenNames` are lowercase. */
export function findNameProblem(
  name: string,
  takenNames?: ReadonlySet<string>,
  allowsHidden = false,
): NameProblem | null {
  if (FORBIDDEN_CHARACTER_PATTERN.test(name)) return 'forbiddenCharacter';
  if (name.endsWith('.')) return 'trailingDot';
  if (name.startsWith('.') && !allowsHidden) return 'leadingDot';
  if (isTooLong(name)) return 'tooLong';
  return takenNames?.has(name.toLowerCase()) ? 'taken' : null;
}

/**
 * Returns `typedName`, with the extension of `entry` if it has none of its own. An unknown ending, as in "Dr.Smith",
 * is an extension only if the user edited nothing else.
 */
export function completeName(typedName: string, { name, isDirectory }: NamedEntry): string {
  const extension = getExtension(typedName);
  const hasExtension =
    getFileCategory(typedName) !== 'other' ||
    extension === getExtension(name) ||
    (extension !== '' && [name, getFileStem(name)].includes(getFileStem(typedName)));
  return isDirectory || hasExtension ? typedName : typedName + name.slice(getFileStem(name).length);
}

/** Returns the first of "a.txt", "a (1).txt", "a (2).txt" and so on that is not in the lowercase `takenNames`. */
export function createUniqueName({ name, isDirectory }: NamedEntry, takenNames: ReadonlySet<string>): string {
  const stemLength = isDirectory ? name.length : getFileStem(name).length;
  let stem = name.slice(0, stemLength).replace(COPY_NUMBER_PATTERN, '');
  let uniqueName = name;
  for (let copyNumber = 1; takenNames.has(uniqueName.toLowerCase()); copyNumber++) {
    const suffix = ` (${copyNumber})${name.slice(stemLength)}`;
    while (isTooLong(stem + suffix)) stem = truncateText(stem, stem.length - 1);
    uniqueName = stem + suffix;
  }
  return uniqueName;
}
