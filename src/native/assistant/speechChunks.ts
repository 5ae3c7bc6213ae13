/** `TextToSpeech` accepts fewer than 4,000 characters per utterance, and some engines synthesize all before playing. */
export const MAX_CHUNK_LENGTH = 600;

/** Longest prefix that ends at a sentence boundary, else at a word boundary, else at a code point boundary. */
const BOUNDARY_PATTERNS = [/^[^]*(?:[.!?…]\s|\n)/, /^[^]*\s/, /^[^]*[^\ud800-\udbff]/];

function findChunkLength(prefix: string): number {
  for (const pattern of BOUNDARY_PATTERNS) {
    const match = pattern.exec(prefix);
    if (match) return match[0].length;
  }
  return prefix.length;
}

export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let offset = 0;
  while (offset < text.length) {
    const prefix = text.slice(offset, offset + MAX_CHUNK_LENGTH);
    const chunkLength = offset + prefix.length === text.length ? prefix.length : findChunkLength(prefix);
    chunks.push(prefix.slice(0, chunkLength).trim());
    offset += chunkLength;
  }
  return chunks.filter(chunk => chunk !== '');
}
