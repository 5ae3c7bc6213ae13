import fc from 'fast-check';
import { createNameIndex, NameIndex } from './nameIndex';
import { splitName } from './nameWords';

const searchNames = (names, text, options = {}) => createNameIndex(names, name => name).search(text, options);
const findNames = (names, text, options = {}) => searchNames(names, text, options).map(match => match.item);

describe('splitName', () => {
  it.each([
    ['myHTTPServer_v02', 'my http server v 2'],
    ['ÁlbumDeFotos', 'album de fotos'],
    ['CAMIÓNRojo'.normalize('NFD'), 'camion rojo'],
    ['Dad’s 🚗 PDFs', 'dads pdfs'],
    ["O'Brien", 'o brien'],
    ['Straße 000', 'strasse 0'],
    ['会議 メモ', '会議 メモ'],
  ])('splits %s', (name, expected) => {
    expect(splitName(name).map(word => word.text)).toEqual(expected.split(' '));
  });
});

describe('spoken names', () => {
  it.each([
    ['jon', 'John Carter'],
    ['Jimena', 'Ximena Ruiz de la Torre'],
    ['carter john', 'John Carter'],
    ['katherine', 'Catherine Wu'],
    ['steven', 'Stephen Hall'],
    ['shawn', 'Sean Doyle'],
    ['jeff', 'Geoff Park'],
    ['clare', 'Claire Dunn'],
    ['sara', 'Sarah Lee'],
    ['micheal', 'Michael Ross'],
    ['elena basques', 'Helena Vázquez'],
    ['mama', 'Mamá ❤️'],
    ['obrien', "Pat O'Brien"],
    ['maryann', 'Mary Ann Cole'],
    ['whats app', 'Whatsapp'],
    ['guasap', 'Wasap'],
    ['watsap', 'WhatsApp'],
    ['tick tock', 'TikTok'],
    ['b b v a', 'BBVA'],
    ['at and t', 'AT&T'],
    ['grocery', 'Groceries'],
    ['room 7', 'Room 007'],
  ])('matches "%s" with %s at 0.8 or more', (text, name) => {
    expect(findNames([name, 'Unrelated'], text, { minScore: 0.8 })).toEqual([name]);
  });

  it.each([
    ['mario', 'María López'],
    ['tim', 'Tom Reed'],
    ['jan', 'Jane Fox'],
    ['john baker', 'John Carter'],
    ['room 1235', 'Room 1234'],
    ['plan b', 'Plan'],
    ['constructor', 'Ana'],
  ])('does not match "%s" with %s at 0.8', (text, name) => {
    expect(findNames([name], text, { minScore: 0.8 })).toEqual([]);
  });

  it('ranks the whole name, then a first word, a later word and a sound-alike', () => {
    const expected = ['Jon', 'Jon Snow', 'Elton Jon', 'John Carter'];
    expect(findNames(expected.toReversed(), 'jon')).toEqual(expected);
  });

  it('returns an item once and omits removed entries', () => {
    const index = new NameIndex();
    index.add('Mail', 1);
    index.add('Mail inbox', 1);
    index.remove(index.add('Mail', 2));
    expect(index.search('mail')).toEqual([{ item: 1, score: 1, isWholeName: true, highlightRanges: [[0, 4]] }]);
  });
});

describe('as-you-type search', () => {
  const labels = ['Google Calendar', 'Calculator', 'Cámara', 'Google Maps', 'Instagram', 'YouTube', '2048'];
  const options = { isPrefixSearch: true, matchesInitials: true };

  it.each([
    ['cal', ['Calculator', 'Google Calendar']],
    ['CAMA', ['Cámara']],
    ['goo m', ['Google Maps']],
    ['gram', ['Instagram']],
    ['yout', ['YouTube']],
    ['yt', ['YouTube']],
    ['20', ['2048']],
    [' ', []],
  ])('finds "%s"', (text, expected) => {
    expect(findNames(labels, text, options)).toEqual(expected);
  });

  it('highlights the typed prefix or the initials', () => {
    expect(searchNames(labels, 'cam', options)[0].highlightRanges).toEqual([[0, 3]]);
    expect(searchNames(labels, 'gm', options)[0].highlightRanges.flat()).toEqual([0, 1, 7, 8]);
  });
});

it('finds any name by itself, with a score up to 1 and ranges inside the name', () => {
  const nameArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(nameArbitrary, name => {
      fc.pre(splitName(name).length > 0);
      const [match] = searchNames([name], name);
      expect(match.score).toBeGreaterThan(0.95);
      expect(match.score).toBeLessThanOrEqual(1);
      const offsets = [0, ...match.highlightRanges.flat(), name.length];
      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
    }),
    { seed: 7, numRuns: 300 },
  );
});
