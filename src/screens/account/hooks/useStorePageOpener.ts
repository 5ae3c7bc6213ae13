import { useDispatch } from 'react-redux';
import { useTranslator } from '../../../components/hooks/useLocalization';
import { useServices } from '../../../components/hooks/useRuntime';
import { toastShown } from '../../../store/toasts/slice';

export function useStorePageOpener(): (url: string) => void {
  const t = useTranslator('account');
  const dispatch = useDispatch();
  const { system } = useServices();
  return url => void system.openUrl(url).catch(() => dispatch(toastShown({ text: t('storeMissing') })));
}
