import isEqual from 'fast-deep-equal';

import { FACTORY_CONFIGURATION } from '@/domain/configuration';
import { type Pset, SLOTS } from '@/domain/pset';
import { hasWifi, type ToolModel } from '@/domain/toolModel';
import type { CommandRequest, WriteCommand } from '@/protocol/messages';
import { getPsetRevision } from '@dev/simulator/tool/psetRevision';
import type { ToolStorage } from '@dev/simulator/tool/ToolStorage';

import { checkPset } from './checkPset';
import { type CommandHandlers, rejectUnless, type Session } from './commandContext';
import type { FirmwareCommand } from './firmwareCommands';

const MIN_CALIBRATION_FACTOR = 0.9;
const MAX_CALIBRATION_FACTOR = 1.1;

export const WRITE_HANDLERS: CommandHandlers<
  Exclude<WriteCommand, FirmwareCommand> | 'stage_pset'
> = {
  write_pset({ storage, toolModel }, { slot, pset, expectedRevision }) {
    checkSlotRevision(storage, slot, expectedRevision);
    checkPset(pset, toolModel.ranges);
    storage.writeSlot(slot, pset);
  },

  clear_slot({ storage, memory }, { slot, expectedRevision }) {
    checkSlotRevision(storage, slot, expectedRevision);
    const { activeSlot } = memory.configuration;
    rejectUnless(slot !== activeSlot, 'invalid_request', `slot ${slot} is active`);
    storage.writeSlot(slot, null);
  },

  set_active_slot({ storage }, { slot, expectedRevision }) {
    checkSlotRevision(storage, slot, expectedRevision);
    storage.activateSlot(slot);
  },

  write_setup({ storage }, { setup }) {
    storage.updateConfiguration({ setup });
    storage.logEvent('setup_written');
  },

  write_wifi({ storage, toolModel }, wifi) {
    checkWifi(wifi, toolModel);
    storage.writeWifi(wifi.settings, wifi.password);
    storage.logEvent('wifi_written');
  },

  set_clock({ storage }, { time }) {
    storage.setClock(time);
  },

  unlock({ storage, memory }) {
    memory.isLocked = false;
    storage.logEvent('unlocked');
  },

  record_service({ storage, memory }, { at }) {
    memory.lastService = { at, cycleCount: memory.cycleCount };
    storage.logEvent('service_recorded');
  },

  write_calibration({ storage, memory }, { expectedFactor, calibrationFactor, calibratedAt }) {
    checkExpectedValue('expectedFactor', expectedFactor, memory.calibration.calibrationFactor);
    rejectUnless(
      calibrationFactor >= MIN_CALIBRATION_FACTOR && calibrationFactor <= MAX_CALIBRATION_FACTOR,
      'invalid_request',
      `calibrationFactor ${calibrationFactor} is out of range`,
    );
    storage.writeCalibration(calibrationFactor, calibratedAt);
  },

  factory_reset({ storage, memory }) {
    storage.updateConfiguration(FACTORY_CONFIGURATION);
    memory.wifiPassword = null;
    memory.isLocked = false;
    storage.logEvent('factory_reset');
  },

  begin_restore({ session }, { restoreId }) {
    session.restore = { restoreId, psetsBySlot: new Map() };
  },

  stage_pset({ session, toolModel }, { restoreId, slot, pset }) {
    const psetsBySlot = getStagingArea(session, restoreId);
    checkPset(pset, toolModel.ranges);
    psetsBySlot.set(slot, pset);
  },

  commit_restore({ storage, session, toolModel }, request) {
    const { restoreId, stagedSlots, activeSlot, setup, wifi } = request;
    const psetsBySlot = getStagingArea(session, restoreId);
    checkStagedSlots(psetsBySlot, stagedSlots, activeSlot);
    if (wifi) {
      checkWifi(wifi, toolModel);
      storage.writeWifi(wifi.settings, wifi.password);
    }
    const psets = SLOTS.flatMap(slot => {
      const pset = psetsBySlot.get(slot);
      return pset ? [{ slot, pset }] : [];
    });
    storage.updateConfiguration({ psets, activeSlot, setup });
    storage.logEvent('restored');
    session.restore = null;
  },
};

export function checkExpectedValue<Value>(name: string, expected: Value, actual: Value): void {
  const message = `${name} is ${expected}, but the tool holds ${actual}`;
  rejectUnless(expected === actual, 'revision_mismatch', message);
}

function checkSlotRevision(storage: ToolStorage, slot: number, expected: string | null): void {
  const pset = storage.findPset(slot);
  checkExpectedValue('expectedRevision', expected, pset && getPsetRevision(pset));
}

function checkWifi({ settings, password }: CommandRequest<'write_wifi'>, model: ToolModel): void {
  rejectUnless(hasWifi(model), 'unsupported_command', `${model.model} has no radio`);
  rejectUnless(
    settings.wifiSecurity === 'open' || password !== null,
    'invalid_request',
    `password is null, but wifiSecurity is ${settings.wifiSecurity}`,
  );
}

function getStagingArea({ restore }: Session, restoreId: string): Map<number, Pset> {
  const message = `restoreId ${restoreId} was not begun in this session`;
  rejectUnless(restore?.restoreId === restoreId, 'invalid_request', message);
  return restore.psetsBySlot;
}

function checkStagedSlots(
  psetsBySlot: Map<number, Pset>,
  stagedSlots: number[],
  activeSlot: number | null,
): void {
  const actualSlots = [...psetsBySlot.keys()].sort();
  rejectUnless(
    isEqual([...stagedSlots].sort(), actualSlots),
    'invalid_request',
    `stagedSlots is [${stagedSlots}], but [${actualSlots}] are staged`,
  );
  rejectUnless(
    activeSlot === null || psetsBySlot.has(activeSlot),
    'invalid_request',
    `activeSlot ${activeSlot} is not staged`,
  );
}
