import type { Services } from '@/services/createServices';
import type { UpdateDetail } from '@/services/ToolWriteService';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { FakePhone } from '@test/fakes/FakePhone';
import { AUDIT_DETAILS, DOOR_LINE_SETUP } from '@test/fixtures/audit';
import {
  connectAttachedTool,
  readAuditEntries,
  startConnectedServices,
  startServices,
} from '@test/support/services';

let phone: FakePhone;
let services: Services;
let tool: SimulatedTool;

beforeEach(async () => {
  ({ phone, services, tool } = await startConnectedServices());
});

/** Resolves to the error, or to undefined if the write succeeded. */
function renameTool(toolName = 'Renamed') {
  const setup = { ...DOOR_LINE_SETUP, toolName };
  return services.toolWriteService
    .runAuditedWrite({
      toolSerial: '24F01873',
      detail: { kind: 'write_setup', previous: DOOR_LINE_SETUP, next: setup },
      send: client => client.sendWrite('write_setup', { setup }),
    })
    .catch(error => error);
}

/** Resolves while the upgrade is still running. */
async function startUpgrade() {
  let upgrade!: { updateDetail: UpdateDetail; failUpgrade(error: Error): void };
  services.toolWriteService
    .runAuditedWrite({
      toolSerial: '24F01873',
      detail: { ...AUDIT_DETAILS.upgrade, sentPercent: 0 },
      send: (_client, updateDetail) =>
        new Promise((_resolve, failUpgrade) => (upgrade = { updateDetail, failUpgrade })),
    })
    .catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
  return upgrade;
}

