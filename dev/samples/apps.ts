import type { AppProfile } from '../../src/services/apps/apps';

export interface SampleApp {
  packageName: string;
  labels: { en: string; es: string };
  /** Name of a Lucide icon. */
  iconName: string;
  color: string;
  profiles: AppProfile[];
  isSystemApp: boolean;
}

type AppRow = [packageName: string, englishLabel: string, spanishLabel: string, iconName: string, color: string];

const SYSTEM_APPS: AppRow[] = [
  ['org.example.phone', 'Phone', 'Teléfono', 'phone', '#2EB350'],
  ['org.example.messages', 'Messages', 'Mensajes', 'message-circle', '#0A68F0'],
  ['org.example.browser', 'Browser', 'Navegador', 'globe', '#5856D6'],
  ['org.example.camera', 'Camera', 'Cámara', 'camera', '#54545A'],
  ['org.example.mail', 'Mail', 'Correo', 'mail', '#E5483C'],
  ['org.example.maps', 'Maps', 'Mapas', 'map', '#1FA588'],
  ['org.example.music', 'Music', 'Música', 'music', '#E6367A'],
  ['org.example.photos', 'Photos', 'Fotos', 'image', '#F08C00'],
  ['org.example.calendar', 'Calendar', 'Calendario', 'calendar', '#2D7FF9'],
  ['org.example.calculator', 'Calculator', 'Calculadora', 'calculator', '#E8710A'],
  ['org.example.clock', 'Clock', 'Reloj', 'clock', '#3B4A6B'],
  ['org.example.contacts', 'Contacts', 'Contactos', 'users', '#1697C4'],
  ['org.example.settings', 'Settings', 'Ajustes', 'settings', '#6B6F7A'],
  ['org.example.store', 'Store', 'Tienda', 'shopping-bag', '#11A36B'],
];

const USER_APPS: AppRow[] = [
  ['com.whatsapp', 'WhatsApp', 'WhatsApp', 'message-circle-more', '#1FAF5A'],
  ['org.telegram.messenger', 'Telegram', 'Telegram', 'send', '#229ED9'],
  ['org.thoughtcrime.securesms', 'Signal', 'Signal', 'message-square', '#3A76F0'],
  ['org.example.bank', 'Bank', 'Banco', 'landmark', '#14577A'],
  ['org.example.books', 'Books', 'Libros', 'book-open', '#B4622D'],
  ['org.example.calculus', 'Cálculo Fácil', 'Cálculo Fácil', 'sigma', '#8E44D8'],
  ['org.example.cafe', 'Café Club', 'Café Club', 'coffee', '#8A5A3C'],
  ['org.example.chess', 'Chess', 'Ajedrez', 'crown', '#3D7A4E'],
  ['org.example.delivery', 'Delivery', 'A domicilio', 'pizza', '#F0532D'],
  ['org.example.fitness', 'Fitness', 'Ejercicio', 'heart-pulse', '#E23A5B'],
  ['org.example.flights', 'Flights', 'Vuelos', 'plane', '#2A8FDB'],
  ['org.example.languages', 'Languages', 'Idiomas', 'languages', '#58A700'],
  ['org.example.news', 'News', 'Noticias', 'newspaper', '#C7332E'],
  ['org.example.podcasts', 'Podcasts', 'Pódcasts', 'podcast', '#9B3FD9'],
  ['org.example.recipes', 'Recipes', 'Recetas', 'chef-hat', '#D98A12'],
  ['org.example.transit', 'City Transit', 'Transporte urbano', 'tram-front', '#0E9AA7'],
  ['org.example.video', 'Video', 'Vídeo', 'play', '#DD2C3C'],
  ['org.example.wallet', 'Wallet', 'Cartera', 'wallet', '#44506E'],
];

const WORK_ONLY_APPS: AppRow[] = [
  ['org.example.teamchat', 'Team Chat', 'Chat de equipo', 'hash', '#6A3FB5'],
  ['org.example.meetings', 'Meetings', 'Reuniones', 'video', '#1877D2'],
  ['org.example.expenses', 'Expenses', 'Gastos', 'receipt', '#18897A'],
];

const DUAL_PROFILE_PACKAGES = ['org.example.mail', 'org.example.calendar'];

export const SAMPLE_APPS: SampleApp[] = [...SYSTEM_APPS, ...USER_APPS, ...WORK_ONLY_APPS].map(row => {
  const [packageName, en, es, iconName, color] = row;
  const profile = WORK_ONLY_APPS.includes(row) ? 'work' : 'personal';
  return {
    packageName,
    labels: { en, es },
    iconName,
    color,
    profiles: DUAL_PROFILE_PACKAGES.includes(packageName) ? ['personal', 'work'] : [profile],
    isSystemApp: SYSTEM_APPS.includes(row),
  };
});

export function getSampleAppId(packageName: string, profile: AppProfile = 'personal'): string {
  return `${packageName}/${packageName}.MainActivity#${profile === 'work' ? 10 : 0}`;
}
