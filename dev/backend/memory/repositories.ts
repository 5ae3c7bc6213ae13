import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Rates } from '../../../contracts/rates';
import type { AnswerReport, ReportRepository } from '../../../server/ai/reportRepository';
import type { JobRepository } from '../../../server/jobs/repository';
import type { RateRepository } from '../../../server/rates/repository';
import type { Repositories } from '../../../server/repositories';
import { createMemoryAuth, createMemoryQuotas, createMemoryUsers } from './accounts';
import { createMemoryBackups } from './backups';
import { createMemoryEntitlements } from './entitlements';
import type { MemoryState, Synchronous } from './state';

function wrapInPromises<Repository>(repository: Synchronous<Repository>): Repository {
  const methods = Object.entries(repository as Record<string, (...args: unknown[]) => unknown>);
  return Object.fromEntries(
    methods.map(([name, method]) => [name, (...args: unknown[]) => Promise.resolve(method(...args))]),
  ) as Repository;
}

function createMemoryReports(): Synchronous<ReportRepository> {
  let reports: AnswerReport[] = [];
  return {
    addReport: report => reports.unshift(report),
    listReports: limit => reports.slice(0, limit),
    deleteReportsBefore(cutoff) {
      reports = reports.filter(report => report.createdAt >= cutoff);
    },
  };
}

function createMemoryRates(): Synchronous<RateRepository> {
  const snapshots = new Map<string, Rates>();
  return {
    saveSnapshot: (sourceHash, snapshot) => snapshots.set(sourceHash, snapshot),
    listSnapshots: sourceHashes => sourceHashes.flatMap(sourceHash => snapshots.get(sourceHash) ?? []),
  };
}

function createMemoryJobs(): Synchronous<JobRepository> {
  const nextRunTimes = new Map<string, number>();
  return {
    claimJob(name, nextRunAt, now) {
      const isDue = (nextRunTimes.get(name) ?? 0) <= now;
      if (isDue) {
        nextRunTimes.set(name, nextRunAt);
      }
      return isDue;
    },
  };
}

/** Repositories without a database. The contract tests run on both these and the PostgreSQL ones. */
export function createMemoryRepositories(): Repositories {
  const state: MemoryState = { users: new Map(), entitlements: new Map(), backups: new Map() };
  return {
    users: wrapInPromises(createMemoryUsers(state)),
    auth: wrapInPromises(createMemoryAuth(state)),
    quotas: wrapInPromises(createMemoryQuotas(state)),
    reports: wrapInPromises(createMemoryReports()),
    entitlements: wrapInPromises(createMemoryEntitlements(state)),
    backups: wrapInPromises(createMemoryBackups(state)),
    rates: wrapInPromises(createMemoryRates()),
    jobs: wrapInPromises(createMemoryJobs()),
    createRateLimiter: options => new RateLimiterMemory(options),
    checkConnection: () => Promise.resolve(),
  };
}
