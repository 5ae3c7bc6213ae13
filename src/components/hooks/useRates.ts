import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';
import type { Rates } from '../../../contracts/rates';
import { selectIsOnline } from '../../store/device/slice';
import { refreshRates } from '../../store/rates/sagas';
import { selectHasRatesRefreshFailed, selectRates } from '../../store/rates/slice';
import { useRuntime } from './useRuntime';

export interface RatesState {
  /** The cached rates, also after a failed refresh. */
  rates: Rates | null;
  hasFailed: boolean;
  retryRefresh: () => void;
}

/** Returns the currency rates. It refreshes them when `isVisible` becomes true and when the phone reconnects. */
export function useRates(isVisible: boolean): RatesState {
  const { runSaga } = useRuntime();
  const isOnline = useSelector(selectIsOnline);
  const retryRefresh = useCallback(() => void runSaga(refreshRates), [runSaga]);
  useEffect(() => {
    if (isVisible) retryRefresh();
  }, [isOnline, isVisible, retryRefresh]);
  return { rates: useSelector(selectRates), hasFailed: useSelector(selectHasRatesRefreshFailed), retryRefresh };
}
