import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import { languageSchema } from '../../contracts/language';
import { CLOUD_INTENT } from '../../src/assistant/cloudQuestion';
import { runTextTurn } from '../../src/assistant/turn';
import type { Slots } from '../../src/domain/assistantResult';
import { createFakePhone } from '../fakes';
import { PERMISSIONS } from '../fakes/core/permissions';
import { startHeadlessRuntime } from '../headlessRuntime';
import { applyDeviceData, type DeviceData } from './deviceFile';

export const querySchema = z.object({
  text: z.string(),
  language: languageSchema.default('en'),
  now: z.iso.datetime({ local: true }).optional(),
  previousUtterances: z.array(z.string()).optional(),
});
export type Query = z.infer<typeof querySchema>;

export interface QueryResult {
  intent: string;
  slots: Slots;
  reply: string;
}

/** Runs one turn on a new offline phone that has every permission. */
export async function runQuery(
  { text, language, now, previousUtterances = [] }: Query,
  deviceData: DeviceData = {},
): Promise<QueryResult> {
  const phone = createFakePhone({ language, frozenAt: now === undefined ? Date.now() : Date.parse(now) });
  phone.permissions.grantPermissions(PERMISSIONS);
  applyDeviceData(phone, deviceData);
  const { runSaga, stopSagas } = await startHeadlessRuntime(phone);
  for (const utterance of previousUtterances) await runSaga(runTextTurn, utterance).toPromise();
  const steps = await runSaga(runTextTurn, text).toPromise();
  stopSagas();

  const reply = steps.map(step => step.result.text).join('\n');
  const [step] = steps;
  if (!step || step.command.intent === CLOUD_INTENT) return { intent: 'none', slots: {}, reply };
  const slots = { ...step.command.slots, ...step.result.resolvedSlots };
  if (typeof slots.dueAt === 'number') slots.dueAt = lightFormat(slots.dueAt, "yyyy-MM-dd'T'HH:mm:ss");
  return { intent: step.result.resolvedIntent ?? step.command.intent, slots, reply };
}
