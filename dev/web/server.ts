import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createEmitter } from '../fakes/device';
import { getOutputDirectory, type BuildMode } from './build';
import { createStaticRouter } from './staticFiles';
import { createViewerRouter } from './viewerRoutes';

export interface WebServer {
  url: string;
  reloadPages: () => void;
  stop: () => void;
}

interface WebServerOptions {
  mode: BuildMode;
  /** Target of the `/api` proxy. */
  backendUrl: string;
  port?: number;
}

export async function startWebServer({ mode, backendUrl, port = 0 }: WebServerOptions): Promise<WebServer> {
  const reloads = createEmitter();
  const server = express()
    .use(
      '/api',
      createProxyMiddleware({
        target: backendUrl,
        // The backend releases a reserved AI turn when the client disconnects.
        on: { proxyReq: (proxyRequest, _request, response) => response.on('close', () => proxyRequest.destroy()) },
      }),
    )
    .get('/reloads', (_request, response) => {
      response.writeHead(200, { 'Content-Type': 'text/event-stream' }).flushHeaders();
      response.on(
        'close',
        reloads.subscribe(() => response.write('data: reload\n\n')),
      );
    })
    .use(express.static(getOutputDirectory(mode)), createViewerRouter(), createStaticRouter())
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    reloadPages: () => reloads.emit(),
    stop: () => server.close().closeAllConnections(),
  };
}
