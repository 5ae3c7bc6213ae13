export const FREE_DAILY_TURN_LIMIT = 20;
export const AI_TIMEOUT_MS = 15_000;

/** Lengths are in UTF-16 code units. */
export const MAX_TURN_TEXT_LENGTH = 4_000;
export const MAX_ANSWER_LENGTH = 8_000;
export const MAX_SUMMARY_TEXT_LENGTH = 12_000;
export const MAX_HISTORY_EXCHANGE_COUNT = 6;
