import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import express from 'express';
import type { HostMessage, OpenRequest, PageMessage, PageMessageOfType, PageRequest } from '../../contracts/viewer';
import { getChromiumLaunchOptions } from './chromium';
import { createViewerRouter } from './viewerRoutes';

const MESSAGE_TIMEOUT_MS = 600_000;

/** An absolute path, or a name with content. */
export type ViewerFile = string | { name: string; content: string | Uint8Array };

export interface ViewerServer {
  url: string;
  /** Returns the URL at which `file` is served. */
  addFile: (file: ViewerFile) => string;
  stop: () => void;
}

/** The page needs no WebGL, and emulating a GPU makes its canvases several times slower. */
export function launchViewerBrowser(): Promise<Browser> {
  return chromium.launch({ ...getChromiumLaunchOptions(), args: ['--disable-gpu', '--disable-quic'] });
}

export async function startViewerServer(): Promise<ViewerServer> {
  const files: ViewerFile[] = [];
  const server = express()
    .use(createViewerRouter())
    .get('/document/:index', (request, response) => {
      const file = files[Number(request.params.index)];
      response.type('bin').set('Cache-Control', 'no-store');
      if (typeof file === 'string') response.sendFile(file, { dotfiles: 'allow' });
      else response.end(file?.content);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    addFile: file => `/document/${files.push(file) - 1}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Operates the viewer page without the app, through the same messages that the app uses. */
export class ViewerDriver {
  private messages: PageMessage[] = [];
  private readonly events = new EventEmitter();
  private requestCount = 0;

  private constructor(
    readonly page: Page,
    private readonly server: ViewerServer,
  ) {}

  static async attachTo(page: Page, server: ViewerServer): Promise<ViewerDriver> {
    const driver = new ViewerDriver(page, server);
    await page.exposeFunction('postToDriver', (json: string) => driver.addMessage(JSON.parse(json) as PageMessage));
    await page.addInitScript('window.ReactNativeWebView = { postMessage: json => postToDriver(json) }');
    page.on('crash', () => driver.addMessage({ type: 'failed', failure: 'corrupt' }));
    return driver;
  }

  /** Loads a new page and asks it to open `file`. */
  async openFile(file: ViewerFile, options: Partial<OpenRequest> = {}): Promise<void> {
    await this.page.goto(`${this.server.url}/viewer/index.html`);
    this.messages = [];
    const fileName = typeof file === 'string' ? basename(file) : file.name;
    await this.postMessage({
      type: 'open',
      documentUrl: this.server.addFile(file),
      fileName,
      locale: 'en-US',
      ...options,
    });
  }

  async postMessage(message: HostMessage): Promise<void> {
    await this.page.evaluate(
      data => void document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  }

  /** Removes and returns the oldest message of one of `types`. Rejects with the failure if the page fails instead. */
  async takeMessage<Type extends PageMessage['type']>(...types: Type[]): Promise<PageMessageOfType<Type>> {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    const isExpected = ({ type }: PageMessage): boolean => ['failed', ...types].includes(type);
    while (!this.messages.some(isExpected)) await once(this.events, 'message', { signal });
    const message = this.messages.splice(this.messages.findIndex(isExpected), 1)[0]!;
    if (message.type === 'failed') throw new Error(message.failure);
    return message as PageMessageOfType<Type>;
  }

  async sendRequest(request: PageRequest): Promise<PageMessageOfType<'replied'>> {
    await this.postMessage({ ...request, requestId: ++this.requestCount });
    return this.takeMessage('replied');
  }

  async readText(): Promise<string> {
    return (await this.sendRequest({ type: 'getText', maxLength: Number.MAX_SAFE_INTEGER })).text;
  }

  private addMessage(message: PageMessage): void {
    this.messages.push(message);
    this.events.emit('message');
  }
}
