import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { escapeIdentifier } from 'pg';
import { connectClient, migrateDatabase } from '../../server/database/connection';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../server/migrations');
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_CODE = '3D000';

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/**
 * Returns the URL of database `nimbo_dev` on this machine, as the operating-system user. It prefers the Unix socket,
 * on which a stock PostgreSQL needs no password.
 */
export function getDefaultDatabaseUrl(): string {
  const socketDirectory = SOCKET_DIRECTORIES.find(directory => existsSync(path.join(directory, '.s.PGSQL.5432')));
  const query = socketDirectory ? `?host=${socketDirectory}` : '';
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/nimbo_dev${query}`;
}

function replaceDatabaseName(url: string, databaseName: string): string {
  if (!URL.canParse(url)) {
    throw new Error('DATABASE_URL is invalid: set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/DATABASE');
  }
  return Object.assign(new URL(url), { pathname: `/${databaseName}` }).href;
}

/** Runs `statement` in the maintenance database of the server that `url` names. */
async function runMaintenanceStatement(url: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(url, 'postgres'));
  try {
    await client.query(statement);
  } catch (cause) {
    throw new Error(`Cannot ${statement} (${(cause as Error).message}): set DATABASE_URL to a role with CREATEDB`, {
      cause,
    });
  } finally {
    await client.end();
  }
}

/** Creates the database of `url` if it does not exist, and migrates it. */
export async function prepareDatabase(url: string): Promise<void> {
  try {
    await migrateDatabase(url, MIGRATIONS_DIRECTORY);
  } catch (error) {
    if ((error as { cause?: { code?: string } }).cause?.code !== UNKNOWN_DATABASE_CODE) {
      throw error;
    }
    const databaseName = decodeURIComponent(new URL(url).pathname.slice(1));
    await runMaintenanceStatement(url, `create database ${escapeIdentifier(databaseName)}`);
    await migrateDatabase(url, MIGRATIONS_DIRECTORY);
  }
}

/** Creates an empty database on the server of DATABASE_URL, or on the default server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `nimbo_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL || getDefaultDatabaseUrl(), databaseName);
  await runMaintenanceStatement(url, `create database ${databaseName}`);
  return { url, drop: () => runMaintenanceStatement(url, `drop database if exists ${databaseName} with (force)`) };
}
