import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../../components/hooks/useRuntime';
import { useIsScreenVisible } from '../../../components/hooks/useWindow';
import { refreshAccount } from '../../../store/account/sagas';
import { selectIsSignedIn } from '../../../store/account/slice';
import { fetchBackupStatus } from '../../../store/backup/sagas';
import { selectIsOnline } from '../../../store/device/slice';

/** Reloads the plan and the backup status whenever the screen appears. A failure leaves the stored values on screen. */
export function useAccountRefresh(): void {
  const { runSaga } = useRuntime();
  const conditions = [useSelector(selectIsSignedIn), useSelector(selectIsOnline), useIsScreenVisible()];
  const canRefresh = conditions.every(Boolean);
  useEffect(() => {
    if (!canRefresh) return;
    runSaga(refreshAccount);
    runSaga(fetchBackupStatus);
  }, [canRefresh, runSaga]);
}
