import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FEATURES } from '../src/app/features';
import { findHandler } from '../src/commands/registry';
import { assistantResultSchema } from '../src/domain/assistantResult';
import { MESSAGE_LEDGER, readLedger, RECORD_LEDGER } from '../src/store/backup/ledger';
import { getMessageRepository, messageChunkFormat } from '../src/store/conversations/messageRepository';
import { selectConversations } from '../src/store/conversations/slice';
import { decodeRecord } from '../src/store/persistence/recordStorage';
import { flushPersisted, loadPersisted } from '../src/store/persistence/sagas';
import { startTestApp } from './support/testApp';

// Each file in storedData/ is the storage of a phone that ran that release. Never edit a released file: if a test
// fails, add a migration. Records of a new binding, format version or card body go in the next release's file.

const FIXTURE_DIRECTORY = path.join(__dirname, 'storedData');
const FIXTURES = readdirSync(FIXTURE_DIRECTORY).map(fileName => {
  const lines = readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8').trim().split('\n');
  return { fileName, records: lines.map(line => JSON.parse(line)) };
});

const BINDINGS = FEATURES.flatMap(feature => feature.storeModules ?? []).flatMap(module => module.persistence ?? []);
const LEDGERS = [RECORD_LEDGER, MESSAGE_LEDGER];
const FORMATS = [...BINDINGS, ...LEDGERS, { ...messageChunkFormat, partition: 'messages' }];
/** Start-up replaces these with the phone's current state. */
const TRANSIENT_BINDING_NAMES = ['appCache', 'importedPhotoUri', 'packIcons'];
const BODY_TYPES = FEATURES.flatMap(feature => Object.keys(feature.cardBodies ?? {}));
const ROUTE_NAMES = FEATURES.flatMap(feature => Object.keys(feature.screens ?? {}));
const UNSTORED_BODY_TYPES = ['calendarEvents', 'messageList', 'recipientNote', 'screenText'];

function findFormat({ partition, key }) {
  return FORMATS.find(format => format.partition === partition && (format.fixedKeys?.includes(key) ?? true));
}

/** Skips the schema, which would drop a field that it does not declare. */
function migrateData(record) {
  const { version, data } = record.value;
  return (findFormat(record).migrations ?? []).slice(version - 1).reduce((result, migrate) => migrate(result), data);
}

function listMessages(records) {
  return records.filter(({ partition }) => partition === 'messages').flatMap(migrateData);
}

function listResults(records) {
  return listMessages(records).flatMap(message => message.result ?? []);
}

describe.each(FIXTURES)('$fileName', ({ records }) => {
  test('every record has a format that keeps all its fields', () => {
    expect(records.filter(record => !findFormat(record))).toEqual([]);
    for (const record of records) {
      const data = decodeRecord(findFormat(record), JSON.stringify(record.value));
      expect({ key: record.key, data }).toMatchObject({ key: record.key, data: migrateData(record) });
    }
  });

  test('the app loads every record and quarantines none', async () => {
    const app = await startTestApp({
      async preparePhone({ storage }) {
        for (const { partition, key, value } of records)
          await storage.setItems(partition, { [key]: JSON.stringify(value) });
      },
    });
    await app.runSaga(loadPersisted, ...BINDINGS);
    await app.runSaga(flushPersisted);

    for (const format of [...BINDINGS.filter(({ name }) => !TRANSIENT_BINDING_NAMES.includes(name)), ...LEDGERS]) {
      const formatRecords = records.filter(record => findFormat(record) === format);
      const expected = Object.fromEntries(formatRecords.map(record => [record.key, migrateData(record)]));
      const entries = format.selectRecords
        ? app.select(format.selectRecords)
        : await app.runSaga(readLedger, format, Object.keys(expected));
      expect(Object.fromEntries(entries)).toMatchObject(expected);
    }
    const { readMessages } = getMessageRepository(app.phone);
    const conversations = await Promise.all(app.select(selectConversations).map(({ id }) => readMessages(id)));
    expect(conversations.flat()).toMatchObject(listMessages(records));
    expect(await app.listQuarantinedKeys()).toEqual([]);
    expect(app.phone.logger.entries.get()).toEqual([]);
    app.runtime.stopSagas();
  });

  test('every card has its body, and every button its handler', () => {
    const results = listResults(records);
    const commands = results.flatMap(({ command, undoCommand, actions = [], options = [] }) =>
      [command, undoCommand, ...[...actions, ...options].map(action => action.command)].filter(Boolean),
    );
    expect(BODY_TYPES).toEqual(expect.arrayContaining(results.flatMap(result => result.body?.type ?? [])));
    const canRun = ({ intent, slots }) =>
      intent === 'link.route' ? ROUTE_NAMES.includes(slots.route.name) : findHandler(intent);
    expect(commands.filter(command => !canRun(command))).toEqual([]);
  });
});

test('the fixtures have the current version of every format, and every kind of card', () => {
  const records = FIXTURES.flatMap(fixture => fixture.records);
  const hasCurrentRecord = format =>
    records.some(record => findFormat(record) === format && record.value.version > (format.migrations?.length ?? 0));
  expect(FORMATS.filter(format => !hasCurrentRecord(format)).map(({ name, partition }) => name ?? partition)).toEqual(
    [],
  );

  const results = listResults(records);
  expect(new Set(results.map(result => result.kind))).toEqual(
    new Set(assistantResultSchema.options.map(schema => schema.shape.kind.value)),
  );
  const storedBodyTypes = results.map(result => result.body?.type);
  expect(BODY_TYPES.filter(type => !storedBodyTypes.includes(type)).sort()).toEqual(UNSTORED_BODY_TYPES);
});
