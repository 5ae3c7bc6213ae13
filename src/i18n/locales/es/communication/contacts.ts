import type { contacts as english } from '../../en/communication/contacts';

export const contacts: typeof english = {
  numberType: { mobile: 'Móvil', home: 'Casa', work: 'Trabajo', other: 'Otro' },
  askRelation: '¿Quién es tu {{relation}}? Dime el nombre del contacto y lo recordaré.',
  askPluralRelation: '¿Qué contacto usas para tus {{relation}}? Lo recordaré.',
  notFoundTitle: 'Contacto no encontrado',
  notFound: 'No encuentro a «{{name}}» en tus contactos.',
  relativeNotFound: 'Recuerdo que tu {{relation}} es {{name}}, pero no encuentro ese nombre en tus contactos.',
  noNumberTitle: 'Sin número de teléfono',
  noNumber: '{{name}} no tiene número de teléfono en tus contactos.',
  whichContact: '¿A quién te refieres?',
  whichNumber: '¿A qué número?',
  manyContacts: 'Coinciden {{contactCount}} contactos. Elige uno de estos o pídemelo con el nombre completo.',
  onePersonOnly: 'Solo puedo contactar con una persona a la vez. ¿Con quién empiezo?',
  severalOptionsSpeech: 'Hay más de una opción. {{question}}',

  askCallRecipient: '¿A quién quieres llamar?',
  callTitle: '¿Hacer esta llamada?',
  call: 'Llamar',
  callQuestion: '¿Llamo a {{name}}?',
  numberCallQuestion: '¿Llamo al {{name}}?',
  appCallQuestion: '¿Llamo a {{name}} por {{app}}?',
  videoCallQuestion: '¿Hago una videollamada a {{name}} por {{app}}?',
  appCall: 'Llamada de {{app}}',
  videoCall: 'Videollamada de {{app}}',
  appCallUnavailable: 'No puedo hacer esa llamada con una app, pero sí por teléfono.',
  calling: 'Llamando a {{name}}.',
  dialerOpened: 'He marcado el {{name}}. Pulsa el botón de llamada para conectar.',
  notInApp:
    'No puedo llamar a {{name}} por {{app}}. Puede que no lo use o que {{app}} no tenga acceso a tus contactos.',
  callByPhone: 'Llamar por teléfono',
  stored: {
    callRequest: 'Te pedí confirmar una llamada.',
    call: 'Inicié la llamada.',
    failure: 'No pude contactar con esa persona.',
  },
};
