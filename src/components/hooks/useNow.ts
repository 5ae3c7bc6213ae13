import { useEffect, useState } from 'react';
import type { Unsubscribe } from '../../services/subscription';
import { useServices } from './useRuntime';
import { useIsScreenVisible } from './useWindow';

/** Returns epoch milliseconds, updated at each multiple of `intervalMs` while the screen is visible. */
export function useNow(intervalMs = 60_000): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    if (!isVisible) return;
    let cancelTimeout: Unsubscribe | undefined;
    function updateNow(): void {
      const timestamp = clock.getNow();
      setNow(timestamp);
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(updateNow, intervalMs - (timestamp % intervalMs));
    }
    updateNow();
    const unsubscribe = clock.onChange(updateNow);
    return () => {
      cancelTimeout?.();
      unsubscribe();
    };
  }, [clock, intervalMs, isVisible]);
  return now;
}
