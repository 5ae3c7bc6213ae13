import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { capitalizeText } from '../../domain/text';
import { conversationOpened } from '../../store/conversations/sessionSlice';
import { conversationsBinding, selectConversations } from '../../store/conversations/slice';
import { Card, Header, HEADER_HEIGHT } from '../components/frame';
import { Notice } from '../components/states';
import { getLineHeight, WidgetText } from '../components/WidgetText';
import { useRouteOpener, useWidget, useWidgetConfig } from '../context';
import { Glow } from '../graphics/Glow';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

function PinnedConversation(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const { width, height } = useWidget();
  const { formatDayAndTime } = useFormatter();
  const today = useWidgetToday();
  const openChat = useRouteOpener({ name: 'Chat' });
  const { conversationId } = useWidgetConfig('conversation');
  const conversations = useSelector(selectConversations);
  const shownConversation = conversations.find(({ id }) => id === conversationId) ?? conversations[0];
  if (!shownConversation)
    return <Notice title={t('conversation.empty')} actionLabel={t('conversation.start')} onPress={openChat} />;

  const { id, title, preview, lastMessageAt } = shownConversation;
  const hasBubble = height >= 70 && width >= 130;
  const hasFooter = height >= 130 && width >= 200;
  const size = hasFooter ? 15 : 12;
  const textHeight = height - HEADER_HEIGHT - (hasBubble ? 24 : 4) - (hasFooter ? 40 : 0);
  return (
    <Card
      backdrop={<Glow color="primary" />}
      onPress={() => {
        dispatch(conversationOpened(id));
        openChat();
      }}
    >
      <Header title={title} />
      <View
        className={hasBubble ? 'mt-2 max-w-full self-start rounded-2xl rounded-bl-md bg-control px-3 py-2' : 'mt-1'}
      >
        <WidgetText size={size} numberOfLines={Math.floor(textHeight / getLineHeight(size))}>
          {preview}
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

export const conversation: WidgetDefinition = {
  icon: Pin,
  color: 'primary',
  binding: conversationsBinding,
  Content: PinnedConversation,
};
