import { startTestApp } from '../../../test/support/testApp';
import { executeCommand } from '../../assistant/execution';
import { loadFacts, saveFact } from '../../store/memory/sagas';
import { factsRestored } from '../../store/memory/slice';
import { settingsChanged } from '../../store/settings/slice';

let app;

async function listValues() {
  return (await app.runSaga(loadFacts)).map(fact => fact.value).sort();
}

beforeEach(async () => {
  app = await startTestApp();
});

describe('memory', () => {
  it.each([
    ['en', 'my sister is Laura', "what's my sister's name", "Your sister's name is Laura."],
    ['en', 'remember my wifi password is Ab-{{key}}', "what's my wi-fi password", 'Your wi-fi password is Ab-{{key}}.'],
    ['en', "remember that I'm allergic to nuts", 'what am I allergic to', "You told me: “I'm allergic to nuts”."],
    [
      'en',
      "remember that my mom's birthday is May 3",
      'when is my birthday',
      'You haven’t told me about “birthday” yet.',
    ],
    ['en', "remember that Ana's birthday is May 3", 'when is my birthday', 'You haven’t told me about “birthday” yet.'],
    ['en', 'my gym locker code is 2580', "what's my locker code", 'Your gym locker code is 2580.'],
    ['es', 'mi color favorito es el verde', 'cuál es mi color preferido', 'Tu color preferido es el verde.'],
    ['es', 'he aparcado en la planta 2', 'dónde aparqué', 'Aparcamiento: en la planta 2.'],
  ])('recalls (%s) "%s" after a restart', async (language, statement, question, expectedText) => {
    await app.dispatch(settingsChanged({ language }));
    await app.submitText(statement);
    app = await app.restartApp();
    expect((await app.submitText(question)).text).toBe(expectedText);
  });

  it.each([
    ['Sister', 'hermana', 1],
    ["mom's birthday", 'cumpleaños de mi madre', 1],
    ['__proto__', '__proto__', 1],
    ['primo', 'prima', 2],
    ['sister', 'sister-in-law', 2],
    ["mom's sister", "sister's mom", 2],
    ['locker 1', 'locker 2', 2],
    ['🔑', '🚗', 2],
  ])('keeps for the keys "%s" and "%s" %d fact(s)', async (firstKey, secondKey, expectedCount) => {
    await app.runSaga(saveFact, { key: firstKey, value: 'old' });
    await app.runSaga(saveFact, { key: secondKey, value: 'new' });
    expect(await listValues()).toEqual(['new', 'old'].slice(0, expectedCount));
  });

  it('reports a replaced value and restores it on undo', async () => {
    const { undoCommand } = await app.submitText('my sister is Laura');
    expect((await app.submitText('my sister is Ana')).text).toBe('Updated. Before, it was “Laura”.');
    expect((await app.runSaga(executeCommand, undoCommand)).kind).toBe('error');
    expect(await listValues()).toEqual(['Ana']);
    await app.submitText('undo');
    expect(await listValues()).toEqual(['Laura']);
  });

  it.each(['allergic to nuts', 'vegetarian', 'a nurse'])('does not replace a name with "%s"', async description => {
    await app.submitText('my sister is Laura');
    await app.submitText(`remember that my sister is ${description}`);
    expect(await listValues()).toEqual(['Laura', `Sister: ${description}`]);
  });

  it('refuses an oversized fact', async () => {
    expect((await app.submitText(`remember that my code is ${'x'.repeat(501)}`)).text).toContain('too long');
    expect(await listValues()).toEqual([]);
  });

  it('asks which of several facts to forget, and leaves no trace of its value in storage', async () => {
    await app.runSaga(saveFact, { key: 'door code', value: 'first-secret' });
    await app.runSaga(saveFact, { key: 'locker code', value: 'second-secret' });
    expect((await app.submitText('forget my code')).kind).toBe('choice');
    await app.submitText('locker');
    app = await app.restartApp();
    expect(await listValues()).toEqual(['first-secret']);
    expect([...app.phone.device.disk.values()].join()).not.toContain('second-secret');
  });

  it('forgets everything only after a confirmation, and undoes it', async () => {
    await app.submitText('my sister is Laura');
    await app.submitText('my boss is Priya');
    await app.submitText('forget everything');
    expect(await listValues()).toHaveLength(2);
    await app.submitText('yes');
    expect(await listValues()).toEqual([]);
    await app.submitText('undo');
    expect(await listValues()).toEqual(['Laura', 'Priya']);
  });

  it('treats a restored record of the same key as the same fact', async () => {
    await app.submitText('my sister is Laura');
    await app.dispatch(
      factsRestored([{ id: 'other-phone', key: 'hermana', value: 'Ana', createdAt: 1, updatedAt: 1 }]),
    );
    expect(await listValues()).toEqual(['Laura']);
    await app.submitText('forget my sister');
    expect(await listValues()).toEqual([]);
  });
});

it.each([
  ['en', 'my phone number is 5550100', 'my phone number is blocked'],
  ['en', 'my code is 5550100', 'my code is broken, can you help'],
  ['es', 'mi contraseña es 5550100', 'mi contraseña es incorrecta'],
  ['es', 'mi código es 5550100', 'mi código es muy lento, ayúdame'],
])('keeps (%s) "%s" after the remark "%s"', async (language, statement, remark) => {
  app = await startTestApp({ language });
  await app.submitText(statement);
  await app.submitText(remark);
  expect(await listValues()).toEqual(['5550100']);
});
