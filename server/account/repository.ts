import { and, eq, isNull, lt } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { users } from '../database/schema';

export type User = typeof users.$inferSelect;

export interface UserRepository {
  /** Returns the user with `email`, created if necessary. A null `email` always creates an anonymous user. */
  ensureUser: (email: string | null, now: number) => Promise<User>;
  findUserById: (userId: string) => Promise<User | undefined>;
  findUserByEmail: (email: string) => Promise<User | undefined>;
  /** Also deletes the user's sessions and backup, and detaches its entitlements. */
  deleteUser: (userId: string) => Promise<void>;
  /** Deletes anonymous users that were created, and last used a turn, before `cutoff`. */
  deleteIdleDevices: (cutoff: number) => Promise<void>;
}

export function createUserRepository(database: Database): UserRepository {
  return {
    async ensureUser(email, now) {
      const [user] = await database
        .insert(users)
        .values({ email, createdAt: now })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning();
      return user!;
    },
    async findUserById(userId) {
      const [user] = await database.select().from(users).where(eq(users.id, userId));
      return user;
    },
    async findUserByEmail(email) {
      const [user] = await database.select().from(users).where(eq(users.email, email));
      return user;
    },
    async deleteUser(userId) {
      await database.delete(users).where(eq(users.id, userId));
    },
    async deleteIdleDevices(cutoff) {
      await database
        .delete(users)
        .where(and(isNull(users.email), lt(users.createdAt, cutoff), lt(users.quotaResetsAt, cutoff)));
    },
  };
}
