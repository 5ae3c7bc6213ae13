export const FREE_DAILY_TURN_LIMIT = 20;
export const AI_TIMEOUT_MS = 15_000;

/** Lengths are in UTF-16 code units. */
export const MAX_TURN_TEXT_LENGTH = 4_000;
export const MAX_ANSWER_LENGTH = 8_000;
export const MAX_SUMMARY_TEXT_LENGTH = 12_000;
export const MAX_HISTORY_EXCHANGE_COUNT = 6;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;

export const MAX_BACKUP_BATCH_RECORD_COUNT = 2_000;
export const MAX_BACKUP_BATCH_BYTES = 4 * 1024 * 1024;
export const MAX_BACKUP_ID_LENGTH = 400;
export const MAX_BACKUP_CONTENT_LENGTH = 1_000_000;
export const MAX_BACKUP_MEGABYTES = 512;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
/** Days for which a backup is kept after the plan lapses. */
export const BACKUP_RETENTION_DAYS = 90;
