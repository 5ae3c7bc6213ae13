import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { useAssistantEntry } from '../../components/hooks/useAssistantEntry';
import { useFormatter, useTranslator } from '../../components/hooks/useLocalization';
import { capitalizeText } from '../../domain/text';
import { selectNotifications, selectUnreadMessages } from '../../store/notifications/slice';
import { permissionSettingsRequested } from '../../store/schedule/slice';
import { FigureLayout } from '../components/FigureLayout';
import { HEADER_HEIGHT, TOUCH_TARGET_SIZE } from '../components/frame';
import { ListLayout, MAX_ROW_COUNT, type Row } from '../components/ListLayout';
import { Notice } from '../components/states';
import { useWidget } from '../context';
import { useWidgetToday } from '../refresh/hooks';
import type { WidgetDefinition } from '../types';

function UnreadMessages(): ReactElement {
  const t = useTranslator('widgets');
  const dispatch = useDispatch();
  const { width, height } = useWidget();
  const { formatDay, formatNumber, formatTime } = useFormatter();
  const { submitRequest } = useAssistantEntry();
  const today = useWidgetToday();
  const { isConnected } = useSelector(selectNotifications);
  const messages = useSelector(selectUnreadMessages);
  const showMessages = (): void => submitRequest({ intent: 'message.read', slots: {} });

  if (!isConnected) {
    return (
      <Notice
        title={t('unreadMessages.stopped')}
        actionLabel={t('unreadMessages.reconnect')}
        onPress={() => dispatch(permissionSettingsRequested('notificationAccess'))}
      />
    );
  }
  if (messages.length === 0)
    return <Notice title={t('unreadMessages.empty')} actionLabel={t('unreadMessages.caughtUp')} />;

  const latestMessages = messages.filter(
    message => message === messages.find(({ thread }) => thread === message.thread),
  );
  const title = t('unreadMessages.title');
  const countText = formatNumber(messages.length);
  if (width < 180 && height < 100) {
    return <FigureLayout title={title} value={countText} caption={messages[0]?.sender} onPress={showMessages} />;
  }
  const hasRoomForAll = messages.length * TOUCH_TARGET_SIZE <= height - HEADER_HEIGHT;
  const rows = (hasRoomForAll ? messages : latestMessages)
    .slice(0, MAX_ROW_COUNT)
    .map(({ thread, sender, text, sentAt }, index): Row => ({
      key: `${thread.key} ${index}`,
      title: thread.title,
      subtitle: sender === thread.title ? text : `${sender}: ${text}`,
      detail: sentAt >= today ? formatTime(sentAt) : capitalizeText(formatDay(sentAt, today)),
      renderLeading: size => width >= 135 && <Avatar name={thread.title} size={size} />,
      onPress: () => submitRequest({ intent: 'message.read', slots: { sender: thread.title } }),
    }));
  return <ListLayout title={title} detail={countText} rows={rows} onHeaderPress={showMessages} />;
}

function UnreadMessagesExample(): ReactElement {
  const t = useTranslator('widgets');
  const rows = Object.values(t('example.messages', { returnObjects: true })).map(({ sender, text }): Row => ({
    key: sender,
    title: sender,
    subtitle: text,
    renderLeading: size => <Avatar name={sender} size={size} />,
  }));
  return <ListLayout title={t('unreadMessages.title')} rows={rows} />;
}

export const unreadMessages: WidgetDefinition = {
  icon: MessageCircle,
  color: 'success',
  permission: 'notificationAccess',
  Content: UnreadMessages,
  Example: UnreadMessagesExample,
};
