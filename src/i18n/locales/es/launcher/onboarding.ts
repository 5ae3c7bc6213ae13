import type { onboarding as english } from '../../en/launcher/onboarding';

export const onboarding: typeof english = {
  progress: 'Paso {{number}} de {{total}}',
  continue: 'Continuar',
  skip: 'Ahora no',
  finish: 'Ir a mi pantalla de inicio',
  restore: 'Restaurar una copia de Premium',
  language: {
    title: 'Hola, soy Nimbo',
    message: 'La pantalla de inicio con la que puedes hablar. ¿En qué idioma hablamos?',
  },
  homeRole: {
    title: 'Siempre a un toque',
    message: 'Elige Nimbo como app de inicio. Tus apps vienen contigo y puedes volver atrás cuando quieras.',
  },
  permissions: {
    title: '¿Qué puedo usar?',
    message: 'Todo es opcional. Lo que omitas, te lo pediré cuando haga falta.',
    granted: 'Permitido',
    name: {
      microphone: 'Micrófono',
      contacts: 'Contactos',
      notifications: 'Notificaciones',
      activityRecognition: 'Actividad física',
    },
    reason: {
      microphone: 'Para oírte. Tu voz nunca sale de este teléfono.',
      contacts: 'Para llamar y escribir a la gente por su nombre.',
      notifications: 'Para tus recordatorios, alarmas y temporizadores.',
      activityRecognition: 'Para contar tus pasos.',
    },
  },
};
