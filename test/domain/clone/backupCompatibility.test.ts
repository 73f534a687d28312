import {
  findBackupIncompatibility,
  findIncompatibilityReason,
} from '@/domain/clone/backupCompatibility';
import type { Pset } from '@/domain/pset';
import type { ToolRanges } from '@/domain/toolModel';
import { LATCH_PSET, SEAL_PLATE_PSET } from '@dev/simulator/samplePsets';
import { NIGHT_SHIFT_BACKUP } from '@test/fixtures/library';
import { CT_18P_RANGES } from '@test/fixtures/psets';

const SINGLE_STEP_PSET = { ...LATCH_PSET, torqueMax: 8.5, speedRpm: 600, finalSpeedRpm: 150 };

function createBackupWith(pset: Pset) {
  const payload = { ...NIGHT_SHIFT_BACKUP.payload, psets: [{ slot: 4, pset }] };
  return { ...NIGHT_SHIFT_BACKUP, payload };
}

function createToolWith(ranges: Partial<ToolRanges>) {
  return { family: 'CT', firmwareVersion: '2.4.1', ranges: { ...CT_18P_RANGES, ...ranges } };
}

describe.each<[string, Pset, Partial<ToolRanges>]>([
  ['a torque max above the range', SINGLE_STEP_PSET, { torqueMaxNm: 8.49 }],
  ['a free speed above the range', SINGLE_STEP_PSET, { speedMaxRpm: 599 }],
  ['a final speed below the range', SINGLE_STEP_PSET, { speedMinRpm: 151 }],
  ['an angle step whose torque max is above the range', SEAL_PLATE_PSET, { torqueMaxNm: 13.99 }],
  ['a step speed below the range', SEAL_PLATE_PSET, { speedMinRpm: 121 }],
])('a backup with %s', (_description, pset, ranges) => {
  const backup = createBackupWith(pset);
  const tool = createToolWith(ranges);

  test('is listed as incompatible', () => {
    expect(findIncompatibilityReason(backup, tool)).toBe('ranges');
  });

  test('is refused with its slot', () => {
    expect(findBackupIncompatibility(backup, tool)?.failingSlots).toMatchObject([{ slot: 4 }]);
  });
});

test('a backup exactly at the limits of the ranges is listed as compatible', () => {
  const tool = createToolWith({ torqueMaxNm: 8.5, speedMinRpm: 150, speedMaxRpm: 600 });

  expect(findIncompatibilityReason(createBackupWith(SINGLE_STEP_PSET), tool)).toBeNull();
});

test('a Pset whose min is above its target is refused although it is within the ranges', () => {
  const backup = createBackupWith({ ...LATCH_PSET, torqueMin: 8.2 });

  expect(findBackupIncompatibility(backup, createToolWith({}))?.failingSlots).toMatchObject([
    { slot: 4, issues: [{ code: 'min_above_target' }] },
  ]);
});
