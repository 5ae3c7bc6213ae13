import { and, eq, isNotNull, isNull, lte, not, or, sql } from 'drizzle-orm';
import type { User } from '../account/repository';
import { runTransaction, type Database, type Transaction } from '../database/connection';
import { entitlements, users } from '../database/schema';

export type Entitlement = typeof entitlements.$inferSelect;
type EntitlementUpdate = Omit<Entitlement, 'isRevoked'> & { userId: string };

/** Every change also updates the plan of the entitlement's user. */
export interface EntitlementRepository {
  findEntitlement: (id: string) => Promise<Entitlement | undefined>;
  /** Returns the stored row, which is unchanged if it is revoked or belongs to another user. */
  saveEntitlement: (update: EntitlementUpdate) => Promise<Entitlement>;
  /** Ends the entitlement permanently, at `now` unless it has expired before. */
  revokeEntitlement: (id: string, now: number) => Promise<void>;
  scheduleCheck: (id: string, nextCheckAt: number | null) => Promise<void>;
  /** Returns entitlements of existing users whose `nextCheckAt` has passed, earliest first. */
  listDueEntitlements: (now: number, limit: number) => Promise<Entitlement[]>;
}

/** Returns the plan that ends last. If it has expired, its end is the start of the backup retention period. */
export function selectPlan(userEntitlements: Entitlement[]): Pick<User, 'plan' | 'planExpiresAt'> {
  const getEnd = ({ expiresAt }: Entitlement): number => expiresAt ?? Number.MAX_SAFE_INTEGER;
  const [longest] = userEntitlements.filter(item => getEnd(item) > 0).sort((a, b) => getEnd(b) - getEnd(a));
  return { plan: longest?.plan ?? 'free', planExpiresAt: longest?.expiresAt ?? null };
}

export function createEntitlementRepository(database: Database): EntitlementRepository {
  async function findEntitlement(id: string): Promise<Entitlement | undefined> {
    const [entitlement] = await database.select().from(entitlements).where(eq(entitlements.id, id));
    return entitlement;
  }

  async function changeEntitlements(
    userId: string | null,
    applyChange: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> {
    await runTransaction(database, async transaction => {
      if (userId === null) {
        await applyChange(transaction);
        return;
      }
      await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
      await applyChange(transaction);
      const userEntitlements = await transaction.select().from(entitlements).where(eq(entitlements.userId, userId));
      await transaction.update(users).set(selectPlan(userEntitlements)).where(eq(users.id, userId));
    });
  }

  return {
    findEntitlement,
    async saveEntitlement(update) {
      const isClaimable = or(isNull(entitlements.userId), eq(entitlements.userId, update.userId));
      await changeEntitlements(update.userId, transaction =>
        transaction
          .insert(entitlements)
          .values(update)
          .onConflictDoUpdate({
            target: entitlements.id,
            set: update,
            setWhere: and(isClaimable, not(entitlements.isRevoked)),
          }),
      );
      return (await findEntitlement(update.id))!;
    },
    async revokeEntitlement(id, now) {
      const entitlement = await findEntitlement(id);
      if (!entitlement || entitlement.isRevoked) {
        return;
      }
      const expiresAt = sql`least(${entitlements.expiresAt}, ${sql.param(now, entitlements.expiresAt)})`;
      await changeEntitlements(entitlement.userId, transaction =>
        transaction
          .update(entitlements)
          .set({ isRevoked: true, nextCheckAt: null, expiresAt })
          .where(eq(entitlements.id, id)),
      );
    },
    async scheduleCheck(id, nextCheckAt) {
      await database
        .update(entitlements)
        .set({ nextCheckAt })
        .where(and(eq(entitlements.id, id), not(entitlements.isRevoked)));
    },
    listDueEntitlements: (now, limit) =>
      database
        .select()
        .from(entitlements)
        .where(and(lte(entitlements.nextCheckAt, now), isNotNull(entitlements.userId)))
        .orderBy(entitlements.nextCheckAt)
        .limit(limit)
        .execute(),
  };
}
