import { DocumentError } from '../errors';
import type { DocumentSource } from '../types';
import type { Archive } from './archive';
import type { RenderedFormat } from './registry';

export type Format = RenderedFormat | 'zip';
type FormatRule = [pattern: RegExp, format: Format];

const HEADER_LENGTH = 1024;
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';

/* eslint-disable no-control-regex -- File signatures contain control characters. */
const SIGNATURE_RULES: FormatRule[] = [
  [/^\s*%PDF-\d/, 'pdf'],
  [
    /^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|BM.{4}\0{4}|II\*\0|MM\0\*|\0.{3}ftyp(?:avi[fs]|hei[cx]|m[is]f1))/s,
    'image',
  ],
  [
    /^(?:ID3[\x02-\x04]|OggS\0|fLaC[\0\x80]|#!AMR|RIFF.{4}WAVE|\x1a\x45\xdf\xa3|\0.{3}ftyp|\xff[\xe2\xe3\xf1-\xfb])/s,
    'media',
  ],
];
/* eslint-enable no-control-regex */

/** Patterns of the extension or the MIME type. */
const LABEL_RULES: FormatRule[] = [
  [/^(?:pdf|application\/pdf)$/, 'pdf'],
  [/^do[ct][xm]$|wordprocessingml/, 'docx'],
  [/^p(?:pt|ps|ot)[xm]$|presentationml/, 'pptx'],
  [/^xl[st][xm]$|spreadsheetml/, 'xlsx'],
  [/^(?:od[tsp]|epub|zip)$/, 'zip'],
  [/^(?:[ct]sv|text\/(?:csv|(?:comma|tab)-separated-values))$/, 'csv'],
  [/^(?:xlsb?|application\/vnd\.ms-excel)$/, 'workbook'],
  [/^(?:md|markdown|text\/markdown)$/, 'markdown'],
  [/^(?:x?html?|text\/html)$/, 'html'],
  [/^(?:jpe?g|png|gif|webp|avif|bmp|ico|svg|tiff?|hei[cf]|dng|image\/.*)$/, 'image'],
  [/^(?:mp[34]|m4[abv]|aac|wav|og[agv]|opus|flac|mkv|mov|webm|3gp|(?:audio|video)\/.*)$/, 'media'],
  [/^txt$/, 'text'],
];

/** Patterns of the `mimetype` entry or the main part of a package. */
const PACKAGE_RULES: FormatRule[] = [
  [/^application\/vnd\.oasis\.opendocument\.text/, 'odt'],
  [/^application\/vnd\.oasis\.opendocument\.spreadsheet/, 'ods'],
  [/^application\/vnd\.oasis\.opendocument\.(?:presentation|graphics)/, 'odp'],
  [/^(?:application\/epub|META-INF\/container\.xml$)/, 'epub'],
  [/^word\/document\d*\.xml$/, 'docx'],
  [/^ppt\/presentation\.xml$/, 'pptx'],
  [/^xl\/workbook\.xml$/, 'xlsx'],
  [/^xl\/workbook\.bin$/, 'workbook'],
];

/** Earlier `candidates` take precedence. */
function matchRules(rules: FormatRule[], candidates: string[]): Format | undefined {
  for (const candidate of candidates) {
    const rule = rules.find(([pattern]) => pattern.test(candidate));
    if (rule) return rule[1];
  }
  return undefined;
}

async function detectPackageFormat(archive: Archive): Promise<Format> {
  const declaredType = archive.hasEntry('mimetype') ? await archive.readText('mimetype', HEADER_LENGTH) : '';
  return matchRules(PACKAGE_RULES, [declaredType, ...archive.entries.map(({ path }) => path)]) ?? 'zip';
}

/** Returns the format that the extension or else the MIME type claims. */
export function getLabelledFormat(fileName: string, mimeType = ''): Format | undefined {
  const extension = /\.([^./]+)$/.exec(fileName)?.[1] ?? '';
  return matchRules(LABEL_RULES, [extension.toLowerCase(), mimeType.replace(/;.*/, '').toLowerCase()]);
}

/** The content decides, then the extension, then the MIME type: senders often get the last two wrong. */
export async function detectFormat({ bytes, fileName, mimeType, getArchive }: DocumentSource): Promise<Format> {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  if (ZIP_SIGNATURES.includes(header.slice(0, 4))) return detectPackageFormat(await getArchive());
  if (header.startsWith('{\\rtf')) throw new DocumentError('unsupported', 'RTF has no renderer');

  const labelledFormat = getLabelledFormat(fileName, mimeType);
  // A compound file is an encrypted Office document or one from before 2007, of which only workbooks are readable.
  if (header.startsWith(COMPOUND_FILE_SIGNATURE)) return labelledFormat ?? 'workbook';
  return (
    matchRules(SIGNATURE_RULES, [header]) ??
    labelledFormat ??
    (/^(?:<\?xml[^>]*>)?\s*<svg\b/.test(header) ? 'image' : 'text')
  );
}
