import type { ToolConfiguration, WifiSettings } from '@/domain/configuration';
import type { Pset } from '@/domain/pset';

import { appendBounded, type ToolMemory } from './toolMemory';

const LOG_CAPACITY = 2000;

/** Changes a tool's memory, and keeps its revisions, batch and logs consistent. */
export class ToolStorage {
  constructor(
    readonly memory: ToolMemory,
    private readonly getHostTime: () => number,
  ) {}

  readClock(): number {
    return this.getHostTime() + this.memory.clockOffsetMs;
  }

  setClock(time: number): void {
    this.memory.clockOffsetMs = time - this.getHostTime();
    this.logEvent('clock_set');
  }

  findPset(slot: number | null): Pset | null {
    return this.memory.configuration.psets.find(entry => entry.slot === slot)?.pset ?? null;
  }

  updateConfiguration(changes: Partial<ToolConfiguration>): void {
    const { memory } = this;
    const previousActivePset = this.findPset(memory.configuration.activeSlot);
    memory.configuration = { ...memory.configuration, ...changes };
    memory.configurationRevision++;
    const activePset = this.findPset(memory.configuration.activeSlot);
    if ('activeSlot' in changes || activePset !== previousActivePset) {
      memory.batchPosition = 0;
    }
    if ('wifi' in changes) {
      memory.wifiRevision++;
    }
  }

  /** A `pset` of null clears the slot. */
  writeSlot(slot: number, pset: Pset | null): void {
    const otherPsets = this.memory.configuration.psets.filter(entry => entry.slot !== slot);
    const psets = pset ? [...otherPsets, { slot, pset }] : otherPsets;
    this.updateConfiguration({ psets: psets.sort((left, right) => left.slot - right.slot) });
    this.logEvent(pset ? 'pset_written' : 'slot_cleared', slot);
  }

  activateSlot(slot: number): void {
    this.updateConfiguration({ activeSlot: slot });
    this.logEvent('slot_activated', slot);
  }

  writeWifi(wifi: WifiSettings | null, password: string | null): void {
    this.updateConfiguration({ wifi });
    this.memory.wifiPassword = password;
  }

  writeCalibration(calibrationFactor: number, lastCalibratedAt: number): void {
    this.memory.calibration = { calibrationFactor, lastCalibratedAt };
    this.memory.configurationRevision++;
    this.logEvent('calibrated', calibrationFactor);
  }

  logEvent(event: string, value: string | number | null = null): void {
    appendBounded(this.memory.eventLog, { at: this.readClock(), event, value }, LOG_CAPACITY);
  }

  logError(errorCode: string, cycleNumber: number | null = null): void {
    const entry = { at: this.readClock(), errorCode, cycleNumber };
    appendBounded(this.memory.errorLog, entry, LOG_CAPACITY);
  }
}
