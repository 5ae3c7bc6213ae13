import { and, eq, getTableColumns, gt, lt, lte, sql } from 'drizzle-orm';
import { MAX_SIGN_IN_ATTEMPT_COUNT } from '../../contracts/limits';
import type { User } from '../account/repository';
import type { Database } from '../database/connection';
import { sessions, signInCodes, users } from '../database/schema';

export interface AuthRepository {
  addSession: (tokenHash: string, userId: string) => Promise<void>;
  findSessionUser: (tokenHash: string) => Promise<User | undefined>;
  deleteSession: (tokenHash: string) => Promise<void>;
  /** Replaces the session's previous code. */
  saveCode: (tokenHash: string, codeHash: string, expiresAt: number) => Promise<void>;
  /** Counts one attempt and deletes the code if it matches. `expired` also covers a missing or exhausted code. */
  redeemCode: (tokenHash: string, codeHash: string, now: number) => Promise<'accepted' | 'mismatch' | 'expired'>;
  deleteExpiredCodes: (now: number) => Promise<void>;
}

export function createAuthRepository(database: Database): AuthRepository {
  const sessionUserQuery = database
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session_user');

  return {
    async addSession(tokenHash, userId) {
      await database.insert(sessions).values({ tokenHash, userId });
    },
    async findSessionUser(tokenHash) {
      const [user] = await sessionUserQuery.execute({ tokenHash });
      return user;
    },
    async deleteSession(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    async saveCode(tokenHash, codeHash, expiresAt) {
      const code = { tokenHash, codeHash, expiresAt, attemptCount: 0 };
      await database.insert(signInCodes).values(code).onConflictDoUpdate({ target: signInCodes.tokenHash, set: code });
    },
    async redeemCode(tokenHash, codeHash, now) {
      const isSessionCode = eq(signInCodes.tokenHash, tokenHash);
      const [code] = await database
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(
          and(isSessionCode, gt(signInCodes.expiresAt, now), lt(signInCodes.attemptCount, MAX_SIGN_IN_ATTEMPT_COUNT)),
        )
        .returning();
      if (code?.codeHash !== codeHash) {
        return code ? 'mismatch' : 'expired';
      }
      const { rowCount } = await database.delete(signInCodes).where(isSessionCode);
      return rowCount ? 'accepted' : 'expired';
    },
    async deleteExpiredCodes(now) {
      await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    },
  };
}
