import { call, put, select, takeEvery, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import type { Contact, ContactService } from '../../services/communication/contacts';
import { getServices, waitForTimeout, watchEvents } from '../effects';
import { checkPermission } from '../permissions/sagas';
import { permissionChecked } from '../permissions/slice';
import { contactNamesListed, preloadRequested } from '../speech/slice';
import type { StoreModule } from '../types';
import { contactsCleared, contactsListed, contactsSlice, selectContacts } from './slice';

const INDEX_BATCH_SIZE = 100;

/** An entry is deleted when the address book changes. */
const listingsByService = new WeakMap<ContactService, Promise<Contact[]>>();

/** Returns the current address book. The `contacts` permission must be granted. */
export function* loadContacts(): SagaGenerator<Contact[]> {
  const { contacts: service } = yield* getServices();
  const listing = listingsByService.get(service) ?? service.listContacts();
  listingsByService.set(service, listing);
  listing.catch(() => listingsByService.delete(service));
  const contacts = yield* call(() => listing);
  if (contacts !== (yield* select(selectContacts))) {
    const favoritesFirst = [...contacts.filter(contact => contact.isFavorite), ...contacts];
    yield* put(contactsListed(contacts));
    yield* put(contactNamesListed([...new Set(favoritesFirst.map(contact => contact.name))]));
  }
  return contacts;
}

function isContactsCheck(action: unknown): action is ReturnType<typeof permissionChecked> {
  return permissionChecked.match(action) && action.payload.permission === 'contacts';
}

function* synchronizeContacts({ payload }: ReturnType<typeof permissionChecked>): SagaGenerator<void> {
  if (payload.isGranted) {
    const contacts = yield* loadContacts();
    const { getPersonIndex } = yield* call(() => import('../../domain/contacts/personIndex'));
    do yield* waitForTimeout(1);
    while (getPersonIndex(contacts).indexBatch(INDEX_BATCH_SIZE));
  } else if (yield* select(selectContacts)) {
    listingsByService.delete((yield* getServices()).contacts);
    yield* put(contactsCleared());
    yield* put(contactNamesListed([]));
  }
}

export const contactsModule: StoreModule = {
  slice: contactsSlice,
  *saga() {
    const { contacts: service } = yield* getServices();
    // A checked permission is checked again on each resume, which also reads a changed address book.
    yield* takeEvery(preloadRequested, () => checkPermission('contacts'));
    yield* takeLatest(isContactsCheck, synchronizeContacts);
    yield* watchEvents(service.onChange, () => call(() => listingsByService.delete(service)));
  },
};
