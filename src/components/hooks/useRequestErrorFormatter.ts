import { useSelector } from 'react-redux';
import { hasErrorCode } from '../../store/account/requests';
import { selectIsOnline } from '../../store/device/slice';
import { useTranslator } from './useLocalization';

const EXPLAINED_CODES = ['invalid_code', 'code_expired', 'rate_limited', 'mail_unavailable'] as const;

/** Returns a function that gives the message for a failed request to the server. */
export function useRequestErrorFormatter(): (error: Error) => string {
  const t = useTranslator('account');
  const fallbackKey = useSelector(selectIsOnline) ? 'unreachable' : 'offline';
  return error => t(`errors.${EXPLAINED_CODES.find(code => hasErrorCode(error, code)) ?? fallbackKey}`);
}
