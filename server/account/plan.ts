import type { Account } from '../../contracts/account';
import { getRemainingTurnCount } from '../ai/quota';
import type { User } from './repository';

export function hasPremium(user: User, now: number): boolean {
  return user.plan !== 'free' && (user.planExpiresAt ?? Infinity) > now;
}

export function describeAccount(user: User, now: number): Account {
  const isPremium = hasPremium(user, now);
  return {
    userId: user.id,
    email: user.email,
    plan: isPremium ? user.plan : 'free',
    planExpiresAt: user.planExpiresAt,
    lastBackupAt: user.lastBackupAt,
    remainingTurnCount: isPremium ? null : getRemainingTurnCount(user, now),
  };
}
