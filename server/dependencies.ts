import type { Logger } from 'pino';
import type { ModelClient } from './ai/modelClient';
import type { Mailer } from './auth/mailer';
import type { EnforceRateLimit } from './http/rateLimits';
import type { PlayClient } from './purchases/playClient';
import type { Repositories } from './repositories';

/** `model`, `mailer` and `play` are null when not configured; the routes that need them then answer 503. */
export interface Dependencies {
  repositories: Repositories;
  enforceRateLimit: EnforceRateLimit;
  model: ModelClient | null;
  mailer: Mailer | null;
  play: PlayClient | null;
  /** URLs or file paths, in order of precedence. */
  rateSources: string[];
  /** The size limit of one account's backup. */
  maxBackupBytes: number;
  logger: Logger;
  /** Epoch milliseconds. */
  getNow: () => number;
}
