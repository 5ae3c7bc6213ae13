import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the 60 seconds for which common proxies reuse an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface HttpServer {
  url: string;
  /** Stops accepting connections, and closes those that are still active after `drainTimeoutMs`. */
  stop: (drainTimeoutMs?: number) => Promise<void>;
}

export async function startHttpServer(listener: RequestListener, host = '127.0.0.1', port = 0): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener).listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${address.family === 'IPv6' ? `[${address.address}]` : address.address}:${address.port}`,
    async stop(drainTimeoutMs = 0) {
      // close() ends only the connections that are idle at the time of the call.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      await new Promise(resolve => server.close(resolve));
      clearInterval(idleCheck);
      clearTimeout(deadline);
    },
  };
}
