import Pin from 'lucide-react-native/icons/pin';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { call, select, type SagaGenerator } from 'typed-redux-saga';
import { useAssistantEntry } from '../../components/hooks/useAssistantEntry';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { convertMarkdownToText } from '../../domain/markdown';
import { capitalizeText, truncateText } from '../../domain/text';
import { getMessageRepository } from '../../store/conversations/messageRepository';
import type { Conversation, Message } from '../../store/conversations/schemas';
import {
  conversationOpened,
  selectAreMessagesRead,
  selectMessages,
  selectOpenConversationId,
} from '../../store/conversations/sessionSlice';
import { conversationsBinding, selectConversation, selectFirstConversation } from '../../store/conversations/slice';
import { getServices } from '../../store/effects';
import { Card, Header, HEADER_HEIGHT } from '../components/frame';
import { Notice, PendingCard } from '../components/states';
import { getLineHeight, WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { Glow } from '../graphics/Glow';
import { HOUR_MS, useWidgetQuery, useWidgetToday } from '../refresh/hooks';
import type { WidgetQuery } from '../refresh/queryCache';
import type { WidgetDefinition } from '../types';

/** More than the largest widget shows. */
const MAX_TEXT_LENGTH = 1200;
const FOOTER_HEIGHT = 40;
/** A bubble's margin and padding. */
const BUBBLE_SPACING = 22;

interface Exchange {
  question?: string;
  latestText: string;
}

/** The newest messages of the open conversation may not be in storage yet. */
function* readConversationMessages(conversationId: string): SagaGenerator<Message[]> {
  const isOpen = (yield* select(selectOpenConversationId)) === conversationId;
  if (isOpen && (yield* select(selectAreMessagesRead))) return yield* select(selectMessages);
  return yield* call(getMessageRepository(yield* getServices()).readMessages, conversationId);
}

function createExchangeQuery({ id, lastMessageAt, preview }: Conversation): WidgetQuery<Exchange> {
  return {
    key: `exchange ${id} ${lastMessageAt}`,
    intervalMs: HOUR_MS,
    async loadData({ runSaga }) {
      const messages = await runSaga(readConversationMessages, id).toPromise();
      const previousMessage = messages.at(-2);
      return {
        question: previousMessage?.role === 'user' ? truncateText(previousMessage.text, MAX_TEXT_LENGTH) : undefined,
        latestText: convertMarkdownToText(truncateText(messages.at(-1)?.text ?? preview, MAX_TEXT_LENGTH)),
      };
    },
  };
}

interface ExchangeCardProps extends Exchange, Pick<Conversation, 'title' | 'lastMessageAt'> {
  onPress?: () => void;
}

function ExchangeCard({ title, lastMessageAt, question, latestText, onPress }: ExchangeCardProps): ReactElement {
  const t = useTranslator('widgets');
  const { width, height } = useWidget();
  const { formatDayAndTime } = useFormatter();
  const today = useWidgetToday();
  const hasBubbles = height >= 70 && width >= 130;
  const hasFooter = height >= 150 && width >= 220;
  const size = hasFooter ? 14 : 12;
  const questionHeight =
    hasBubbles && height >= 100 && question !== undefined && question !== title
      ? BUBBLE_SPACING + getLineHeight(size)
      : 0;
  const textHeight =
    height - HEADER_HEIGHT - questionHeight - (hasBubbles ? BUBBLE_SPACING : 4) - (hasFooter ? FOOTER_HEIGHT : 0);
  return (
    <Card backdrop={<Glow color="primary" />} onPress={onPress}>
      <Header title={title} />
      {questionHeight > 0 && (
        <View className="mt-1.5 max-w-[88%] self-end rounded-2xl rounded-br-md bg-primary px-3 py-2">
          <WidgetText size={size}>{question ?? ''}</WidgetText>
        </View>
      )}
      <View
        className={hasBubbles ? 'mt-1.5 max-w-full self-start rounded-2xl rounded-bl-md bg-control px-3 py-2' : 'mt-1'}
      >
        <WidgetText size={size} numberOfLines={Math.floor(textHeight / getLineHeight(size))}>
          {latestText}
        </WidgetText>
      </View>
      {hasFooter && (
        <View className="mt-auto flex-row items-center gap-2">
          <WidgetText size={12} tone="muted" className="flex-1">
            {capitalizeText(formatDayAndTime(lastMessageAt, today))}
          </WidgetText>
          <View className="h-8 justify-center rounded-full bg-primary px-3.5">
            <WidgetText size={13} weight="semibold">
              {t('conversation.continue')}
            </WidgetText>
          </View>
        </View>
      )}
    </Card>
  );
}

function ConversationCard({ record }: { record: Conversation }): ReactElement {
  const dispatch = useDispatch();
  const openChat = useRouteOpener({ name: 'Chat' });
  const query = useWidgetQuery(useMemo(() => createExchangeQuery(record), [record]));
  if (!query.data) return <PendingCard {...query} />;

  function continueConversation(): void {
    dispatch(conversationOpened(record.id));
    openChat();
  }

  return <ExchangeCard {...record} {...query.data} onPress={continueConversation} />;
}

function ConversationExample(): ReactElement {
  const exchange = useTranslator('widgets')('example.conversation', { returnObjects: true });
  return <ExchangeCard {...exchange} lastMessageAt={useWidgetToday()} />;
}

function PinnedConversation(): ReactElement {
  const t = useTranslator('widgets');
  const { openChat } = useAssistantEntry();
  const { conversationId } = useWidgetConfig('conversation');
  const record = useSelector((state: Parameters<typeof selectConversation>[0]) => {
    const chosenRecord = selectConversation(state, conversationId ?? '');
    return chosenRecord && chosenRecord.deletedAt === undefined ? chosenRecord : selectFirstConversation(state);
  });
  if (record) return <ConversationCard record={record} />;
  return <Notice title={t('conversation.empty')} actionLabel={t('conversation.start')} onPress={openChat} />;
}

export const conversation: WidgetDefinition = {
  icon: Pin,
  color: 'primary',
  binding: conversationsBinding,
  Content: PinnedConversation,
  Example: ConversationExample,
};
