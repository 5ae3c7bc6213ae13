import * as z from 'zod';
import type { CoreServices } from '../../services/core';

export const QUARANTINE_PARTITION = 'quarantine';

export interface RecordFormat<Data = unknown> {
  schema: z.ZodType<Data>;
  /** `migrations[n]` converts data of version n + 1 to version n + 2. The current version is `length + 1`. */
  migrations?: ((data: unknown) => unknown)[];
}

type StorageServices = Pick<CoreServices, 'clock' | 'logger' | 'storage'>;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

function getFormatVersion({ migrations = [] }: RecordFormat): number {
  return migrations.length + 1;
}

export function encodeRecord<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify({ version: getFormatVersion(format), data });
}

/** Migrates and validates a stored record. Throws when it is invalid or newer than `format`. */
export function decodeRecord<Data>(format: RecordFormat<Data>, json: string): Data {
  const { version, data } = envelopeSchema.parse(JSON.parse(json));
  if (version > getFormatVersion(format)) {
    throw new RangeError(`record version ${version} is newer than the supported ${getFormatVersion(format)}`);
  }
  const pendingMigrations = format.migrations?.slice(version - 1) ?? [];
  return format.schema.parse(pendingMigrations.reduce((migratedData, migrate) => migrate(migratedData), data));
}

/** Decodes `items` of `partition`. An unreadable record is moved to the quarantine partition and left out. */
export async function decodeRecords<Data>(
  { clock, logger, storage }: StorageServices,
  partition: string,
  items: [key: string, json: string | null][],
  format: RecordFormat<Data>,
): Promise<Map<string, Data>> {
  const records = new Map<string, Data>();
  for (const [key, json] of items) {
    if (json === null) continue;
    try {
      records.set(key, decodeRecord(format, json));
    } catch (error) {
      logger.logError(`decode a record of partition ${partition}`, error);
      await storage.setItems(QUARANTINE_PARTITION, { [`${partition}/${key}/${clock.getNow()}`]: json });
      await storage.removeItems(partition, [key]);
    }
  }
  return records;
}

export async function readRecords<Data>(
  services: StorageServices,
  partition: string,
  keys: string[],
  format: RecordFormat<Data>,
): Promise<Map<string, Data>> {
  return decodeRecords(services, partition, Object.entries(await services.storage.getItems(partition, keys)), format);
}

/** Writes `records` in one transaction. */
export function writeRecords<Data>(
  { storage }: StorageServices,
  partition: string,
  records: [key: string, data: Data][],
  format: RecordFormat<Data>,
): Promise<void> {
  return storage.setItems(
    partition,
    Object.fromEntries(records.map(([key, data]) => [key, encodeRecord(format, data)])),
  );
}
