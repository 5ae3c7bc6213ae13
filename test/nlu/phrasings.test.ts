import { createSampleContext } from '../../scripts/grammar/sampleValues';
import { matchCommands } from '../../src/assistant/understanding';

const getMarchTime = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();

test.each([
  ['en', 'give me a list of my alarms', 'alarm.query', { all: true }],
  ['en', 'get me out of bed at 7', 'alarm.set', { dueAt: getMarchTime(11, 7) }],
  ['en', 'reset my alarm for 20 minutes', 'alarm.set', { dateTime: { offset: { seconds: 1200 } } }],
  ['en', 'change my 7:30 alarm', 'alarm.set', { isChange: true, previousDateTime: { time: { hour: 7, minute: 30 } } }],
  ['en', 'the 6 am alarm is no longer needed', 'alarm.cancel', { dateTime: { time: { hour: 6 } } }],
  ['en', 'set a 9 minute timer so the rice doesn’t burn', 'timer.set', { durationSeconds: 540 }],
  ['en', '5 minutes less on the timer', 'timer.adjust', { deltaSeconds: -300 }],
  ['en', 'trim 2 minutes from the timer', 'timer.adjust', { deltaSeconds: -120 }],
  ['en', 'take the timer off pause', 'timer.resume', {}],
  ['en', 'don’t forget to add coffee to the list', 'list.add', { items: ['coffee'] }],
  ['en', 'from the shopping list remove blue cheese', 'list.remove', { items: ['blue cheese'], scope: 'items' }],
  ['en', 'send nora a text saying well done', 'message.send', { recipient: 'nora', body: 'well done' }],
  ['en', 'remember that I have to water the ferns', 'reminder.set', { text: 'water the ferns' }],
  ['en', 'this homework is hard what’s 14 times 3', 'math.calculate', {}],
  ['es', 'recuérdame el martes 9 a.m. regar', 'reminder.set', { dueAt: getMarchTime(16, 9) }],
  [
    'es',
    'recuérdame coger el tren de las 7:40 mañana a las 7',
    'reminder.set',
    { text: 'coger el tren de las 7:40', dueAt: getMarchTime(11, 7) },
  ],
  ['es', 'recuérdame la reunión de las 3', 'reminder.set', { text: 'la reunión de las 3' }],
  ['es', 'olvidé poner la alarma', 'alarm.set', {}],
  ['es', 'mañana me tengo que levantar a las 6', 'alarm.set', { dueAt: getMarchTime(11, 6) }],
  ['es', 'vuelve a despertarme en 10 minutos', 'alarm.snooze', { durationSeconds: 600 }],
  ['es', 'pon un temporizador de 9 minutos para que no se pegue', 'timer.set', { durationSeconds: 540 }],
  ['es', 'retira 4 minutos del temporizador', 'timer.adjust', { deltaSeconds: -240 }],
  ['es', 'al temporizador súmale 3 minutos', 'timer.adjust', { deltaSeconds: 180 }],
  ['es', 'de la lista de la compra quita el queso azul', 'list.remove', { items: ['queso azul'], scope: 'items' }],
  ['es', 'está vacía la lista', 'list.query', {}],
  ['es', 'ya creé el recordatorio del gas', 'reminder.query', {}],
  ['es', 'llama ya a Nora', 'contact.call', { recipient: 'Nora' }],
  ['es', 'abra usted el contrato', 'file.open', { query: 'el contrato' }],
  ['es', 'cómo se compara el yen con el franco suizo', 'currency.convert', { from: 'JPY', to: 'CHF' }],
])('%s "%s" is %s', (language, text, intent, slots) => {
  expect(matchCommands(text, createSampleContext(language))).toMatchObject([{ intent, slots }]);
});

test.each([
  ['en', 'how do timers work in javascript'],
  ['en', 'what’s the best alarm clock for heavy sleepers'],
  ['en', 'what are the benefits of a to do list'],
  ['en', 'where does the word alarm come from'],
  ['en', 'what’s the weather like on Jupiter'],
  ['en', 'translate set an alarm into Dutch'],
  ['en', 'show me how to open a zip file'],
  ['en', 'write a funny text for a friend'],
  ['en', 'open heart surgery recovery time'],
  ['en', 'election forecast'],
  ['en', 'I deleted the list by mistake'],
  ['es', 'borra las alarmas que no uso'],
  ['es', 'para qué sirve un temporizador'],
  ['es', 'cena con pollo para esta noche'],
  ['es', 'cuánto falta para el estreno'],
  ['es', 'ventajas de hacer una lista de tareas'],
  ['es', 'cuál fue el primer mensaje de texto'],
  ['es', 'enséñame a abrir un archivo zip'],
  ['es', 'a qué hora se despiertan los búhos'],
  ['es', 'cuántas calorías hay en una taza de lentejas'],
  ['es', 'daños por la inundación de ayer'],
])('%s "%s" is no command', (language, text) => {
  expect(matchCommands(text, createSampleContext(language))).toEqual([]);
});
