import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectNotice, selectPhase, selectPrompt } from '../../../assistant/slice';
import { MessageCard, ResultCard } from '../../../components/cards/ResultCard';
import { LiveTranscript } from '../../../components/LiveTranscript';
import { RemainingTurns } from '../../../components/RemainingTurns';
import { Text } from '../../../components/Text';
import { capitalizeText } from '../../../domain/text';
import type { Message } from '../../../store/conversations/schemas';

/** The live transcript while listening, and otherwise the last request in `messages` with its replies. */
export function LatestExchange({ messages }: { messages: Message[] }): ReactElement {
  const isListening = useSelector(selectPhase) === 'listening';
  const notice = useSelector(selectNotice);
  const hasPrompt = useSelector(selectPrompt) !== null;
  if (isListening && !hasPrompt)
    return (
      <View className="px-3">
        <LiveTranscript />
      </View>
    );

  const requestIndex = messages.findLastIndex(message => message.role === 'user');
  const showsExchange = !notice || hasPrompt;
  const request = showsExchange ? messages[requestIndex] : undefined;
  const replies = showsExchange ? messages.slice(requestIndex + 1) : [];
  return (
    <View aria-live="polite" className="gap-3">
      {request && (
        <Text variant="headline" numberOfLines={4} className="px-1 pb-1">
          {capitalizeText(request.text)}
        </Text>
      )}
      {replies.map(message => (
        <MessageCard key={message.id} message={message} />
      ))}
      {notice && <ResultCard result={notice} />}
      {replies.some(message => message.source === 'cloud') && <RemainingTurns />}
      {isListening && (
        <View className="px-1 pt-1">
          <LiveTranscript isCompact />
        </View>
      )}
    </View>
  );
}
