import { STRIKER_PSET } from '@dev/simulator/samplePsets';
import { createProgrammedTool } from '@test/fixtures/psets';
import {
  createSpareTool,
  plugInAndConnect,
  prepareRestore,
  restoreBackup,
} from '@test/support/clone';
import { readAuditEntries } from '@test/support/services';

/** It follows `begin_restore` and five `stage_pset` requests. */
const COMMIT_REQUEST_NUMBER = 7;
const READ_BACK_REQUEST_COUNT = 11;

const UNPLUG_POINTS = Array.from(
  { length: COMMIT_REQUEST_NUMBER + READ_BACK_REQUEST_COUNT },
  (_, index) => [[index + 1, 'before'] as const, [index + 1, 'after'] as const],
).flat();
const FIRST_COMMITTED_INDEX = 2 * COMMIT_REQUEST_NUMBER - 1;

function createTarget() {
  const psets = [2, 30].map(slot => ({ slot, pset: STRIKER_PSET }));
  return createSpareTool({ configuration: { psets, activeSlot: 30 } });
}

async function interruptAndReconnect(requestNumber: number, timing: 'before' | 'after') {
  const target = createTarget();
  const { phone, services, backup } = await prepareRestore(createProgrammedTool(), target);
  await jest.advanceTimersByTimeAsync(0);
  phone.usb.faults.detachAtRequest(requestNumber, timing);
  const restore = restoreBackup(services, backup, { isReplacement: true });
  await expect(restore).rejects.toMatchObject({ code: 'not_confirmed' });

  await plugInAndConnect(phone, services, target);
  await jest.advanceTimersByTimeAsync(0);
  return {
    configuration: target.getConfiguration(),
    outcomes: (await readAuditEntries(phone)).map(entry => entry.failureCode ?? entry.result),
    externalChange: await services.snapshotService.findExternalChange('24F01911'),
  };
}

test.each(UNPLUG_POINTS.slice(0, FIRST_COMMITTED_INDEX))(
  'an unplug at request %i, %s it runs, leaves the tool entirely old and is audited so',
  async (requestNumber, timing) => {
    expect(await interruptAndReconnect(requestNumber, timing)).toEqual({
      configuration: createTarget().getConfiguration(),
      outcomes: ['not_confirmed', 'not_applied'],
      externalChange: null,
    });
  },
);

test.each(UNPLUG_POINTS.slice(FIRST_COMMITTED_INDEX))(
  'an unplug at request %i, %s it runs, leaves the tool entirely new and is audited so',
  async (requestNumber, timing) => {
    expect(await interruptAndReconnect(requestNumber, timing)).toEqual({
      configuration: createProgrammedTool().getConfiguration(),
      outcomes: ['not_confirmed', 'ok'],
      externalChange: null,
    });
  },
);
