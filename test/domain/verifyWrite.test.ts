import type { AuditDetail } from '@/domain/audit';
import { FACTORY_CONFIGURATION, type ToolConfiguration } from '@/domain/configuration';
import { verifyWrite } from '@/domain/verifyWrite';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { ToolMemory } from '@dev/simulator/tool/toolMemory';
import { AUDIT_DETAILS, TWO_PSET_CONFIGURATION } from '@test/fixtures/audit';
import { getToolState, startConnectedServices } from '@test/support/services';

const { write_pset, write_setup, write_wifi, record_service, restore, calibrate, upgrade } =
  AUDIT_DETAILS;

/** Without `memory`, the tool holds none of `AUDIT_DETAILS`. */
async function readTool(memory: Partial<ToolMemory> = {}) {
  const tool = new SimulatedTool({ configuration: TWO_PSET_CONFIGURATION });
  Object.assign(tool.memory, { isLocked: true, clockOffsetMs: -2001 }, memory);
  return getToolState((await startConnectedServices(tool)).services);
}

function changeConfiguration(changes: Partial<ToolConfiguration>) {
  return { configuration: { ...TWO_PSET_CONFIGURATION, ...changes } };
}

const MEMORY_AFTER_WRITE: Record<AuditDetail['kind'], Partial<ToolMemory>> = {
  write_pset: changeConfiguration({ psets: [{ slot: 3, pset: write_pset.next }] }),
  clear_slot: changeConfiguration({ psets: [] }),
  set_active_slot: changeConfiguration({ activeSlot: 3 }),
  write_setup: changeConfiguration({ setup: write_setup.next }),
  set_clock: { clockOffsetMs: -2000 },
  unlock: { isLocked: false },
  record_service: { lastService: { at: record_service.servicedAt, cycleCount: 0 } },
  write_wifi: { ...changeConfiguration({ wifi: write_wifi.next }), wifiRevision: 1 },
  restore: { configuration: restore.next, configurationRevision: 2 },
  reset: { configuration: FACTORY_CONFIGURATION },
  calibrate: {
    calibration: { calibrationFactor: 1.016, lastCalibratedAt: calibrate.calibratedAt },
  },
  upgrade: { firmwareVersion: '2.5' },
};

describe.each(Object.values(AUDIT_DETAILS))('$kind', detail => {
  test('is verified on a tool that holds it', async () => {
    expect(verifyWrite(detail, await readTool(MEMORY_AFTER_WRITE[detail.kind]))).toBe(true);
  });

  test('is not verified on an unchanged tool', async () => {
    expect(verifyWrite(detail, await readTool())).toBe(false);
  });
});

test('a Pset that differs by 0.01 N·m is not verified', async () => {
  const pset = { ...write_pset.next, torqueTarget: 13.51 };
  const tool = await readTool(changeConfiguration({ psets: [{ slot: 3, pset }] }));

  expect(verifyWrite(write_pset, tool)).toBe(false);
});

test('a new Wi-Fi password is not verified by equal settings alone', async () => {
  const tool = await readTool({ ...MEMORY_AFTER_WRITE.write_wifi, wifiRevision: 0 });

  expect(verifyWrite(write_wifi, tool)).toBe(false);
});

test('a restore that was never committed is not verified by an equal configuration', async () => {
  const tool = await readTool({ configuration: restore.next, configurationRevision: 1 });

  expect(verifyWrite(restore, tool)).toBe(false);
});

test('a calibration is not verified by an equal factor of another date', async () => {
  const tool = await readTool({ calibration: { calibrationFactor: 1.016, lastCalibratedAt: 1 } });

  expect(verifyWrite(calibrate, tool)).toBe(false);
});

test('a reinstall that was not sent in full is not verified by an equal version', async () => {
  const tool = await readTool({ firmwareVersion: '2.5.0' });

  expect(verifyWrite({ ...upgrade, sentPercent: 99 }, tool)).toBe(false);
});
