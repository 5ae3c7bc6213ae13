import { lte } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { jobSchedules } from '../database/schema';

export interface JobRepository {
  /** Resolves to true for exactly one caller once the job is due, and makes it due again at `nextRunAt`. */
  claimJob: (name: string, nextRunAt: number, now: number) => Promise<boolean>;
}

export function createJobRepository(database: Database): JobRepository {
  return {
    async claimJob(name, nextRunAt, now) {
      const { rowCount } = await database
        .insert(jobSchedules)
        .values({ name, nextRunAt })
        .onConflictDoUpdate({
          target: jobSchedules.name,
          set: { nextRunAt },
          setWhere: lte(jobSchedules.nextRunAt, now),
        });
      return rowCount === 1;
    },
  };
}
