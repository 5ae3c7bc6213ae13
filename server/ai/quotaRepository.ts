import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { FREE_DAILY_TURN_LIMIT } from '../../contracts/limits';
import type { Database } from '../database/connection';
import { users } from '../database/schema';
import { getUsedTurnCount, type Quota } from './quota';

export interface QuotaRepository {
  /** Counts one turn, or returns undefined at the limit. `nextResetsAt` applies only if the stored day has ended. */
  reserveTurn: (userId: string, nextResetsAt: number, now: number) => Promise<Quota | undefined>;
  /** Reverts `reserveTurn`, unless the day of `reservation` has been replaced. */
  releaseTurn: (userId: string, reservation: Quota) => Promise<void>;
  /** Raises the user's count and reset time to at least those of `quota`, and returns them. */
  raiseQuota: (userId: string, quota: Quota, now: number) => Promise<Quota | undefined>;
}

const QUOTA_COLUMNS = { turnCount: users.turnCount, quotaResetsAt: users.quotaResetsAt };

function selectUsedTurnCount(now: number): SQL {
  return sql`(case when ${gt(users.quotaResetsAt, now)} then ${users.turnCount} else 0 end)`;
}

export function createQuotaRepository(database: Database): QuotaRepository {
  return {
    async reserveTurn(userId, nextResetsAt, now) {
      // One statement: concurrent updates wait for the row lock and then evaluate the condition again.
      const [reservation] = await database
        .update(users)
        .set({
          turnCount: sql`${selectUsedTurnCount(now)} + 1`,
          quotaResetsAt: sql`case when ${gt(users.quotaResetsAt, now)} then ${users.quotaResetsAt}
            else ${sql.param(nextResetsAt, users.quotaResetsAt)} end`,
        })
        .where(and(eq(users.id, userId), lt(selectUsedTurnCount(now), FREE_DAILY_TURN_LIMIT)))
        .returning(QUOTA_COLUMNS);
      return reservation;
    },
    async releaseTurn(userId, { quotaResetsAt }) {
      await database
        .update(users)
        .set({ turnCount: sql`${users.turnCount} - 1` })
        .where(and(eq(users.id, userId), eq(users.quotaResetsAt, quotaResetsAt)));
    },
    async raiseQuota(userId, quota, now) {
      const [raisedQuota] = await database
        .update(users)
        .set({
          turnCount: sql`greatest(${selectUsedTurnCount(now)}, ${getUsedTurnCount(quota, now)})`,
          quotaResetsAt: sql`greatest(${users.quotaResetsAt}, ${sql.param(quota.quotaResetsAt, users.quotaResetsAt)})`,
        })
        .where(eq(users.id, userId))
        .returning(QUOTA_COLUMNS);
      return raisedQuota;
    },
  };
}
