import { countAuditEntries, readAuditPage } from '@/database/auditRepository';
import type { Database } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import { type AuditCursor, type AuditFilter, EMPTY_AUDIT_FILTER } from '@/domain/auditLog';
import { FakePhone } from '@test/fakes/FakePhone';
import { AUDIT_DETAILS, storeAuditEntries } from '@test/fixtures/audit';

let database: Database;

beforeEach(async () => {
  const phone = await FakePhone.create();
  database = await openDatabase(await phone.startAppProcess());
});

async function readPage(fields: Partial<AuditFilter> = {}, cursor: AuditCursor | null = null) {
  const filter = { ...EMPTY_AUDIT_FILTER, ...fields };
  const page = await readAuditPage(database, { filter, cursor, pageSize: 3 });
  return { ...page, entryNumbers: page.entries.map(entry => entry.entryNumber) };
}

function storeEntriesAt(...localTimes: string[]) {
  return storeAuditEntries(
    database,
    localTimes.map(time => ({ at: Date.parse(time) })),
  );
}

test.each([
  ['change', "UPDATE audit_entries SET technicianName = 'Eve'", 'cannot be updated'],
  ['delete', 'DELETE FROM audit_entries', 'cannot be deleted'],
  ['replace', 'REPLACE INTO audit_entries SELECT * FROM audit_entries', 'cannot be deleted'],
  [
    'upsert',
    'INSERT INTO audit_entries SELECT * FROM audit_entries WHERE 1 ON CONFLICT DO UPDATE SET at = 0',
    'cannot be updated',
  ],
])('the database refuses to %s an entry', async (_operation, sql, message) => {
  await storeAuditEntries(database, [{}]);

  await expect(database.execute(sql)).rejects.toThrow(`Audit entries ${message}`);
});

test('the database refuses an ok entry that has a failure code', async () => {
  const insertion = database.execute(
    `INSERT INTO audit_entries (id, toolSerial, action, result, failureCode, at, detail)
      VALUES ('a', '24F01873', 'reset', 'ok', 'tool_busy', 0, '{}')`,
  );

  await expect(insertion).rejects.toThrow('CHECK constraint failed');
});

test('the database refuses a second outcome for one unconfirmed entry', async () => {
  const outcome = { linkedEntryId: 'entry-1' };

  await expect(
    storeAuditEntries(database, [{ failureCode: 'not_confirmed' }, outcome, outcome]),
  ).rejects.toThrow('UNIQUE constraint failed');
});

test('lists the newest entry first', async () => {
  await storeAuditEntries(database, [{ at: 20 }, { at: 30 }, { at: 10 }]);

  expect((await readPage()).entryNumbers).toEqual([2, 1, 3]);
});

test('a full last page has no next cursor', async () => {
  await storeAuditEntries(database, [{}, {}, {}]);

  expect((await readPage()).nextCursor).toBeNull();
});

test('pages neither repeat nor skip entries of the same millisecond', async () => {
  await storeAuditEntries(database, [{}, {}, {}, {}, {}]);

  const firstPage = await readPage();
  const secondPage = await readPage({}, firstPage.nextCursor);

  expect([firstPage.entryNumbers, secondPage.entryNumbers]).toEqual([
    [5, 4, 3],
    [2, 1],
  ]);
});

test('an entry appended between two pages does not shift the second', async () => {
  await storeAuditEntries(database, [{}, {}, {}, {}]);
  const { nextCursor } = await readPage();

  await storeAuditEntries(database, [{ id: 'later' }]);

  expect((await readPage({}, nextCursor)).entryNumbers).toEqual([1]);
});

describe.each<[Partial<AuditFilter>, number[]]>([
  [{ toolSerial: '24F01911' }, [4, 3]],
  [{ action: 'wifi' }, [4, 2]],
  [{ toolSerial: '24F01911', action: 'wifi' }, [4]],
  [{ period: 'today', action: 'wifi' }, [4]],
])('the filter %j', (fields, entryNumbers) => {
  beforeEach(() =>
    storeAuditEntries(database, [
      {},
      { detail: AUDIT_DETAILS.write_wifi, at: 0 },
      { toolSerial: '24F01911' },
      { toolSerial: '24F01911', detail: AUDIT_DETAILS.write_wifi },
    ]),
  );

  test('lists the matching entries', async () => {
    expect((await readPage(fields)).entryNumbers).toEqual(entryNumbers);
  });

  test('counts the matching entries', async () => {
    const filter = { ...EMPTY_AUDIT_FILTER, ...fields };

    expect(await countAuditEntries(database, filter)).toBe(entryNumbers.length);
  });
});

test('the last 7 days start at local midnight six days ago', async () => {
  await storeEntriesAt('2027-01-02T23:59:59.999', '2027-01-03T00:00');

  expect((await readPage({ period: 'last7Days' })).entryNumbers).toEqual([2]);
});

test('a chosen day covers all 25 hours at the end of daylight saving time', async () => {
  await storeEntriesAt(
    '2026-10-24T23:59',
    '2026-10-25T00:00',
    '2026-10-25T23:59',
    '2026-10-26T00:00',
  );
  const day = Date.parse('2026-10-25T12:00');

  const page = await readPage({ period: { firstDay: day, lastDay: day } });

  expect(page.entryNumbers).toEqual([3, 2]);
});

test('an unconfirmed entry and its outcome refer to each other', async () => {
  await storeAuditEntries(database, [
    { at: 10, failureCode: 'not_confirmed' },
    { at: 20 },
    { at: 30, linkedEntryId: 'entry-1' },
  ]);

  expect((await readPage()).entries.map(entry => entry.counterpart)).toEqual([
    { entryNumber: 1, at: 10, result: 'fail' },
    null,
    { entryNumber: 3, at: 30, result: 'ok' },
  ]);
});
