import { setTimeout as delay } from 'node:timers/promises';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { BACKUP_RETENTION_DAYS } from '../../contracts/limits';
import type { Dependencies } from '../dependencies';
import { hashText } from '../hash';
import { recheckDuePurchases, revokeRefundedPurchases } from '../purchases/verification';
import { refreshRates } from '../rates/refreshRates';

const POLL_INTERVAL_MS = 20_000;
const REPORT_RETENTION_DAYS = 90;
const IDLE_DEVICE_RETENTION_DAYS = 90;

/** Jobs are idempotent, so a run that outlasts its interval or is interrupted does no harm. */
interface Job {
  name: string;
  intervalMs: number;
  run: () => Promise<void>;
}

async function purgeExpiredData({ repositories, getNow }: Dependencies): Promise<void> {
  const now = getNow();
  await repositories.backups.deleteLapsedBackups(now - BACKUP_RETENTION_DAYS * millisecondsInDay);
  await repositories.reports.deleteReportsBefore(now - REPORT_RETENTION_DAYS * millisecondsInDay);
  await repositories.users.deleteIdleDevices(now - IDLE_DEVICE_RETENTION_DAYS * millisecondsInDay);
  await repositories.auth.deleteExpiredCodes(now);
}

function listJobs(dependencies: Dependencies): Job[] {
  const { play, rateSources } = dependencies;
  const purchaseJobs: Job[] = play
    ? [
        {
          name: 'recheck-purchases',
          intervalMs: millisecondsInMinute,
          run: () => recheckDuePurchases({ ...dependencies, play }),
        },
        {
          name: 'revoke-refunds',
          intervalMs: millisecondsInHour,
          run: () => revokeRefundedPurchases({ ...dependencies, play }),
        },
      ]
    : [];
  return [
    {
      // The name depends on the sources, so that a changed list is loaded at start-up.
      name: `refresh-rates:${hashText(rateSources.join())}`,
      intervalMs: 15 * millisecondsInMinute,
      run: () => refreshRates(dependencies),
    },
    ...purchaseJobs,
    { name: 'purge-expired-data', intervalMs: millisecondsInHour, run: () => purgeExpiredData(dependencies) },
  ];
}

/** Runs each job that is due and that no other instance has claimed. Failures are logged. */
export async function runDueJobs(dependencies: Dependencies): Promise<void> {
  const { repositories, logger, getNow } = dependencies;
  for (const { name, intervalMs, run } of listJobs(dependencies)) {
    try {
      const now = getNow();
      if (await repositories.jobs.claimJob(name, now + intervalMs, now)) {
        await run();
        logger.debug({ job: name }, 'Job completed');
      }
    } catch (error) {
      logger.error({ error, job: name }, 'Job failed');
    }
  }
}

/** Runs due jobs until `signal` aborts, and resolves when the last run has finished. */
export async function runScheduler(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await runDueJobs(dependencies);
    await delay(POLL_INTERVAL_MS, undefined, { signal }).catch(() => {});
  }
}
