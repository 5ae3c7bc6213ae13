import { randomUUID } from 'node:crypto';
import { MAX_SIGN_IN_ATTEMPT_COUNT } from '../../../contracts/limits';
import type { User, UserRepository } from '../../../server/account/repository';
import { getRemainingTurnCount, getUsedTurnCount } from '../../../server/ai/quota';
import type { QuotaRepository } from '../../../server/ai/quotaRepository';
import type { AuthRepository } from '../../../server/auth/repository';
import { updateUser, type MemoryState, type Synchronous } from './state';

export function createMemoryUsers({ users, entitlements, backups }: MemoryState): Synchronous<UserRepository> {
  const findUserByEmail = (email: string): User | undefined => [...users.values()].find(user => user.email === email);
  return {
    ensureUser(email, now) {
      const user: User = (email === null ? undefined : findUserByEmail(email)) ?? {
        id: randomUUID(),
        email,
        plan: 'free',
        planExpiresAt: null,
        turnCount: 0,
        quotaResetsAt: 0,
        lastBackupAt: null,
        backupGeneration: 0,
        backupByteCount: 0,
        createdAt: now,
      };
      users.set(user.id, user);
      return user;
    },
    findUserById: userId => users.get(userId),
    findUserByEmail,
    deleteUser(userId) {
      users.delete(userId);
      backups.delete(userId);
      for (const entitlement of entitlements.values()) {
        if (entitlement.userId === userId) {
          entitlements.set(entitlement.id, { ...entitlement, userId: null });
        }
      }
    },
    deleteIdleDevices(cutoff) {
      for (const user of users.values()) {
        if (user.email === null && Math.max(user.createdAt, user.quotaResetsAt) < cutoff) {
          users.delete(user.id);
        }
      }
    },
  };
}

export function createMemoryAuth({ users }: MemoryState): Synchronous<AuthRepository> {
  const sessionUserIds = new Map<string, string>();
  const codes = new Map<string, { codeHash: string; expiresAt: number; attemptCount: number }>();
  return {
    addSession: (tokenHash, userId) => sessionUserIds.set(tokenHash, userId),
    findSessionUser: tokenHash => users.get(sessionUserIds.get(tokenHash) ?? ''),
    deleteSession: tokenHash => sessionUserIds.delete(tokenHash),
    saveCode: (tokenHash, codeHash, expiresAt) => codes.set(tokenHash, { codeHash, expiresAt, attemptCount: 0 }),
    redeemCode(tokenHash, codeHash, now) {
      const code = codes.get(tokenHash);
      if (!code || code.expiresAt <= now || code.attemptCount >= MAX_SIGN_IN_ATTEMPT_COUNT) {
        return 'expired';
      }
      code.attemptCount += 1;
      if (code.codeHash !== codeHash) {
        return 'mismatch';
      }
      codes.delete(tokenHash);
      return 'accepted';
    },
    deleteExpiredCodes(now) {
      for (const [tokenHash, code] of codes) {
        if (code.expiresAt <= now) {
          codes.delete(tokenHash);
        }
      }
    },
  };
}

export function createMemoryQuotas(state: MemoryState): Synchronous<QuotaRepository> {
  return {
    reserveTurn(userId, nextResetsAt, now) {
      const user = state.users.get(userId);
      if (!user || getRemainingTurnCount(user, now) === 0) {
        return undefined;
      }
      const reservation = {
        turnCount: getUsedTurnCount(user, now) + 1,
        quotaResetsAt: user.quotaResetsAt > now ? user.quotaResetsAt : nextResetsAt,
      };
      updateUser(state, userId, () => reservation);
      return reservation;
    },
    releaseTurn: (userId, reservation) =>
      updateUser(state, userId, user =>
        user.quotaResetsAt === reservation.quotaResetsAt ? { turnCount: user.turnCount - 1 } : {},
      ),
    raiseQuota(userId, quota, now) {
      updateUser(state, userId, user => ({
        turnCount: Math.max(getUsedTurnCount(user, now), getUsedTurnCount(quota, now)),
        quotaResetsAt: Math.max(user.quotaResetsAt, quota.quotaResetsAt),
      }));
      return state.users.get(userId);
    },
  };
}
