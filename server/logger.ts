import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** A failure of a service that the server depends on. `message` is written to the log, so it holds no user text. */
export class UpstreamError extends Error {
  override name = 'UpstreamError';
}

/** Omits messages of other errors: those of Drizzle, JSON.parse and SMTP servers quote their input. */
function serializeError(error: unknown): object {
  const { name, message = '', code, stack = '', cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  const messageIndex = stack.indexOf(message);
  return {
    name,
    code,
    message: error instanceof UpstreamError ? message : undefined,
    frames: messageIndex < 0 ? undefined : stack.slice(messageIndex + message.length).match(/(?<=^ {4}at ).+/gm),
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Errors must be logged under the key `error`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
