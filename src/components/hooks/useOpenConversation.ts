import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import type { Message } from '../../store/conversations/schemas';
import { loadOpenConversation } from '../../store/conversations/sessionSagas';
import { selectAreMessagesRead, selectMessages } from '../../store/conversations/sessionSlice';
import type { LoadStatus } from '../../store/persistence/slice';
import { useRuntime } from './useRuntime';

interface OpenConversation {
  messages: Message[];
  status: LoadStatus;
  loadMessages: () => void;
}

export function useOpenConversation(): OpenConversation {
  const { runSaga } = useRuntime();
  const areMessagesRead = useSelector(selectAreMessagesRead);
  const [hasFailed, setHasFailed] = useState(false);

  const loadMessages = useCallback(() => {
    setHasFailed(false);
    runSaga(loadOpenConversation)
      .toPromise()
      .catch(() => setHasFailed(true));
  }, [runSaga]);

  useEffect(() => {
    if (!areMessagesRead) loadMessages();
  }, [areMessagesRead, loadMessages]);

  const pendingStatus = hasFailed ? 'failed' : 'loading';
  return { messages: useSelector(selectMessages), status: areMessagesRead ? 'loaded' : pendingStatus, loadMessages };
}
