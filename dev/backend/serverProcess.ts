import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

interface ServerProcess {
  url: string;
  /** Sends `signal` and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a built server on an ephemeral port, with only `environment`, and waits for the log line that has its URL. */
export async function startServerProcess(
  scriptPath: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: path.dirname(scriptPath),
    env: { NODE_ENV: 'production', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(() => child.exitCode);
  let url: string | undefined;
  for await (const line of createInterface(child.stdout)) {
    url = (JSON.parse(line) as { url?: string }).url;
    if (url) {
      break;
    }
  }
  if (!url) {
    throw new Error(`${scriptPath} exited with code ${await exit} before listening.`);
  }
  child.stdout.removeAllListeners('data').resume();
  return {
    url,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
