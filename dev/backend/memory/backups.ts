import { COLLECTION_TOMBSTONE_ID, type BackupKey, type BackupRecord } from '../../../contracts/backup';
import { MAX_BACKUP_BATCH_RECORD_COUNT } from '../../../contracts/limits';
import { getRecordByteCount, PAGE_BYTE_COUNT, type BackupRepository } from '../../../server/backup/repository';
import { updateUser, type MemoryState, type Synchronous } from './state';

function formatKey({ collection, id }: BackupKey): string {
  return `${collection} ${id}`;
}

function encodeContent({ content }: BackupRecord): Buffer {
  return Buffer.from(JSON.stringify(content));
}

/** The order that `BackupRepository.mergeRecords` specifies. `null` encodes greater than any JSON string. */
function compareVersions(a: BackupRecord, b: BackupRecord): number {
  return a.updatedAt - b.updatedAt || Buffer.compare(encodeContent(a), encodeContent(b));
}

export function createMemoryBackups(state: MemoryState): Synchronous<BackupRepository> {
  const getRecords = (userId: string): Map<string, BackupRecord> =>
    state.backups.get(userId) ?? new Map<string, BackupRecord>();

  function deleteBackup(userId: string): void {
    state.backups.delete(userId);
    updateUser(state, userId, user => ({
      lastBackupAt: null,
      backupByteCount: 0,
      backupGeneration: user.backupGeneration + 1,
    }));
  }

  return {
    mergeRecords(userId, { generation, records, isPartial }, maxByteCount, now) {
      const user = state.users.get(userId);
      if (user?.backupGeneration !== generation) {
        return 'staleGeneration';
      }
      const merged = new Map(getRecords(userId));
      for (const record of records) {
        const previous = merged.get(formatKey(record));
        if (!previous || compareVersions(record, previous) > 0) {
          merged.set(formatKey(record), record);
        }
      }
      let backupByteCount = 0;
      for (const [key, record] of merged) {
        const tombstone = merged.get(formatKey({ collection: record.collection, id: COLLECTION_TOMBSTONE_ID }));
        if (tombstone && tombstone !== record && record.updatedAt <= tombstone.updatedAt) {
          merged.delete(key);
        } else {
          backupByteCount += getRecordByteCount(record);
        }
      }
      if (backupByteCount > maxByteCount) {
        return 'full';
      }
      state.backups.set(userId, merged);
      updateUser(state, userId, () => ({ backupByteCount, lastBackupAt: isPartial ? user.lastBackupAt : now }));
      return 'merged';
    },
    listRecords(userId, after) {
      const records = getRecords(userId);
      const afterKey = after ? formatKey(after) : '';
      const page: BackupRecord[] = [];
      let byteCount = 0;
      for (const key of [...records.keys()].filter(candidate => candidate > afterKey).sort()) {
        if (page.length === MAX_BACKUP_BATCH_RECORD_COUNT || byteCount >= PAGE_BYTE_COUNT) {
          return { records: page, hasNextPage: true };
        }
        const record = records.get(key)!;
        page.push(record);
        byteCount += getRecordByteCount(record);
      }
      return { records: page, hasNextPage: false };
    },
    countRecords: userId => getRecords(userId).size,
    deleteBackup,
    deleteLapsedBackups(cutoff) {
      for (const user of state.users.values()) {
        if (user.backupByteCount > 0 && (user.planExpiresAt ?? Infinity) < cutoff) {
          deleteBackup(user.id);
        }
      }
    },
  };
}
