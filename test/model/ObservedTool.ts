import isEqual from 'fast-deep-equal';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { ToolMemory } from '@dev/simulator/tool/toolMemory';
import { ANGLE_MONITOR_PSET, TORQUE_CONTROL_PSET } from '@test/fixtures/psets';

/** Everything in a tool's memory that a write is meant to change. */
export type ToolValues = ReturnType<typeof getToolValues>;

interface ToolVersion {
  values: ToolValues;
  isWrittenByApp: boolean;
}

/** A simulated tool that keeps every version of its values. The model trusts nothing else. */
export class ObservedTool extends SimulatedTool {
  /** Oldest first. */
  readonly versions: ToolVersion[] = [];

  constructor(serial: string) {
    const psets = [
      { slot: 1, pset: TORQUE_CONTROL_PSET },
      { slot: 2, pset: ANGLE_MONITOR_PSET },
    ];
    super({ serial, blockSize: 64, configuration: { psets } });
    this.recordVersion(false);
    // A write emits `request` before `change`, so only a change made elsewhere is new to `change`.
    this.events.on('request', () => this.recordVersion(true));
    this.events.on('change', () => this.recordVersion(false));
  }

  private recordVersion(isWrittenByApp: boolean) {
    const values = getToolValues(this.memory);
    if (!isEqual(values, this.versions.at(-1)?.values)) {
      this.versions.push({ values, isWrittenByApp });
    }
  }
}

export function findPset({ configuration }: ToolValues, slot: number) {
  return configuration.psets.find(entry => entry.slot === slot)?.pset ?? null;
}

/** The simulator replaces these objects and never mutates them, so they need no copy. */
function getToolValues(memory: ToolMemory) {
  return {
    configuration: memory.configuration,
    configurationRevision: memory.configurationRevision,
    wifiPassword: memory.wifiPassword,
    calibration: memory.calibration,
    clockOffsetMs: memory.clockOffsetMs,
    firmwareVersion: memory.firmwareVersion,
    installedImageSha256: memory.installedImageSha256,
  };
}
