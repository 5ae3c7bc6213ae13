import { inArray } from 'drizzle-orm';
import type { Rates } from '../../contracts/rates';
import type { Database } from '../database/connection';
import { rateSnapshots } from '../database/schema';

export interface RateRepository {
  saveSnapshot: (sourceHash: string, snapshot: Rates) => Promise<void>;
  /** Returns the snapshots that exist, in the order of `sourceHashes`. */
  listSnapshots: (sourceHashes: string[]) => Promise<Rates[]>;
}

export function createRateRepository(database: Database): RateRepository {
  return {
    async saveSnapshot(sourceHash, snapshot) {
      await database
        .insert(rateSnapshots)
        .values({ sourceHash, snapshot })
        .onConflictDoUpdate({ target: rateSnapshots.sourceHash, set: { snapshot } });
    },
    async listSnapshots(sourceHashes) {
      const rows = await database.select().from(rateSnapshots).where(inArray(rateSnapshots.sourceHash, sourceHashes));
      return sourceHashes.flatMap(sourceHash => rows.find(row => row.sourceHash === sourceHash)?.snapshot ?? []);
    },
  };
}
