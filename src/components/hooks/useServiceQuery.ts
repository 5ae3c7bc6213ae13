import { useEffect, useState } from 'react';
import type { Services } from '../../services';
import { useServices } from './useRuntime';
import { useIsWindowActive } from './useWindow';

export interface ServiceQuery<Data> {
  data?: Data;
  hasFailed: boolean;
  retryQuery: () => void;
}

/** Runs `query`, which must have a stable identity, on mount and whenever the window is resumed. */
export function useServiceQuery<Data>(query: (services: Services) => Promise<Data>): ServiceQuery<Data> {
  const services = useServices();
  const isWindowActive = useIsWindowActive();
  const [result, setResult] = useState<Omit<ServiceQuery<Data>, 'retryQuery'>>({ hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(1);
  useEffect(() => {
    if (!isWindowActive) return;
    let isCurrent = true;
    query(services).then(
      data => isCurrent && setResult({ data, hasFailed: false }),
      (error: unknown) => {
        services.logger.logError('query a service', error);
        if (isCurrent) setResult({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, isWindowActive, query, services]);
  return { ...result, retryQuery: () => setAttemptCount(attemptCount + 1) };
}
