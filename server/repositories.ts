import { getTableName, sql } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createUserRepository, type UserRepository } from './account/repository';
import { createQuotaRepository, type QuotaRepository } from './ai/quotaRepository';
import { createReportRepository, type ReportRepository } from './ai/reportRepository';
import { createAuthRepository, type AuthRepository } from './auth/repository';
import { createBackupRepository, type BackupRepository } from './backup/repository';
import type { Database } from './database/connection';
import { rateLimits } from './database/schema';
import type { CreateRateLimiter } from './http/rateLimits';
import { createJobRepository, type JobRepository } from './jobs/repository';
import { createEntitlementRepository, type EntitlementRepository } from './purchases/repository';
import { createRateRepository, type RateRepository } from './rates/repository';

/** All state that instances share. Each method is atomic. */
export interface Repositories {
  users: UserRepository;
  auth: AuthRepository;
  quotas: QuotaRepository;
  reports: ReportRepository;
  entitlements: EntitlementRepository;
  backups: BackupRepository;
  rates: RateRepository;
  jobs: JobRepository;
  createRateLimiter: CreateRateLimiter;
  /** Rejects when the store is unreachable. */
  checkConnection: () => Promise<void>;
}

export function createPostgresRepositories(database: Database): Repositories {
  return {
    users: createUserRepository(database),
    auth: createAuthRepository(database),
    quotas: createQuotaRepository(database),
    reports: createReportRepository(database),
    entitlements: createEntitlementRepository(database),
    backups: createBackupRepository(database),
    rates: createRateRepository(database),
    jobs: createJobRepository(database),
    createRateLimiter: options =>
      new RateLimiterPostgres({
        ...options,
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
      }),
    async checkConnection() {
      await database.execute(sql`select 1`);
    },
  };
}
