import type { Rates } from '../../contracts/rates';
import type { CoreServices } from '../services/core';
import { getBackendClient } from './client';
import { sendEndpointRequest } from './endpoints';

/** Concurrent callers share one request. */
export function fetchRates(services: CoreServices): Promise<Rates> {
  return getBackendClient(services).queryClient.fetchQuery({
    queryKey: ['rates'],
    queryFn: ({ signal }) => sendEndpointRequest(services, signal, 'getRates'),
  });
}