async function connectTool(nextTool = tool) {
  phone.usb.attachTool(nextTool);
  await connectAttachedTool(phone, services);
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp() {
  services = await startServices(phone);
  await jest.advanceTimersByTimeAsync(0);
}

async function readOutcomes() {
  return (await readAuditEntries(phone)).map(entry => entry.failureCode ?? entry.result);
}

describe('a write with a known outcome', () => {
  test('is audited with its tool, values, technician and time', async () => {
    await services.settingsService.updateSettings({ technicianName: 'Maria Keller' });

    await renameTool();

    expect(await readAuditEntries(phone)).toMatchObject([
      {
        toolSerial: '24F01873',
        action: 'write_setup',
        result: 'ok',
        technicianName: 'Maria Keller',
        at: Date.UTC(2027, 0, 9, 13, 32),
        detail: { previous: { toolName: 'Door line 3' }, next: { toolName: 'Renamed' } },
      },
    ]);
  });

  test('fails if the tool acknowledges it but stores another value', async () => {
    tool.faults.storeDifferentValue();

    expect(await renameTool()).toMatchObject({ code: 'read_back_mismatch' });
    expect(await readAuditEntries(phone)).toMatchObject([
      { result: 'fail', failureCode: 'read_back_mismatch' },
    ]);
  });

  test('fails with the reason for which the tool rejected it', async () => {
    tool.setTriggerHeld(true);

    await renameTool();

    expect(await readOutcomes()).toEqual(['tool_busy']);
  });

  test('never reaches a tool with another serial', async () => {
    const otherTool = new SimulatedTool({ serial: '24F01911' });
    phone.usb.detachTool(tool);
    await connectTool(otherTool);

    await renameTool();

    expect(otherTool.receivedWrites).toEqual([]);
    expect(await readOutcomes()).toEqual(['serial_mismatch']);
  });

  test('is read back before a concurrent write is sent', async () => {
    await Promise.all([renameTool('First'), renameTool('Second')]);

    expect(await readOutcomes()).toEqual(['ok', 'ok']);
  });
});

describe('an interrupted write', () => {
  test('is not confirmed after a timeout', async () => {
    phone.usb.faults.suppressReplies();

    void renameTool();
    await jest.advanceTimersByTimeAsync(9000);

    expect(await readOutcomes()).toEqual(['not_confirmed']);
  });

  test('is not confirmed if the tool is unplugged during the read-back', async () => {
    phone.usb.faults.detachBeforeReply('read_setup');

    await renameTool();

    expect(await readOutcomes()).toEqual(['not_confirmed']);
  });

  test.each([
    ['after', null],
    ['before', 'not_applied'],
  ] as const)('gets a linked outcome if unplugged %s it ran', async (timing, failureCode) => {
    phone.usb.faults.detachAtRequest(1, timing, 'write_setup');
    await renameTool();

    await connectTool();

    const [attempt, ...outcomes] = await readAuditEntries(phone);
    expect(outcomes).toMatchObject([{ failureCode, linkedEntryId: attempt!.id }]);
  });

  test('is resolved once', async () => {
    phone.usb.faults.detachBeforeReply();
    await renameTool();

    await connectTool();
    await connectTool();

    expect(await readOutcomes()).toEqual(['not_confirmed', 'ok']);
  });
});

describe('a write that was pending when the app ended', () => {
  beforeEach(async () => {
    phone.usb.faults.suppressReplies();
    void renameTool();
    await jest.advanceTimersByTimeAsync(0);
    await restartApp();
    phone.usb.faults.clear();
  });

  test('becomes "not confirmed" at start-up', async () => {
    expect(await readOutcomes()).toEqual(['not_confirmed']);
  });

  test('is resolved on the next connection of its tool', async () => {
    await connectTool();

    expect(await readOutcomes()).toEqual(['not_confirmed', 'ok']);
  });

  test('is not resolved by another tool that holds the same values', async () => {
    await connectTool(new SimulatedTool({ memory: { ...tool.memory, serial: '24F01911' } }));

    expect(await readOutcomes()).toEqual(['not_confirmed']);
  });

  test('is not resolved while its tool is in the bootloader', async () => {
    await connectTool(new SimulatedTool({ memory: { ...tool.memory, mode: 'bootloader' } }));

    expect(await readOutcomes()).toEqual(['not_confirmed']);
  });
});

describe('when storage fails', () => {
  test('nothing is sent if the audit row cannot be stored', async () => {
    phone.database.faults.isDiskFull = true;

    expect(await renameTool()).toEqual(new Error('database or disk is full'));
    expect(tool.receivedWrites).toEqual([]);
  });

  test('a write whose entry cannot be stored is not reported as done', async () => {
    phone.database.faults.failingPattern = /INSERT INTO audit_entries/;

    expect(await renameTool()).toMatchObject({ code: 'not_confirmed' });
  });

  test('a write whose entry was not stored is resolved before the next write', async () => {
    phone.database.faults.failingPattern = /INSERT INTO audit_entries/;
    await renameTool('First');
    phone.database.faults.failingPattern = null;

    await renameTool('Second');

    expect(await readOutcomes()).toEqual(['not_confirmed', 'ok', 'ok']);
  });

  test('an entry is rolled back if its handler fails', async () => {
    services.toolWriteService.addEntryHandler(() => Promise.reject(new Error('disk I/O error')));

    await renameTool();

    expect(await readOutcomes()).toEqual([]);
  });
});

describe('an upgrade', () => {
  test('refuses and audits other writes while it runs', async () => {
    await startUpgrade();

    await renameTool();

    expect(await readOutcomes()).toEqual(['upgrade_in_progress']);
  });

  test('keeps its latest progress across an app restart', async () => {
    const { updateDetail } = await startUpgrade();
    await updateDetail({ ...AUDIT_DETAILS.upgrade, sentPercent: 62 });

    await restartApp();

    expect(await readAuditEntries(phone)).toMatchObject([{ detail: { sentPercent: 62 } }]);
  });

  test('does not block later writes by reporting progress after it has ended', async () => {
    const { updateDetail, failUpgrade } = await startUpgrade();
    failUpgrade(new Error('The image file is missing'));
    await jest.advanceTimersByTimeAsync(0);

    await updateDetail({ ...AUDIT_DETAILS.upgrade, sentPercent: 63 });

    expect(await renameTool()).toBeUndefined();
  });
});
