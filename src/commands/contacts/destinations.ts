import { put, type SagaGenerator } from 'typed-redux-saga';
import type { Command } from '../../domain/assistantResult';
import { getPersonIndex } from '../../domain/contacts/personIndex';
import { isPhoneNumber, rankPhoneNumbers } from '../../domain/contacts/phoneNumbers';
import { RecipientResolver, type RecipientResolution } from '../../domain/contacts/recipients';
import { capitalizeText } from '../../domain/text';
import type { Contact, PhoneNumber } from '../../services/communication/contacts';
import { loadContacts } from '../../store/contacts/sagas';
import { personMentioned, type RecentPerson } from '../../store/contacts/slice';
import { loadFacts, saveFact } from '../../store/memory/sagas';
import { requirePermission } from '../../store/permissions/sagas';
import { getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';

export interface RecipientSlots {
  recipient?: string;
  phoneNumber?: string;
  /** The name to show for `phoneNumber`. */
  displayName?: string;
  /** Set by a button that stands for one contact. */
  contactId?: string;
  /** The answer to "Who is your sister?". */
  relativeName?: string;
}

/** A number that can be called or written to. */
export interface Destination {
  name: string;
  phoneNumber: string;
  numberType?: PhoneNumber['type'];
  contactId?: string;
  /** A relation whose given name fits several contacts. Confirming this destination settles it. */
  ambiguousRelation?: string;
}

export interface DestinationList {
  /** Best first. */
  destinations: [Destination, ...Destination[]];
  /** The question above several destinations. */
  pickerText: string;
}

const MAX_DESTINATION_COUNT = 6;
const NAMESAKE_SCORE_MARGIN = 0.05;

export function* createContactResolver(): SagaGenerator<RecipientResolver<Contact>> {
  yield* requirePermission('contacts');
  return new RecipientResolver(getPersonIndex(yield* loadContacts()), yield* loadFacts());
}

export function createRecipientSlots({ name, phoneNumber }: RecentPerson): RecipientSlots {
  return phoneNumber ? { recipient: undefined, phoneNumber, displayName: name } : { recipient: name };
}

export function getContactName({ destinations: [{ contactId, name }] }: DestinationList): string | null {
  return contactId === undefined ? null : name;
}

function listNumber(phoneNumber: string, name = phoneNumber): DestinationList {
  return { destinations: [{ name, phoneNumber }], pickerText: '' };
}

function* listContactNumbers(
  contacts: readonly Contact[],
  preferredType: PhoneNumber['type'] | undefined,
  isGroup = false,
): SagaGenerator<DestinationList | CommandResult> {
  const t = yield* getTranslator('contacts');
  const reachableContacts = contacts.filter(contact => contact.phoneNumbers.length > 0);
  const contactCount = reachableContacts.length;
  // Each contact keeps one option, and the best contacts' further numbers take the rest.
  let spareOptionCount = contactCount > 1 ? Math.max(0, MAX_DESTINATION_COUNT - contactCount) : Infinity;
  const [best, ...others] = reachableContacts.slice(0, MAX_DESTINATION_COUNT).flatMap(contact => {
    const allNumbers = rankPhoneNumbers(contact, preferredType);
    const numbers = allNumbers
      .filter(({ type }) => type === preferredType || allNumbers[0]?.type !== preferredType)
      .slice(0, 1 + spareOptionCount);
    spareOptionCount -= numbers.length - 1;
    const { id: contactId, name } = contact;
    return numbers.map(({ number, type }) => ({ contactId, name, phoneNumber: number, numberType: type }));
  });
  if (!best) {
    const text = t('noNumber', { name: contacts[0]?.name });
    return { kind: 'error', title: t('noNumberTitle'), text, storedText: t('stored.failure') };
  }
  const destinations: DestinationList['destinations'] = [best, ...others];
  if (isGroup) return { destinations, pickerText: t('onePersonOnly') };
  if (contactCount > MAX_DESTINATION_COUNT) return { destinations, pickerText: t('manyContacts', { contactCount }) };
  return { destinations, pickerText: t(contactCount > 1 ? 'whichContact' : 'whichNumber') };
}

function* explainMissingContact(
  name: string,
  { isRelation, rememberedValue }: RecipientResolution<Contact>,
  command: Command,
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('contacts');
  if (isRelation && rememberedValue === undefined) {
    const text = t(/[^is]s$/i.test(name) ? 'askPluralRelation' : 'askRelation', { relation: name.toLowerCase() });
    return { kind: 'question', text, command, slotName: 'relativeName', storedText: text };
  }
  const text =
    rememberedValue === undefined
      ? t('notFound', { name })
      : t('relativeNotFound', { relation: name, name: rememberedValue });
  return { kind: 'error', title: t('notFoundTitle'), text, storedText: t('stored.failure') };
}

/** Returns the numbers that the recipient slots of `command` stand for, or the reply when there are none. */
export function* findDestinations(
  command: Command,
  preferredType?: PhoneNumber['type'],
): SagaGenerator<DestinationList | CommandResult> {
  const { recipient = '', phoneNumber, displayName, contactId, relativeName }: RecipientSlots = command.slots;
  if (phoneNumber) return listNumber(phoneNumber, displayName);
  if (isPhoneNumber(recipient)) return listNumber(recipient);

  const resolver = yield* createContactResolver();
  const selectedContact = (yield* loadContacts()).find(({ id }) => id === contactId);
  if (selectedContact) return yield* listContactNumbers([selectedContact], preferredType);

  const name = relativeName ?? recipient;
  const resolution = resolver.resolveRecipient(name);
  const [best] = resolution.matches;
  // A similar name is no substitute for a contact who has no number.
  const minScore = best?.person.phoneNumbers.length === 0 ? best.score - NAMESAKE_SCORE_MARGIN : 0;
  const contacts = [...new Set(resolution.matches.filter(({ score }) => score >= minScore).map(match => match.person))];
  const knownNumber = [name, resolution.rememberedValue ?? ''].find(isPhoneNumber);
  if (contacts.length === 0 && !knownNumber) return yield* explainMissingContact(name, resolution, command);
  if (relativeName) yield* saveFact({ key: recipient, value: contacts.length === 1 ? contacts[0]!.name : name });
  if (contacts.length === 0 && knownNumber) return listNumber(knownNumber, capitalizeText(recipient));
  const list = yield* listContactNumbers(contacts, preferredType, resolution.isGroup);
  if (relativeName && contacts.length > 1 && !resolution.isGroup && 'destinations' in list)
    for (const destination of list.destinations) destination.ambiguousRelation = recipient;
  return list;
}

/** Records the person whom the user has confirmed for a call or message. */
export function* rememberDestination({ name, phoneNumber, ambiguousRelation }: Destination): SagaGenerator<void> {
  yield* put(personMentioned({ name, phoneNumber }));
  if (ambiguousRelation) yield* saveFact({ key: ambiguousRelation, value: name });
}
