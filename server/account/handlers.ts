import { createSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import type { Handlers } from '../http/routes';
import { describeAccount } from './plan';

export function createAccountHandlers(dependencies: Dependencies): Handlers<'getAccount' | 'deleteAccount'> {
  const { repositories, getNow } = dependencies;
  return {
    getAccount: ({ session }) => describeAccount(session.user, getNow()),

    async deleteAccount({ session }) {
      const anonymousSession = await createSession(dependencies, null, session.user);
      await repositories.users.deleteUser(session.user.id);
      return anonymousSession;
    },
  };
}
