import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { currencyCodeSchema, type Rates } from '../../contracts/rates';
import { UpstreamError } from '../logger';

type PublishedRates = Omit<Rates, 'fetchedAt'>;

const codeSchema = z.string().trim().toUpperCase().pipe(currencyCodeSchema);
const rateSchema = z.union([z.number(), z.string().transform(Number)]).pipe(z.number().positive());
const sourceNameSchema = z.string().trim().min(1).max(80);

const jsonSchema = z
  .object({
    base: codeSchema,
    date: z.iso.date(),
    source: sourceNameSchema.nullish(),
    rates: z.record(codeSchema, rateSchema).refine(rates => Object.keys(rates).length > 0, 'expected a currency'),
  })
  .transform(({ base, date, source, rates }): PublishedRates => ({
    base,
    publicationDate: date,
    sourceNames: [source ?? null],
    rates,
  }));

const ecbDaySchema = z.object({
  time: z.iso.date(),
  Cube: z.array(z.object({ currency: codeSchema, rate: rateSchema })),
});

const ecbSchema = z
  .object({
    Envelope: z.object({
      Sender: z.object({ name: sourceNameSchema }).optional(),
      Cube: z.tuple([z.object({ Cube: z.array(ecbDaySchema) })]),
    }),
  })
  .transform(({ Envelope }): PublishedRates => {
    // The history feeds list several days.
    const day = Envelope.Cube[0].Cube.reduce((a, b) => (b.time > a.time ? b : a));
    const rates = Object.fromEntries(day.Cube.map(({ currency, rate }) => [currency, rate]));
    return { base: 'EUR', publicationDate: day.time, sourceNames: [Envelope.Sender?.name ?? null], rates };
  });

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: name => name === 'Cube',
});

function decodeDocument(document: string): z.ZodSafeParseResult<PublishedRates> {
  try {
    // Without validation, the second argument, truncated XML yields a partial list.
    return document.startsWith('<')
      ? ecbSchema.safeParse(xmlParser.parse(document, true))
      : jsonSchema.safeParse(JSON.parse(document));
  } catch (cause) {
    throw new UpstreamError('Invalid rates. The document is not well-formed XML or JSON in UTF-8.', { cause });
  }
}

/** Parses the ECB's XML feed or JSON of the form `{base, date, rates}`. One invalid rate rejects the document. */
export function parseRates(text: string): PublishedRates {
  const result = decodeDocument(text.trim());
  if (!result.success) {
    throw new UpstreamError(`Invalid rates. ${z.prettifyError(result.error)}`);
  }
  const { base, rates } = result.data;
  if ((rates[base] ?? 1) !== 1) {
    throw new UpstreamError(`Invalid rates. The base currency ${base} has rate ${rates[base]}, expected 1.`);
  }
  return { ...result.data, rates: { [base]: 1, ...rates } };
}
