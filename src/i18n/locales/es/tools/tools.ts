import type { tools as english } from '../../en/tools/tools';

export const tools: typeof english = {
  title: 'Herramientas',
  batterySaver: 'Ahorro',
  batterySaverOn: 'Ahorro de batería activado: los fondos se pausan y no hay respuestas habladas.',
  batterySaverOff: 'Ahorro de batería desactivado.',
  name: {
    files: 'Archivos',
    cleaner: 'Limpiador',
    camera: 'Cámara',
    calculator: 'Calculadora',
    notes: 'Notas',
    lists: 'Listas',
    converter: 'Conversor',
    benchmark: 'Rendimiento',
  },
  caption: {
    files: 'Explora y organiza',
    cleaner: 'Libera espacio',
    camera: 'Foto, vídeo, escáner',
    calculator: 'Dilo o tecléalo',
    notes: 'Escribe o dicta',
    lists: 'Compras y tareas',
    converter: 'Unidades y divisas',
    benchmark: 'Prueba este teléfono',
  },
  freeSpace: '{{size}} libres',
  reviewableSpace: '{{size}} por revisar',
  noteCount_one: '{{count}} nota',
  noteCount: '{{count}} notas',
  lastScore: '{{score}} puntos',
};
