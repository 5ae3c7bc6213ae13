import fc from 'fast-check';
import { FileSearchIndex } from '../../../domain/files/fileSearchIndex';
import { getRelativePath } from '../../../domain/files/paths';
import { parseFileQuery } from '.';

const NOW = new Date('2027-03-10T09:41:00').getTime();
const HOUR_MS = 3_600_000;

/** Oldest first, 12 hours apart, ending on the day before `NOW`. */
const PATHS = `
DCIM/Camera/IMG_20261224_201502.jpg
DCIM/Camera/VID_20270101_000112.mp4
Documents/Taxes/2025/W2.pdf
Documents/Taxes/2026/W2.pdf
Documents/Taxes/2026/1099-INT.pdf
Documents/Last Will and Testament.pdf
Documents/Will's essay.docx
Documents/Lease_Maple_St_signed.pdf
Documents/Forecast_2025.xlsx
Documents/Forecast_2005.xlsx
Documents/Forecast 2027.xlsx
Documents/Plan A 2027.docx
Documents/Plan B 2027.docx
Documents/Q1 Board Update.pptx
Documents/Q1 Board Update.pdf
Documents/Q2 Board Update.pdf
Documents/itinerary.pdf
Download/itinerary.pdf
Documents/thesis.docx
Documents/thesis outline.docx
Documents/ThesisChapter2.docx
Documents/Thesis Chapter Three.docx
Documents/Thesis ch1.docx
Documents/Dad’s 70th speech.txt
Documents/JaneDoe_Resume_v3.pdf
Documents/Workout log.xlsx
Documents/Wedding video quote.pdf
Documents/Statements/stmt_2027-01.pdf
Documents/Statements/stmt_2027-02.pdf
Documents/Recibo luz junio.pdf
Documents/Recibo agua julio.pdf
Documents/Recibo_gas_dic.pdf
Documents/Análisis de sangre 05-02-2027.pdf
Documents/Póliza del vehículo.pdf
Documents/Historia siglo XIX.odt
Documents/Lección 21.pdf
Documents/Lección 31.pdf
Documents/modelo_303.pdf
Documents/Horario.ods
Documents/Horario.pdf
Documents/DNI.jpg
Documents/homeinsurancepolicy.pdf
Documents/Vaccination record.pdf
Documents/New York hotels.txt
Movies/Night.Shift.S02E05.720p.mkv
Books/The Last Lecture.epub
Books/1984.epub
Books/It.epub
Books/Cien años de soledad.epub
Music/Lecture 9.mp3
Music/Lecture 9.wav
Movies/Wedding 2024.mp4
Download/trail.gpx
Download/trail.kml
Download/.trashed-1804-secret plans.pdf
Download/Receipts/hardware store.pdf
Download/Receipts/pharmacy.pdf
Download/family-pictures.zip
Pictures/family.png
Pictures/Screenshots/Screenshot_20270301-101500.png
Pictures/Screenshots/Screenshot_20270307-182240.png
Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images/IMG-20270308-WA0004.jpg
Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Documents/menu.pdf
DCIM/Camera/PXL_20270309_173001442.jpg`
  .trim()
  .split('\n');

function createIndex(paths = PATHS) {
  const index = new FileSearchIndex();
  paths.forEach((path, pathIndex) => {
    const modifiedAt = NOW - (paths.length - pathIndex) * 12 * HOUR_MS;
    index.setFile({ id: pathIndex + 1, path: `/storage/emulated/0/${path}`, size: 10, modifiedAt });
  });
  return index;
}

const index = createIndex();
const parseQuery = (text, language = 'en') => parseFileQuery(text, { language, region: 'US', now: NOW });
const listPaths = matches => matches.map(match => getRelativePath(match.file.path));

function expectMatches(text, language, expectedSuffixes) {
  const resolution = index.resolveQuery(parseQuery(text, language), 5);
  expect(listPaths(resolution?.matches ?? [])).toEqual(expectedSuffixes.map(suffix => expect.stringContaining(suffix)));
  expect(resolution.quality).not.toBe('suggestion');
}

