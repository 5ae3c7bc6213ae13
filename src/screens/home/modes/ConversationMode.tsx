import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { assistantOpened, selectNotice, selectPhase, selectPrompt, textSubmitted } from '../../../assistant/slice';
import { MessageCard, ResultCard } from '../../../components/cards/ResultCard';
import { Chip } from '../../../components/Chip';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useAssistantEntry } from '../../../components/hooks/useAssistantEntry';
import { useEndsWithAnswer } from '../../../components/hooks/useEndsWithAnswer';
import { useOpenConversation } from '../../../components/hooks/useOpenConversation';
import { InputBar } from '../../../components/InputBar';
import { Orb } from '../../../components/orb/Orb';
import { RemainingTurns } from '../../../components/RemainingTurns';
import { Text } from '../../../components/Text';
import { capitalizeText } from '../../../domain/text';
import { navigationRequested } from '../../../store/navigation/routes';
import { getFrameStyle } from '../frameStyle';
import { ClockCaption, useClockText } from './Clock';
import { DrawerButton } from './ModeButtons';
import type { ModeProps } from './modeProps';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 19) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function Greeting({ geometry, isPaused, onOpenDrawer }: ModeProps): ReactElement {
  const t = useTranslator('home');
  const tAssistant = useTranslator('assistant');
  const dispatch = useDispatch();
  const { now, time, weekday, monthAndDay } = useClockText();
  return (
    <View className="flex-row items-center gap-3 px-4" style={getFrameStyle(geometry.clockFrame)}>
      <Pressable
        role="button"
        aria-label={tAssistant('openChat')}
        className="active:opacity-70"
        onPress={() => dispatch(navigationRequested({ name: 'Chat' }))}
      >
        <Orb size={48} isPaused={isPaused} />
      </Pressable>
      <View className="flex-1">
        <ClockCaption variant="headline">{t(`greeting.${getDayPeriod(new Date(now).getHours())}`)}</ClockCaption>
        <ClockCaption variant="footnote">{`${time} · ${weekday}, ${monthAndDay}`}</ClockCaption>
      </View>
      <DrawerButton onPress={onOpenDrawer} />
    </View>
  );
}

function ReplyBubble({ text }: { text: string }): ReactElement {
  return (
    <View className="self-start rounded-[20px] rounded-bl-md border border-separator bg-card px-4 py-3">
      <Text>{text}</Text>
    </View>
  );
}

interface ExchangeProps {
  onSubmit: (text: string) => void;
  onRepliesLayout: (offset: number) => void;
}

function Exchange({ onSubmit, onRepliesLayout }: ExchangeProps): ReactElement | null {
  const t = useTranslator('assistant');
  const { messages, status } = useOpenConversation();
  const notice = useSelector(selectNotice);
  const isProcessing = useSelector(selectPhase) === 'processing';
  const requestIndex = messages.findLastIndex(message => message.role === 'user');
  const request = messages[requestIndex];
  const replies = messages.slice(requestIndex + 1);
  if (status === 'loading') return null;
  if (notice) return <ResultCard result={notice} />;
  if (messages.length === 0) {
    return (
      <>
        <ReplyBubble text={t('emptyTitle')} />
        <View className="items-end">
          {[t('suggestions.percentage'), t('suggestions.timer')].map(text => (
            <Chip key={text} label={text} onPress={() => onSubmit(text)} />
          ))}
        </View>
      </>
    );
  }
  return (
    <>
      {request && (
        <View className="max-w-[85%] self-end rounded-[20px] rounded-br-md bg-primary px-4 py-2.5">
          <Text tone="white" numberOfLines={3}>
            {capitalizeText(request.text)}
          </Text>
        </View>
      )}
      {replies.length > 0 && (
        <View className="mr-8 gap-2" onLayout={({ nativeEvent }) => onRepliesLayout(nativeEvent.layout.y)}>
          {replies.map(message => (
            <MessageCard key={message.id} message={message} />
          ))}
        </View>
      )}
      {isProcessing && <ReplyBubble text={t('orbHint.processing')} />}
      {replies.some(message => message.source === 'cloud') && <RemainingTurns />}
    </>
  );
}

export function ConversationMode(props: ModeProps): ReactElement {
  const dispatch = useDispatch();
  const { openVoice } = useAssistantEntry();
  const hasPrompt = useSelector(selectPrompt) !== null;
  const scrollView = useRef<ScrollView>(null);
  const repliesOffset = useRef(0);
  const endsWithAnswer = useEndsWithAnswer();

  function showReplies(offset = repliesOffset.current): void {
    repliesOffset.current = offset;
    if (endsWithAnswer) scrollView.current?.scrollTo({ y: offset, animated: false });
    else scrollView.current?.scrollToEnd({ animated: false });
  }

  function submitText(text: string): void {
    // Opening the assistant discards the prompt that `text` may answer.
    if (!hasPrompt) dispatch(assistantOpened());
    dispatch(textSubmitted(text));
  }

  return (
    <>
      <Greeting {...props} />
      <View
        testID="home-conversation"
        className="gap-2 px-4 pb-2 pt-1"
        style={getFrameStyle(props.geometry.assistantFrame)}
      >
        <ScrollView
          ref={scrollView}
          tabIndex={0}
          aria-live="polite"
          className="flex-1 rounded-card"
          contentContainerClassName="grow justify-end gap-2"
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={() => showReplies()}
        >
          <Exchange onSubmit={submitText} onRepliesLayout={showReplies} />
        </ScrollView>
        <InputBar onMicrophonePress={openVoice} onSubmit={submitText} />
      </View>
    </>
  );
}
