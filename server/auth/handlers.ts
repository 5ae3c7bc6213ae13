import { createHmac, randomInt } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../contracts/limits';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { Handlers } from '../http/routes';
import { createSession, type Session } from './sessions';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keyed by the session token, which the database does not hold, so a stored hash cannot be searched exhaustively. */
function hashCode(session: Session, email: string, code: string): string {
  return createHmac('sha256', session.token).update(`${code}:${email}`).digest('base64url');
}

export function createAuthHandlers(
  dependencies: Dependencies,
): Handlers<'registerDevice' | 'requestCode' | 'signIn' | 'signOut'> {
  const { repositories, enforceRateLimit, mailer, getNow } = dependencies;
  return {
    async registerDevice({ request }) {
      await enforceRateLimit('deviceRegistration', request.ip);
      const { token } = await createSession(dependencies, null);
      return { token };
    },

    // Never reads the account, so neither the response nor its timing reveals whether one exists.
    async requestCode({ input: { email, language }, session, request }) {
      if (!mailer) {
        throw new ApiError('mail_unavailable', 'SMTP_URL is not configured.');
      }
      await enforceRateLimit('codeRequest', request.ip);
      await enforceRateLimit('hourlyMail', email);
      await enforceRateLimit('dailyMail', email);
      const code = generateCode();
      const expiresAt = getNow() + SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute;
      await repositories.auth.saveCode(session.tokenHash, hashCode(session, email, code), expiresAt);
      await mailer.sendSignInCode(email, code, language).catch((cause: unknown) => {
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the message.', { cause });
      });
      return { status: 'ok' };
    },

    async signIn({ input: { email, code }, session, request }) {
      await enforceRateLimit('signIn', request.ip);
      const outcome = await repositories.auth.redeemCode(session.tokenHash, hashCode(session, email, code), getNow());
      if (outcome === 'mismatch') {
        throw new ApiError('invalid_code', 'The code does not match the email address.');
      }
      if (outcome === 'expired') {
        throw new ApiError('code_expired', 'The code has expired, was used or has no attempts left.');
      }
      const accountSession = await createSession(dependencies, email, session.user);
      await (session.user.email === null
        ? repositories.users.deleteUser(session.user.id)
        : repositories.auth.deleteSession(session.tokenHash));
      return accountSession;
    },

    async signOut({ session }) {
      await repositories.auth.deleteSession(session.tokenHash);
      return createSession(dependencies, null, session.user);
    },
  };
}