it.each([
  ['the signed lease', 'Lease_Maple'],
  ['the lease that Marcus sent me', 'Lease_Maple'],
  ['forecast twenty twenty five', 'Forecast_2025'],
  ['forecast twenty oh five', 'Forecast_2005'],
  ['the two thousand and twenty-seven forecast', 'Forecast 2027'],
  ["this year's forecast", 'Forecast 2027'],
  ['the forcast for 2025', 'Forecast_2025'],
  ['my ten ninety nine', '1099-INT'],
  ['w two from 2025 taxes', '2025/W2'],
  ['nineteen eighty four', '1984'],
  ['plan a', 'Plan A'],
  ['the q one board slides', 'Update.pptx'],
  ['the board update power point', 'Update.pptx'],
  ['Q1 Board Update.pdf', 'Q1 Board Update.pdf'],
  ['queue one update p d f', 'Q1 Board Update.pdf'],
  ['the second quarter board update', 'Q2'],
  ['the itinerary in downloads', 'Download/itinerary'],
  ['itinerary from my documents folder', 'Documents/itinerary'],
  ['the itinerary I downloaded', 'Download/itinerary'],
  ['my thesis', 'thesis.docx'],
  ['thesis chapter to', 'Chapter2'],
  ['chapter number 3 of the thesis', 'Chapter Three'],
  ['the first chapter', 'ch1'],
  ['the 2nd chapter', 'Chapter2'],
  ["dad's speech", '70th speech'],
  ['my c v', 'Resume'],
  ['resume version three', 'Resume'],
  ['the work out log', 'Workout log'],
  ['my last will', 'Last Will'],
  ['the last lecture', 'The Last Lecture'],
  ['the last lecture by Randy Pausch', 'The Last Lecture'],
  ['lecture nine dot m p three', 'Lecture 9.mp3'],
  ['trail dot gpx', 'trail.gpx'],
  ['the wedding video', 'Wedding 2024.mp4'],
  ['family pictures', 'family-pictures.zip'],
  ['the family photo', 'family.png'],
  ['the January statement', 'stmt_2027-01'],
  ["last month's statement", 'stmt_2027-02'],
  ['the oldest forecast', 'Forecast_2025'],
  ['the latest version of the forecast', 'Forecast 2027'],
  ['my most recent receipt', 'pharmacy'],
  ['the last screen shot', '20270307'],
  ['my latest download', 'family-pictures.zip'],
  ['the last pdf I downloaded', 'pharmacy'],
  ['the last photo I took', 'PXL_'],
  ['the latest photo from whats app', 'WA0004'],
  ['the newest file', 'PXL_'],
  ["yesterday's picture", 'PXL_'],
  ['the photo from December 24th', 'IMG_20261224'],
  ['the home insurance', 'homeinsurance'],
  ['my insurance policy again', 'homeinsurance'],
  ['a copy of the vaccine record', 'Vaccination'],
  ['the q1 update as a pdf', 'Q1 Board Update.pdf'],
  ['new york hotels', 'New York'],
  ['night shift season two episode five', 'S02E05'],
  ['the book called It', 'It.epub'],
  ['poliza del vehiculo', 'Póliza'],
])('resolves "%s"', (text, expected) => expectMatches(text, 'en', [expected]));

it.each([
  ['la polisa del beiculo', 'Póliza'],
  ['el recibo de junio', 'luz junio'],
  ['el recibo del gas de diciembre', 'gas_dic'],
  ['el análisis del cinco de febrero', 'Análisis'],
  ['historia del siglo diecinueve', 'XIX'],
  ['la lección treinta y uno', 'Lección 31'],
  ['lección veintiuno', 'Lección 21'],
  ['el modelo trescientos tres', 'modelo_303'],
  ['forecast dos mil veinticinco', 'Forecast_2025'],
  ['el horario en pdf', 'Horario.pdf'],
  ['horario punto ods', 'Horario.ods'],
  ['el excel del horario', 'Horario.ods'],
  ['la foto de mi d n i', 'DNI'],
  ['la novela cien años de soledad', 'Cien años'],
  ['100 años de soledad', 'Cien años'],
  ['itinerary de la carpeta de descargas', 'Download/itinerary'],
  ['itinerary en documentos', 'Documents/itinerary'],
  ['la última captura de pantalla', '20270307'],
  ['la lección más antigua', 'Lección 21'],
  ['el último documento de WhatsApp', 'menu.pdf'],
  ['la foto de ayer', 'PXL_'],
  ['la foto del de ene i', 'DNI'],
  ['el forecast del veinticinco', 'Forecast_2025'],
  ['el recibo del mes de julio', 'agua julio'],
  ['mi currículum', 'Resume'],
])('resolves "%s" in Spanish', (text, expected) => expectMatches(text, 'es', [expected]));

