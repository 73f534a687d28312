import type { SqlExecutor } from '@/database/Database';
import { AUDIT_DETAILS, type EntryOptions, storeAuditEntries } from '@test/fixtures/audit';

import type { PreviewApp } from '../support/PreviewApp';
import { captureQueryStates, captureScreen, captureState } from '../support/screenshots';

const { upgrade, restore, write_wifi, write_setup, calibrate } = AUDIT_DETAILS;

function subtractMinutes(minuteCount: number) {
  return Date.now() - minuteCount * 60_000;
}

const ENTRIES: EntryOptions[] = [
  { at: subtractMinutes(1560), detail: calibrate, technicianName: 'M. Keller' },
  { at: subtractMinutes(1471), detail: write_wifi },
  { at: subtractMinutes(1462), detail: restore },
  {
    at: subtractMinutes(142),
    detail: { ...upgrade, sentPercent: 62 },
    failureCode: 'upgrade_interrupted',
  },
  { at: subtractMinutes(140), detail: upgrade },
  { at: subtractMinutes(4), technicianName: 'M. Keller' },
];

async function openAuditLog(app: PreviewApp, entries = ENTRIES) {
  await app.openConnectedApp();
  const previewDatabase: SqlExecutor = {
    execute: (...statement) =>
      app.page.evaluate(values => preview.platform.database.execute(...values), statement),
  };
  await storeAuditEntries(previewDatabase, entries);
  await app.pressButton('Audit');
  await app.waitForText(/^\d+ entr(y|ies)$/);
}

captureScreen('audit-log', openAuditLog);

captureState('audit-log-restore', app => openAuditLog(app, [{ detail: restore }]));

captureScreen('audit-log-failures', app =>
  openAuditLog(app, [
    { at: subtractMinutes(95), detail: { ...upgrade, changedSlots: [3] } },
    { at: subtractMinutes(60), detail: write_wifi, failureCode: 'read_back_mismatch' },
    { at: subtractMinutes(31), id: 'attempt', failureCode: 'not_confirmed' },
    { at: subtractMinutes(29), linkedEntryId: 'attempt' },
    { at: subtractMinutes(2), detail: write_setup, failureCode: 'not_confirmed' },
  ]),
);

captureState('audit-log-empty', app => openAuditLog(app, []));

captureState('audit-log-action-filter', async app => {
  await openAuditLog(app);
  await app.pressButton('All actions');
});

captureState('audit-log-date-range', async app => {
  await openAuditLog(app);
  await app.pressButton('All dates');
  await app.selectRadio('Choose a date range');
  await app.waitForText('First day');
});

captureState('audit-log-no-matches', async app => {
  await openAuditLog(app);
  await app.pressButton('All dates');
  await app.selectRadio('Choose a day');
  await app.fillField('Day', '2025-03-14');
  await app.pressButton('OK');
  await app.waitForText('No matching entries');
});

captureQueryStates('audit-log', /counterpart/, async (app, injectFault) => {
  await app.openConnectedApp();
  await injectFault();
  await app.pressButton('Audit');
});
