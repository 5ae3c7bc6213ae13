import * as z from 'zod';

const slotsSchema = z.record(z.string(), z.unknown());
/** JSON-serializable arguments of a command. */
export type Slots = z.infer<typeof slotsSchema>;

const commandSchema = z.object({ intent: z.string(), slots: slotsSchema });
/** A request to run the handler of `intent`. The grammar and card buttons both produce commands. */
export type Command = z.infer<typeof commandSchema>;

const cardActionSchema = z.object({ label: z.string(), command: commandSchema });
export type CardAction = z.infer<typeof cardActionSchema>;

const optionSchema = cardActionSchema.extend({
  detail: z.string().optional(),
  /** In a confirmation with several options: what is asked after this option has been selected by voice. */
  question: z.string().optional(),
  /** Offsets of the parts of `label` that matched the request, as [start, end) pairs. */
  highlightRanges: z.array(z.tuple([z.number(), z.number()])).optional(),
  /** `reference` is the file name, the person's name or the app id. */
  icon: z.object({ type: z.enum(['file', 'person', 'app']), reference: z.string() }).optional(),
});
export type ResultOption = z.infer<typeof optionSchema>;

const baseResultSchema = z.object({
  /** The reply as one plain sentence. It is displayed unless `body` replaces it, and it is spoken. */
  text: z.string(),
  /** Spoken instead of `text`. */
  speech: z.string().optional(),
  /** Replaces the card's default heading. */
  title: z.string().optional(),
  /** Rich content. `type` is a key of a feature's `cardBodies`, and `props` are that component's props. */
  body: z.object({ type: z.string(), props: slotsSchema, replacesText: z.boolean().optional() }).optional(),
  actions: z.array(cardActionSchema).optional(),
});

export const assistantResultSchema = z.discriminatedUnion('kind', [
  baseResultSchema.extend({ kind: z.literal('done'), undoCommand: commandSchema.optional() }),
  baseResultSchema.extend({
    kind: z.literal('answer'),
    /** Set for text from the cloud AI. `question` is absent for a summary, which is never sent as history. */
    cloud: z.object({ question: z.string().optional() }).optional(),
  }),
  baseResultSchema.extend({ kind: z.literal('error') }),
  baseResultSchema.extend({ kind: z.literal('choice'), options: z.array(optionSchema) }),
  baseResultSchema.extend({
    kind: z.literal('question'),
    /** The command that runs again once the user's answer has filled `slotName`. */
    command: commandSchema,
    slotName: z.string(),
  }),
  baseResultSchema.extend({
    kind: z.literal('confirmation'),
    confirmLabel: z.string(),
    isDestructive: z.boolean().optional(),
    /** What can be confirmed. The first option is preselected. */
    options: z.array(optionSchema).min(1),
    /** A text field on the card. Its content is written to `slotName` of the confirmed command. */
    editableSlot: z.object({ slotName: z.string(), label: z.string(), text: z.string() }).optional(),
  }),
]);
export type AssistantResult = z.infer<typeof assistantResultSchema>;
export type ResultOfKind<Kind extends AssistantResult['kind']> = Extract<AssistantResult, { kind: Kind }>;
