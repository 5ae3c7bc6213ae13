import { FlashList } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useNow } from '../../components/hooks/useNow';
import { SectionHeading } from '../../components/List';
import { TextDialog } from '../../components/overlays/Dialog';
import { Screen } from '../../components/Screen';
import { EmptyState, LoadingState } from '../../components/States';
import { SearchField } from '../../components/TextField';
import { MAX_TITLE_LENGTH, type Conversation } from '../../store/conversations/schemas';
import { conversationOpened } from '../../store/conversations/sessionSlice';
import { conversationRenamed, conversationsBinding } from '../../store/conversations/slice';
import { navigationRequested } from '../../store/navigation/routes';
import { ConversationOptions } from './components/ConversationOptions';
import { ConversationRow } from './components/ConversationRow';
import { useConversationSearch } from './hooks/useConversationSearch';

function ConversationList(): ReactElement {
  const t = useTranslator('conversations');
  const dispatch = useDispatch();
  const now = useNow();
  const [query, setQuery] = useState('');
  const [optionsTarget, setOptionsTarget] = useState<Conversation | null>(null);
  const [renameTarget, setRenameTarget] = useState<Conversation | null>(null);
  const { conversations, isSearching } = useConversationSearch(query.trim());

  function openConversation(conversationId: string | null): void {
    dispatch(conversationOpened(conversationId));
    dispatch(navigationRequested({ name: 'Chat' }));
  }

  if (conversations.length === 0 && query === '') {
    return (
      <EmptyState icon={MessagesSquare} iconColor="violet" title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button label={t('startConversation')} onPress={() => openConversation(null)} />
      </EmptyState>
    );
  }
  return (
    <>
      <View className="px-4 pb-1 pt-4">
        <SearchField label={t('searchLabel')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={conversations}
        keyExtractor={conversation => conversation.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 16 }}
        ListEmptyComponent={
          isSearching ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={Search}
              iconColor="graphite"
              title={t('noResultsTitle')}
              message={t('noResultsMessage', { query })}
            />
          )
        }
        renderItem={({ item: conversation, index }) => (
          <View className="gap-2 px-4 pt-2">
            {conversation.pinned !== conversations[index - 1]?.pinned && (
              <View className="pt-2">
                <SectionHeading title={t(conversation.pinned ? 'pinnedHeading' : 'recentHeading')} />
              </View>
            )}
            <ConversationRow
              conversation={conversation}
              now={now}
              onOpen={() => openConversation(conversation.id)}
              onShowOptions={() => setOptionsTarget(conversation)}
            />
          </View>
        )}
      />
      {optionsTarget && (
        <ConversationOptions
          conversation={optionsTarget}
          onRename={() => setRenameTarget(optionsTarget)}
          onClose={() => setOptionsTarget(null)}
        />
      )}
      {renameTarget && (
        <TextDialog
          title={t('renameTitle')}
          fieldLabel={t('nameLabel')}
          initialText={renameTarget.title}
          maxLength={MAX_TITLE_LENGTH}
          onSubmit={title => dispatch(conversationRenamed({ id: renameTarget.id, title }))}
          onClose={() => setRenameTarget(null)}
        />
      )}
    </>
  );
}

export function ConversationsScreen(): ReactElement {
  const t = useTranslator('conversations');
  return (
    <Screen title={t('title')}>
      <PersistedGate binding={conversationsBinding}>
        <ConversationList />
      </PersistedGate>
    </Screen>
  );
}
