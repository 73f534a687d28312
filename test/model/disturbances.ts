// What can go wrong during an operation, apart from the link's frame faults.
import { STRIKER_PSET } from '@dev/simulator/samplePsets';

import type { ObservedTool } from './ObservedTool';
import type { SystemUnderTest } from './SystemUnderTest';

interface Target {
  system: SystemUnderTest;
  tool: ObservedTool;
  slot: number;
}

/** Each is armed before the operation starts. */
export const TOOL_FAULTS = {
  trigger_held: (tool: ObservedTool) => tool.setTriggerHeld(true),
  restart_before_reply: (tool: ObservedTool) => tool.faults.restartBeforeReply(),
  corrupt_image: (tool: ObservedTool) => tool.faults.corruptStoredByte(100),
  wrong_value(tool: ObservedTool) {
    tool.faults.storeDifferentValue();
    tool.faults.revertFirmware();
  },
};

/** Each can follow any SQL statement or request of the operation, or precede it. */
export const INTERRUPTIONS = {
  unplug: ({ system, tool }: Target) => system.phone.usb.detachTool(tool),
  replug: ({ system, tool }: Target) => system.connectTool(tool),
  swap_tool: ({ system, tool }: Target) => system.connectTool(system.getOtherTool(tool)),
  restart_app: ({ system }: Target) => system.restartApp(),
  fill_disk: ({ system }: Target) => (system.phone.database.faults.isDiskFull = true),
  run_rundown: ({ tool }: Target) => tool.runRundown(),
  calibrate_elsewhere: ({ tool }: Target) => tool.calibrateElsewhere(1.01),

  /** A name is not part of a Pset's revision. */
  rename_elsewhere({ tool }: Target) {
    const psets = tool
      .getConfiguration()
      .psets.map(({ slot, pset }) => ({ slot, pset: { ...pset, name: 'Renamed' } }));
    tool.configureElsewhere({ psets });
  },

  restore_elsewhere({ tool, slot: activeSlot }: Target) {
    const psets = [1, 2, 3, 32].map(slot => ({ slot, pset: STRIKER_PSET }));
    const setup = { ...tool.getConfiguration().setup, toolName: 'Elsewhere' };
    tool.configureElsewhere({ psets, setup, activeSlot });
  },
};
