import { EXTENSIONS_BY_CATEGORY } from '../../../domain/files/categories';
import type { TypeFilter } from '../../../domain/files/fileQuery';
import { createPhraseTable } from './phrases';

// File names mix languages whatever language the user speaks, so every table holds English and Spanish.

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

export const OPTIONAL_WORDS = createWordSet(`
  the a an my our your his her their this that these those of for from in inside into on at to with about and under by
  which is was it i me we file files called named titled name dot point underscore dash hyphen format extension
  folder directory please thing just saved stored sent got received made took taken wrote edited modified
  as again now up copy version month year como otra vez ahora copia mes ano
  el la los las lo un una unos unas mi mis tu tus su sus nuestro nuestra este esta ese esa de del al en con para por
  sobre y que donde se es he ha dentro desde archivo archivos fichero ficheros llamado llamada llama titulado titulada nombre
  punto guion bajo formato carpeta directorio favor tengo hay acabo guarde guardado guardada hice tome saque envio
  mando enviaron mandaron recibi edite modifique`);

/** Words that can be a label at the end of a name: "Plan A", "Part I". */
export const LABEL_WORDS = createWordSet('a i y');
export const NUMBER_NOUNS = createWordSet('number numero no num');
export const CLAUSE_WORDS = createWordSet('that which by i we que');
export const ARTICLES = createWordSet('the my our el la los las mi mis de del');
export const INDEFINITE_ARTICLES = createWordSet('a an un una');
export const LOCATIVE_WORDS = createWordSet('in inside from under en dentro desde carpeta directorio');
export const DIRECTORY_NOUNS = createWordSet('folder directory carpeta directorio');
/** Type words that also name a standard directory. */
export const DIRECTORY_TYPE_WORDS = createWordSet(
  'documents docs pictures photos images music movies videos books documentos imagenes fotos musica peliculas libros',
);

export const ORDER_PHRASES = createPhraseTable<'newest' | 'oldest'>([
  ['latest, last, new, newer, newest, recent, most recent, recently, most recently', 'newest'],
  ['ultimo, ultima, ultimos, ultimas, reciente, recientes, mas reciente, mas recientes', 'newest'],
  ['nuevo, nueva, mas nuevo, mas nueva, mas nuevos, mas nuevas', 'newest'],
  ['latest version, last version, newest version, most recent version, ultima version, version mas reciente', 'newest'],
  [
    'old, older, oldest, earliest, antiguo, antigua, viejo, vieja, first, primer, primero, primera, primeros, primeras',
    'oldest',
  ],
  ['mas antiguo, mas antigua, mas antiguos, mas antiguas, mas viejo, mas vieja, mas viejos, mas viejas', 'oldest'],
]);

type FileType = Omit<TypeFilter, 'wordMask'>;

function defineType(
  phrases: string,
  extensions: readonly string[],
  secondaryExtensions: readonly string[] = [],
): [string, FileType] {
  return [phrases, { extensions, secondaryExtensions }];
}

const { pdf, spreadsheet, presentation, book, text, image, audio, video, archive, installer } = EXTENSIONS_BY_CATEGORY;
const wordProcessor = EXTENSIONS_BY_CATEGORY.document;

