import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectCloudQuestion, selectNotice, turnCancelled } from '../../../assistant/slice';
import { Button } from '../../../components/Button';
import { MessageCard, ResultCard } from '../../../components/cards/ResultCard';
import { useEndsWithAnswer } from '../../../components/hooks/useEndsWithAnswer';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/theme';
import type { Message } from '../../../store/conversations/schemas';

const PROXIMITY_DISTANCE = 48;

const renderMessage: ListRenderItem<Message> = ({ item: message }) =>
  message.role === 'user' ? (
    <View className="items-end px-4 pt-3">
      <Text selectable tone="white" className="max-w-[88%] rounded-card rounded-br bg-primary px-3.5 py-2.5">
        {message.text}
      </Text>
    </View>
  ) : (
    <View className="pl-4 pr-10 pt-3">
      <MessageCard key={message.id} message={message} />
    </View>
  );

function PendingReply(): ReactElement {
  const t = useTranslator('assistant');
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const notice = useSelector(selectNotice);
  const isWaitingForCloud = useSelector(selectCloudQuestion) !== null;
  return (
    <View className="pb-3 pl-4 pr-10">
      {notice && (
        <View className="pt-3">
          <ResultCard result={notice} />
        </View>
      )}
      {isWaitingForCloud && (
        <View className="mt-3 flex-row items-center gap-2.5 self-start rounded-card rounded-bl bg-card pl-3.5">
          <ActivityIndicator aria-hidden color={colors.link} />
          <Text tone="muted">{t('orbHint.processing')}</Text>
          <Button label={t('stop')} variant="plain" onPress={() => dispatch(turnCancelled())} />
        </View>
      )}
    </View>
  );
}

/** Stays at the newest message until the user scrolls away, and returns there when a message is added. */
export function MessageList({ messages }: { messages: Message[] }): ReactElement {
  const listRef = useRef<FlashListRef<Message>>(null);
  const scrollState = useRef({ followsEnd: true, offset: 0, contentHeight: 0 });
  const notice = useSelector(selectNotice);
  const endsWithAnswer = useEndsWithAnswer();

  /** Where a final answer starts. Following stops there, so that a tall answer is read from its first line. */
  function getAnswerOffset(): number {
    return (endsWithAnswer ? listRef.current?.getLayout(messages.length - 1)?.y : undefined) ?? Infinity;
  }

  function followEnd(): void {
    const { followsEnd, offset, contentHeight } = scrollState.current;
    if (!followsEnd) return;
    const answerOffset = getAnswerOffset();
    const isReading = offset > answerOffset + PROXIMITY_DISTANCE;
    listRef.current?.scrollToOffset({
      offset: isReading ? contentHeight : Math.min(answerOffset, contentHeight),
      animated: false,
    });
  }

  const resumeFollowing = useEffectEvent(() => {
    scrollState.current.followsEnd = true;
    followEnd();
  });
  useEffect(() => resumeFollowing(), [messages.length, notice, endsWithAnswer]);

  return (
    <FlashList
      ref={listRef}
      role="log"
      aria-live="polite"
      tabIndex={0}
      data={messages}
      renderItem={renderMessage}
      keyExtractor={message => message.id}
      getItemType={message => message.role}
      ListFooterComponent={PendingReply}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => {
        scrollState.current.contentHeight = height;
        followEnd();
      }}
      onLayout={followEnd}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const { followsEnd, offset } = scrollState.current;
        const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < PROXIMITY_DISTANCE;
        const isApproaching = contentOffset.y >= offset && contentOffset.y < getAnswerOffset() + PROXIMITY_DISTANCE;
        scrollState.current.followsEnd = isNearEnd || (followsEnd && isApproaching);
        scrollState.current.offset = contentOffset.y;
      }}
    />
  );
}
