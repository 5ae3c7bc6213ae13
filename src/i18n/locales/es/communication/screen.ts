import type { screen as english } from '../../en/communication/screen';

export const screen: typeof english = {
  lockHint: 'Para bloquear la pantalla con un doble toque, activa el servicio de accesibilidad de Nimbo.',
  actionFailed: 'El servicio de accesibilidad no responde. Desactívalo y vuelve a activarlo.',
  performed: {
    back: 'He vuelto atrás.',
    lock: 'He bloqueado la pantalla.',
    recents: 'Aquí tienes tus apps recientes.',
    screenshot: 'He hecho una captura de pantalla.',
  },
  readingOffTitle: 'La lectura de pantalla está desactivada',
  readingOff: 'Solo leo la pantalla si «Leer la pantalla» está activado. Está en Ajustes › Apariencia › Gestos.',
  openSetting: 'Ver el ajuste',
  noSnapshotTitle: 'Ninguna pantalla capturada',
  noSnapshot:
    'No tengo texto de ninguna pantalla; lo olvido a los 10 minutos. Abre la app que quieras, llámame con el botón de accesibilidad o el gesto del asistente y vuelve a pedírmelo.',
  noText: 'Esa pantalla no tiene texto que pueda leer.',
  summarize: 'Resumir con IA',
  unknownApp: 'Pantalla',
  expiryNote: 'No se guarda. Caduca: {{time}}',
  showAll: 'Ver todo',
  showLess: 'Ver menos',
  stored: { read: 'Leí la pantalla. Su texto no se guarda.', summary: 'Resumí la pantalla. El resumen no se guarda.' },
};
