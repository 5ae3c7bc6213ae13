import { randomBytes } from 'node:crypto';
import type { SessionChange } from '../../contracts/auth';
import type { Endpoint } from '../../contracts/endpoints';
import { describeAccount, hasPremium } from '../account/plan';
import type { User } from '../account/repository';
import type { Quota } from '../ai/quota';
import type { Dependencies } from '../dependencies';
import { hashText } from '../hash';
import { ApiError } from '../http/errors';

const TOKEN_BYTE_COUNT = 32;

export interface Session {
  token: string;
  tokenHash: string;
  user: User;
}

/**
 * Creates a session for the account of `email`, or for a new anonymous user if it is null.
 * `previousQuota` carries over, so that signing in or out yields no extra turns.
 */
export async function createSession(
  { repositories, getNow }: Dependencies,
  email: string | null,
  previousQuota?: Quota,
): Promise<SessionChange> {
  const now = getNow();
  const user = await repositories.users.ensureUser(email, now);
  const quota = previousQuota && (await repositories.quotas.raiseQuota(user.id, previousQuota, now));
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await repositories.auth.addSession(hashText(token), user.id);
  return { token, account: describeAccount({ ...user, ...quota }, now) };
}

export async function authenticateRequest(
  authorizationHeader: string | undefined,
  access: Endpoint['access'],
  { repositories, getNow }: Dependencies,
): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(authorizationHeader ?? '')?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'The Authorization header has no bearer token.');
  }
  const tokenHash = hashText(token);
  const user = await repositories.auth.findSessionUser(tokenHash);
  if (!user) {
    throw new ApiError('unauthorized', 'The bearer token is unknown or revoked.');
  }
  if (access !== 'device' && user.email === null) {
    throw new ApiError('sign_in_required', 'The endpoint requires a signed-in session.');
  }
  if (access === 'premium' && !hasPremium(user, getNow())) {
    throw new ApiError('premium_required', 'The endpoint requires a paid plan.');
  }
  return { token, tokenHash, user };
}
