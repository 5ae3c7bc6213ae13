import { createNameIndex, type NameIndex, type NameMatch } from '../../domain/names/nameIndex';
import type { InstalledApp } from '../../services/apps/apps';
import type { TargetPhrase } from './targetPhrase';

export type AppMatch = NameMatch<InstalledApp>;

/** Allows for different spacing and word order only. */
const EXACT_NAME_SCORE = 0.975;
const MIN_SCORE = 0.78;
const EQUAL_SCORE_MARGIN = 0.035;

/** The generic names of a kind of app in both languages, then the labels of well-known apps of that kind. */
const APP_ROLES = [
  ['camera, camara, camara de fotos', ''],
  ['calculator, calculadora', ''],
  ['calendar, calendario, agenda', ''],
  ['clock, alarm clock, reloj, despertador', ''],
  ['contacts, address book, phone book, contactos', ''],
  ['phone, dialer, keypad, telefono, marcador', ''],
  ['settings, ajustes, configuracion', ''],
  ['messages, texts, text messages, messaging, sms, mensajes, mensajes de texto', ''],
  ['photos, gallery, photo gallery, pictures, camera roll, fotos, galeria, galeria de fotos, imagenes', ''],
  ['maps, map, navigation, gps, mapas, mapa', 'google maps, waze, here wego, organic maps'],
  ['mail, email, emails, e mail, inbox, correo, correo electronico', 'gmail, outlook, proton mail, thunderbird'],
  ['browser, web browser, internet, navegador, navegador web', 'chrome, firefox, brave, edge, opera, duckduckgo'],
  ['music, music player, musica, reproductor de musica', 'spotify, yt music, deezer, tidal'],
  ['store, app store, tienda, tienda de aplicaciones', 'play store, f droid, galaxy store'],
  ['weather, tiempo, clima', ''],
  ['news, noticias', ''],
  ['wallet, cartera, billetera', ''],
  ['bank, banking, banco', ''],
  ['recorder, voice recorder, grabadora, grabadora de voz', ''],
  ['notes, notas', 'keep notes, samsung notes'],
  ['files, archivos', ''],
  ['twitter, equis', 'x'],
  ['youtube music, you tube music', 'yt music'],
  ['google play', 'play store'],
  ['wasap, guasap, wasa', 'whatsapp'],
].map(([names = '', labels = '']) => ({ names: names.split(', '), labels: labels.split(', ') }));

// Labels omit the vendor that people say: "Google Maps" is labelled "Maps".
const VENDOR_PATTERN = /^com\.(google|microsoft|samsung|amazon|adobe|facebook)\./;

const BRAND_PATTERN = /^\p{Lu}\p{Ll}\S*(?: \p{Lu}\S*)?$/u;

const indexesByAppList = new WeakMap<readonly InstalledApp[], NameIndex<InstalledApp>>();

function getAppIndex(apps: readonly InstalledApp[]): NameIndex<InstalledApp> {
  const index = indexesByAppList.get(apps) ?? createNameIndex(apps, app => app.label);
  indexesByAppList.set(apps, index);
  return index;
}

export function isExactMatch({ isWholeName, score }: AppMatch): boolean {
  return isWholeName && score >= EXACT_NAME_SCORE;
}

/** Returns whether `phrase` is a kind of app or a capitalized name, which is how recognizers write brands. */
export function resemblesAppName({ key, name, mentionsApp, mentionsFile }: TargetPhrase): boolean {
  const isKnownName = APP_ROLES.some(({ names, labels }) => names.includes(key) || labels.includes(key));
  return mentionsApp || (!mentionsFile && key !== '' && (isKnownName || BRAND_PATTERN.test(name)));
}

function getVendor({ packageName }: InstalledApp): string | undefined {
  return packageName.startsWith('com.android.') ? 'google' : VENDOR_PATTERN.exec(packageName)?.[1];
}

/** Returns whether `word` names the vendor or the profile of `app`. */
function isQualifier(word: string, app: InstalledApp): boolean {
  return word === getVendor(app) || (app.profile === 'work' && (word === 'work' || word === 'trabajo'));
}

/** Returns the apps whose whole label is `name`, or else those that have the role that `name` describes. */
function findByLabelOrRole(index: NameIndex<InstalledApp>, name: string): AppMatch[] {
  const findByLabels = (labels: string[] = []): AppMatch[] =>
    labels.flatMap(label => index.search(label).filter(isExactMatch));
  const role = APP_ROLES.find(({ names }) => names.includes(name));
  return [[name], role?.names, role?.labels].map(findByLabels).find(matches => matches.length > 0) ?? [];
}

/** Matches "Google Maps", "work mail" and "correo del trabajo". */
function findQualifiedApps(index: NameIndex<InstalledApp>, key: string): AppMatch[] {
  const words = key.split(' ').filter(word => !['de', 'del', 'for'].includes(word));
  if (words.length < 2) return [];
  return [
    ...findByLabelOrRole(index, words.slice(1).join(' ')).filter(match => isQualifier(words[0]!, match.item)),
    ...findByLabelOrRole(index, words.slice(0, -1).join(' ')).filter(match => isQualifier(words.at(-1)!, match.item)),
  ];
}

function findSimilarApps(index: NameIndex<InstalledApp>, key: string): AppMatch[] {
  const matches = index.search(key, { minScore: MIN_SCORE });
  const equalMatches = matches.filter(match => match.score >= matches[0]!.score - EQUAL_SCORE_MARGIN);
  return equalMatches[0]?.isWholeName ? equalMatches.filter(match => match.isWholeName) : equalMatches;
}

/** Returns the apps that fit `phrase` best and equally. Of an app's two profiles, it returns the personal one. */
export function findApps(apps: readonly InstalledApp[], phrase: TargetPhrase): AppMatch[] {
  const index = getAppIndex(apps);
  const matches =
    [
      index.search(phrase.text).filter(isExactMatch),
      findByLabelOrRole(index, phrase.key),
      findQualifiedApps(index, phrase.key),
      findSimilarApps(index, phrase.key),
    ].find(candidates => candidates.length > 0) ?? [];
  const matchesByIdentity = new Map<string, AppMatch>();
  for (const match of matches) {
    const identity = `${match.item.packageName}/${match.item.label}`;
    if (matchesByIdentity.get(identity)?.item.profile !== 'personal') matchesByIdentity.set(identity, match);
  }
  return [...matchesByIdentity.values()];
}
