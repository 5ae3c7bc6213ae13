import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/Button';
import { useAssistantEntry } from '../../../components/hooks/useAssistantEntry';
import { useTranslator } from '../../../components/hooks/useLocalization';

const BARE_PROPS = { size: 20 };
const FILLED_PROPS = { size: 20, variant: 'surface', className: 'border border-separator' } as const;

export function DrawerButton({ isBare, onPress }: { isBare?: boolean; onPress: () => void }): ReactElement {
  const t = useTranslator('home');
  return (
    <IconButton {...(isBare ? BARE_PROPS : FILLED_PROPS)} icon={LayoutGrid} label={t('allApps')} onPress={onPress} />
  );
}

export function KeyboardButton({ isBare }: { isBare?: boolean }): ReactElement {
  const t = useTranslator('home');
  const { openChat } = useAssistantEntry();
  return (
    <IconButton {...(isBare ? BARE_PROPS : FILLED_PROPS)} icon={Keyboard} label={t('typeRequest')} onPress={openChat} />
  );
}
