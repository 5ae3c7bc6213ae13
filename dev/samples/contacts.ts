import type { Language } from '../../contracts/language';
import type { Contact, PhoneNumber } from '../../src/services/communication/contacts';

const NUMBER_TYPES: PhoneNumber['type'][] = ['mobile', 'work', 'home'];
const FAVORITE_COUNT = 4;

type ContactRow = [name: string | Record<Language, string>, numberCount?: number];

const CONTACT_ROWS: ContactRow[] = [
  ['Laura Vidal'],
  [{ en: 'Mom ❤️', es: 'Mamá ❤️' }],
  ['Daniel Okafor', 2],
  ['Jimena Ortiz'],
  ['Laura Chen'],
  ['John Whitaker', 3],
  ['José Martínez'],
  ['Robert Lindqvist'],
  ['Ana María Soto'],
  ['Priya Raman'],
  ['Carlos Núñez'],
  ['Sarah O’Neill'],
  ['Dr. Patel'],
  ['Pizzeria Vesuvio 🍕'],
  ['Noor Haddad', 0],
];

/** The first three numbers are the mobile, work and home numbers. */
export function createContact(name: string, numbers: string[], fields?: Partial<Contact>): Contact {
  return {
    id: [name, ...numbers].join('/'),
    name,
    nicknames: [],
    isFavorite: false,
    phoneNumbers: numbers.map((number, index) => ({ number, type: NUMBER_TYPES[index] ?? 'other', isDefault: false })),
    ...fields,
  };
}

/** The numbers are in the range 555-0100 to 555-0199, which is reserved for fiction. */
export function listSampleContacts(language: Language): Contact[] {
  return CONTACT_ROWS.map(([name, numberCount = 1], rowIndex) =>
    createContact(
      typeof name === 'string' ? name : name[language],
      Array.from({ length: numberCount }, (_, index) => `+1 202-555-0${110 + rowIndex * 5 + index}`),
      { isFavorite: rowIndex < FAVORITE_COUNT },
    ),
  );
}
