import { openDatabase } from '@/database/openDatabase';
import { FakePhone } from '@test/fakes/FakePhone';

const INSERT_DRAFT = `INSERT INTO drafts VALUES ('setup', ?, '', '{}')`;
const SELECT_DRAFTS = 'SELECT toolSerial FROM drafts';

async function openPhoneDatabase(phone: FakePhone) {
  return openDatabase(await phone.startAppProcess());
}

test('keeps stored rows when it is opened again', async () => {
  const phone = await FakePhone.create();
  await (await openPhoneDatabase(phone)).execute(INSERT_DRAFT, ['A1']);

  const database = await openPhoneDatabase(phone);

  expect(await database.execute(SELECT_DRAFTS)).toEqual([{ toolSerial: 'A1' }]);
});

test('refuses a database that a newer version has migrated', async () => {
  const phone = await FakePhone.create();
  await phone.database.execute('PRAGMA user_version = 999');

  await expect(openPhoneDatabase(phone)).rejects.toMatchObject({ code: 'database_too_new' });
});

test('a failed migration leaves no table behind', async () => {
  const phone = await FakePhone.create();
  phone.database.faults.failingPattern = /CREATE TABLE drafts/;

  await expect(openPhoneDatabase(phone)).rejects.toMatchObject({ code: 'database_unavailable' });

  expect(await phone.database.execute('SELECT name FROM sqlite_master')).toEqual([]);
});

test('a rollback does not undo a statement issued during the transaction by other code', async () => {
  const database = await openPhoneDatabase(await FakePhone.create());

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.execute(INSERT_DRAFT, ['inside']);
      throw new Error('Transaction failed');
    }),
    database.execute(INSERT_DRAFT, ['outside']),
  ]);

  expect(await database.execute(SELECT_DRAFTS)).toEqual([{ toolSerial: 'outside' }]);
});
