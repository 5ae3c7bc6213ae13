import { put, type SagaGenerator } from 'typed-redux-saga';
import type { BackupRecord } from '../../../contracts/backup';
import { getServices } from '../effects';
import { writeRecordEntries, type RecordEntry } from './ledger';
import { FingerprintWriter } from './messageLedger';
import { RecordBatch } from './recordBatch';
import { requestBackupEndpoint } from './requests';
import { operationProgressed } from './slice';

/** Is sent within the request's timeout on a connection of 64 kbit/s. */
const SMALL_BATCH_LENGTH = 400_000;
/** Stays below `MAX_BACKUP_BATCH_BYTES` for any text. */
const LARGE_BATCH_LENGTH = 1_200_000;
/** A batch is large if the previous full batch was acknowledged within this time. */
const FAST_REQUEST_MS = 15_000;

/**
 * Sends records in batches. Ledger entries are added after the records that they cover, and are written once the
 * server has acknowledged those, so an interrupted backup resumes at its last batch.
 */
export class BatchUploader {
  readonly fingerprints = new FingerprintWriter();
  readonly recordEntries: [key: string, entry: RecordEntry][] = [];
  /** From 0 to 1. Reported with each acknowledged batch. */
  progress = 0;
  private readonly batch = new RecordBatch(SMALL_BATCH_LENGTH);
  private readonly generation: number;

  constructor(generation: number) {
    this.generation = generation;
  }

  *addRecord(record: BackupRecord): SagaGenerator<void> {
    if (!this.batch.acceptsRecord(record)) {
      const { clock } = yield* getServices();
      const sentAt = clock.getNow();
      yield* this.sendPartialBatch();
      this.batch.maxLength = clock.getNow() - sentAt <= FAST_REQUEST_MS ? LARGE_BATCH_LENGTH : SMALL_BATCH_LENGTH;
    }
    this.batch.addRecord(record);
  }

  *sendPartialBatch(): SagaGenerator<void> {
    if (!this.batch.isEmpty()) yield* this.sendBatch(true);
  }

  /** Returns the time of the backup. */
  *sendLastBatch(): SagaGenerator<number> {
    return yield* this.sendBatch(false);
  }

  private *sendBatch(isPartial: boolean): SagaGenerator<number> {
    const { batch, generation, recordEntries } = this;
    const records = batch.takeRecords();
    const { mergedAt } = yield* requestBackupEndpoint('uploadBackup', { generation, records, isPartial });
    for (const [, entry] of recordEntries) entry.serverUpdatedAt = Math.min(entry.serverUpdatedAt, mergedAt);
    yield* this.fingerprints.savePages();
    yield* writeRecordEntries(recordEntries.splice(0));
    yield* put(operationProgressed({ phase: 'upload', progress: this.progress }));
    return mergedAt;
  }
}
