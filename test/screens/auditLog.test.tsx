import { fireEvent, screen } from '@testing-library/react-native';

import type { AuditDetail } from '@/domain/audit';
import {
  AUDIT_DETAILS,
  type EntryOptions,
  PLANT_WIFI,
  storeAuditEntries,
} from '@test/fixtures/audit';
import {
  advanceTime,
  pressButton,
  renderConnectedApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';
import { openAuditLog } from '@test/support/auditScreens';

function createPsetWrite(slot: number, localTime: string): EntryOptions {
  return { detail: { ...AUDIT_DETAILS.write_pset, slot }, at: Date.parse(localTime) };
}

function getTexts(pattern: RegExp) {
  return screen.queryAllByText(pattern).map(text => text.props.children);
}

describe('entry text', () => {
  test.each<[AuditDetail['kind'], string, string]>([
    ['write_pset', 'Pset 3 written', 'Torque target: from 12.0 to 13.5 N·m'],
    ['clear_slot', 'Pset 3 cleared', 'Torque target: from 12.0 N·m to None'],
    ['set_active_slot', 'Pset 3 set active', 'Active Pset: from Pset 1 to Pset 3 · Hinge M8'],
    ['write_setup', 'General Setup written', 'Lock-out on NOK: from Off to On'],
    ['set_clock', 'Time synced', 'Tool clock: from 4 minutes ahead to In sync'],
    ['unlock', 'Unlocked after a NOK', 'Lock-out: from Locked to Unlocked'],
    ['record_service', 'Service recorded', 'Cycles since service: from 6,940 to 0'],
    ['write_wifi', 'Wi-Fi settings written', 'from Plant-Assembly to Plant-Trim'],
    ['restore', 'Backup restored', 'Pset 2 · Striker M8: 15.0 N·m'],
    ['reset', 'Factory reset done', 'Pset 3 · Hinge M8: from 12.0 N·m to Empty'],
    ['calibrate', 'Calibrated to 1.0160', 'Calibration factor: from 1.0000 to 1.0160'],
    ['upgrade', 'Firmware upgraded to 2.5.0', 'Firmware: from 2.4.1 to 2.5.0'],
  ])('a %s entry reads "%s", with old and new values', async (kind, title, change) => {
    await openAuditLog([{ detail: AUDIT_DETAILS[kind] }]);

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByLabelText(change, { exact: false })).toBeVisible();
  });

  test('no failed entry is worded as if it had happened', async () => {
    await openAuditLog(
      Object.values(AUDIT_DETAILS).map(detail => ({ detail, failureCode: 'tool_busy' })),
    );

    expect(getTexts(/^Failed$/)).toHaveLength(12);
    expect(
      getTexts(/(written|cleared|set active|synced|recorded|restored|done)$|ed (to|after) /),
    ).toEqual([]);
  });

  test('a failed entry gives its reason', async () => {
    await openAuditLog([{ failureCode: 'read_back_mismatch' }]);

    expect(screen.getByText('The tool stored different values')).toBeVisible();
  });

  test('a restore groups its changes by setup and by added, cleared and edited Psets', async () => {
    await openAuditLog([{ detail: AUDIT_DETAILS.restore }]);

    expect(
      getTexts(/^(General Setup|Buzzer|(\w+ )?Psets|Pset \d .*|Active Pset|Torque \w+)$/),
    ).toEqual([
      'General Setup',
      'Buzzer',
      'Psets',
      'Active Pset',
      'Pset 1 · Latch M6',
      'Pset 3 · Hinge M8',
      'Added Psets',
      'Pset 2 · Striker M8',
      'Cleared Psets',
      'Pset 1 · Latch M6',
      'Pset 3 · Hinge M8',
      'Torque target',
      'Torque max',
    ]);
  });

  test('a restore with unchanged Wi-Fi settings shows that the password was written', async () => {
    await openAuditLog([{ detail: { ...AUDIT_DETAILS.restore, restoredWifi: PLANT_WIFI } }]);

    expect(screen.getByText('Wi-Fi password')).toBeVisible();
  });

  test('a downgrade is not called an upgrade', async () => {
    await openAuditLog([{ detail: { ...AUDIT_DETAILS.upgrade, version: '2.3.0' } }]);

    expect(screen.getByText('Firmware 2.3.0 installed')).toBeVisible();
  });

  test('the collapsed row of an interrupted upgrade says how far it got', async () => {
    const detail = { ...AUDIT_DETAILS.upgrade, sentPercent: 62 };
    await openAuditLog([{ detail, failureCode: 'upgrade_interrupted' }, {}]);

    expect(screen.getByText('14:32 · unplugged at 62%')).toBeVisible();
  });

  test('an upgrade that changed Psets says so', async () => {
    await openAuditLog([{ detail: { ...AUDIT_DETAILS.upgrade, changedSlots: [1, 3] } }]);

    expect(screen.getByText('The new firmware also changed the tool’s settings.')).toBeVisible();
  });

  test('an entry shows its time, tool and technician', async () => {
    await openAuditLog([{ technicianName: 'Maria Keller' }]);

    expect(screen.getByText('14:32 · 24F01873 · Maria Keller')).toBeVisible();
  });

  test('an unresolved entry says how to resolve it', async () => {
    await openAuditLog([{ failureCode: 'not_confirmed' }]);

    expect(screen.getByText(/Connect this tool again/)).toBeVisible();
  });

  test('an unconfirmed entry and its outcome refer to each other', async () => {
    await openAuditLog([
      { failureCode: 'not_confirmed', at: Date.parse('2027-01-08T16:40') },
      { failureCode: 'not_applied', linkedEntryId: 'entry-1' },
    ]);

    expect(getTexts(/^(Outcome of|Checked on)/)).toEqual([
      'Outcome of the unconfirmed attempt on 8 Jan 2027, 16:40.',
      'Checked on 9 Jan 2027, 14:32: the tool didn’t hold this change.',
    ]);
  });
});

