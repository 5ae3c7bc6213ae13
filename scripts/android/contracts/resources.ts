import { XMLValidator } from 'fast-xml-parser';
import { captureAll, parseKotlinFiles } from '../kotlinSource';
import type { AndroidProject } from './project';

/** Returns the `type/name` of each resource that the file defines. */
function listDefinitions([path, source]: [string, string]): string[] {
  const [, directoryType, fileName] = /\/res\/([a-z]+)[^/]*\/(\w+)\./.exec(path) ?? [];
  if (!directoryType) return [];
  if (directoryType !== 'values') return [`${directoryType}/${fileName}`];
  return [...source.matchAll(/<(?:\w+-)?(\w+)\s+name="([\w.]+)"/g)]
    .filter(([, type]) => type !== 'item')
    .map(([, type, name]) => `${type}/${name}`);
}

export function checkResources({ sources }: AndroidProject): string[] {
  const entries = Object.entries(sources);
  const xmlEntries = entries.filter(([path]) => path.endsWith('.xml'));
  const definitions = entries.flatMap(listDefinitions).flatMap(name => [name, name.replaceAll('.', '_')]);
  const references = [
    ...xmlEntries.map(([path, source]) => ({ path, names: captureAll(source, /[">]@(?!id\/)([a-z]+\/[\w.]+)/g) })),
    ...parseKotlinFiles(sources).map(({ path, code }) => ({
      path,
      names: captureAll(code, /(?<![\w.])R\.(?!id\.)(\w+\.\w+)/g).map(name => name.replace('.', '/')),
    })),
  ];
  return [
    ...xmlEntries
      .filter(([, source]) => XMLValidator.validate(source) !== true)
      .map(([path]) => `${path}: malformed XML`),
    ...references.flatMap(({ path, names }) =>
      names.filter(name => !definitions.includes(name)).map(name => `${path}: resource ${name} does not exist`),
    ),
  ];
}

export function checkStrings({ sources }: AndroidProject): string[] {
  function readValues(directoryName: string): string {
    const paths = Object.keys(sources).filter(path => path.includes(`/res/${directoryName}/`));
    return paths.map(path => sources[path]).join('');
  }
  const translatableString = /<string name="(\w+)"(?![^>]*translatable="false")/g;
  const englishNames = captureAll(readValues('values'), translatableString);
  const spanishNames = captureAll(readValues('values-es'), translatableString);
  return [
    ...englishNames.filter(name => !spanishNames.includes(name)).map(name => `String ${name} has no Spanish value`),
    ...englishNames
      .filter((name, index) => englishNames.indexOf(name) < index)
      .map(name => `String ${name} is defined twice`),
    ...captureAll(readValues('values') + readValues('values-es'), /<string name="(\w+)"[^>]*>(?!")[^<]*(?<!\\)'/g).map(
      name => `String ${name} has an unescaped apostrophe`,
    ),
  ];
}
