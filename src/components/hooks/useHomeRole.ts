import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { checkHomeRole } from '../../store/homeSetup/sagas';
import { selectIsHomeRoleHeld } from '../../store/homeSetup/slice';
import { useRuntime } from './useRuntime';
import { useIsScreenVisible } from './useWindow';

/** Returns whether Nimbo is the default home app, or `null` until that is known. */
export function useIsHomeRoleHeld(): boolean | null {
  const { runSaga } = useRuntime();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) runSaga(checkHomeRole);
  }, [isVisible, runSaga]);
  return useSelector(selectIsHomeRoleHeld);
}
