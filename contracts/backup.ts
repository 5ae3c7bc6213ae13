import * as z from 'zod';
import { MAX_BACKUP_BATCH_RECORD_COUNT, MAX_BACKUP_CONTENT_LENGTH, MAX_BACKUP_ID_LENGTH } from './limits';

/** A deleted record with this id also deletes every record of its collection that is not newer than it. */
export const COLLECTION_TOMBSTONE_ID = '';

export const backupKeySchema = z.object({
  /** Kind of record, such as `conversations` or `settings`. The app defines the collections. */
  collection: z.string().regex(/^[a-zA-Z][\w./-]{0,127}$/),
  id: z.string().max(MAX_BACKUP_ID_LENGTH),
});
export type BackupKey = z.infer<typeof backupKeySchema>;

const backupRecordSchema = backupKeySchema.extend({
  /** Epoch milliseconds. The server replaces a value in the future with its own time. */
  updatedAt: z.int().nonnegative(),
  /** The serialized record, which the server does not interpret, or `null` for a deleted record. */
  content: z.string().max(MAX_BACKUP_CONTENT_LENGTH).nullable(),
});
export type BackupRecord = z.infer<typeof backupRecordSchema>;

/** Increments each time the backup is deleted or purged, which invalidates what a phone has uploaded before. */
const generationSchema = z.int32().nonnegative();

export const backupUploadSchema = z.object({
  generation: generationSchema,
  records: z
    .array(
      backupRecordSchema.refine(
        record => record.id !== COLLECTION_TOMBSTONE_ID || record.content === null,
        'a record with an empty id must have null content',
      ),
    )
    .max(MAX_BACKUP_BATCH_RECORD_COUNT),
  /** More batches follow, so this one leaves `lastBackupAt` unchanged. */
  isPartial: z.boolean().optional(),
});
export type BackupUpload = z.infer<typeof backupUploadSchema>;

export const backupReceiptSchema = z.object({ mergedAt: z.number() });

export const backupPageQuerySchema = z.object({ cursor: z.base64url().max(4_000).optional() });

export const backupPageSchema = z.object({
  generation: generationSchema,
  records: z.array(backupRecordSchema),
  /** `null` on the last page. */
  nextCursor: z.string().nullable(),
});

export const backupStatusSchema = z.object({
  userId: z.string(),
  generation: generationSchema,
  lastBackupAt: z.number().nullable(),
  /** Includes deleted records. */
  recordCount: z.int().nonnegative(),
  serverTime: z.number(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;