export const TYPE_PHRASES = createPhraseTable<FileType>([
  ...Object.values(EXTENSIONS_BY_CATEGORY)
    .flat()
    .map(extension => defineType(extension, [extension])),
  defineType('pdf, pdfs, pdf document, documento pdf, pe de efe', pdf),
  defineType('jpg, jpeg, jay peg, jota pe ge', ['jpg', 'jpeg']),
  defineType('xls', ['xls'], ['xlsx']),
  defineType(
    'document, documents, documento, documentos',
    [...pdf, ...wordProcessor, ...spreadsheet, ...presentation, 'txt', 'md'],
    [...book, ...text, ...image, ...archive],
  ),
  defineType('doc, docs', wordProcessor, [...pdf, ...spreadsheet, ...presentation, ...text]),
  defineType('word, word document, word doc, documento word, documento de word', ['doc', 'docx'], wordProcessor),
  defineType('spreadsheet, spreadsheets, sheet, workbook, hoja, hoja de calculo, hojas de calculo', spreadsheet),
  defineType('planilla, planilla de calculo', spreadsheet),
  defineType('excel, exel, excel sheet, hoja de excel, libro de excel', ['xls', 'xlsx', 'xlsm'], spreadsheet),
  defineType('presentation, presentations, slides, slideshow, deck, slide deck', presentation, pdf),
  defineType('presentacion, presentaciones, diapositivas', presentation, pdf),
  defineType('powerpoint, ppt', ['ppt', 'pptx', 'pps', 'ppsx'], presentation),
  defineType('book, books, ebook, ebooks, novel, libro, libros, libro electronico, novela', book, pdf),
  defineType('text, plain text, text document, texto, documento de texto', text, wordProcessor),
  defineType('photo, photos, photograph, picture, pictures, pic, pics, image, images', image),
  defineType('foto, fotos, fotografia, fotografias, imagen, imagenes', image),
  defineType('audio, audios, song, songs, track, music, podcast, audiobook', audio),
  defineType('cancion, canciones, pista, musica, audiolibro', audio),
  defineType(
    'recording, recordings, grabacion, grabaciones',
    ['m4a', 'aac', 'wav', 'amr', 'ogg', 'opus'],
    [...audio, ...video],
  ),
  defineType('video, videos, movie, movies, film, clip, pelicula, peliculas, peli', video),
  defineType('archive, compressed, zipped, comprimido, comprimida', archive),
  defineType('installer, instalador', installer),
]);

/** Names that Android, its apps and common abbreviations give to the same thing. */
export const ALIAS_GROUPS = [
  'download, downloads, downloaded, descarga, descargas, descargado, descargada, descargue, descargar',
  'documents, docs, documentos',
  'picture, photo, pic, image, foto, imagen',
  'pictures, photos, pics, images, imagenes, fotos, dcim, gallery, galeria, camera roll, carrete',
  'camera, camara',
  'music, musica',
  'movies, videos, peliculas',
  'books, ebooks, libros',
  'recordings, grabaciones',
  'screenshot, screenshots, screen capture, captura, capturas, captura de pantalla, capturas de pantalla, pantallazo',
  'screen recording, screen recordings, screenrecord, screenrecorder, grabacion de pantalla',
  'scan, scans, scanned, escaneo, escaneado, escaneada, camscanner',
  'v, ver, version, vee, uve',
  'q, quarter, queue, cue, cu',
  't, trimestre',
  'chapter, ch, chap, capitulo, cap',
  'episode, ep, e, episodio',
  'season, s, temporada',
  'part, pt, parte',
  'volume, vol, volumen',
  'doctor, doctora, dr, dra',
  'homework, hw',
  'street, saint, st',
  'meeting, mtg',
];

/** Words that people use for the same kind of document. The spoken word itself always ranks higher. */
export const SYNONYM_GROUPS = [
  'cv, resume, curriculum, curriculo, curriculum vitae, hoja de vida',
  'voice memo, voice note, voice notes, voice message, nota de voz, notas de voz, mensaje de voz, recording, ptt',
  'invoice, inv, bill, factura, fra',
  'receipt, recibo, comprobante',
  'contract, agreement, contrato, acuerdo',
  'lease, rental, tenancy, alquiler, arrendamiento',
  'payslip, pay slip, paystub, pay stub, nomina, recibo de sueldo',
  'budget, presupuesto, ppto',
  'ticket, tickets, billete, billetes, boleto, boletos, pasaje, entrada, entradas',
  'boarding pass, tarjeta de embarque, pase de abordar',
  'statement, stmt, extracto, estado de cuenta',
  'report, informe, reporte',
  'school, escolar, escuela, colegio, cole',
  'car, vehicle, coche, carro, auto, vehiculo',
  'manual, guide, instructions, guia, instrucciones',
  'passport, pasaporte',
  'insurance, seguro, poliza de seguro, poliza del seguro',
  'recipe, receta',
  'vacation, holiday, holidays, vacaciones',
  'birthday, bday, cumpleanos, cumple',
];
