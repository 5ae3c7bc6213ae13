import { useEffect, useEffectEvent, useState } from 'react';
import { useWindow } from './useWindow';

/** Returns a function that leaves the screen after the next render, since Back would only close a mounted sheet. */
export function useLeaveScreen(): () => void {
  const goBack = useEffectEvent(useWindow().goBack);
  const [isLeaving, setIsLeaving] = useState(false);
  useEffect(() => {
    if (isLeaving) goBack();
  }, [isLeaving]);
  return () => setIsLeaving(true);
}
