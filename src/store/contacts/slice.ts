import { createSelector, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Contact } from '../../services/communication/contacts';
import { getActionTimestamp } from '../timestamps';

/** Whom "call her back" and "tell him" refer to. */
export interface RecentPerson {
  name: string;
  /** Set after a call or a new message. */
  phoneNumber?: string;
  /** Set after a message was read out or answered. */
  threadKey?: string;
}

interface ContactsState {
  /** `null` until they are read, which happens once the `contacts` permission is found to be granted. */
  contacts: Contact[] | null;
  recentPerson: (RecentPerson & { mentionedAt: number }) | null;
}

const initialState: ContactsState = { contacts: null, recentPerson: null };

/** The address book. It is never stored. */
export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    contactsListed(state, { payload }: PayloadAction<Contact[]>) {
      // Immer does not traverse a frozen array.
      state.contacts = freeze(payload);
    },
    contactsCleared(state) {
      state.contacts = null;
    },
    personMentioned(state, action: PayloadAction<RecentPerson | null>) {
      state.recentPerson = action.payload && { ...action.payload, mentionedAt: getActionTimestamp(action) };
    },
  },
  selectors: { selectContacts: state => state.contacts, selectRecentPerson: state => state.recentPerson },
});

export const { contactsListed, contactsCleared, personMentioned } = contactsSlice.actions;
export const { selectContacts, selectRecentPerson } = contactsSlice.selectors;

/** The starred contacts that have a phone number. */
export const selectFavoriteContacts = createSelector([selectContacts], contacts =>
  (contacts ?? []).filter(contact => contact.isFavorite && contact.phoneNumbers.length > 0),
);