describe('list', () => {
  const ENTRIES = [
    createPsetWrite(1, '2026-12-20T10:00'),
    createPsetWrite(2, '2027-01-05T10:00'),
    createPsetWrite(3, '2027-01-08T23:59'),
    createPsetWrite(4, '2027-01-09T00:01'),
  ];

  test('groups the entries by local day', async () => {
    await openAuditLog([...ENTRIES.slice(2), createPsetWrite(5, '2027-01-09T08:00')]);

    expect(getTexts(/written$|^Today$|^Yesterday$/)).toEqual([
      'Today',
      'Pset 5 written',
      'Pset 4 written',
      'Yesterday',
      'Pset 3 written',
    ]);
  });

  test('opens with nothing plugged in', async () => {
    const { phone, tool } = await renderConnectedApp();
    await storeAuditEntries(phone.database, [{}]);
    await runExternalEvent(() => phone.usb.detachTool(tool));

    await pressButton(/Door line 3/);
    await pressButton(/Audit Log/);

    expect(screen.getByText('Pset 3 written')).toBeVisible();
  });

  test('a tap expands an older entry', async () => {
    await openAuditLog([{ detail: AUDIT_DETAILS.write_setup }, {}]);

    await pressButton(/General Setup written/);

    expect(screen.getByLabelText('Units: from N·m to ft·lb')).toBeVisible();
  });

  test('loads the next page at the end of the list', async () => {
    await openAuditLog(Array.from({ length: 60 }, () => ({})));

    await runExternalEvent(() => fireEvent(screen.getByLabelText('Loading'), 'endReached'));

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('counts the entries beyond the first page', async () => {
    await openAuditLog(Array.from({ length: 60 }, () => ({})));

    await advanceTime(50);

    expect(screen.getByText('60 entries')).toBeVisible();
  });

  test('shows the first page without waiting for the count', async () => {
    await openAuditLog([{}], { stallingPattern: /count\(\*\) AS entryCount/ });

    expect(screen.getByText('Pset 3 written')).toBeVisible();
  });

  test('Retry loads the entries after a read error', async () => {
    const phone = await openAuditLog([{}], { failingPattern: /audit_entries/ });
    phone.database.faults.failingPattern = null;

    await pressButton('Retry');

    expect(screen.getByText('Pset 3 written')).toBeVisible();
  });

  test('filters by a preset period', async () => {
    await openAuditLog(ENTRIES);

    await pressButton('All dates');
    await selectRadio('Today');

    expect(getTexts(/written$/)).toEqual(['Pset 4 written']);
  });

  test('filters by a chosen day', async () => {
    const phone = await openAuditLog(ENTRIES);
    phone.pickedDay = Date.parse('2026-12-20T14:32');

    await pressButton('All dates');
    await selectRadio('Choose a day');

    expect(getTexts(/written$/)).toEqual(['Pset 1 written']);
  });

  test('filters by a chosen range, including both of its ends', async () => {
    const phone = await openAuditLog(ENTRIES);
    await pressButton('All dates');
    await selectRadio('Choose a date range');

    phone.pickedDay = Date.parse('2027-01-05T14:32');
    await pressButton(/First day/);
    phone.pickedDay = Date.parse('2027-01-08T14:32');
    await pressButton(/Last day/);
    await pressButton('Show entries');

    expect(getTexts(/written$/)).toEqual(['Pset 3 written', 'Pset 2 written']);
  });

  test('lists another tool’s entries only under All tools', async () => {
    await openAuditLog([{ toolSerial: '24F01911' }]);
    expect(screen.getByText('No entries yet')).toBeVisible();

    await pressButton('24F01873');
    await selectRadio('All tools');

    expect(screen.getByText('14:32 · 24F01911')).toBeVisible();
  });

  test('filters by action', async () => {
    await openAuditLog([{}, { detail: AUDIT_DETAILS.write_wifi }]);

    await pressButton('All actions');
    await selectRadio('Wi-Fi');

    expect(getTexts(/written$/)).toEqual(['Wi-Fi settings written']);
  });
});
