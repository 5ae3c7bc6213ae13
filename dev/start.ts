import { parseArgs } from 'node:util';
import { getDefaultDatabaseUrl } from './backend/database';
import { startBackend } from './backend/startBackend';
import { runMain } from './cli/runMain';
import { watchWebApp } from './web/build';
import { startWebServer } from './web/server';

/** The browser keeps the fake phone's storage per origin, so the port stays the same while it is free. */
const DEFAULT_PORT = 4600;

runMain(async () => {
  const { values } = parseArgs({ options: { 'fake-backend': { type: 'boolean' } } });
  const { AI_BASE_URL, DATABASE_URL, PORT } = process.env;
  const backend = await startBackend({
    databaseUrl: values['fake-backend'] ? null : DATABASE_URL || getDefaultDatabaseUrl(),
    aiBaseUrl: AI_BASE_URL || undefined,
  });
  const serverOptions = { mode: 'development', backendUrl: backend.url } as const;
  const webServer = await (PORT
    ? startWebServer({ ...serverOptions, port: Number(PORT) })
    : startWebServer({ ...serverOptions, port: DEFAULT_PORT }).catch(() => startWebServer(serverOptions)));
  console.log('Building Nimbo…');
  await watchWebApp(webServer.reloadPages);
  console.log(`Nimbo is running at ${webServer.url} (its server is under /api)`);
});
