import * as z from 'zod';
import type { WidgetType } from './catalog';

export const MAX_PLACE_COUNT = 4;
export const MAX_PRESET_COUNT = 4;
export const MAX_COMMAND_COUNT = 8;
export const MAX_COMMAND_LENGTH = 120;
export const MAX_EVENT_TITLE_LENGTH = 40;
export const MAX_PHOTO_COUNT = 12;

const optionalIdSchema = z.string().nullable().catch(null);
const optionalDateSchema = z.iso.date().nullable().catch(null);
const optionalCurrencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .nullable()
  .catch(null);

/** A missing or invalid field gets its default. `null` stands for a default that depends on the locale or the data. */
const CONFIG_SCHEMAS = {
  analogClock: z.object({ isLight: z.boolean().catch(false), showsSeconds: z.boolean().catch(false) }),
  checklist: z.object({ listId: optionalIdSchema }),
  conversation: z.object({ conversationId: optionalIdSchema }),
  countdown: z.object({
    title: z.string().max(MAX_EVENT_TITLE_LENGTH).catch(''),
    date: optionalDateSchema,
    /** The day on which `date` was set. */
    startDate: optionalDateSchema,
  }),
  digitalClock: z.object({ showsDate: z.boolean().catch(true), hasCard: z.boolean().catch(true) }),
  exchangeRate: z.object({ from: optionalCurrencySchema, to: optionalCurrencySchema }),
  monthCalendar: z.object({ weekStartsOn: z.literal([0, 1, 6]).nullable().catch(null) }),
  moonPhase: z.object({ isSouthern: z.boolean().nullable().catch(null) }),
  note: z.object({ noteId: optionalIdSchema }),
  photoFrame: z.object({ intervalMinutes: z.literal([30, 60, 1440]).catch(60) }),
  quickCommands: z.object({
    commands: z.array(z.string().min(1).max(MAX_COMMAND_LENGTH)).max(MAX_COMMAND_COUNT).nullable().catch(null),
  }),
  recentApps: z.object({ order: z.enum(['recent', 'mostUsed']).catch('recent') }),
  timer: z.object({ presetMinutes: z.array(z.int().min(1).max(999)).max(MAX_PRESET_COUNT).catch([1, 5, 10, 25]) }),
  unitConverter: z.object({ from: z.string().catch('mile'), to: z.string().catch('kilometer') }),
  wordClock: z.object({ hasCard: z.boolean().catch(true) }),
  worldClock: z.object({
    /** English names from `listPlaces`. */
    placeNames: z.array(z.string()).max(MAX_PLACE_COUNT).catch(['New York', 'London', 'Tokyo']),
  }),
} satisfies Partial<Record<WidgetType, z.ZodType>>;

export type ConfigurableType = keyof typeof CONFIG_SCHEMAS;
export type WidgetConfig<Type extends ConfigurableType> = z.infer<(typeof CONFIG_SCHEMAS)[Type]>;

export function isConfigurableType(ref: string): ref is ConfigurableType {
  return Object.hasOwn(CONFIG_SCHEMAS, ref);
}

export function parseWidgetConfig<Type extends ConfigurableType>(type: Type, config: object): WidgetConfig<Type> {
  return CONFIG_SCHEMAS[type].parse(config) as WidgetConfig<Type>;
}
