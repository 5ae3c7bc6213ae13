import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 60_000;
const MIGRATION_LOCK_ID = 0x6e696d62;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function connectDatabase(url: string, poolSize: number, logger: Logger): Database {
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // An 'error' event without a listener terminates the process. A client emits one whether it is idle or
  // checked out, and the pool repeats those of idle clients.
  pool.on('connect', client => client.on('error', error => logger.warn({ error }, 'Database connection lost')));
  pool.on('error', () => {});
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Replaces `database.transaction`, which never returns its connection to the pool if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(run);
  } finally {
    client.release();
  }
}

/** Opens a single connection. The rejection is one line that omits the password. */
export async function connectClient(url: string): Promise<Client> {
  try {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}): start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/DATABASE`,
      { cause },
    );
  }
}

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(url: string, migrationsDirectory: string): Promise<void> {
  const client = await connectClient(url);
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
