import fc from 'fast-check';
import { countTemplates, expandGrammar } from '../../../scripts/grammar/expandGrammar';
import { createSampleContext } from '../../../scripts/grammar/sampleValues';
import { loadGrammars, matchCommands } from './matchCommands';

const getMarchTime = (day, hour, minute = 0) => new Date(2027, 2, day, hour, minute).getTime();
const matchIn = (language, text) => matchCommands(text, createSampleContext(language));
const listIntents = (language, text) => matchIn(language, text).map(command => command.intent);

describe.each(['en', 'es'])('grammar %s', language => {
  const rules = loadGrammars(language).flatMap(grammar => grammar.rules);

  test.each(rules.flatMap(({ intent, examples = [] }) => examples.map(example => [example, intent])))(
    'the help example "%s" is %s',
    (example, intent) => expect(listIntents(language, example)).toEqual([intent]),
  );

  test('expansions reach their own intent, and no pattern is dead', () => {
    const expansions = expandGrammar(language, 30);
    const reachable = expansions.filter(expansion => expansion.isReachable);
    const livePatterns = new Set(reachable.map(expansion => expansion.pattern));
    expect(countTemplates(reachable)).toBeGreaterThanOrEqual(1700);
    expect(reachable.length / expansions.length).toBeGreaterThan(0.97);
    expect(
      [...new Set(expansions.map(({ pattern }) => pattern))].filter(pattern => !livePatterns.has(pattern)),
    ).toEqual([]);
  });

  test('any mix of words gives serializable commands', () => {
    const words = rules.flatMap(rule => rule.examples ?? []).flatMap(example => example.split(' '));
    const word = fc.oneof(
      fc.constantFrom(...words),
      fc.constantFrom('no', 'and', 'y', ',', '-', '__proto__'),
      fc.string(),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 70, size: 'max' }), parts => {
        const commands = matchIn(language, parts.join(' '));
        expect(JSON.parse(JSON.stringify(commands))).toEqual(commands);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

test('both languages have the same intents', () => {
  const [english, spanish] = ['en', 'es'].map(
    language => new Set(loadGrammars(language).flatMap(({ rules }) => rules.map(rule => rule.intent))),
  );
  expect(spanish).toEqual(english);
});

test.each([
  ['en', 'um could you start a soup timer for 8 minutes please', 'timer.set', { name: 'soup', durationSeconds: 480 }],
  ['en', 'start a timer for 6 minutes no 9', 'timer.set', { durationSeconds: 540 }],
  ['en', 'knock 2 minutes off the soup timer', 'timer.adjust', { name: 'soup', deltaSeconds: -120 }],
  ['en', 'will you set an alram for 836pm', 'alarm.set', { dueAt: getMarchTime(10, 20, 36) }],
  ['en', 'now set an alarm for 7 no wait 8 am', 'alarm.set', { dueAt: getMarchTime(11, 8) }],
  ['en', 'move my alarm from 7 to 8:30 am', 'alarm.set', { isChange: true, previousDateTime: { time: { hour: 7 } } }],
  ['en', 'skip my gym alarm', 'alarm.cancel', { name: 'gym', isSkip: true }],
  [
    'en',
    'remind me tomorrow to turn the oven on at 5',
    'reminder.set',
    { text: 'turn the oven on', dueAt: getMarchTime(11, 17) },
  ],
  ['en', 'remind me to cancel my alarm and call Nora', 'reminder.set', { text: 'cancel my alarm and call Nora' }],
  ['en', 'remind me about the 7 pm show at 6', 'reminder.set', { text: 'the 7 pm show', dueAt: getMarchTime(10, 18) }],
  ['en', 'text my sister that lunch is ready. Come home soon', 'message.send', { recipient: 'sister' }],
  ['en', 'call Jon I mean Joan', 'contact.call', { recipient: 'Joan' }],
  ['en', "ring Nora's mobile", 'contact.call', { recipient: 'Nora', numberType: 'mobile' }],
  ['en', 'dial 555 010 4477', 'contact.call', { phoneNumber: '5550104477' }],
  ['en', "text Nora I think that it's fine", 'message.send', { recipient: 'Nora', body: "I think that it's fine" }],
  [
    'en',
    'message Nora on Signal saying set an alarm for 7',
    'message.send',
    { app: 'signal', body: 'set an alarm for 7' },
  ],
  ['en', 'ask my sister if she can drive', 'message.send', { recipient: 'sister', body: 'Can you drive?' }],
  [
    'en',
    'put mac and cheese, figs and tea on my grocery list',
    'list.add',
    { listKind: 'shopping', items: ['mac and cheese', 'figs', 'tea'] },
  ],
  ['en', 'remove whole milk from my list', 'list.remove', { scope: 'items', items: ['whole milk'] }],
  ['en', 'create a note called router', 'note.create', { title: 'router' }],
  ['en', 'create a note called router saying restart it', 'note.create', { title: 'router', text: 'restart it' }],
  ['en', 'reset my alarm for 20 minutes', 'alarm.set', { dueAt: getMarchTime(10, 14, 40) }],
  ['en', 'set an alarm for 20 minutes', 'alarm.set', { dueAt: getMarchTime(10, 14, 40) }],
  ['es', 'pon una alarma para 20 minutos', 'alarm.set', { dueAt: getMarchTime(10, 14, 40) }],
  ['en', 'make a note to buy new laces', 'note.create', { text: 'buy new laces' }],
  ['en', 'bring the volume down by 15%', 'volume.set', { action: 'down', level: 15 }],
  ['es', 'quisiera que me pusieras una alarma a las 7 perdón a las 8', 'alarm.set', { dueAt: getMarchTime(10, 20) }],
  ['es', 'poneme un temporizador de 6 minutos no de 9', 'timer.set', { durationSeconds: 540 }],
  [
    'es',
    'avísame a las 18:15 que no tengo pan',
    'reminder.set',
    { text: 'no tengo pan', dueAt: getMarchTime(10, 18, 15) },
  ],
  ['es', 'llama a Nora, no a Íñigo', 'contact.call', { recipient: 'Nora' }],
  ['es', 'llama a Nora, no, a Íñigo', 'contact.call', { recipient: 'Íñigo' }],
  ['es', 'dile a Nora que no puedo, perdón', 'message.send', { recipient: 'Nora', body: 'no puedo, perdón' }],
  ['es', 'pregúntale a Nora si puede venir', 'message.send', { body: '¿Puedes venir?' }],
  ['es', 'borra todo de mi lista', 'list.remove', { scope: 'all' }],
  ['es', 'sí', 'dialog.yes', {}],
])('%s "%s" is %s', (language, text, intent, slots) => {
  expect(matchIn(language, text)).toMatchObject([{ intent, slots }]);
});

test.each([
  ['file.open', 'document.summarize'],
  [null, 'screen.summarize'],
])('after %s, "summarize it" is %s', (previousIntent, intent) => {
  expect(matchCommands('summarize it', { ...createSampleContext('en'), previousIntent })).toMatchObject([{ intent }]);
});

test('"now" selects no item', () => {
  expect(matchIn('en', 'cancel the alarm now')).toEqual([{ intent: 'alarm.cancel', slots: {} }]);
});

test.each([
  ['en', 'start a 3 minute timer and then open Maps', ['timer.set', 'app.open']],
  ['en', 'set alarms for 7 and 7:30 tomorrow', ['alarm.set', 'alarm.set']],
  ['en', 'set an alarm for 7 and 8', ['alarm.set', 'alarm.set']],
  ['en', 'set an alarm and wake me at 6', ['alarm.set']],
  ['en', 'go ahead and toss a coin', ['random.generate']],
  ['es', 'enciende la linterna y sube el volumen', ['flashlight.set', 'volume.set']],
])('%s "%s" gives %j', (language, text, expectedIntents) => {
  expect(listIntents(language, text)).toEqual(expectedIntents);
});

test.each([
  ['en', "don't call Nora"],
  ['en', "don't turn it up"],
  ['en', 'my sister is annoying'],
  ['en', 'open the garage door'],
  ['en', 'why do we have leap years'],
  ['en', ''],
  ['es', 'no borres ese recordatorio'],
  ['es', 'no quiero que llames a Nora'],
  ['es', 'cuál es el volumen de una esfera'],
])('%s "%s" is no command', (language, text) => {
  expect(matchIn(language, text)).toEqual([]);
});

test('a message of 4,000 characters is kept as it was said', () => {
  const body = 'we set an alarm, no wait, a timer and called home. '.repeat(78).trim();
  expect(matchIn('en', `text Nora saying ${body}`)).toEqual([
    { intent: 'message.send', slots: { recipient: 'Nora', body } },
  ]);
});
