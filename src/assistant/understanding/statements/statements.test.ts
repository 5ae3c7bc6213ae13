import { matchCommands } from '../matchCommands';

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
  ['es', 'ayer añadí sal a la lista'],
  ['es', 'le escribí a Ana que llego tarde'],
  ['es', 'subí el volumen sin querer'],
  ['es', 'ya abrí el contrato'],
  ['es', 'mi abuelo pone la alarma a las 5'],
  ['es', 'el gato me despierta a las 5'],
  ['es', 'me cuesta despertarme a las 7'],
  ['es', 'llamar a Japón es muy caro'],
  ['en', 'I always snooze the alarm'],
  ['en', 'my niece sets an alarm for 5'],
  ['en', 'I already sent a message to Ana'],
  ['en', 'the timer on the stove is broken'],
  ['en', 'I always set an alarm for 5'],
  ['en', 'I hate when people call Ana'],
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
  ['es', 'añadí sal a la lista', 'list.add'],
  ['es', 'añadí sal en la lista', 'list.add'],
  ['es', '¿Añadí sal a la lista?', 'list.query'],
  ['es', 'abrí el documento de ayer', 'file.open'],
  ['es', 'escribí a Ana que llegué ayer', 'message.send'],
  ['es', 'odio esta alarma bórrala', 'alarm.cancel'],
  ['en', 'I hate that doorbell remind me to fix it', 'reminder.set'],
  ['en', 'I put the rice on set a timer for 9 minutes', 'timer.set'],
  ['en', 'I set an alarm for 5 delete it', 'alarm.cancel'],
  ['en', 'when should I be at my next appointment', 'calendar.query'],
  ['es', 'no puedo salir dile a Ana que empiece', 'message.send'],
  ['en', 'I need an alarm at 7', 'alarm.set'],
  ['en', 'I wanted to set an alarm for 7', 'alarm.set'],
])('(%s) "%s" runs %s', (language, text, intent) => {
  expect(listIntents(language, text)).toEqual([intent]);
});
