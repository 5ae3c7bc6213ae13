import { createSampleContext } from '../../../scripts/grammar/sampleValues';
import { matchCommands, matchOption, matchSlotAnswer } from '.';

const FILES = ['Plan_2027.xlsx Documents', 'Plan_2026.xlsx Documents', 'Plan.pdf Download'];
const NUMBERS = ['Nora Vidal Mobile', 'Nora Vidal Work'];

test.each([
  ['en', 'the second one', FILES, 1],
  ['en', 'open the last one please', FILES, 2],
  ['en', 'number 1', FILES, 0],
  ['en', 'the pdf', FILES, 2],
  ['en', 'twenty twenty six', FILES, 1],
  ['en', 'the work one', NUMBERS, 1],
  ['en', 'no, work', NUMBERS, 1],
  ['en', 'Nora', NUMBERS, null],
  ['en', 'the fifth one', FILES, null],
  ['en', 'not the first one', FILES, null],
  ['en', 'set a 1 second timer', FILES, null],
  ['es', 'el de 2026', FILES, 1],
  ['es', 'la primera', FILES, 0],
  ['es', 'el penúltimo', FILES, 1],
])('%s "%s" selects an option', (language, text, labels, expectedIndex) => {
  expect(matchOption(text, labels, createSampleContext(language))).toBe(expectedIndex);
});

test.each([
  ['en', 'start a timer', 'durationSeconds', 'make it an hour and a half', 5400],
  ['en', 'start a timer', 'durationSeconds', 'ten', 600],
  ['en', 'start a timer', 'durationSeconds', 'what is 5 plus 3', undefined],
  ['en', 'shorten the timer', 'deltaSeconds', 'by 2 minutes', -120],
  ['en', 'remind me tomorrow to stretch', 'dueAt', 'nine thirty', new Date(2027, 2, 11, 9, 30).getTime()],
  ['en', 'wake me up', 'dueAt', '6', new Date(2027, 2, 11, 6).getTime()],
  ['en', 'remind me at 5', 'text', 'call the bank', 'call the bank'],
  ['en', 'make a call', 'recipient', 'my sister', 'sister'],
  ['en', 'make a call', 'recipient', 'Will', 'Will'],
  ['en', 'make a call', 'recipient', 'turn on the flashlight', undefined],
  ['en', 'call my brother', 'relativeName', 'my brother is Mark', 'Mark'],
  ['es', 'pon una alarma', 'dueAt', 'a las siete de la mañana', new Date(2027, 2, 11, 7).getTime()],
  ['es', 'añade algo a mi lista', 'items', 'higos y té', ['higos', 'té']],
  ['es', 'haz una llamada', 'recipient', 'a Íñigo', 'Íñigo'],
])('%s "%s", asked for %s, then "%s"', (language, request, slotName, answer, expectedValue) => {
  const context = createSampleContext(language);
  const [command] = matchCommands(request, context);
  expect(matchSlotAnswer(answer, command, slotName, context)?.slots[slotName]).toEqual(expectedValue);
});
