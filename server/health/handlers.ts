import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { Handlers } from '../http/routes';

export function createHealthHandlers({ repositories }: Dependencies): Handlers<'checkHealth'> {
  return {
    async checkHealth() {
      await repositories.checkConnection().catch((cause: unknown) => {
        throw new ApiError('service_unavailable', 'The database is unreachable.', { cause });
      });
      return { status: 'ok' };
    },
  };
}
