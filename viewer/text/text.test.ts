import fc from 'fast-check';
import { decodeText } from './decodeText';
import { collectText } from './documentText';
import { groupPdfParagraphs } from './pdfParagraphs';
import { findSourceText, sortLogically } from './runs';
import { findMatches } from './search';
import { findSentence } from './sentences';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };
const START = { sectionIndex: 0, start: 0 };

function createSource(...sections) {
  return { sectionCount: sections.length, getParagraphs: index => sections[index].split('\n').map(text => ({ text })) };
}

async function listSentences(source) {
  const sentences = [];
  for (let next = await findSentence(source, START, 0); next; next = await findSentence(source, next, 1))
    sentences.push(next);
  return sentences;
}

describe('decodeText', () => {
  const encoders = {
    'UTF-8': text => Buffer.from(text),
    'UTF-8 with BOM': text => Buffer.from(`\ufeff${text}`),
    'UTF-16LE': text => Buffer.from(text, 'utf16le'),
    'UTF-16LE with BOM': text => Buffer.from(`\ufeff${text}`, 'utf16le'),
    'UTF-16BE with BOM': text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
    'Windows-1252 with CRLF': text => Buffer.from(text.replaceAll('\n', '\r\n'), 'latin1'),
  };

  test.each(Object.entries(encoders))('reads %s', (_name, encode) => {
    for (const text of [
      'Name,City\nZoë,Málaga\n',
      'Precio: 5 £',
      'José;Peña\n',
      `${'the cost of the trip and the hotel\n'.repeat(900)}café\n`,
    ]) {
      expect(decodeText(encode(text))).toBe(text);
    }
  });

  test('refuses binary data and blank text', () => {
    expect(() => decodeText(Uint8Array.from({ length: 256 }, (_, index) => index))).toThrow('not text');
    expect(() => decodeText(Buffer.from('\ufeff \r\n'))).toThrow('only whitespace');
  });
});

describe('findMatches', () => {
  test.each([
    ['poliza', 'La PÓLIZA', 2, 8],
    ['póliza', 'po\u0301liza', 0, 7],
    ["it's due", 'It’s\ndue', 0, 7],
    ['agreement', 'an agree\u00adment', 2, 12],
    ['$5 (net)', 'is $5 (net)', 2, 9],
  ])('finds %j in %j', async (query, text, start, end) => {
    expect(await findMatches(createSource('', text), query)).toEqual([{ sectionIndex: 1, start, end }]);
  });

  test('finds any text in itself', async () => {
    const texts = fc
      .string({ unit: 'grapheme' })
      .map(text => text.normalize())
      .filter(text => text.trim() !== '');
    await fc.assert(
      fc.asyncProperty(texts, async text => (await findMatches(createSource(text), text)).length === 1),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findSentence', () => {
  test('keeps titles and numbers with their sentence, and skips sections without words', async () => {
    const source = createSource('1. Term\nMr. J. Smith pays $3.50. ¿Vale?', '* * *', 'Rent\t$900');
    const sentences = await listSentences(source);
    expect(sentences.map(({ text }) => text)).toEqual(['1. Term', 'Mr. J. Smith pays $3.50.', '¿Vale?', 'Rent, $900']);
    expect(await findSentence(source, sentences[3], -1)).toEqual(sentences[2]);
  });

  test('names the language of each section', async () => {
    const sentences = await listSentences(createSource('The rent is due.', 'La casa de la playa.', 'OK'));
    expect(sentences.map(({ language }) => language)).toEqual(['en', 'es', undefined]);
  });

  test('speaks every letter once, in utterances of bounded length', async () => {
    const texts = fc
      .array(fc.constantFrom('word', 'Dr.', 'A', '. ', ' ', '\n', '\t', '?', 'x'.repeat(450)))
      .map(parts => parts.join(''));
    await fc.assert(
      fc.asyncProperty(texts, async text => {
        const utterances = (await listSentences(createSource(text))).map(sentence => sentence.text);
        expect(utterances.join('').replace(/\W/g, '')).toBe(text.replace(/\W/g, ''));
        expect(utterances.filter(({ length }) => length > 420)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('collectText reports truncation only when text is left out', async () => {
  expect(await collectText(createSource('abc', ' ', 'de', ''), 6)).toEqual({ text: 'abc\nde', isTruncated: false });
  expect(await collectText(createSource('abc', 'de'), 3)).toEqual({ text: 'abc', isTruncated: true });
});

test('groupPdfParagraphs joins wrapped lines and separates headings, short lines and columns', () => {
  const createItem = (str, x, y, width, height = 10, hasEOL = true) => ({
    str,
    transform: [1, 0, 0, 1, x, y],
    width,
    height,
    hasEOL,
  });
  expect(
    groupPdfParagraphs([
      createItem('Lease', 0, 700, 60, 20),
      createItem('Both parties have signed this agree-', 0, 670, 300),
      createItem('ment today.', 0, 658, 90),
      createItem('The second paragraph begins here.', 0, 646, 300),
      createItem('Rent', 0, 634, 30, 10, false),
      createItem('$900', 270, 634, 30),
    ]),
  ).toEqual([
    { text: 'Lease', isHeading: true },
    ...['Both parties have signed this agree\u00adment today.', 'The second paragraph begins here.', 'Rent\t$900'].map(
      text => ({ text, isHeading: false }),
    ),
  ]);
});

test('sortLogically reverses only the right-to-left parts of a line', () => {
  const sortWords = words => sortLogically(words.map(text => ({ text }))).map(({ text }) => text);
  const [first, second, third] = ['\u05d0', '\u05d1', '\u05d2'];
  expect(sortWords([third, 'New', 'York', second, first])).toEqual([first, second, 'New', 'York', third]);
  expect(sortWords(['He', 'said', second, first, 'twice'])).toEqual(['He', 'said', first, second, 'twice']);
});

test('findSourceText restores case and paragraph breaks', () => {
  expect(findSourceText('NEXT STE PS (2)', 'Agenda\nNext steps\n(2)')).toBe('Next steps\n(2)');
  expect(findSourceText('US', 'join us in the US')).toBe('US');
  expect(findSourceText('other', 'Agenda')).toBeUndefined();
});
