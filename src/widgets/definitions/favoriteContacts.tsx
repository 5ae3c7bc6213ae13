import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { useAssistantEntry } from '../../components/hooks/useAssistantEntry';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useRuntime } from '../../components/hooks/useRuntime';
import type { Services } from '../../services';
import { loadContacts } from '../../store/contacts/sagas';
import { selectFavoriteContacts } from '../../store/contacts/slice';
import { runDeviceAction } from '../../store/layout/deviceAction';
import { Notice, PendingCard } from '../components/states';
import { MAX_TILE_COUNT, TileLayout, type Tile } from '../components/TileLayout';
import { useWidgetQuery } from '../refresh/hooks';
import type { WidgetQuery } from '../refresh/queryCache';
import type { WidgetDefinition } from '../types';

const CONTACTS_URL = 'content://com.android.contacts/contacts';

/** The contacts themselves are in the store. */
const QUERY: WidgetQuery<number> = {
  key: 'contactCount',
  loadData: async ({ runSaga }) => (await runSaga(loadContacts).toPromise()).length,
  subscribe: ({ contacts }, listener) => contacts.onChange(listener),
};

function createContactTile(key: string, name: string): Tile {
  return { key, caption: name.split(' ')[0] ?? name, renderGraphic: size => <Avatar name={name} size={size} /> };
}

function FavoriteContacts(): ReactElement {
  const t = useTranslator('widgets');
  const { runSaga } = useRuntime();
  const { submitRequest } = useAssistantEntry();
  const query = useWidgetQuery(QUERY);
  const contacts = useSelector(selectFavoriteContacts);
  if (query.data === undefined) return <PendingCard {...query} />;
  if (contacts.length === 0) {
    return (
      <Notice
        title={t('favoriteContacts.empty')}
        actionLabel={t('favoriteContacts.add')}
        onPress={() =>
          runSaga(runDeviceAction, 'open the contacts', ({ system }: Services) => system.openUrl(CONTACTS_URL))
        }
      />
    );
  }
  const tiles = contacts.slice(0, MAX_TILE_COUNT).map(({ id, name }): Tile => ({
    ...createContactTile(id, name),
    label: t('favoriteContacts.call', { name }),
    onPress: () => submitRequest({ intent: 'contact.call', slots: { contactId: id } }),
  }));
  return <TileLayout tiles={tiles} />;
}

function FavoriteContactsExample(): ReactElement {
  const names = useTranslator('widgets')('example.contactNames').split('\n');
  return <TileLayout tiles={names.map(name => createContactTile(name, name))} />;
}

export const favoriteContacts: WidgetDefinition = {
  icon: Star,
  color: 'gold',
  permission: 'contacts',
  Content: FavoriteContacts,
  Example: FavoriteContactsExample,
};
