import type { Subscribe } from '../subscription';

export interface PhoneNumber {
  /** As written in the address book. */
  number: string;
  type: 'mobile' | 'home' | 'work' | 'other';
  isDefault: boolean;
}

export interface Contact {
  id: string;
  name: string;
  nicknames: string[];
  isFavorite: boolean;
  /** A number that several accounts hold can occur once per account. */
  phoneNumbers: PhoneNumber[];
}

export interface ContactService {
  /** Rejects without the `contacts` permission. */
  listContacts: () => Promise<Contact[]>;
  /** Emits only after the first `listContacts`. */
  onChange: Subscribe;
}
