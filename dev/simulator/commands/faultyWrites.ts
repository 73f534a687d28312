import type { GeneralSetup } from '@/domain/configuration';
import { roundDecimal } from '@/domain/decimal';
import type { Pset } from '@/domain/pset';
import type { Command } from '@/protocol/messages';

import type { CommandHandlers } from './commandContext';
import { checkExpectedValue, WRITE_HANDLERS } from './writeCommands';

const TIME_ERROR_MS = 60_000;

/** The handlers under `storeDifferentValue`. A write that carries no value stores nothing. */
export const FAULTY_WRITE_HANDLERS: Partial<CommandHandlers<Command>> = {
  write_pset: (context, request) =>
    WRITE_HANDLERS.write_pset(context, { ...request, pset: alterPset(request.pset) }),
  write_setup: (context, { setup }) =>
    WRITE_HANDLERS.write_setup(context, { setup: alterSetup(setup) }),
  write_wifi: (context, { settings, password }) =>
    WRITE_HANDLERS.write_wifi(context, {
      settings: { ...settings, wifiSsid: settings.wifiSsid.slice(0, -1) },
      password,
    }),
  set_clock: (context, { time }) =>
    WRITE_HANDLERS.set_clock(context, { time: time + TIME_ERROR_MS }),
  record_service: (context, { at }) =>
    WRITE_HANDLERS.record_service(context, { at: at + TIME_ERROR_MS }),
  write_calibration({ storage, memory }, { expectedFactor, calibrationFactor, calibratedAt }) {
    checkExpectedValue('expectedFactor', expectedFactor, memory.calibration.calibrationFactor);
    storage.writeCalibration(roundDecimal(calibrationFactor + 0.01, 4), calibratedAt);
  },
  commit_restore: (context, request) =>
    WRITE_HANDLERS.commit_restore(context, { ...request, setup: alterSetup(request.setup) }),
  clear_slot: () => ({}),
  set_active_slot: () => ({}),
  unlock: () => ({}),
  factory_reset: () => ({}),
};

/** Returns a valid Pset with another revision. */
export function alterPset(pset: Pset): Pset {
  return { ...pset, reverseAllowed: !pset.reverseAllowed };
}

function alterSetup(setup: GeneralSetup): GeneralSetup {
  return { ...setup, buzzer: !setup.buzzer };
}
