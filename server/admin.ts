import path from 'node:path';
import { parseCommand, USAGE } from './admin/commands';
import { parseConfig } from './config';
import { connectDatabase, migrateDatabase } from './database/connection';
import { createLogger } from './logger';
import { createPostgresRepositories } from './repositories';
import { runProgram } from './runProgram';

runProgram(async () => {
  const commandLine = process.argv.slice(2);
  if (commandLine.includes('--help')) {
    console.log(USAGE);
    return;
  }
  const runCommand = parseCommand(commandLine);
  const { DATABASE_URL } = parseConfig({ DATABASE_URL: process.env.DATABASE_URL });
  await migrateDatabase(DATABASE_URL, path.join(__dirname, 'migrations'));
  const database = connectDatabase(DATABASE_URL, 1, createLogger('silent'));
  for (const result of await runCommand(createPostgresRepositories(database), Date.now())) {
    console.log(JSON.stringify(result));
  }
  await database.$client.end();
});
