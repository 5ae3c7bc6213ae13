import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/toasts/slice';
import { IconButton } from './Button';
import { useTranslator } from './hooks/useLocalization';
import { useServices } from './hooks/useRuntime';

export function CopyButton({ text, className }: { text: string; className?: string }): ReactElement {
  const t = useTranslator('common');
  const { system } = useServices();
  const dispatch = useDispatch();

  function copyText(): void {
    system.copyText(text);
    dispatch(toastShown({ text: t('copied') }));
  }

  return <IconButton icon={Copy} color="muted" size={18} label={t('copy')} onPress={copyText} className={className} />;
}
