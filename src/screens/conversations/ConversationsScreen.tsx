import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { PersistedGate } from '../../components/Gates';
import { useTranslator } from '../../components/hooks/useLocalization';
import { useNow } from '../../components/hooks/useNow';
import { TextDialog } from '../../components/overlays/Dialog';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { EmptyState } from '../../components/States';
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
      <SearchableList
        namespace="conversations"
        items={conversations}
        query={query}
        isSearching={isSearching}
        onQueryChange={setQuery}
        renderItem={conversation => (
          <ConversationRow
            conversation={conversation}
            now={now}
            onOpen={() => openConversation(conversation.id)}
            onShowOptions={() => setOptionsTarget(conversation)}
          />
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
