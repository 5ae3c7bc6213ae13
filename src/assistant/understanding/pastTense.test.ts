import { matchCommands } from './matchCommands';

function listIntents(language, text) {
  const context = {
    language,
    region: 'ES',
    now: Date.UTC(2027, 2, 10),
    appLabels: ['Café Club'],
    previousIntent: null,
    previousValue: null,
  };
  return matchCommands(text, context).map(command => command.intent);
}

test.each([
  ['es', 'borré la lista'],
  ['es', 'borré la lista'.normalize('NFD')],
  ['es', 'Llamé a mamá'],
  ['es', 'ya cancelé la alarma'],
  ['es', '¿Borré la alarma?'],
  ['es', 'creo que borré la alarma'],
  ['es', 'ayer le mandé un mensaje a Ana'],
  ['es', 'apagué la linterna'],
  ['es', 'olvidé mi contraseña'],
  ['en', 'deleted my shopping list'],
  ['en', 'I added milk to the list'],
])('(%s) the statement "%s" runs no action', (language, text) => {
  expect(listIntents(language, text)).toEqual([]);
});

test.each([
  ['es', 'borre la lista', 'list.remove'],
  ['es', 'llamá a mamá', 'contact.call'],
  ['es', 'me quedé sin café añade café a la lista', 'list.add'],
  ['es', 'poné una alarma a las 7', 'alarm.set'],
  ['es', 'encendé la linterna', 'flashlight.set'],
  ['es', 'dile a Ana que llamé al banco', 'message.send'],
  ['es', 'aparqué en la planta 2', 'memory.save'],
  ['es', 'cancelé la alarma, pon un temporizador de 5 minutos', 'timer.set'],
  ['en', 'I need an alarm at 7', 'alarm.set'],
  ['en', 'I wanted to set an alarm for 7', 'alarm.set'],
])('(%s) "%s" runs %s', (language, text, intent) => {
  expect(listIntents(language, text)).toEqual([intent]);
});
