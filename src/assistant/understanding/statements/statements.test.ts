import { runQuery } from '../../../../dev/cli/assistantQuery';
import { matchCommands } from '../matchCommands';

function listIntents(language, text) {
  const context = {
    language,
    region: 'ES',
    now: Date.UTC(2027, 2, 10),
    appLabels: ['Café Club', 'Sesame'],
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
  ['es', 'anotar gastos ayuda a ahorrar'],
  ['es', 'crear listas reduce el estrés'],
  ['es', 'recordar nombres es difícil'],
  ['es', 'el sábado apagó la alarma'],
  ['en', 'you remind me of my dad'],
  ['en', 'my kids remind me to take my pills'],
  ['en', 'my parents set an alarm for 5'],
  ['en', 'I turned volume down'],
  ['en', 'I got up before the alarm at 7'],
  ['es', 'pausé la música'],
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
  ['en', 'this evening remind me to call Dad', 'reminder.set'],
  ['en', 'this afternoon remind me that the car is broken', 'reminder.set'],
  ['en', 'this Saturday set an alarm for 8', 'alarm.set'],
  ['en', 'the laundry set a timer for 40 minutes', 'timer.set'],
  ['en', 'that reminds me add eggs to the list', 'list.add'],
  ['en', 'I asked you to set a timer for 5 minutes', 'timer.set'],
  ['en', 'I just put the pasta in ten minute timer', 'timer.set'],
  ['en', 'what should I buy from my shopping list', 'list.query'],
  ['en', 'I have an exam so alarm tomorrow at 7', 'alarm.set'],
  ['en', 'I have a checkup so reminder tomorrow at 3', 'reminder.set'],
  ['en', "I've got pasta on so timer for 9 minutes", 'timer.set'],
  ['en', 'I have a day off so cancel my alarm tomorrow', 'alarm.cancel'],
  ['en', 'the timer went off stop it', 'timer.cancel'],
  ['es', 'el temporizador sonó páralo', 'timer.cancel'],
  ['en', 'open sesame', 'app.open'],
  ['es', 'tengo examen así que alarma mañana a las 7', 'alarm.set'],
  ['es', 'tengo dentista así que recordatorio mañana a las 3', 'reminder.set'],
  ['es', 'el lunes me despierta a las 6 por favor', 'alarm.set'],
  ['es', 'el viernes recuérdame que el ascensor está roto', 'reminder.set'],
  ['es', 'guardar nota el hotel es muy caro', 'note.create'],
  ['es', 'anotar que correr ayuda a dormir', 'note.create'],
  ['es', 'preguntar a Laura si el examen fue difícil', 'message.send'],
  ['es', 'te pedí que pusieras una alarma a las 7', 'alarm.set'],
  ['es', 'acabo de llegar manda un mensaje a mamá', 'message.send'],
  ['es', 'me surgió algo poné una alarma a las 6', 'alarm.set'],
  ['es', 'ya borré la lista vieja, apúntalo', 'note.create'],
  ['en', 'I need an alarm at 7', 'alarm.set'],
  ['en', 'I wanted to set an alarm for 7', 'alarm.set'],
])('(%s) "%s" runs %s', (language, text, intent) => {
  expect(listIntents(language, text)).toEqual([intent]);
});

test.each([
  ['en', 'open fire'],
  ['en', 'launch party'],
  ['en', 'access denied'],
  ['es', 'entrar en calor'],
  ['es', 'abrir fuego'],
])('(%s) the idiom "%s" opens nothing', (language, text) => {
  expect(listIntents(language, text)).toEqual([]);
});

test.each([
  ['en', "I can't be late tomorrow set an alarm for 6"],
  ['en', 'I have an exam tomorrow so alarm at 6'],
  ['en', 'I have work tomorrow alarm at 6'],
  ['es', 'tengo trabajo mañana alarma a las 6'],
  ['en', "I can't miss my flight at 6 am set an alarm"],
  ['en', "I told Ana I'd call tomorrow at 6 am remind me"],
  ['es', 'no puedo faltar mañana, pon una alarma a las 6'],
  ['es', 'me cuesta levantarme programa una alarma a las 6'],
])('(%s) the statement in "%s" selects the next morning', async (language, text) => {
  const { slots } = await runQuery({ language, text, now: '2027-03-10T10:00:00' });
  expect(slots.dueAt).toBe('2027-03-11T06:00:00');
});
