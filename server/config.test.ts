import { parseConfig } from './config';

const DATABASE_URL = 'postgresql://localhost/nimbo';

test('has no default for an external service, and treats a blank variable as unset', () => {
  const config = parseConfig({ DATABASE_URL, AI_BASE_URL: ' ', PORT: '' });
  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXY_COUNT: 0, RATES_SOURCES: [] });
  expect([config.AI_BASE_URL, config.SMTP_URL]).toEqual([undefined, undefined]);
});

test('splits RATES_SOURCES at commas', () => {
  const config = parseConfig({ DATABASE_URL, RATES_SOURCES: 'https://example.com/a.xml, /etc/my rates.json,\r' });
  expect(config.RATES_SOURCES).toEqual(['https://example.com/a.xml', '/etc/my rates.json']);
});

test.each([
  [{ DATABASE_URL: 'mysql://user:secret@localhost' }, 'DATABASE_URL'],
  [{ DATABASE_URL, PORT: 'secret' }, 'PORT'],
  [{ DATABASE_URL, SMTP_URL: 'smtp://user:secret@localhost' }, 'MAIL_FROM'],
])('names the invalid variable of %j without its value', (environment, name) => {
  expect(() => parseConfig(environment)).toThrow(new RegExp(`^(?!.*secret).* ${name}: `));
});
