import { buildAlarmSetSlots } from '../../commands/alarms/slots';
import { addDueAt, type DueSlots } from '../../commands/dueSlots';
import { splitListItems } from '../../commands/lists/buildListSlots';
import { buildTimerAdjustSlots } from '../../commands/timers/slots';
import type { Command, Slots } from '../../domain/assistantResult';
import { mergeDateTimeParts } from '../../domain/time/mergeDateTimeParts';
import type { DateTimeParts } from '../../domain/time/types';
import type { MatchContext } from '../../nlu/types';
import { matchAnswer } from './matchAnswer';
import { matchCommands } from './matchCommands';

/** Returns the slots of `command` with the answer `text` added, or `null` if `text` is no such answer. */
type AnswerReader = (text: string, command: Command, slotName: string, context: MatchContext) => object | null;

const SECONDS_PER_MINUTE = 60;

function createPatternReader(pattern: string): AnswerReader {
  return (text, { slots }, slotName, context) => {
    const value = matchAnswer(text, pattern, context)?.value;
    return value === undefined ? null : { ...slots, [slotName]: value };
  };
}

const readDuration: AnswerReader = (text, { slots }, slotName, context) => {
  const answer: { seconds?: number; minutes?: number } | null = matchAnswer(
    text,
    '({seconds:duration}|{minutes:integer})',
    context,
  );
  if (!answer) return null;
  const filledSlots = { ...slots, [slotName]: answer.seconds ?? (answer.minutes ?? 0) * SECONDS_PER_MINUTE };
  return slotName === 'deltaSeconds' ? buildTimerAdjustSlots(filledSlots) : filledSlots;
};

const readDateTime: AnswerReader = (text, { intent, slots }, _slotName, context) => {
  const answer: { parts?: DateTimeParts; seconds?: number } | null = matchAnswer(
    text,
    '({parts:timeAnswer}|{seconds:duration})',
    context,
  );
  if (!answer) return null;
  const parts = answer.parts ?? { offset: { months: 0, days: 0, seconds: answer.seconds ?? 0 } };
  const filledSlots = { ...slots, dateTime: mergeDateTimeParts((slots as DueSlots).dateTime, parts) };
  return intent === 'alarm.set' ? buildAlarmSetSlots(filledSlots, context) : addDueAt(filledSlots, context);
};

const readUnit: AnswerReader = (text, command, ...rest) =>
  createPatternReader(command.intent === 'currency.convert' ? '{value:currency}' : '{value:unit}')(
    text,
    command,
    ...rest,
  );

/** Dictated text is taken as it is, even if it reads as a command: "call the bank" is a reminder's text. */
const readDictation: AnswerReader = (text, { slots }, slotName) => ({ ...slots, [slotName]: text.trim() });

const readItems: AnswerReader = (text, { slots }, _slotName, context) => ({
  ...slots,
  items: splitListItems(text.replace(/\.\s*$/, ''), context),
});

/** Words that are also a command, such as an app's name, are a name unless they are a request of several words. */
const readName: AnswerReader = (text, command, slotName, context) =>
  text.trim().includes(' ') && matchCommands(text, context).some(({ intent }) => intent !== 'list.query')
    ? null
    : createPatternReader('^ [<answerLeadIn>] {value:name} [<answerLeadOut> $] +2')(text, command, slotName, context);

/** The handlers of calculations, conversions and random numbers parse their answers themselves. */
const readAnswerText: AnswerReader = (text, command, slotName, context) =>
  matchCommands(text, { ...context, previousIntent: null }).length > 0
    ? null
    : readDictation(text, command, slotName, context);

/** "Who is your brother?" can be answered with "my brother is Mark". */
const readRelativeName: AnswerReader = (text, command, slotName, context) => {
  const name = matchCommands(text, context).find(({ intent }) => intent === 'memory.save')?.slots.value;
  return name ? { ...command.slots, [slotName]: name } : readName(text, command, slotName, context);
};

const READERS_BY_SLOT = new Map<string, AnswerReader>([
  ['amount', createPatternReader('{value:number}')],
  ['answerText', readAnswerText],
  ['body', readDictation],
  ['calculation', createPatternReader('^ {value:calculation} $')],
  ['dateTime', readDateTime],
  ['deltaSeconds', readDuration],
  ['dueAt', readDateTime],
  ['durationSeconds', readDuration],
  ['from', readUnit],
  ['items', readItems],
  ['level', createPatternReader('({value:integer} [%|percent|por ciento])')],
  ['relativeName', readRelativeName],
  ['stepCount', createPatternReader('({value:integer} [steps|pasos])')],
  ['text', readDictation],
  ['title', readDictation],
  ['to', readUnit],
  ['value', readDictation],
]);

/** Returns `command` with `slotName` filled from the answer `text`, or `null` if `text` is a new request. */
export function matchSlotAnswer(
  text: string,
  command: Command,
  slotName: string,
  context: MatchContext,
): Command | null {
  const readAnswer = READERS_BY_SLOT.get(slotName) ?? readName;
  const slots = text.trim() === '' ? null : readAnswer(text, command, slotName, context);
  return slots && { intent: command.intent, slots: slots as Slots };
}
