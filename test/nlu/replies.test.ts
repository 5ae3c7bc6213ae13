import { runQuery } from '../../dev/cli/assistantQuery';

async function getLastReply(language, utterances) {
  const query = { language, text: utterances.at(-1), previousUtterances: utterances.slice(0, -1) };
  return (await runQuery({ ...query, now: '2027-03-10T14:20:00' })).reply.replace(/\s/g, ' ');
}

describe('follow-ups', () => {
  test.each([
    ['en', ['set an alarm for 7', 'cancel it', 'my alarms'], 'You have no alarms set.'],
    ['en', ['set an alarm for 7', 'move my alarm to 8', 'delete it', 'my alarms'], 'You have no alarms set.'],
    ['en', ['set an alarm for 7', 'never mind', 'my alarms'], '7:00 PM'],
    ['en', ['set an alarm for 7', 'what time is it', 'cancel it'], 'I haven’t cancelled anything.'],
    ['en', ['set a 5 minute timer', 'set a timer', 'cancel it', 'check my timer'], 'has 5 minutes left'],
    ['en', ['set a 5 minute timer', 'pause it'], 'is paused'],
    ['en', ['add figs to my shopping list', 'and rice', 'remove it', 'read my shopping list'], 'one item: Figs.'],
    ['en', ['wake me at 7 on weekdays', 'make my alarm 20 minutes earlier'], 'on weekdays at 6:40 AM'],
    ['es', ['recuérdame regar a las 23:30', 'retrasa el recordatorio una hora'], 'mañana a las 00:30'],
    ['en', ['what time is it', 'and in Lima'], 'in Lima.'],
    ['en', ['call my aunt', 'Laura', 'Laura Chen', 'yes', 'who is my aunt'], 'Your aunt is Laura Chen.'],
    ['es', ['recuérdame regar a las 7', 'bórralo', 'mis recordatorios'], 'No tienes recordatorios'],
    ['es', ['enciende la linterna', 'apágala'], 'Linterna apagada.'],
  ])('%s %j gives "%s"', async (language, utterances, expectedText) => {
    expect(await getLastReply(language, utterances)).toContain(expectedText);
  });
});

test.each([
  ['en', 'set alarms for 5:00 5:20 and 5:40 am', /5:00 AM.*5:20 AM.*5:40 AM/],
  ['en', 'set an alarm for 11 am and another at 3 tomorrow', /11:00 AM.*3:00 PM/],
  ['en', 'wake me at 7 except on Sundays', /every Monday, .* and Saturday at 7:00 AM/],
  ['en', 'set an alarm to go off at 5', /^Your alarm will ring/],
  ['en', 'set a wake up call for 8', /tomorrow at 8:00 AM/],
  ['en', 'schedule a meeting at 1', /tomorrow at 1:00 PM/],
  ['es', 'recuérdame a las 2 regar', /mañana a las 14:00/],
  ['es', 'tengo coro el lunes a las 6 ponlo en el calendario', /«Coro»/],
  ['en', 'schedule dinner with Ana on Friday at 7', /at 7:00 PM/],
  ['en', 'start a timer for exactly 4 minutes', /^Timer set/],
  ['en', 'add figs to my shopping list and kale too', /Figs and Kale/],
  ['es', 'añade higos a la lista de la compra para mañana', /a «Compra»/],
  ['en', 'set timers for 4 and 9 minutes', /for 4 minutes.*for 9 minutes/],
  ['en', 'set a timer until 3 pm', /for 40 minutes/],
  ['en', 'text Laura Vidal that was great', /^“That was great”/],
  ['en', 'call Laura Vidal at 6', /^I can’t schedule calls/],
  ['en', 'text Laura Vidal at 5 that I am leaving', /^I can’t schedule calls/],
  ['en', 'tell Laura Vidal tomorrow that I am leaving', /^I can’t schedule calls/],
  ['en', 'text Laura Vidal that at 5 I am leaving', /^“At 5 I am leaving”/],
  ['en', 'text Laura Vidal that I said at 5 that it works', /^“I said at 5 that it works”/],
  ['en', 'text Laura Vidal that he came at 5 saying hi', /^“He came at 5 saying hi”/],
  ['es', 'dile a Laura Vidal a las 5 que ya salgo', /^No puedo programar/],
  ['es', 'dile a Laura Vidal que venga a las 5 que ya salgo', /a las 5 que ya salgo»/],
  ['en', 'note that I need to cancel the dentist reminder', /^Note saved/],
  ['es', 'anota que hay que cancelar el recordatorio del dentista', /^Nota guardada/],
  ['es', 'anota que tengo que borrar las alarmas del móvil viejo', /^Nota guardada/],
  ['en', 'jot down I need to cancel the dentist reminder', /^Note saved/],
  ['en', 'take a note we should remove milk from the shopping list', /^Note saved/],
  ['es', 'anota tengo que borrar todas las alarmas', /^Nota guardada/],
  ['es', 'nota: hay que quitar la leche de la lista de la compra', /^Nota guardada/],
  ['es', 'anota: quitar la leche de la lista', /^Nota guardada/],
  ['es', 'apunta que tengo cita con el médico el martes a las 5', /calendario: «Cita con el médico»/],
  ['es', 'apunta que viene Ana el martes en el calendario', /calendario: «Viene Ana»/],
  ['es', 'apunta que falta leche en la lista de la compra', /añadido Leche a «Compra»/],
  ['es', 'recuérdame mañana a las 9 que quite todas las alarmas', /«quite todas las alarmas»/],
  ['en', 'add rice eggs paper towels to my shopping list', /Rice, Eggs and Paper towels/],
  ['en', 'add vitamin A to my shopping list', /Vitamin A to/],
  ['es', 'pon alarmas mañana a las 5, 6 y 9', /05:00.*06:00.*09:00/],
  ['es', 'despiértame a las 7 menos los domingos', /los lunes, .* y sábados a las 07:00/],
  ['es', 'recuérdame a las 3 regar y a las 4 barrer', /15:00: «regar».*16:00: «barrer»/],
  ['es', 'pon un temporizador de 4 minutos y otro de 9', /de 4 minutos.*de 9 minutos/],
  ['es', 'escríbele a Laura Vidal qué tal', /^«Qué tal»/],
  ['es', 'dile a Laura Vidal que me espere', /^«Que me esperes»/],
])('%s "%s" gives %s', async (language, text, expectedPattern) => {
  expect(await getLastReply(language, [text])).toMatch(expectedPattern);
});

test.each([
  ['en', 'my parking spot is a12', 'a12'],
  ['en', 'my blood type is A negative', 'A negative'],
  ['es', 'mi dni es 12345678A', '12345678A'],
])('%s "%s" saves %s', async (language, text, value) => {
  expect((await runQuery({ language, text })).slots).toMatchObject({ value });
});
