import { useDispatch } from 'react-redux';
import { toastShown } from '../../store/toasts/slice';
import { useTranslator } from './useLocalization';
import { useServices } from './useRuntime';

/** Returns a function that opens the system's share sheet. A failure is shown as a toast. */
export function useTextSharing(): (text: string) => void {
  const t = useTranslator('common');
  const { logger, system } = useServices();
  const dispatch = useDispatch();
  return text => {
    system.shareText(text).catch((error: unknown) => {
      logger.logError('share text', error);
      dispatch(toastShown({ text: t('appUnavailable') }));
    });
  };
}
