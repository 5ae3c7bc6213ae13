import { chartEx } from '@silurus/ooxml/chart-ex';
import { math } from '@silurus/ooxml/math';
import { tiff } from '@silurus/ooxml/tiff';
import type { LoadOptions } from '@silurus/ooxml/xlsx';
import { MAX_EXPANDED_BYTES } from '../../contracts/viewerLimits';
import { DocumentError } from '../errors';
import { requestPassword } from '../host';
import type { DocumentSource } from '../types';
import { getAssetUrl } from '../utilities';

export function getOoxmlErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | null)?.code;
}

/** Calls `load` with the options that the three formats share, and asks for a password until one decrypts the file. */
export async function loadOoxml<Result>(
  { bytes, locale }: DocumentSource,
  format: 'docx' | 'pptx' | 'xlsx',
  load: (buffer: ArrayBuffer, options: LoadOptions) => Promise<Result>,
): Promise<Result> {
  const options: LoadOptions = {
    wasmUrl: getAssetUrl(`${format}_parser_bg.wasm`),
    regionalFormat: locale,
    resourceLimits: { maxTotalInflatedBytes: MAX_EXPANDED_BYTES },
    chartEx,
    math,
    tiff,
  };
  while (true) {
    try {
      // The library transfers the buffer to its worker.
      return await load(bytes.buffer.slice(0), options);
    } catch (error) {
      const code = getOoxmlErrorCode(error);
      if (code === 'unsupported-encryption') throw new DocumentError('encrypted', code);
      if (code === 'legacy-binary-format') throw new DocumentError('unsupported', code);
      if (code !== 'encrypted' && code !== 'invalid-password') throw error;
      options.password = await requestPassword(options.password !== undefined);
    }
  }
}
