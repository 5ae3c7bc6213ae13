import { on } from 'node:events';
import { availableParallelism } from 'node:os';
import { createInterface } from 'node:readline';
import { Worker, type MessagePort } from 'node:worker_threads';
import { querySchema, runQuery, type QueryResult } from './assistantQuery';
import type { DeviceData } from './deviceFile';
import { getErrorMessage } from './runMain';

/** Consecutive lines that one worker answers. A shorter input starts only one worker. */
const BATCH_SIZE = 250;
const MAX_WORKER_COUNT = 4;

type Answer = QueryResult | { error: string };
type LineAnswerer = (line: string) => Promise<Answer>;

/** Runs in a worker: answers each line that `port` receives, in order. */
export async function serveQueries(port: MessagePort, deviceData: DeviceData): Promise<void> {
  for await (const [line] of on(port, 'message') as AsyncIterable<[string]>) {
    try {
      port.postMessage(await runQuery(querySchema.parse(JSON.parse(line)), deviceData));
    } catch (error) {
      port.postMessage({ error: getErrorMessage(error) });
    }
  }
}

function createLineAnswerer(worker: Worker): LineAnswerer {
  const answers = on(worker, 'message') as AsyncIterator<[Answer], [Answer]>;
  return async line => {
    worker.postMessage(line);
    return (await answers.next()).value[0];
  };
}

/**
 * Writes one row per input row, in order. An invalid row yields `{error}` and exit code 1, and the other rows still
 * run. The script at `workerPath` must call `serveQueries`.
 */
export async function answerJsonLines(workerPath: string, deviceData: DeviceData): Promise<void> {
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  const workers: Worker[] = [];
  const answerers: LineAnswerer[] = [];
  let lineCount = 0;
  let pendingOutput = Promise.resolve();
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const lineNumber = ++lineCount;
    if (line.trim() === '') continue;
    const index = Math.floor(lineNumber / BATCH_SIZE) % workerCount;
    const worker = (workers[index] ??= new Worker(workerPath, {
      workerData: deviceData,
      env: { ...process.env, NODE_ENV: 'production' },
    }));
    const pendingAnswer = (answerers[index] ??= createLineAnswerer(worker))(line.trim());
    pendingOutput = Promise.all([pendingAnswer, pendingOutput]).then(([answer]) => {
      if ('error' in answer) process.exitCode = 1;
      console.log(JSON.stringify('error' in answer ? { error: `line ${lineNumber}: ${answer.error}` } : answer));
    });
  }
  await pendingOutput;
  workers.forEach(worker => void worker.terminate());
}
