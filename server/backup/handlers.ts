import { backupKeySchema, type BackupKey } from '../../contracts/backup';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { Handlers } from '../http/routes';

/** A tombstone takes space too, so a batch of deletions may exceed the limit by this factor. */
const DELETION_LIMIT_FACTOR = 1.25;

function encodeCursor({ collection, id }: BackupKey): string {
  return Buffer.from(JSON.stringify({ collection, id })).toString('base64url');
}

function decodeCursor(cursor: string): BackupKey {
  try {
    return backupKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_request', 'cursor: expected the nextCursor of a previous page');
  }
}

export function createBackupHandlers({
  repositories: { backups },
  enforceRateLimit,
  maxBackupBytes,
  getNow,
}: Dependencies): Handlers<'getBackupStatus' | 'uploadBackup' | 'downloadBackup' | 'deleteBackup'> {
  return {
    async getBackupStatus({ session: { user } }) {
      await enforceRateLimit('backup', user.id);
      return {
        userId: user.id,
        generation: user.backupGeneration,
        lastBackupAt: user.lastBackupAt,
        recordCount: await backups.countRecords(user.id),
        serverTime: getNow(),
      };
    },

    async uploadBackup({ input, session: { user } }) {
      await enforceRateLimit('backup', user.id);
      const now = getNow();
      // A timestamp from a clock that runs ahead would otherwise win against every later edit.
      const records = input.records.map(record => (record.updatedAt > now ? { ...record, updatedAt: now } : record));
      const maxByteCount =
        maxBackupBytes * (records.every(({ content }) => content === null) ? DELETION_LIMIT_FACTOR : 1);
      const outcome = await backups.mergeRecords(user.id, { ...input, records }, maxByteCount, now);
      if (outcome === 'staleGeneration') {
        throw new ApiError('backup_deleted', `Generation ${input.generation} is not the backup's current generation.`);
      }
      if (outcome === 'full') {
        throw new ApiError('backup_full', `The backup would exceed ${maxBackupBytes} bytes.`);
      }
      return { mergedAt: now };
    },

    async downloadBackup({ input: { cursor }, session: { user } }) {
      await enforceRateLimit('backup', user.id);
      const { records, hasNextPage } = await backups.listRecords(user.id, cursor ? decodeCursor(cursor) : undefined);
      return {
        generation: user.backupGeneration,
        records,
        nextCursor: hasNextPage ? encodeCursor(records.at(-1)!) : null,
      };
    },

    async deleteBackup({ session: { user } }) {
      await enforceRateLimit('backup', user.id);
      await backups.deleteBackup(user.id);
      return { status: 'ok' };
    },
  };
}
