import type { dictation as english } from '../../en/tools/dictation';

export const dictation: typeof english = {
  stop: 'Dejar de escuchar',
  listening: 'Escuchando…',
};
