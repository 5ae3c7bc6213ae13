import type { BackupRecord } from '../../../contracts/backup';
import type { User } from '../../../server/account/repository';
import type { Entitlement } from '../../../server/purchases/repository';

/** The tables that more than one in-memory repository uses. */
export interface MemoryState {
  users: Map<string, User>;
  entitlements: Map<string, Entitlement>;
  /** Records by user id and record key. */
  backups: Map<string, Map<string, BackupRecord>>;
}

/** `Repository` with synchronous methods, which are atomic by construction. */
export type Synchronous<Repository> = {
  [Name in keyof Repository]: Repository[Name] extends (...args: infer Args) => Promise<infer Result>
    ? (...args: Args) => Result
    : never;
};

/** Replaces the row, so that a `User` returned earlier stays a snapshot. */
export function updateUser(state: MemoryState, userId: string, getChanges: (user: User) => Partial<User>): void {
  const user = state.users.get(userId);
  if (user) {
    state.users.set(userId, { ...user, ...getChanges(user) });
  }
}
