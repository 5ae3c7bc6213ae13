import {
  pageMessageSchema,
  type HostMessage,
  type PageMessage,
  type PageReply,
  type PageRequest,
} from '../../../contracts/viewer';

/** The app's end of the message channel to one viewer page. */
export interface PageConnection {
  postMessage: (message: HostMessage) => void;
  sendRequest: (request: PageRequest) => Promise<PageReply>;
  /** Ignores anything that is not a valid `PageMessage`. */
  receiveJson: (json: string) => void;
}

function parseMessage(json: string): PageMessage | undefined {
  try {
    return pageMessageSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function createPageConnection(
  postJson: (json: string) => void,
  onMessage: (message: PageMessage) => void,
): PageConnection {
  const resolversByRequestId = new Map<number, (reply: PageReply) => void>();
  const postMessage = (message: HostMessage): void => postJson(JSON.stringify(message));
  let requestCount = 0;
  return {
    postMessage,
    sendRequest: request =>
      new Promise(resolve => {
        resolversByRequestId.set(++requestCount, resolve);
        postMessage({ ...request, requestId: requestCount });
      }),
    receiveJson(json) {
      const message = parseMessage(json);
      if (message?.type === 'replied') {
        resolversByRequestId.get(message.requestId)?.(message);
        resolversByRequestId.delete(message.requestId);
      } else if (message) onMessage(message);
    },
  };
}
