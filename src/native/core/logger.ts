import type { LoggerService } from '../../services/core/system';

function formatError(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  // The stack starts with the message, whose lines can look like frames.
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .filter(line => /^\s+at /.test(line));
  return [error.name, ...frames].join('\n');
}

export function createLoggerService(writeLog: (entry: string) => void): LoggerService {
  return { logError: (operation, error) => writeLog(`${operation} failed: ${formatError(error)}`) };
}
