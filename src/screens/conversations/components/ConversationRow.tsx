import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useFormatter, useTranslator } from '../../../components/hooks/useLocalization';
import { IconBadge } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { convertMarkdownToText } from '../../../domain/markdown';
import { capitalizeText } from '../../../domain/text';
import type { Conversation } from '../../../store/conversations/schemas';

interface ConversationRowProps {
  conversation: Conversation;
  now: number;
  onOpen: () => void;
  onShowOptions: () => void;
}

export function ConversationRow({
  conversation: { title, preview, pinned, lastMessageAt },
  now,
  onOpen,
  onShowOptions,
}: ConversationRowProps): ReactElement {
  const t = useTranslator('conversations');
  const { formatDayAndTime } = useFormatter();
  return (
    <View testID="conversation-row" className="flex-row items-center rounded-card bg-card">
      <Pressable
        role="button"
        onPress={onOpen}
        onLongPress={onShowOptions}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 active:opacity-60"
      >
        <IconBadge icon={pinned ? Pin : MessageCircle} color={pinned ? 'warning' : 'violet'} size={38} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="footnote" tone="muted" numberOfLines={1}>
            {convertMarkdownToText(preview)}
          </Text>
          <Text variant="caption" tone="muted">
            {capitalizeText(formatDayAndTime(lastMessageAt, now))}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={EllipsisVertical}
        color="muted"
        size={20}
        label={t('optionsLabel', { title })}
        onPress={onShowOptions}
      />
    </View>
  );
}
