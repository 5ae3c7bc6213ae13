import type { accessibility as english } from '../../en/communication/accessibility';

export const accessibility: typeof english = {
  title: 'Servicio de accesibilidad',
  headingOff: 'Haz más con la voz',
  headingOn: 'El servicio está activado',
  introOff: 'Nimbo usa el servicio de accesibilidad de Android para estas tres cosas. Todo lo demás funciona sin él.',
  introOn: 'En cualquier app, pulsa el botón de accesibilidad para hablar con Nimbo.',
  usesHeading: 'Para qué se usa',
  lockTitle: 'Bloquear la pantalla',
  lockDetail: 'Toca dos veces un hueco libre del inicio.',
  navigateTitle: 'Navegar con la voz',
  navigateDetail: 'Volver atrás, ver las apps recientes o hacer una captura.',
  readTitle: 'Leer la pantalla',
  readDetail: 'Leer en voz alta o resumir la app en la que estás.',
  dataHeading: 'Qué pasa con el texto',
  captureTitle: 'Solo se lee cuando llamas a Nimbo',
  captureDetail:
    'Con «Leer la pantalla» activado, Nimbo recoge el texto visible de la app desde la que lo llamas. Nunca los campos de contraseña.',
  expiryTitle: 'Se olvida a los 10 minutos',
  expiryDetail: 'No se guarda ni entra en la copia de seguridad.',
  sharingTitle: 'Solo se envía para resumirlo',
  sharingDetail: 'Si pides un resumen, el texto va al servidor de IA de Nimbo, que no lo almacena.',
  steps:
    'Al aceptar se abren los ajustes del sistema. Elige Nimbo y activa el servicio y su acceso directo. Si el interruptor está bloqueado, abre Información de la app › ⋮ › Permitir ajustes restringidos.',
  agree: 'Aceptar',
  decline: 'No, gracias',
  manage: 'Gestionar en los ajustes del sistema',
};
