import { useSelector } from 'react-redux';
import { selectCloudQuestion, selectNotice, selectPrompt } from '../../assistant/slice';
import { selectMessages } from '../../store/conversations/sessionSlice';

/** Whether the open conversation ends with a reply to read from its start, with no prompt or status to show below. */
export function useEndsWithAnswer(): boolean {
  const endsWithReply = useSelector(selectMessages).at(-1)?.role === 'assistant';
  const pendingItems = [useSelector(selectPrompt), useSelector(selectNotice), useSelector(selectCloudQuestion)];
  return endsWithReply && pendingItems.every(item => item === null);
}
