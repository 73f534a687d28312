// Each operation that writes to a tool, and what it should do. Nothing here uses `verifyWrite`.
import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';

import { AppError } from '@/domain/appError';
import { createBackup, getBackupContent } from '@/domain/backup';
import { createCalibrationDraft } from '@/domain/calibrationDraft';
import { createRestorePlan } from '@/domain/clone/restorePlan';
import { FACTORY_CONFIGURATION } from '@/domain/configuration';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { ToolState } from '@/domain/tool';
import type { Services } from '@/services/createServices';
import { buildPackage } from '@dev/firmware/buildPackage';
import { VALID_PSETS } from '@test/fixtures/psets';

import { findPset, type ObservedTool, type ToolValues } from './ObservedTool';

/** Four blocks each, the last one short. */
const PACKAGES = ['2.5.0', '2.6.0'].map(version => buildPackage({ version, imageLength: 200 }));
/** The last is out of range. */
const CALIBRATION_FACTORS = [0.95, 0.98, 1.02, 1.05, 1.2];
const DHCP_SETTINGS = { ipMode: 'dhcp', ipAddress: null, subnetMask: null, gateway: null } as const;

interface OperationInput {
  services: Services;
  tool: ObservedTool;
  reading: ToolState;
  slot: number;
  /** From 0 to 4. Selects the value to write. */
  valueIndex: number;
}

export interface Write {
  /** Resolves only if the app tells the user that the write succeeded. */
  runWrite(): Promise<void>;
  isHeldBy(values: ToolValues): boolean;
  /** The part of the audit detail that is checked if the write replaces `previous`. */
  getExpectedDetail(previous: ToolValues): object;
}

/** An operation returns null if the user could not choose it. */
type WriteOperation = (input: OperationInput) => Write | Promise<Write> | null;

export const WRITE_OPERATIONS: Record<string, WriteOperation> = {
  write_pset({ services, reading, slot, valueIndex }) {
    const next = VALID_PSETS[valueIndex]!;
    return {
      runWrite: () => services.psetService.writePset(reading, slot, next),
      isHeldBy: values => isEqual(findPset(values, slot), next),
      getExpectedDetail: previous => ({ slot, previous: findPset(previous, slot), next }),
    };
  },

  clear_slot({ services, reading }) {
    const slot = findInactiveSlot(reading);
    return slot === undefined
      ? null
      : {
          runWrite: () => services.psetService.clearSlot(reading, slot),
          isHeldBy: values => findPset(values, slot) === null,
          getExpectedDetail: previous => ({ slot, previous: findPset(previous, slot) }),
        };
  },

  set_active_slot({ services, reading }) {
    const slot = findInactiveSlot(reading);
    return slot === undefined
      ? null
      : {
          runWrite: () => services.psetService.setActiveSlot(reading, slot),
          isHeldBy: values => values.configuration.activeSlot === slot,
          getExpectedDetail: previous => ({
            slot,
            previousSlot: previous.configuration.activeSlot,
            psetName: findPset(previous, slot)?.name,
          }),
        };
  },

  write_setup({ services, reading, valueIndex }) {
    const next = { ...reading.setup, toolName: `Station ${valueIndex}` };
    return {
      runWrite: () => services.setupService.writeSetup(reading, next),
      isHeldBy: values => isEqual(values.configuration.setup, next),
      getExpectedDetail: previous => ({ previous: previous.configuration.setup, next }),
    };
  },

  write_wifi({ services, reading, valueIndex }) {
    // Only the password varies, which the app cannot read back.
    const next = { wifiSsid: 'Plant', wifiSecurity: 'wpa2', ...DHCP_SETTINGS } as const;
    const password = `password-${valueIndex}`;
    return {
      runWrite: () => services.setupService.writeWifi(reading, next, password),
      isHeldBy: values =>
        isEqual(values.configuration.wifi, next) && values.wifiPassword === password,
      getExpectedDetail: previous => ({ previous: previous.configuration.wifi, next }),
    };
  },

  set_clock({ services, tool, reading }) {
    tool.setClockOffsetMs(90_000);
    return {
      runWrite: () => services.setupService.syncClock(reading),
      isHeldBy: values => Math.abs(values.clockOffsetMs) <= 2000,
      getExpectedDetail: () => ({ kind: 'set_clock' }),
    };
  },

  restore({ services, reading, slot, valueIndex }) {
    const payload = {
      setup: { ...reading.setup, toolName: `Restored ${valueIndex}` },
      wifi: null,
      activeSlot: slot,
      psets: [slot, 4].map(usedSlot => ({ slot: usedSlot, pset: VALID_PSETS[valueIndex]! })),
    };
    const content = { ...getBackupContent(reading, Date.now()), payload };
    const options = { isReplacement: false, isWifiIncluded: false };
    const plan = createRestorePlan(createBackup('backup', 'Backup', content), reading, options);
    return {
      runWrite: () => services.restoreService.runRestore(plan, ''),
      isHeldBy: values => isEqual({ ...values.configuration, wifi: null }, payload),
      getExpectedDetail: ({ configuration }) => ({
        previous: configuration,
        next: { ...payload, wifi: configuration.wifi },
      }),
    };
  },

  reset({ services, reading, valueIndex }) {
    const backupName = valueIndex === 0 ? 'Before reset' : null;
    return {
      runWrite: () => services.factoryResetService.resetTool(reading, backupName),
      isHeldBy: values => isEqual(values.configuration, FACTORY_CONFIGURATION),
      getExpectedDetail: previous => ({ previous: previous.configuration }),
    };
  },

  calibrate({ services, reading, valueIndex }) {
    const newFactor = CALIBRATION_FACTORS[valueIndex]!;
    const toolNm = 10 * reading.calibration.calibrationFactor;
    const rows = [1, 2, 3].map(cycleNumber => ({
      cycleNumber,
      toolNm,
      referenceText: (10 * newFactor).toFixed(3),
      capturedAt: Date.now(),
      toolCalibration: reading.calibration,
    }));
    const draft = { ...createCalibrationDraft(reading.info, null, DEFAULT_SETTINGS), rows };
    return {
      runWrite: () => services.calibrationService.submitRun(createUuid(), reading, draft),
      isHeldBy: values => values.calibration.calibrationFactor === newFactor,
      getExpectedDetail: previous => ({
        previousFactor: previous.calibration.calibrationFactor,
        newFactor,
      }),
    };
  },

  async upgrade({ services, reading, valueIndex }) {
    const { firmwareFileService, upgradeService, platform } = services;
    const { bytes, manifest } = PACKAGES[valueIndex % PACKAGES.length]!;
    await platform.fileStore.writeFile('/cache/package', bytes);
    const file = await firmwareFileService.importPackage('/cache/package', 'file');
    return {
      async runWrite() {
        await upgradeService.startUpgrade(reading.info, file);
        const { phase } = upgradeService.store.getState();
        if (phase !== 'succeeded') {
          throw new AppError('upgrade_interrupted', `The upgrade ended in phase ${phase}`);
        }
      },
      isHeldBy: values => values.installedImageSha256 === manifest.imageSha256,
      getExpectedDetail: previous => ({
        previousVersion: previous.firmwareVersion,
        version: manifest.version,
      }),
    };
  },
};

function findInactiveSlot({ psets, status }: ToolState) {
  return psets.find(({ slot }) => slot !== status.activeSlot)?.slot;
}
