import fc from 'fast-check';
import { PersonIndex } from './personIndex';
import { isPhoneNumber, rankPhoneNumbers } from './phoneNumbers';
import { RecipientResolver } from './recipients';

const NAMES =
  `John Smith|Jimena Ortiz|José Martínez|Robert King|García, Lucía|Iván 🎸|🌻Rosa Gil|Sarah O’Neill|Dr. Patel
  |Kaitlyn Ng|Mohammed Ali|Brian Lee|Matt Walker|Matt Brown|María del Carmen López|Yolanda Vázquez|AA Mamá|Jake's Dad
  |Papa Johns|Pedro Fontanero|Sonia Bell|Hermana de Lucas`.split(/\s*\|/);

function resolveNames(text, { names = NAMES, facts = [] } = {}) {
  const index = new PersonIndex(names.map(name => (typeof name === 'string' ? { name } : name)));
  return new RecipientResolver(index, facts).resolveRecipient(text).matches.map(match => match.person.name);
}

describe('recipient resolution', () => {
  it.each([
    ['jose martinez', 'José Martínez'],
    ['Smith John', 'John Smith'],
    ['lucia garcia', 'García, Lucía'],
    ['Jon', 'John Smith'],
    ['Ximena', 'Jimena Ortiz'],
    ['Llolanda Básquez', 'Yolanda Vázquez'],
    ['Katelyn', 'Kaitlyn Ng'],
    ['Muhammad', 'Mohammed Ali'],
    ['Bryan Li', 'Brian Lee'],
    ['Bob', 'Robert King'],
    ['Pepe', 'José Martínez'],
    ['Maricarmen', 'María del Carmen López'],
    ['Ivan', 'Iván 🎸'],
    ['Rosa', '🌻Rosa Gil'],
    ["Sara O'Neil", 'Sarah O’Neill'],
    ["Robert's", 'Robert King'],
    ['doctor Patel', 'Dr. Patel'],
    ['Matt W.', 'Matt Walker'],
    ['mother', 'AA Mamá'],
    ['fontanero', 'Pedro Fontanero'],
    ['Mr. King', 'Robert King'],
    ['Iván, mi hermano', 'Iván 🎸'],
    ['cousin Robert', 'Robert King'],
    ["Jake's dad", "Jake's Dad"],
  ])('resolves %s to %s', (text, expectedName) => {
    expect(resolveNames(text)[0]).toBe(expectedName);
  });

  it.each([
    'Zebulon',
    'John Baker',
    'Mario',
    'Matt Z',
    'dad',
    'son',
    'hermana',
    "Robert's sister",
    'madre de José',
    '',
  ])('finds no one for "%s"', text => expect(resolveNames(text)).toEqual([]));

  it('ranks an exact spelling above a favorite sound-alike, and a favorite above an equal name', () => {
    const names = ['Jon Hale', { name: 'John Ford', isFavorite: true }, { name: 'Jon Paul Wu', isFavorite: true }];
    expect(resolveNames('Jon', { names })).toEqual(['Jon Paul Wu', 'Jon Hale', 'John Ford']);
  });

  it('offers only homophones beside an exact full name', () => {
    const names = ['Mario Vega', 'María Bega', 'María Vega'];
    expect(resolveNames('maria vega', { names })).toEqual(['María Vega', 'María Bega']);
  });

  it('matches the nickname field of a contact', () => {
    expect(resolveNames('Sparky', { names: [{ name: 'Tom Reed', nicknames: ['Sparky'] }] })).toEqual(['Tom Reed']);
  });

  it('prefers memory to a literal name, in either language', () => {
    const facts = [
      { key: 'madre', value: 'Rosa' },
      { key: 'prima', value: 'Sonia' },
      { key: 'piano tuner', value: 'Brian' },
    ];
    expect(resolveNames('mom', { facts })).toEqual(['🌻Rosa Gil']);
    expect(resolveNames('cousin', { facts })).toEqual(['Sonia Bell']);
    expect(resolveNames('primo', { facts })).toEqual([]);
    expect(resolveNames('the piano tuner', { facts })).toEqual(['Brian Lee']);
  });

  it('finds every name by itself, and accepts any text', () => {
    const name = fc
      .array(fc.stringMatching(/^[A-ZÁÑ][a-zéñü]{1,9}$/), { minLength: 2, maxLength: 3 })
      .map(words => words.join(' '));
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('constructor', '__proto__'));
    fc.assert(
      fc.property(fc.array(name, { minLength: 1 }), text, (names, query) => {
        expect(resolveNames(names[0].toLowerCase(), { names })).toContain(names[0]);
        expect(names).toEqual(expect.arrayContaining(resolveNames(query, { names })));
      }),
      { seed: 1 },
    );
  });
});

describe('phone numbers', () => {
  it('merges the national and international forms, and ranks the default first', () => {
    const phoneNumbers = [
      { number: '07700 900123', type: 'mobile', isDefault: false },
      { number: '+44 7700 900123', type: 'other', isDefault: false },
      { number: '123', type: 'work', isDefault: true },
    ];
    expect(rankPhoneNumbers({ phoneNumbers }).map(({ number }) => number)).toEqual(['123', '07700 900123']);
    expect(rankPhoneNumbers({ phoneNumbers }, 'mobile')[0].number).toBe('07700 900123');
  });

  it('accepts formatted numbers but no service code', () => {
    expect(['(202) 555-0100', '+1 202.555.0100', '*#06#', '12', 'room 101'].map(isPhoneNumber)).toEqual([
      true,
      true,
      false,
      false,
      false,
    ]);
  });
});
