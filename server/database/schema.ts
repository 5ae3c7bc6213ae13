import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type { Plan } from '../../contracts/account';
import type { ReportRequest } from '../../contracts/ai';
import type { Language } from '../../contracts/language';
import type { PaidPlan } from '../../contracts/purchases';
import type { Rates } from '../../contracts/rates';

/** A `timestamptz` column whose JavaScript value is epoch milliseconds. */
const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: value => new Date(value).toISOString(),
  fromDriver: value => Date.parse(value),
});

/** User text, stored as a JSON string literal: `text` and `jsonb` both reject NUL and unpaired surrogates. */
const escapedText = customType<{ data: string; driverData: string }>({
  dataType: () => 'text',
  toDriver: value => JSON.stringify(value),
  fromDriver: value => JSON.parse(value) as string,
});

/** An account, or an anonymous device when `email` is null. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  /** `plan` and `planExpiresAt` copy the user's longest entitlement, and remain after it has expired. */
  plan: text().$type<Plan>().notNull().default('free'),
  planExpiresAt: instant(),
  /** Free AI turns used in the day that ends at `quotaResetsAt`. */
  turnCount: integer().notNull().default(0),
  quotaResetsAt: instant()
    .notNull()
    .default(sql`'epoch'`),
  lastBackupAt: instant(),
  backupGeneration: integer().notNull().default(0),
  backupByteCount: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [index().on(table.userId)],
);

/** The latest code that each session has requested. */
export const signInCodes = pgTable('sign_in_codes', {
  tokenHash: text()
    .primaryKey()
    .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** A Google Play purchase, or a plan granted by the operator. */
export const entitlements = pgTable(
  'entitlements',
  {
    /** The purchase token, or `grant:<user id>`. */
    id: text().primaryKey(),
    /** Null after the account is deleted; the row remains so that a refunded purchase cannot be claimed again. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    plan: text().$type<PaidPlan>().notNull(),
    /** Null for a plan without end, and 0 for a purchase that was never paid. */
    expiresAt: instant(),
    /** Set for a refunded lifetime purchase and for a replaced subscription. A revoked row is never updated. */
    isRevoked: boolean().notNull().default(false),
    /** When to query Google Play again; null if the state is final. */
    nextCheckAt: instant(),
  },
  table => [index().on(table.userId), index().on(table.nextCheckAt)],
);

export const backupRecords = pgTable(
  'backup_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    collection: text().notNull(),
    id: escapedText().notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
    content: escapedText(),
    byteCount: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.collection, table.id] })],
);

/** Reported AI answers. They are not linked to a user. */
export const answerReports = pgTable('answer_reports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  answer: escapedText().notNull(),
  reason: text().$type<ReportRequest['reason']>().notNull(),
  language: text().$type<Language>().notNull(),
  createdAt: instant().notNull(),
});

/** The last valid rates of each source. The source is hashed because its URL can contain an API key. */
export const rateSnapshots = pgTable('rate_snapshots', {
  sourceHash: text().primaryKey(),
  snapshot: jsonb().$type<Rates>().notNull(),
});

export const jobSchedules = pgTable('job_schedules', {
  name: text().primaryKey(),
  nextRunAt: instant().notNull(),
});

/** Columns and their order are defined by rate-limiter-flexible. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
