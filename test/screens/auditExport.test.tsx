import { createI18n } from '@/i18n/createI18n';
import type { FakePhone } from '@test/fakes/FakePhone';
import { AUDIT_DETAILS } from '@test/fixtures/audit';
import { pressButton, restartApp, selectRadio } from '@test/support/app';
import { openAuditLog } from '@test/support/auditScreens';

async function exportLines(phone: FakePhone) {
  await pressButton('Export to CSV');
  return phone.sharedFiles[0]!.text.trim().split('\r\n');
}

test('has one row for each changed field of the filtered entries', async () => {
  const phone = await openAuditLog([{ detail: AUDIT_DETAILS.reset }, { technicianName: 'Ana' }]);
  await pressButton('All actions');
  await selectRadio('Psets');

  expect(await exportLines(phone)).toEqual([
    'Entry,Time,Serial number,Action,Description,Result,Reason,Linked entry,Technician,Section,Field,Old value,New or attempted value,Unit',
    '2,2027-01-09T14:32:00+01:00,24F01873,Psets,Pset 3 written,OK,,,Ana,,Torque target,12.0,13.5,N·m',
    '2,2027-01-09T14:32:00+01:00,24F01873,Psets,Pset 3 written,OK,,,Ana,,Torque max,13.0,15.0,N·m',
  ]);
});

test('holds the limits of a Pset that a restore added', async () => {
  const phone = await openAuditLog([{ detail: AUDIT_DETAILS.restore }]);

  expect(await exportLines(phone)).toContain(
    '1,2027-01-09T14:32:00+01:00,24F01873,Restore,Backup restored,OK,,,,Pset 2 · Striker M8,Torque max,,16.0,N·m',
  );
});

test('has one row for an entry that changed nothing', async () => {
  const detail = { ...AUDIT_DETAILS.write_pset, previous: AUDIT_DETAILS.write_pset.next };
  const [, ...lines] = await exportLines(await openAuditLog([{ detail }]));

  expect(lines).toEqual(['1,2027-01-09T14:32:00+01:00,24F01873,Psets,Pset 3 written,OK,,,,,,,,']);
});

test('holds each entry once, across several chunks', async () => {
  const entries = Array.from({ length: 450 }, () => ({ detail: AUDIT_DETAILS.unlock }));
  const [, ...lines] = await exportLines(await openAuditLog(entries));

  expect(lines.map(line => parseInt(line))).toEqual(entries.map((_, index) => 450 - index));
});

test('has semicolons and decimal commas in German', async () => {
  const phone = await openAuditLog([{}]);
  const { t } = createI18n({ language: 'de', languageTag: 'de-DE' });
  phone.languageTags = ['de-DE'];
  await restartApp(phone);
  await pressButton(t('connect:connect'));
  await pressButton(t('home:tiles.audit'));

  await pressButton(t('exportCsv'));

  expect(phone.sharedFiles[0]?.text).toContain(';12,0;13,5;N·m');
});

test('escapes a technician name that is a formula', async () => {
  const phone = await openAuditLog([{ technicianName: '=1+1' }]);

  expect((await exportLines(phone))[1]).toContain(`,"'=1+1",`);
});
