import { createSampleContext } from '../../scripts/grammar/sampleValues';
import { matchCommands } from '../../src/assistant/understanding';

test.each([
  ['a trivia subject', 'en', 'which album includes stormy weather'],
  ['a trivia subject', 'es', 'qué cantante pasó más meses en las listas'],
  ['a trivia verb', 'en', 'when did people invent floating exchange rates'],
  ['a trivia verb', 'es', 'qué mensaje transmite esa pintura'],
  ['a preterite verb', 'es', 'dónde surgió la meteorología'],
  ['a past year', 'en', 'what year did it hail in lima'],
  ['a past year', 'es', 'cuánta lluvia cayó en 1962'],
  ['an encyclopedic attribute', 'en', 'causes of extreme weather'],
  ['an encyclopedic attribute', 'es', 'características del clima andino'],
  ['an exam question', 'es', 'cuál de las siguientes listas incluye solo mamíferos'],
  ['a count of a third party', 'es', 'cuántos empleados tiene telegram'],
  ['a probability', 'en', 'odds of a four when you roll a die'],
  ['a probability', 'es', 'probabilidad de un tres al tirar un dado'],
  ['a price', 'en', 'how much is a pound of cherries'],
  ['a price', 'es', 'cuál es el valor de nvidia en dólares'],
  ['a public event', 'en', 'when is the next opec meeting'],
  ['a public event', 'es', 'cuándo es la reunión de la otan'],
  ['a word as a word', 'en', 'what rhymes with timer'],
  ['a word as a word', 'es', 'cuál es el plural de despertador'],
  ['a musical note', 'en', 'what are the notes on a piano'],
  ['a musical note', 'es', 'cuáles son las notas de una escala'],
  ['a news request', 'en', 'find articles about the leaked texts'],
  ['a news request', 'es', 'qué dice la prensa de los mensajes del alcalde'],
  ['a news request', 'es', 'dime lo de última hora'],
  ['a cooking question', 'en', 'is there dairy in hot sauce'],
  ['a cooking question', 'es', 'cuál es la temperatura ideal para el mate'],
  ['a climate statistic', 'en', 'how much does it rain each year in bergen'],
  ['a climate statistic', 'es', 'cuánto nieva al año en Oslo'],
  ['another sense of "tiempo"', 'es', 'tiempo de vuelo de quito a roma'],
  ['an evaluation', 'en', 'which timer app is better'],
  ['an evaluation', 'es', 'qué despertador es mejor para niños'],
  ['a place to exchange money', 'en', 'where can i exchange yen in lima'],
  ['a recollection', 'es', 'recuerdas la final de 2010'],
  ['a noun spelled like a verb', 'es', 'carga del protón'],
  ['a noun spelled like a verb', 'es', 'calles famosas en lisboa'],
])('%s is no command: %s "%s"', (_kind, language, text) => {
  expect(matchCommands(text, createSampleContext(language))).toEqual([]);
});

test.each([
  ['en', 'what books are on the reading list', 'list.query'],
  ['en', 'what city is the meeting in', 'calendar.query'],
  ['en', 'any updates on the rain today', 'weather.query'],
  ['en', 'how many ounces in a pound of butter', 'unit.convert'],
  ['es', 'qué libros hay en la lista de lectura', 'list.query'],
  ['es', 'en qué consiste el evento de mañana', 'calendar.query'],
  ['es', 'de qué trata este documento', 'document.summarize'],
  ['es', 'cuándo empezó la cuenta atrás', 'timer.query'],
  ['es', 'qué distancia son 5 millas en km', 'unit.convert'],
  ['es', 'cuál es el valor de compra del dólar en pesos', 'currency.convert'],
])('%s "%s" begins like an open question but is %s', (language, text, intent) => {
  expect(matchCommands(text, createSampleContext(language))).toMatchObject([{ intent }]);
});
