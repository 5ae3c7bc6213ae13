import { completeName, createUniqueName, findNameProblem } from './entryNames';

const createEntry = name => ({
  name: name.replace('/', ''),
  isDirectory: name.endsWith('/'),
});

it.each([
  ['Año 2027 (copia) #1 100%.txt', null],
  ['__proto__', null],
  ['../a', 'forbiddenCharacter'],
  ['a\nb', 'forbiddenCharacter'],
  ['10:30', 'forbiddenCharacter'],
  ['..', 'trailingDot'],
  ['.secret', 'leadingDot'],
  ['ñ'.repeat(127), null],
  ['ñ'.repeat(128), 'tooLong'],
  ['TAKEN', 'taken'],
])('validates the name %j', (name, expectedProblem) => {
  expect(findNameProblem(name, new Set(['taken']))).toBe(expectedProblem);
});

it.each([
  ['a.txt', 'a (2).txt'],
  ['a (1).txt', 'a (2).txt'],
  ['Film (1999).mkv', 'Film (1999) (1).mkv'],
  ['v1.final/', 'v1.final (1)'],
  [`${'😀'.repeat(62)}.txt`, `${'😀'.repeat(61)} (1).txt`],
])('numbers the taken name %s', (name, expectedName) => {
  const entry = createEntry(name);
  expect(createUniqueName(entry, new Set(['a (1).txt', entry.name.toLowerCase()]))).toBe(expectedName);
});

it.each([
  ['Lease 1.2', 'a.PDF', 'Lease 1.2.PDF'],
  ['b.md', 'a.txt', 'b.md'],
  ['Dr.Smith', 'a.pdf', 'Dr.Smith.pdf'],
  ['CV.v2', 'a.docx', 'CV.v2.docx'],
  ['b.gpx', 'a.gpx', 'b.gpx'],
  ['a.bak', 'a.txt', 'a.bak'],
  ['a.txt.bak', 'a.txt', 'a.txt.bak'],
  ['b', 'a.old/', 'b'],
])('completes %s as the new name of %s', (typedName, name, expectedName) => {
  expect(completeName(typedName, createEntry(name))).toBe(expectedName);
});
