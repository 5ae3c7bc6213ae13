import { describeAccount } from '../account/plan';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { Handlers } from '../http/routes';
import { verifyPurchase } from './verification';

export function createPurchaseHandlers(dependencies: Dependencies): Handlers<'verifyPurchase'> {
  const { repositories, enforceRateLimit, play, getNow } = dependencies;
  return {
    async verifyPurchase({ input, session: { user } }) {
      if (!play) {
        throw new ApiError('store_unavailable', 'PLAY_SERVICE_ACCOUNT_FILE is not configured.');
      }
      await enforceRateLimit('purchase', user.id);
      const status = await verifyPurchase({ ...dependencies, play }, user.id, input);
      const updatedUser = await repositories.users.findUserById(user.id);
      return { status, account: describeAccount(updatedUser ?? user, getNow()) };
    },
  };
}
