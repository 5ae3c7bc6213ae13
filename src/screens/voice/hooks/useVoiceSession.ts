import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { take } from 'typed-redux-saga';
import { assistantOpened, listeningRequested } from '../../../assistant/slice';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useStopAudioOnLeave } from '../../../components/hooks/useStopAudioOnLeave';
import { useIsWindowActive, useWindow } from '../../../components/hooks/useWindow';
import type { Message } from '../../../store/conversations/schemas';
import { messageAdded, selectMessages } from '../../../store/conversations/sessionSlice';

/** Starts listening when the screen opens, and returns the messages added since. */
export function useVoiceSession(): Message[] {
  const dispatch = useDispatch();
  const { goBack } = useWindow();
  const { runSaga } = useRuntime();
  const isWindowActive = useIsWindowActive();
  const [firstMessageId, setFirstMessageId] = useState<string | null>(null);
  const allMessages = useSelector(selectMessages);
  const firstIndex = allMessages.findLastIndex(message => message.id === firstMessageId);
  const messages = firstIndex < 0 ? [] : allMessages.slice(firstIndex);
  const hasOpenedOtherApp = !isWindowActive && messages.at(-1)?.result?.kind === 'done';
  useStopAudioOnLeave();

  useEffect(() => {
    const task = runSaga(function* () {
      setFirstMessageId((yield* take(messageAdded)).payload.message.id);
    });
    dispatch(assistantOpened());
    dispatch(listeningRequested());
    return () => task.cancel();
  }, [dispatch, runSaga]);

  useEffect(() => {
    if (hasOpenedOtherApp) goBack();
  }, [goBack, hasOpenedOtherApp]);

  return messages;
}
