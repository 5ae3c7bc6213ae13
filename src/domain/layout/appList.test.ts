import { createAppSearch, getIndexLetter, sortApps } from './appList';

const createApps = labels => labels.map(label => ({ id: label, label }));

test('apps are sorted by the rules of the language', () => {
  const apps = createApps(['Ñandú', 'nube', 'Óptica', '¡Hola!', 'App 10', 'App 2', 'Ábaco']);
  const sortLabels = language => sortApps(apps, language).map(app => app.label);
  expect(sortLabels('es')).toEqual(['Ábaco', 'App 2', 'App 10', '¡Hola!', 'nube', 'Ñandú', 'Óptica']);
  expect(sortLabels('en').slice(4, 6)).toEqual(['Ñandú', 'nube']);
});

test.each([
  ['Ábaco', 'es', 'A'],
  ['ñandú'.normalize('NFD'), 'es', 'Ñ'],
  ['Ñandú', 'en', 'N'],
  ['¡Hola!', 'es', 'H'],
  ['🎵 Radio', 'en', 'R'],
  ['2048', 'en', '#'],
  ['', 'en', '#'],
  ['微信', 'en', '…'],
])('the index letter of %j in %s is %s', (label, language, expectedLetter) => {
  expect(getIndexLetter(label, language)).toBe(expectedLetter);
});

test.each([
  ['calc', ['Calculator', 'Cálculo Fácil']],
  ['CÁLC', ['Calculator', 'Cálculo Fácil']],
  ['facil', ['Cálculo Fácil']],
  ['gm', ['Gmail', 'Google Maps']],
  ['yt', ['YouTube']],
  ['tube', ['YouTube']],
  ['google m', ['Google Maps']],
  ['20', ['2048']],
  ['微', ['微信']],
  ['constructor', []],
  ['(.*', []],
])('the query %j matches %j', (query, expectedLabels) => {
  const labels = ['Calculator', 'Cálculo Fácil', 'Calendar', 'Gmail', 'Google Maps', 'YouTube', '2048', '微信'];
  const matches = createAppSearch(createApps(labels))(query);
  expect(matches.map(match => match.item.label).sort()).toEqual(expectedLabels);
});
