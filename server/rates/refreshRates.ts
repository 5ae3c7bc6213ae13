import { readFile, stat } from 'node:fs/promises';
import type { Rates } from '../../contracts/rates';
import type { Dependencies } from '../dependencies';
import { hashText } from '../hash';
import { UpstreamError } from '../logger';
import { parseRates } from './parseRates';

const FETCH_TIMEOUT_MS = 15_000;

async function loadSnapshot(source: string, now: number): Promise<Rates> {
  if (/^https?:\/\//i.test(source)) {
    const response = await fetch(source, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
    const text = await response.text();
    if (!response.ok) {
      throw new UpstreamError(`The rate source answered with status ${response.status}.`);
    }
    return { ...parseRates(text), fetchedAt: now };
  }
  // Reading an unchanged file again does not make its rates more recent.
  const { mtime } = await stat(source);
  return { ...parseRates(await readFile(source, 'utf8')), fetchedAt: Math.min(mtime.getTime(), now) };
}

/** Stores the rates of every source. A source that fails keeps its previous snapshot. */
export async function refreshRates({ repositories, rateSources, logger, getNow }: Dependencies): Promise<void> {
  await Promise.all(
    rateSources.map(async (source, sourceIndex) => {
      try {
        await repositories.rates.saveSnapshot(hashText(source), await loadSnapshot(source, getNow()));
      } catch (error) {
        logger.warn({ error, sourceIndex }, 'An entry of RATES_SOURCES failed to load');
      }
    }),
  );
}
