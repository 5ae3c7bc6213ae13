import { put, type SagaGenerator } from 'typed-redux-saga';
import { navigationRequested, type Route } from '../../store/navigation/routes';
import { getTranslator } from '../../store/settings/localization';
import type { CommandResult } from '../types';

interface ToolDefinition {
  route: Route;
  /** Folded names in both languages, separated by commas. */
  names: string;
  /** Whether an installed app of the same name opens instead, unless Nimbo is named. */
  defersToApp?: boolean;
}

const TOOLS = {
  benchmark: {
    route: { name: 'Benchmark' },
    names: 'benchmark, phone benchmark, rendimiento, prueba de rendimiento, test de rendimiento',
  },
  calculator: {
    route: { name: 'Calculator' },
    names: 'calculator, voice calculator, calculadora, calculadora de voz, calculadora por voz',
    defersToApp: true,
  },
  camera: { route: { name: 'Camera' }, names: 'camera, camara', defersToApp: true },
  cleaner: { route: { name: 'Cleaner' }, names: 'cleaner, storage cleaner, limpiador' },
  conversations: { route: { name: 'Conversations' }, names: 'conversations, conversaciones' },
  converter: {
    route: { name: 'Converter' },
    names:
      'converter, unit converter, currency converter, conversor, convertidor, conversor de unidades, conversor de divisas, conversor de monedas',
  },
  files: {
    route: { name: 'Files' },
    names: 'files, file manager, file explorer, archivos, gestor de archivos, explorador de archivos',
  },
  lists: { route: { name: 'Lists' }, names: 'lists, listas' },
  memory: { route: { name: 'Memory' }, names: 'memory, memoria' },
  notes: { route: { name: 'Notes' }, names: 'notes, notepad, notas, bloc de notas' },
  scanner: {
    route: { name: 'Camera', params: { mode: 'document' } },
    names: 'scanner, document scanner, escaner, escaner de documentos',
  },
  schedule: { route: { name: 'Schedule' }, names: 'alarms, reminders, timers, alarmas, recordatorios, temporizadores' },
  steps: { route: { name: 'Steps' }, names: 'steps, step counter, pedometer, pasos, contador de pasos, podometro' },
  tools: { route: { name: 'Tools' }, names: 'tools, herramientas' },
} satisfies Record<string, ToolDefinition>;

export type ToolName = keyof typeof TOOLS;

export function getTool(tool: ToolName): ToolDefinition {
  return TOOLS[tool];
}

export function findTool(key: string): ToolName | undefined {
  return (Object.keys(TOOLS) as ToolName[]).find(tool => TOOLS[tool].names.split(', ').includes(key));
}

export function* openTool(
  tool: ToolName,
  route: Route = TOOLS[tool].route,
  name?: string,
): SagaGenerator<CommandResult> {
  const t = yield* getTranslator('open');
  yield* put(navigationRequested(route));
  return {
    kind: 'done',
    text: t('opening', { name: name ?? t(`tool.${tool}`) }),
    resolvedIntent: 'tool.open',
    resolvedSlots: { tool },
  };
}
