import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { ActionSheet } from '../../../components/overlays/Sheet';
import type { Conversation } from '../../../store/conversations/schemas';
import { conversationDeleted, conversationPinned } from '../../../store/conversations/slice';

interface ConversationOptionsProps {
  conversation: Conversation;
  onRename: () => void;
  onClose: () => void;
}

export function ConversationOptions({
  conversation: { id, title, pinned },
  onRename,
  onClose,
}: ConversationOptionsProps): ReactElement {
  const t = useTranslator('conversations');
  const dispatch = useDispatch();
  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        {
          label: t(pinned ? 'unpin' : 'pin'),
          icon: pinned ? PinOff : Pin,
          onPress: () => dispatch(conversationPinned({ id, pinned: !pinned })),
        },
        { label: t('rename'), icon: Pencil, onPress: onRename },
        { label: t('delete'), icon: Trash, isDestructive: true, onPress: () => dispatch(conversationDeleted({ id })) },
      ]}
    />
  );
}
