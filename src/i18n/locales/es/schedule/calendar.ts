import type { calendar as english } from '../../en/schedule/calendar';

export const calendar: typeof english = {
  added: 'Añadido a tu calendario: {{event}}.',
  addedTitle: 'Añadido a tu calendario',
  allDay: 'todo el día',
  askTitle: '¿Cómo se llama el evento?',
  askWhen: '¿Qué día y a qué hora es el evento?',
  found_one: 'He encontrado un evento',
  found: 'He encontrado {{count}} eventos',
  inRange: {
    none: 'No tienes nada en el calendario para entonces.',
    total_one: 'Tienes un evento',
    total: 'Tienes {{count}} eventos',
  },
  more: 'Y {{count}} más',
  next: 'Tu próximo evento',
  notFound: 'No he encontrado ningún evento que coincida con «{{query}}».',
  noWritableCalendar:
    'Este teléfono no tiene un calendario en el que pueda escribir. Añade antes una cuenta en tu app de calendario.',
  removed: 'He quitado el evento de tu calendario.',
  storedCreation: 'He añadido un evento a tu calendario.',
  storedQuery: 'He mostrado eventos de tu calendario.',
  unsupportedRepeat:
    'No puedo añadir eventos que se repiten. Usa para eso tu app de calendario. Si es un solo evento de varios días, dime las fechas.',
  untitled: 'Evento sin título',
  upcoming: {
    none: 'No tienes nada próximamente en el calendario.',
    total_one: 'Tienes un evento en los próximos 7 días',
    total: 'Tienes {{count}} eventos en los próximos 7 días',
  },
};
