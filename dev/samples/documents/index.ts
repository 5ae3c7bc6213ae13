import { getFileName } from '../../../src/domain/files/paths';
import { LAZARILLO, SECRET_GARDEN } from './content/books';
import { createBudget, GARDEN_WORKSHOP, ROADMAP, TIMETABLE } from './content/office';
import * as paperwork from './content/paperwork';
import { createEpub } from './epub';
import { createAudio, createVideo } from './media';
import { createDocx, createPptx, createXlsx } from './ooxml';
import { createOdp, createOds, createOdt } from './openDocument';
import { createPdf } from './pdf';
import { createLicensePhoto, createPhoto, createScreenshot, drawGraduation, drawLandscape } from './pictures';
import { createZip } from './zip';

/** `number` is the last number in the file name. */
type Generator = [
  namePattern: RegExp,
  createBytes: (number: number, modifiedAt: number) => Promise<Uint8Array> | Uint8Array,
];

const ARPEGGIOS = [60, 57, 53, 55, 60].flatMap(root =>
  [0, 7, 12, root === 57 ? 15 : 16, 19, 12, 7, 12].map(step => root + step),
);

const DOCUMENT_GENERATORS: Generator[] = [
  [/^Budget/, year => createXlsx(createBudget(year))],
  [/^Rental/, () => createPdf(paperwork.RENTAL_AGREEMENT)],
  [/^Póliza/, () => createPdf(paperwork.CAR_POLICY)],
  [/^Train/, () => createPdf(paperwork.TRAIN_TICKETS)],
  [/^Dishwasher/, () => createPdf(paperwork.DISHWASHER_MANUAL)],
  [/^Menú/, () => createPdf(paperwork.WEDDING_MENU)],
  [/^Payslip/, password => createPdf(paperwork.PAYSLIP, String(password))],
  [/^statement/, (_, modifiedAt) => createPdf(paperwork.createBankStatement(modifiedAt))],
  [/^factura/, (_, modifiedAt) => createPdf(paperwork.createElectricityBill(modifiedAt))],
  [/^Invoice/, (number, modifiedAt) => createPdf(paperwork.createInvoice(number, modifiedAt))],
  [/^Resume/, () => createDocx(paperwork.RESUME)],
  [/^Kickoff/, () => createDocx(paperwork.KICKOFF_MINUTES)],
  [/^Product/, () => createPptx(ROADMAP)],
  [/^Carta/, () => createOdt(paperwork.COVER_LETTER)],
  [/^Horario/, () => createOds(TIMETABLE)],
  [/^Taller/, () => createOdp(GARDEN_WORKSHOP)],
  [/^The Secret/, () => createEpub(SECRET_GARDEN)],
  [/^Lazarillo/, () => createEpub(LAZARILLO)],
  [/\.mp3$/, () => createAudio(ARPEGGIOS, 0.25)],
  [/\.m4a$/, () => createAudio([67, 72, 76, 74, 79, 76, 72], 0.5)],
];

/** These draw on a canvas, which Node does not have. */
const PICTURE_GENERATORS: Generator[] = [
  [/^Driver/, createLicensePhoto],
  [/\.jpg$/, number => createPhoto(number % 97)],
  [
    /101500\.png$/,
    () =>
      createScreenshot('Next departures', [
        ['Airport', 'Line 2 · in 4 min'],
        ['Old Town', 'Line 5 · in 7 min'],
        ['Harbor', 'Line 1 · in 12 min'],
      ]),
  ],
  [
    /\.png$/,
    () =>
      createScreenshot('Saved in Lisbon', [
        ['Belém Tower', 'Go before 10'],
        ['Tram 28', 'Board at the first stop'],
        ['Alfama', 'Dinner on Friday'],
      ]),
  ],
  [/^Graduation/, () => createVideo(drawGraduation)],
  [/\.mp4$/, () => createVideo((context, seconds) => drawLandscape(context, 1, seconds))],
  [
    /^wedding-album/,
    async () =>
      createZip({
        'Photos/Morning at the venue.jpg': await createPhoto(3),
        'Photos/Sunset from the terrace.jpg': await createPhoto(1),
        'Menú de la boda.pdf': await createPdf(paperwork.WEDDING_MENU),
        'Thank you.txt': 'Thank you for celebrating with us!\n\nHere are our favorite views of the day.\n',
      }),
  ],
];

const bytesByPath = new Map<string, Promise<Uint8Array> | Uint8Array>();

/** Generates the content of a file of the sample phone. A file without a generator contains its own name. */
export async function createSampleBytes(path: string, modifiedAt: number): Promise<Uint8Array> {
  const name = getFileName(path);
  const generators = [...DOCUMENT_GENERATORS, ...('OffscreenCanvas' in globalThis ? PICTURE_GENERATORS : [])];
  const [, createBytes] = generators.find(([pattern]) => pattern.test(name)) ?? [];
  const number = Number(/(\d+)\D*\.\w+$/.exec(name)?.[1] ?? 0);
  const bytes = bytesByPath.get(path) ?? createBytes?.(number, modifiedAt) ?? new TextEncoder().encode(name);
  bytesByPath.set(path, bytes);
  return bytes;
}
