import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { delay } from 'typed-redux-saga';
import { useSagaTask } from '../../../components/hooks/useSagaTask';
import { foldText } from '../../../domain/text';
import { searchMessages } from '../../../store/conversations/sagas';
import type { Conversation } from '../../../store/conversations/schemas';
import { selectConversations } from '../../../store/conversations/slice';

const DEBOUNCE_DELAY_MS = 200;

interface ConversationSearch {
  /** For a match in a message, `preview` is that message. */
  conversations: Conversation[];
  isSearching: boolean;
}

/** Matches titles at once, and adds matches in stored messages as they are read. */
export function useConversationSearch(query: string): ConversationSearch {
  const allConversations = useSelector(selectConversations);
  const { startTask, cancelTask } = useSagaTask();
  const [matchedMessages, setMatchedMessages] = useState<Record<string, string>>({});
  const [searchedQuery, setSearchedQuery] = useState('');

  useEffect(() => {
    setMatchedMessages({});
    if (query === '') return;
    startTask(function* () {
      yield* delay(DEBOUNCE_DELAY_MS);
      try {
        yield* searchMessages(query, (id, text) => setMatchedMessages(matches => ({ ...matches, [id]: text })));
      } finally {
        setSearchedQuery(query);
      }
    });
    return cancelTask;
  }, [cancelTask, query, startTask]);

  const conversations = useMemo(() => {
    const foldedQuery = foldText(query);
    return allConversations.flatMap(conversation => {
      const preview = matchedMessages[conversation.id];
      if (query === '' || foldText(conversation.title).includes(foldedQuery)) return [conversation];
      return preview === undefined ? [] : [{ ...conversation, preview }];
    });
  }, [allConversations, matchedMessages, query]);

  return { conversations, isSearching: query !== '' && query !== searchedQuery };
}
