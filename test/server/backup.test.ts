import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { COLLECTION_TOMBSTONE_ID } from '../../contracts/backup';
import { grantPlan } from '../../server/purchases/grants';
import { buildRecord, sortRecords } from './apiClient';
import { describeBackends } from './harness';

// Few keys and timestamps, so that conflicts and ties are frequent.
const recordArbitrary = fc
  .record({
    collection: fc.constantFrom('messages', 'facts'),
    id: fc.constantFrom('a', 'A', 'ñ', COLLECTION_TOMBSTONE_ID),
    updatedAt: fc.nat(2),
    content: fc.option(fc.oneof(fc.string({ unit: 'binary', maxLength: 3 }), fc.constantFrom('a', 'B', 'null', ''))),
  })
  .map(record => (record.id === COLLECTION_TOMBSTONE_ID ? { ...record, content: null } : record));

describeBackends(context => {
  test('keeps the newest version of each record', async () => {
    const phone = await context.signInAsPremium();
    await phone.uploadRecords([buildRecord('a', 10, 'old'), buildRecord('b', 20, 'new'), buildRecord('c', 1)]);
    expect(await phone.uploadRecords([buildRecord('a', 11, 'new'), buildRecord('b', 19, 'old')])).toEqual({
      mergedAt: context.now,
    });
    expect(await phone.downloadRecords()).toEqual([
      buildRecord('a', 11, 'new'),
      buildRecord('b', 20, 'new'),
      buildRecord('c', 1),
    ]);
    expect(await phone.call('getBackupStatus')).toMatchObject({ recordCount: 3, lastBackupAt: context.now });
  });

  test('a deleted record stays deleted when another phone uploads its copy', async () => {
    const phone = await context.signInAsPremium();
    await phone.uploadRecords([buildRecord('a', 20, null)]);
    await phone.uploadRecords([buildRecord('a', 10), buildRecord('a', 20)]);
    expect(await phone.downloadRecords()).toEqual([buildRecord('a', 20, null)]);
  });

  test("a collection's tombstone deletes its records that are not newer, whenever they arrive", async () => {
    const phone = await context.signInAsPremium();
    const tombstone = buildRecord(COLLECTION_TOMBSTONE_ID, 20, null);
    const keptRecords = [buildRecord('a', 10, 'fact', 'facts'), buildRecord('c', 21)];
    await phone.uploadRecords([buildRecord('a', 10), ...keptRecords]);
    await phone.uploadRecords([tombstone]);
    await phone.uploadRecords([buildRecord('b', 20)]);
    expect(await phone.downloadRecords()).toEqual(sortRecords([tombstone, ...keptRecords]));
    expect(await phone.uploadRecords([{ ...tombstone, content: 'text' }])).toMatchObject({ code: 'invalid_request' });
  });

  test('a partial upload leaves lastBackupAt unchanged', async () => {
    const phone = await context.signInAsPremium();
    await phone.call('uploadBackup', { generation: 0, records: [buildRecord('a', 1)], isPartial: true });
    expect(await phone.getAccount()).toMatchObject({ lastBackupAt: null });
    await phone.uploadRecords([]);
    expect(await phone.getAccount()).toMatchObject({ lastBackupAt: context.now });
  });

  test('a clock in the future cannot freeze a record', async () => {
    const phone = await context.signInAsPremium();
    await phone.uploadRecords([buildRecord('a', Number.MAX_SAFE_INTEGER, 'from the future')]);
    context.now += 1;
    await phone.uploadRecords([buildRecord('a', context.now, 'edited later')]);
    expect(await phone.downloadRecords()).toMatchObject([{ content: 'edited later' }]);
  });

  test('the merge is idempotent and independent of order and batching', async () => {
    const { users, backups } = context.dependencies.repositories;
    async function mergeBatches(batches) {
      const { id } = await users.ensureUser(null, context.now);
      for (const records of batches) {
        await backups.mergeRecords(id, { generation: 0, records }, Infinity, context.now);
      }
      const { records } = await backups.listRecords(id, undefined);
      return { records, byteCount: (await users.findUserById(id)).backupByteCount };
    }
    const orderingsArbitrary = fc
      .array(recordArbitrary, { maxLength: 12, size: 'max' })
      .chain(records => fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })));

    await fc.assert(
      fc.asyncProperty(orderingsArbitrary, async ([records, shuffledRecords]) => {
        const expected = await mergeBatches([records]);
        expect(await mergeBatches([records, shuffledRecords, records])).toEqual(expected);
        expect(await mergeBatches(shuffledRecords.map(record => [record]))).toEqual(expected);
      }),
      { seed: 9, numRuns: 40 },
    );
  });

  test('any text round-trips as an id and as content', async () => {
    const phone = await context.signInAsPremium();
    const texts = ['👩‍👩‍👧 ñ', 'a\0b', '\ud83d', '\\u0000', `'"\\{},`, 'NULL', '__proto__', ' ', '\u0001'.repeat(400)];
    const generatedTexts = fc.sample(fc.string({ unit: 'binary', minLength: 5 }), { seed: 9, numRuns: 200 });
    const records = [...new Set([...texts, ...generatedTexts])].map(text => buildRecord(text, 1, text));
    await phone.uploadRecords(records);
    expect(await phone.downloadRecords()).toEqual(sortRecords(records));
  });

  test('concurrent uploads of the same records all succeed', async () => {
    const phone = await context.signInAsPremium();
    const buildBatch = version =>
      Array.from({ length: 50 }, (_, index) => buildRecord(`${(index * 7 + version) % 50}`, version));
    const receipts = await Promise.all([3, 8, 1, 5, 2, 7].map(version => phone.uploadRecords(buildBatch(version))));
    expect(receipts).toEqual(Array(6).fill({ mergedAt: context.now }));
    expect(await phone.downloadRecords()).toEqual(sortRecords(buildBatch(8)));
  });

  test('pages by record count and by size', async () => {
    const phone = await context.signInAsPremium();
    const smallRecords = Array.from({ length: 2_500 }, (_, index) => buildRecord(`${index}\0`, 1));
    const largeRecords = ['a', 'b', 'c'].map(id => buildRecord(id, 1, id.repeat(900_000), 'facts'));
    for (const records of [smallRecords.slice(0, 2_000), smallRecords.slice(2_000), largeRecords]) {
      await phone.uploadRecords(records);
    }
    expect((await phone.call('downloadBackup')).records).toHaveLength(2);
    expect(await phone.downloadRecords()).toEqual(sortRecords([...smallRecords, ...largeRecords]));
    expect(await phone.call('downloadBackup', { cursor: 'abcd' })).toMatchObject({ code: 'invalid_request' });
  });

  test('a rejected batch changes neither the records nor lastBackupAt', async () => {
    const phone = await context.signInAsPremium();
    const { userId } = await phone.getAccount();
    const oversizedUpload = { generation: 0, records: [buildRecord('a', 1), buildRecord('b', 1, 'b'.repeat(2_000))] };
    const { backups } = context.dependencies.repositories;
    expect(await backups.mergeRecords(userId, oversizedUpload, 1_000, context.now)).toBe('full');
    expect(await phone.uploadRecords([buildRecord('a', 1), buildRecord('b', -1)])).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('records.1.updatedAt'),
    });
    expect(await phone.call('getBackupStatus')).toMatchObject({ recordCount: 0, lastBackupAt: null });
  });

  test("no account can read or change another's data", async () => {
    const [owner, other] = [await context.signInAsPremium(), await context.signInAsPremium()];
    const { userId } = await owner.getAccount();
    await owner.uploadRecords([buildRecord('a', 1)]);
    expect(await other.call('downloadBackup', { userId })).toMatchObject({ records: [] });
    expect(await other.call('getBackupStatus')).toMatchObject({ recordCount: 0, lastBackupAt: null });
    await other.call('uploadBackup', { userId, generation: 0, records: [{ ...buildRecord('a', 2, null), userId }] });
    await other.uploadRecords([buildRecord(COLLECTION_TOMBSTONE_ID, 2, null)]);
    await other.call('deleteBackup', { userId });
    await other.call('deleteAccount', { userId });
    expect(await owner.downloadRecords()).toEqual([buildRecord('a', 1)]);
  });

  test('after deletion, a phone that does not know of it cannot upload', async () => {
    const phone = await context.signInAsPremium();
    await phone.uploadRecords([buildRecord('a', 1)]);
    await phone.call('deleteBackup');
    expect(await phone.uploadRecords([buildRecord('b', 1)])).toMatchObject({ code: 'backup_deleted' });
    expect(await phone.call('getBackupStatus')).toMatchObject({ generation: 1, recordCount: 0, lastBackupAt: null });
    await phone.uploadRecords([buildRecord('b', 1)], 1);
    expect(await phone.downloadRecords()).toEqual([buildRecord('b', 1)]);
  });

  test('after a lapse the backup stays for 90 days and is then purged', async () => {
    const expiresAt = context.now + millisecondsInDay;
    const [lapsed, renewed] = [await context.signInAsPremium(expiresAt), await context.signInAsPremium(expiresAt)];
    await lapsed.uploadRecords([buildRecord('a', 1)]);
    await renewed.uploadRecords([buildRecord('a', 1)]);

    await context.runJobsAfter(91 * millisecondsInDay);
    expect(await lapsed.getAccount()).toMatchObject({ plan: 'free', planExpiresAt: expiresAt });
    expect(await lapsed.uploadRecords([])).toMatchObject({ code: 'premium_required' });
    expect(await lapsed.call('getBackupStatus')).toMatchObject({ recordCount: 1 });

    await grantPlan(context.dependencies.repositories, (await renewed.getAccount()).userId, 'lifetime', null);
    await context.runJobsAfter(millisecondsInDay);
    expect(await lapsed.call('getBackupStatus')).toMatchObject({ recordCount: 0, lastBackupAt: null });
    expect(await renewed.downloadRecords()).toEqual([buildRecord('a', 1)]);
  });
});
