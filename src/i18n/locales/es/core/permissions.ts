import type { permissions as english } from '../../en/core/permissions';

export const permissions: typeof english = {
  allow: 'Permitir',
  openSettings: 'Abrir ajustes',
  showHow: 'Ver cómo',
  name: {
    accessibility: 'Servicio de accesibilidad',
    activityRecognition: 'Actividad física',
    calendar: 'Acceso al calendario',
    camera: 'Acceso a la cámara',
    contacts: 'Acceso a contactos',
    exactAlarms: 'Alarmas y recordatorios',
    files: 'Acceso a archivos',
    fullScreenAlarms: 'Alarmas a pantalla completa',
    microphone: 'Acceso al micrófono',
    notificationAccess: 'Acceso a notificaciones',
    notifications: 'Notificaciones',
    phoneCalls: 'Llamadas',
  },
  reason: {
    accessibility:
      'Para eso hace falta el servicio de accesibilidad de Nimbo. Actívalo en Ajustes del teléfono › Accesibilidad › Nimbo.',
    activityRecognition: 'Nimbo necesita acceso a la actividad física para contar tus pasos.',
    calendar: 'Nimbo necesita acceso al calendario para leer tus eventos. No salen de este teléfono.',
    camera: 'Nimbo necesita la cámara para hacer fotos, grabar vídeo y escanear documentos.',
    contacts: 'Nimbo necesita tus contactos para encontrar a las personas por su nombre. No salen de este teléfono.',
    exactAlarms: 'Nimbo necesita permiso para programar alarmas y recordatorios, y que suenen a su hora.',
    files: 'Nimbo necesita acceso a tus archivos para buscarlos y abrirlos. No salen de este teléfono.',
    fullScreenAlarms:
      'Nimbo necesita las notificaciones a pantalla completa para mostrar alarmas en la pantalla de bloqueo.',
    microphone: 'Nimbo necesita el micrófono para oírte. Tu voz nunca sale de este teléfono.',
    notificationAccess:
      'Nimbo necesita acceso a las notificaciones para leer y responder tus mensajes. No salen de este teléfono.',
    notifications: 'Nimbo necesita las notificaciones para avisarte de recordatorios, alarmas y temporizadores.',
    phoneCalls: 'Nimbo necesita el permiso de teléfono para hacer las llamadas que confirmes.',
  },
};