it.each([
  ['the forecast', ['2027', '2005', '2025']],
  ['q1 board update', ['.pdf', '.pptx']],
  ['the itinerary', ['Download/', 'Documents/']],
  ['the plan', ['Plan B', 'Plan A']],
  ['my screenshots', ['20270307', '20270301']],
])('offers the equal matches of "%s", newest first', (text, expected) => expectMatches(text, 'en', expected));

it.each([
  ['forecast 2026', 'en'],
  ['q4 board update', 'en'],
  ['the lease addendum', 'en'],
  ['the thesis pdf', 'en'],
  ['el recibo de la luz de julio', 'es'],
  ['el recibo de febrero', 'es'],
  ['lección veinte', 'es'],
])('only suggests files for "%s"', (text, language) => {
  expect(index.resolveQuery(parseQuery(text, language), 5).quality).toBe('suggestion');
});

it.each(['the mortgage', 'secret', 'the file', '', '__proto__', 'constructor'])('finds nothing for "%s"', text => {
  expect(index.resolveQuery(parseQuery(text), 5)).toBeNull();
});

it('limits the matches, counts all of them and highlights the matched words', () => {
  const resolution = index.resolveQuery(parseQuery('update'), 2);
  expect(resolution.matchCount).toBe(3);
  expect(resolution.matches.map(match => match.highlightRanges)).toEqual([[[9, 15]], [[9, 15]]]);
});

it.each([
  ['hora', ['Documents/Horario.pdf', 'Documents/Horario.ods']],
  ['horario.o', ['Documents/Horario.ods']],
  ['thes out', ['Documents/thesis outline.docx']],
  ['202612', ['DCIM/Camera/IMG_20261224_201502.jpg']],
  ['', []],
])('searches for "%s" as it is typed', (text, expected) => {
  expect(listPaths(index.searchAsTyped(parseQuery(text), 10))).toEqual(expected);
});

it('follows renamed and removed files', () => {
  const changedIndex = createIndex(['draft.txt', 'sketch.png']);
  changedIndex.setFile({ id: 1, path: '/storage/emulated/0/final.txt', size: 3, modifiedAt: NOW });
  changedIndex.removeFile(2);
  expect(changedIndex.resolveQuery(parseQuery('draft'), 5)).toBeNull();
  expect(changedIndex.resolveQuery(parseQuery('the latest image'), 5)).toBeNull();
  expect(listPaths(changedIndex.resolveQuery(parseQuery('final'), 5).matches)).toEqual(['final.txt']);
  expect(changedIndex.getCategoryUsage().text).toEqual({ fileCount: 1, totalBytes: 3 });
});

it('lists recent files by category', () => {
  expect(index.listRecentFiles(2).map(file => file.id)).toEqual([PATHS.length, PATHS.length - 1]);
  expect(index.listRecentFiles(1, ['video'])[0].path).toContain('Wedding 2024');
});

it('resolves any name made of the parser’s own keywords when it is said in full', () => {
  const keywords = 'the last first photo pdf in documents two 2026 may that of año de report folder today'.split(' ');
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...keywords), { minLength: 2, maxLength: 6 }), words => {
      const name = words.join(' ');
      const resolution = createIndex([`${name}.odt`, 'other.odt']).resolveQuery(parseQuery(`${name} dot odt`), 5);
      expect(listPaths(resolution.matches)).toEqual([`${name}.odt`]);
    }),
    { seed: 11, numRuns: 300 },
  );
});

it('accepts any text', () => {
  const numberWords = fc.array(fc.constantFrom('one', 'twenty', 'hundred', 'oh', '7'), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        numberWords.map(words => words.join(' ')),
      ),
      text => {
        const query = parseQuery(text);
        expect(query.variants.length).toBeLessThan(2000);
        expect(index.resolveQuery(query, 5)?.matches.length ?? 0).toBeLessThanOrEqual(5);
      },
    ),
    { seed: 12, numRuns: 200 },
  );
});
