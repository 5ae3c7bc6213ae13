import type { conversations as english } from '../../en/assistant/conversations';

export const conversations: typeof english = {
  title: 'Conversaciones',
  searchLabel: 'Buscar conversaciones',
  pinnedHeading: 'Fijadas',
  recentHeading: 'Recientes',
  optionsLabel: 'Opciones de {{title}}',
  pin: 'Fijar',
  unpin: 'Dejar de fijar',
  rename: 'Cambiar nombre',
  delete: 'Eliminar',
  renameTitle: 'Nombre de la conversación',
  nameLabel: 'Nombre',
  deleted: 'Conversación eliminada',
  undo: 'Deshacer',
  emptyTitle: 'Aún no hay conversaciones',
  emptyMessage: 'Lo que le pidas a Nimbo se guarda aquí para que puedas retomarlo.',
  startConversation: 'Nueva conversación',
  noResultsTitle: 'Sin resultados',
  noResultsMessage: 'Ninguna conversación menciona «{{query}}».',
};
