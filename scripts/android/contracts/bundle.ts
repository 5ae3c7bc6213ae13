import { relative, sep } from 'node:path';

const MAX_BUNDLE_BYTES = 5_500_000;
const UNSHIPPED_DIRECTORIES = ['bench', 'dev', 'scripts', 'server', 'test'];

/** `sourcePaths` is the `sources` array of the bundle's source map. */
export function checkBundle(byteCount: number, sourcePaths: string[]): string[] {
  const violations = sourcePaths
    .map(path => relative('.', path))
    .filter(path => UNSHIPPED_DIRECTORIES.some(directory => path.startsWith(directory + sep)))
    .map(path => `The release bundle contains ${path}`);
  if (byteCount >= MAX_BUNDLE_BYTES)
    violations.push(`The release bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  return violations;
}
