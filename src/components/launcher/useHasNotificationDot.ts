import { useSelector } from 'react-redux';
import { resolveApps } from '../../domain/layout/appIds';
import { selectAppResolver } from '../../store/layout/storedApps';
import { getAppKey, selectDottedAppKeys } from '../../store/notifications/slice';

export function useHasNotificationDot(appIds: string[]): boolean {
  const appKeys = resolveApps(appIds, useSelector(selectAppResolver)).map(getAppKey);
  return useSelector((state: Parameters<typeof selectDottedAppKeys>[0]) =>
    appKeys.some(key => selectDottedAppKeys(state).has(key)),
  );
}
