export const SAMPLE_DEFAULT_PACKAGES = ['phone', 'messages', 'browser', 'camera'].map(name => `org.example.${name}`);

export const SAMPLE_ICON_PACKS = [
  { packageName: 'org.example.icons.neon', label: 'Neon Lines' },
  { packageName: 'org.example.icons.pastel', label: 'Pastel Tiles' },
] as const;

/** `iconName` is the name of a Lucide icon, and also the shortcut's id. */
type ShortcutRow = [packageName: string, iconName: string, englishLabel: string, spanishLabel: string];

export const SAMPLE_SHORTCUTS: ShortcutRow[] = [
  ['org.example.mail', 'pencil', 'Compose', 'Redactar'],
  ['org.example.mail', 'inbox', 'Inbox', 'Recibidos'],
  ['org.example.maps', 'house', 'Directions home', 'Ir a casa'],
  ['org.example.maps', 'briefcase', 'Directions to work', 'Ir al trabajo'],
  ['org.example.camera', 'user-round', 'Take a selfie', 'Hacer un selfi'],
  ['org.example.camera', 'video', 'Record a video', 'Grabar un vídeo'],
  ['org.example.browser', 'plus', 'New tab', 'Nueva pestaña'],
  ['org.example.messages', 'message-circle-plus', 'New message', 'Nuevo mensaje'],
  ['org.example.music', 'shuffle', 'Shuffle all', 'Aleatorio'],
  ['org.example.calendar', 'calendar-plus', 'New event', 'Nuevo evento'],
];
