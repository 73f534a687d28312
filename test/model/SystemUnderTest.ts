import { getErrorCode } from '@/domain/appError';
import type { ToolState } from '@/domain/tool';
import { getSessionInfo } from '@/services/ConnectionService';
import type { Services } from '@/services/createServices';
import { SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import { FakePhone } from '@test/fakes/FakePhone';
import { connectAttachedTool, startServices } from '@test/support/services';

import { ObservedTool } from './ObservedTool';

/** Migrating a database and importing the error codes costs more than a whole sequence. */
let initialDatabaseFile: Uint8Array | undefined;

/** One phone that runs the app's services, and two tools with equal settings. */
export class SystemUnderTest {
  readonly tools = [new ObservedTool('24F01873'), new ObservedTool('24F01911')];
  /** The user's latest view of each tool, by serial. It may be out of date. */
  readonly readings = new Map<string, ToolState>();
  readonly unexpectedErrors: unknown[] = [];
  services!: Services;
  private unsubscribeFromReadings?: () => void;

  private constructor(readonly phone: FakePhone) {}

  static async create() {
    initialDatabaseFile ??= await createDatabaseFile();
    const system = new SystemUnderTest(
      await FakePhone.create(new SimulatedUsb(), initialDatabaseFile),
    );
    await system.restartApp();
    return system;
  }

  /** The running app is killed before this returns its promise. */
  async restartApp() {
    this.unsubscribeFromReadings?.();
    this.services = await startServices(this.phone);
    this.services.events.on('backgroundError', error => this.recordError(error));
    this.unsubscribeFromReadings = this.services.connectionService.store.subscribe(({ tool }) => {
      if (tool) {
        this.readings.set(tool.info.serial, tool);
      }
    });
  }

  isConnected(tool: ObservedTool) {
    const info = getSessionInfo(this.services.connectionService.store.getState());
    return info?.serial === tool.memory.serial;
  }

  /** Moves the cable to `tool`. Under link faults the connection may fail. */
  async connectTool(tool: ObservedTool) {
    this.tools.forEach(other => this.phone.usb.detachTool(other));
    this.phone.usb.attachTool(tool);
    await connectAttachedTool(this.phone, this.services);
  }

  getOtherTool(tool: ObservedTool) {
    return this.tools.find(other => other !== tool)!;
  }

  clearFaults() {
    this.phone.usb.faults.clear();
    this.phone.database.faults.isDiskFull = false;
    for (const tool of this.tools) {
      tool.faults.clear();
      tool.setTriggerHeld(false);
    }
  }

  /** Returns the error's code. */
  recordError(error: unknown) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'unexpected') {
      this.unexpectedErrors.push(error);
    }
    return errorCode;
  }
}

/** Skips from timer to timer, so that a 90 s timeout costs no more than a short one. */
export async function runTimersUntilSettled<Value>(task: Promise<Value>) {
  const deadline = Date.now() + 30 * 60_000;
  let isSettled = false;
  void Promise.allSettled([task]).then(() => (isSettled = true));
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    if (jest.getTimerCount() === 0 || Date.now() > deadline) {
      throw new Error('The task never settles');
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return task;
}

async function createDatabaseFile() {
  const phone = await FakePhone.create();
  await runTimersUntilSettled(startServices(phone));
  return phone.powerOff();
}
