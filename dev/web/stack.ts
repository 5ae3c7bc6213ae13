import { startBackend } from '../backend/startBackend';
import type { BuildMode } from './build';
import { startWebServer } from './server';

export interface Stack {
  url: string;
  stop: () => Promise<void>;
}

/** Serves an existing browser build with its own backend. A `databaseUrl` of `null` selects the in-memory backend. */
export async function startStack(mode: BuildMode, databaseUrl: string | null): Promise<Stack> {
  const backend = await startBackend({ databaseUrl });
  const webServer = await startWebServer({ mode, backendUrl: backend.url });
  return {
    url: webServer.url,
    async stop() {
      webServer.stop();
      await backend.stop();
    },
  };
}
