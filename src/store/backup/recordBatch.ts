import type { BackupRecord } from '../../../contracts/backup';
import { MAX_BACKUP_BATCH_RECORD_COUNT } from '../../../contracts/limits';

function getRecordLength({ collection, id, content }: BackupRecord): number {
  return collection.length + id.length + (content?.length ?? 0);
}

/** Records of at most `maxLength` UTF-16 code units in total, each of which takes up to 3 bytes as JSON. */
export class RecordBatch {
  maxLength: number;
  private readonly records: BackupRecord[] = [];
  private length = 0;

  constructor(maxLength: number) {
    this.maxLength = maxLength;
  }

  isEmpty(): boolean {
    return this.records.length === 0;
  }

  /** An empty batch accepts a record of any length. */
  acceptsRecord(record: BackupRecord): boolean {
    if (this.records.length === MAX_BACKUP_BATCH_RECORD_COUNT) return false;
    return this.length + getRecordLength(record) <= this.maxLength || this.isEmpty();
  }

  addRecord(record: BackupRecord): void {
    this.records.push(record);
    this.length += getRecordLength(record);
  }

  takeRecords(): BackupRecord[] {
    this.length = 0;
    return this.records.splice(0);
  }
}
