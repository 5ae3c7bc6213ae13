import { lightFormat } from 'date-fns/lightFormat';
import type { FakeFile } from '../fakes/files/fileTree';

const DAY_MS = 86_400_000;

/** `{date}` and `{month}` in a path stand for the modification date. */
type FileRow = [path: string, ageInDays: number, sizeOrText: number | string];

const FILE_ROWS: FileRow[] = [
  ['Documents/Budget_2027.xlsx', 1, 48_200],
  ['Documents/Budget_2026.xlsx', 35, 41_300],
  ['Documents/Rental agreement - Maple Street.pdf', 96, 412_800],
  ['Documents/Resume_AlexRivera_v3.docx', 21, 36_900],
  ['Documents/Póliza del coche.pdf', 140, 688_100],
  ['Documents/Horario de clases.ods', 48, 19_400],
  ['Documents/Carta de presentación.odt', 22, 24_700],
  ['Documents/Packing list.txt', 4, 'Lisbon, 4 nights\n\nPassport\nCharger and adapter\nWalking shoes\nRain jacket\n'],
  ['Documents/Tortilla de patatas.txt', 63, '6 huevos\n700 g de patatas\n1 cebolla\nAceite de oliva y sal\n'],
  ['Documents/Work/Product Roadmap.pptx', 6, 2_840_000],
  ['Documents/Taller de huerto urbano.odp', 55, 64_800],
  ['Documents/Work/KickoffMinutes.docx', 2, 28_300],
  ['Documents/Work/Mileage.csv', 9, 'Trip,Kilometers\nAirport,38\nClient visit,112\nWarehouse,24\n'],
  ['Documents/Bank/statement_{month}.pdf', 8, 131_000],
  ['Documents/Bank/statement_{month}.pdf', 39, 128_400],
  ['Download/Invoice-1187.pdf', 33, 84_100],
  ['Download/Invoice-1204.pdf', 3, 86_700],
  ['Download/factura_luz_{month}.pdf', 12, 203_500],
  ['Download/Train tickets Lisbon.pdf', 5, 156_200],
  ['Download/Dishwasher manual.pdf', 210, 7_420_000],
  ['Download/Dishwasher manual (1).pdf', 74, 7_420_000],
  ['Download/wedding-album.zip', 180, 86_300_000],
  ['Download/city-transit-4.2.apk', 260, 38_600_000],
  ['Download/conference-talk.mp4.part', 45, 212_000_000],
  ['Books/The Secret Garden.epub', 120, 520_400],
  ['Books/Lazarillo de Tormes.epub', 150, 310_900],
  ['DCIM/Camera/IMG_{date}_091512.jpg', 0, 3_910_000],
  ['DCIM/Camera/IMG_{date}_184730.jpg', 1, 4_260_000],
  ['DCIM/Camera/IMG_{date}_132205.jpg', 16, 3_480_000],
  ['DCIM/Camera/VID_{date}_201144.mp4', 16, 64_200_000],
  ['Pictures/Screenshots/Screenshot_{date}-101500.png', 2, 618_000],
  ['Pictures/Screenshots/Screenshot_{date}-221840.png', 27, 1_104_000],
  ['Pictures/Driver license.jpg', 300, 1_870_000],
  ['Movies/Graduation ceremony.mp4', 270, 96_300_000],
  ['Download/offline-maps-portugal.obb', 270, 1_930_000_000],
  ['Music/Piano practice 12.mp3', 14, 5_720_000],
  ['Recordings/Interview with Marta.m4a', 10, 22_400_000],
  ['Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images/IMG-{date}-WA0003.jpg', 3, 184_000],
  ['Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Documents/Menú de la boda.pdf', 19, 942_000],
];

export async function loadSampleBytes(path: string, modifiedAt: number): Promise<Uint8Array> {
  return (await import('./documents')).createSampleBytes(path, modifiedAt);
}

/** A file with a size generates its content when it is read. The size is that of a real file of its kind. */
export function createSampleFiles(now: number): FakeFile[] {
  return FILE_ROWS.map(([pathTemplate, ageInDays, sizeOrText]) => {
    const modifiedAt = now - ageInDays * DAY_MS;
    const path = pathTemplate.replace(/\{(date|month)\}/, (_, unit) =>
      lightFormat(modifiedAt, unit === 'date' ? 'yyyyMMdd' : 'yyyy-MM'),
    );
    if (typeof sizeOrText === 'string') return { path, modifiedAt, content: sizeOrText };
    const content = (): Promise<Uint8Array> => loadSampleBytes(path, modifiedAt);
    return { path, modifiedAt, size: sizeOrText, ...(!/\.(?:apk|obb|part)$/.test(path) && { content }) };
  });
}
