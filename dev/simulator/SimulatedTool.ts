import { createNanoEvents } from 'nanoevents';

import type { ToolConfiguration } from '@/domain/configuration';
import type { Pset } from '@/domain/pset';
import type { Result } from '@/domain/result';
import { findToolModel } from '@/domain/toolModel';
import type { Unsubscribe } from '@/platform/unsubscribe';
import type { Frame } from '@/protocol/frame';

import type { ToolEvents } from './commands/commandContext';
import {
  CommandProcessor,
  isWriteCommand,
  type Request,
  type RequestBody,
} from './commands/CommandProcessor';
import { TOOL_ERROR_CODES } from './errorCodes';
import type { JointFault } from './rundown/jointFaults';
import { runActivePset } from './tool/runActivePset';
import { ToolFaults } from './tool/ToolFaults';
import {
  appendBounded,
  copyToolMemory,
  createToolMemory,
  type ToolMemory,
  type ToolMemoryOptions,
} from './tool/toolMemory';
import { ToolStorage } from './tool/ToolStorage';

const REQUEST_HISTORY_CAPACITY = 5000;
const LOW_BATTERY_PERCENT = 15;

export interface SimulatedToolOptions extends ToolMemoryOptions {
  getTime?: () => number;
  /** A saved `memory`. It takes precedence over every option but `getTime`. */
  memory?: ToolMemory;
}

/** A cordless tool that implements docs/protocol.md. `SimulatedUsb` connects it to the app. */
export class SimulatedTool {
  readonly memory: ToolMemory;
  readonly faults = new ToolFaults();
  readonly events = createNanoEvents<ToolEvents>();
  /** The bodies of the latest requests, oldest first, including repeated and rejected ones. */
  readonly receivedRequests: RequestBody[] = [];
  /** Like `receivedRequests`, for write commands only. */
  readonly receivedWrites: RequestBody[] = [];
  private readonly storage: ToolStorage;
  private readonly processor: CommandProcessor;

  constructor({ getTime = () => Date.now(), ...options }: SimulatedToolOptions = {}) {
    // A copy, so that tools built from the same options share no state.
    this.memory = copyToolMemory(options.memory ?? createToolMemory(options));
    this.storage = new ToolStorage(this.memory, getTime);
    const { memory, storage, faults, events } = this;
    const toolModel = findToolModel(memory.model);
    if (!toolModel) {
      throw new RangeError(`model ${memory.model} is not in TOOL_MODELS`);
    }
    this.processor = new CommandProcessor({ toolModel, memory, storage, faults, events });
  }

  /** The reference transducer's reading of the last rundown; null before the first. */
  get referenceTorqueNm(): number | null {
    return this.memory.rundowns.at(-1)?.referenceTorqueNm ?? null;
  }

  get isTriggerHeld(): boolean {
    return this.processor.isBusy;
  }

  getConfiguration(): ToolConfiguration {
    return this.memory.configuration;
  }

  findPset(slot: number | null): Pset | null {
    return this.storage.findPset(slot);
  }

  /** Returns the results that the tool still holds, oldest first. */
  getResults(): Result[] {
    return this.memory.rundowns.map(({ result }) => result);
  }

  /** Tightens one fastener. Returns null if locked, in the bootloader or without an active Pset. */
  runRundown(jointFault?: JointFault): Result | null {
    if (this.memory.mode === 'bootloader') {
      return null;
    }
    const result = runActivePset(this.storage, jointFault);
    if (result && this.processor.hasSession) {
      this.events.emit('result', result);
    }
    this.events.emit('change');
    return result;
  }

  /** Writes a slot as another phone would. A `pset` of null clears it. */
  writePsetElsewhere(slot: number, pset: Pset | null): void {
    this.storage.writeSlot(slot, pset);
    this.events.emit('change');
  }

  /** Changes the setup, Wi-Fi, active slot or all Psets as another phone would. */
  configureElsewhere(changes: Partial<ToolConfiguration>): void {
    this.storage.updateConfiguration(changes);
    this.events.emit('change');
  }

  calibrateElsewhere(calibrationFactor: number): void {
    this.storage.writeCalibration(calibrationFactor, this.storage.readClock());
    this.events.emit('change');
  }

  /** While the trigger is held, the tool rejects writes with `tool_busy`. */
  setTriggerHeld(isHeld: boolean): void {
    this.processor.isBusy = isHeld;
    this.events.emit('change');
  }

  /** Fits another battery. Null is a level that the tool cannot measure. */
  setBatteryPercent(batteryPercent: number | null): void {
    this.storage.logEvent('battery_fitted', batteryPercent);
    if (batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT) {
      this.storage.logError(TOOL_ERROR_CODES.batteryLow);
    }
    this.updateMemory({ batteryPercent });
  }

  /** A `sensorGain` of 0.97 reads 3% low, and so over-tightens. */
  setSensorGain(sensorGain: number): void {
    this.updateMemory({ sensorGain });
  }

  /** Relays the connection through a controller, or with null connects directly. */
  setControllerSerial(controllerSerial: string | null): void {
    this.updateMemory({ controllerSerial });
  }

  setClockOffsetMs(clockOffsetMs: number): void {
    this.updateMemory({ clockOffsetMs });
  }

  /** Starts a new counter epoch at cycle 0, as after a main board replacement. */
  restartCounter(): void {
    const counterEpoch = this.memory.counterEpoch + 1;
    this.updateMemory({ counterEpoch, cycleCount: 0, rundowns: [], lastService: null });
  }

  /** Reports every change of state, including each stored firmware block. */
  onChange(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  /** Returns the reply, or null if a fault suppresses it. */
  handleRequest(request: Request): Frame | null {
    const { body } = request;
    const isWrite = isWriteCommand(body.command);
    appendBounded(this.receivedRequests, body, REQUEST_HISTORY_CAPACITY);
    if (isWrite) {
      appendBounded(this.receivedWrites, body, REQUEST_HISTORY_CAPACITY);
    }
    const reply = this.processor.processRequest(request);
    this.events.emit('request', body);
    if (isWrite || body.command === 'send_block') {
      this.events.emit('change');
    }
    return reply;
  }

  private updateMemory(changes: Partial<ToolMemory>): void {
    Object.assign(this.memory, changes);
    this.events.emit('change');
  }
}
