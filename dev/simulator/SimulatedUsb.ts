import { createNanoEvents } from 'nanoevents';

import type { Unsubscribe } from '@/platform/unsubscribe';
import type { SerialPort, SerialPortListener, UsbDevice, UsbSerial } from '@/platform/usbSerial';

import type { LinkOptions } from './link/LinkChannel';
import { SimulatedPort } from './link/SimulatedPort';
import { type DetachOrder, UsbFaults } from './link/UsbFaults';
import type { SimulatedTool } from './SimulatedTool';

export const BENCHMARK_LINK: LinkOptions = { bytesPerSecond: 250_000, latencyMs: 8 };

/** A rebooting tool stays on the bus this long, so that its last reply is delivered. */
const SHUTDOWN_MS = 100;
const REBOOT_MS = 1000;

/** The IDs of the STM32 virtual COM port and of an FTDI adapter. */
const TOOL_IDS = { vendorId: 0x0483, productId: 0x5740 };
const UNRELATED_DESCRIPTOR = {
  vendorId: 0x0403,
  productId: 0x6001,
  productName: 'FT232R USB UART',
};

const SILENT_PORT: SerialPort = { write: async () => {}, close: async () => {} };

interface Attachment {
  device: UsbDevice;
  /** Null for a device that is not a tool. */
  tool: SimulatedTool | null;
  port: SimulatedPort | null;
  subscriptions: Unsubscribe[];
}

/** A phone's USB host, to which simulated tools attach. By default its link is instant. */
export class SimulatedUsb implements UsbSerial {
  readonly faults = new UsbFaults({
    failRead: () => this.attachments.forEach(({ port }) => port?.closeWithError()),
    attachUnrelatedDevice: () => this.attachUnrelatedDevice(),
    cycleConnection: cycleCount => this.cycleConnection(cycleCount),
  });
  private readonly link: LinkOptions;
  private readonly events = createNanoEvents<{ devicesChanged(): void }>();
  private readonly rebootTimers = new Map<SimulatedTool, ReturnType<typeof setTimeout>>();
  private attachments: Attachment[] = [];
  private nextAddress = 2;

  constructor({ bytesPerSecond = Infinity, latencyMs = 0 }: Partial<LinkOptions> = {}) {
    this.link = { bytesPerSecond, latencyMs };
  }

  /** The number of `onDevicesChanged` listeners, for finding leaks. */
  get listenerCount(): number {
    return this.events.events.devicesChanged?.length ?? 0;
  }

  get openPortCount(): number {
    return this.attachments.filter(({ port }) => port?.isOpen).length;
  }

  /** Plugs `tool` in, or replugs it, and returns its new device name. */
  attachTool(tool: SimulatedTool, { hasPermission = true } = {}): string {
    this.detachTool(tool);
    const deviceName = this.allocateDeviceName();
    this.attachments.push({
      device: { deviceName, ...TOOL_IDS, productName: tool.memory.model, hasPermission },
      tool,
      port: null,
      subscriptions: [
        tool.events.on('reboot', durationMs => this.rebootTool(tool, durationMs)),
        tool.events.on('detach', () => this.detachTool(tool)),
      ],
    });
    this.events.emit('devicesChanged');
    return deviceName;
  }

  /** Unplugs `tool`, even while it reboots. Does nothing if it is not plugged in. */
  detachTool(tool: SimulatedTool, order?: DetachOrder): void {
    clearTimeout(this.rebootTimers.get(tool));
    this.rebootTimers.delete(tool);
    this.removeAttachment(this.findAttachment(tool), order);
  }

  /** True while the cable is in, which includes a reboot. */
  isToolAttached(tool: SimulatedTool): boolean {
    return this.rebootTimers.has(tool) || this.findAttachment(tool) !== undefined;
  }

  async listDevices(): Promise<UsbDevice[]> {
    const { omitsDescriptorStrings } = this.faults.active;
    return this.attachments.map(({ device }) => ({
      ...device,
      productName: omitsDescriptorStrings ? null : device.productName,
    }));
  }

  async requestPermission(deviceName: string): Promise<boolean> {
    if (this.findDevice(deviceName)?.device.hasPermission === false) {
      await this.waitForPrompt(deviceName);
    }
    const device = this.findDevice(deviceName)?.device;
    if (device && !device.hasPermission) {
      device.hasPermission = !this.consumeFault('permissionDenialCount');
    }
    return device?.hasPermission ?? false;
  }

  async openPort(deviceName: string, listener: SerialPortListener): Promise<SerialPort> {
    const attachment = this.findDevice(deviceName);
    if (!attachment?.device.hasPermission) {
      throw new Error(`${deviceName} is detached or lacks permission`);
    }
    if (this.consumeFault('openFailureCount')) {
      throw new Error(`Cannot claim the interface of ${deviceName}`);
    }
    const { tool } = attachment;
    if (!tool) {
      return SILENT_PORT;
    }
    // Claiming the interface takes it from a port that is still open.
    attachment.port?.closeWithError();
    attachment.port = new SimulatedPort({
      tool,
      link: this.link,
      faults: this.faults,
      listener,
      detachTool: order => this.detachTool(tool, order),
    });
    return attachment.port;
  }

  onDevicesChanged(listener: () => void): Unsubscribe {
    return this.events.on('devicesChanged', listener);
  }

  private findAttachment(tool: SimulatedTool): Attachment | undefined {
    return this.attachments.find(attachment => attachment.tool === tool);
  }

  private findDevice(deviceName: string): Attachment | undefined {
    return this.attachments.find(({ device }) => device.deviceName === deviceName);
  }

  private allocateDeviceName(): string {
    return `/dev/bus/usb/001/${String(this.nextAddress++).padStart(3, '0')}`;
  }

  private removeAttachment(attachment?: Attachment, order: DetachOrder = 'read_error_first'): void {
    if (!attachment) {
      return;
    }
    this.attachments = this.attachments.filter(candidate => candidate !== attachment);
    attachment.subscriptions.forEach(unsubscribe => unsubscribe());
    if (order === 'read_error_first') {
      attachment.port?.closeWithError();
    }
    this.events.emit('devicesChanged');
    attachment.port?.closeWithError();
  }

  /** Returns true, and counts down, if the fault has attempts left. */
  private consumeFault(counter: 'openFailureCount' | 'permissionDenialCount'): boolean {
    const remainingCount = this.faults.active[counter] ?? 0;
    this.faults.active[counter] = Math.max(0, remainingCount - 1);
    return remainingCount > 0;
  }

  private async waitForPrompt(deviceName: string): Promise<void> {
    const { permissionDelayMs } = this.faults.active;
    if (permissionDelayMs !== undefined) {
      await new Promise<void>(resolve => {
        setTimeout(resolve, permissionDelayMs);
        // Subscriptions end on detach, which also dismisses the prompt.
        this.findDevice(deviceName)?.subscriptions.push(resolve);
      });
    }
  }

  private rebootTool(tool: SimulatedTool, bootDelayMs?: number): void {
    const rebootMs = bootDelayMs ?? this.faults.active.enumerationDelayMs ?? REBOOT_MS;
    const shutdownMs = SHUTDOWN_MS + this.link.latencyMs;
    const shutDown = (): void => {
      const timer = setTimeout(() => this.enumerateAfterReboot(tool), rebootMs - shutdownMs);
      this.rebootTimers.set(tool, timer);
      this.removeAttachment(this.findAttachment(tool));
    };
    this.rebootTimers.set(tool, setTimeout(shutDown, shutdownMs));
  }

  private enumerateAfterReboot(rebootedTool: SimulatedTool): void {
    this.rebootTimers.delete(rebootedTool);
    const { active } = this.faults;
    let tool: SimulatedTool | null = rebootedTool;
    if (active.rebootSubstitute?.mode === rebootedTool.memory.mode) {
      tool = active.rebootSubstitute.tool;
      delete active.rebootSubstitute;
    }
    if (tool) {
      this.attachTool(tool, { hasPermission: false });
    }
  }

  private attachUnrelatedDevice(): () => void {
    const deviceName = this.allocateDeviceName();
    const device = { deviceName, ...UNRELATED_DESCRIPTOR, hasPermission: false };
    const attachment = { device, tool: null, port: null, subscriptions: [] };
    this.attachments.unshift(attachment);
    this.events.emit('devicesChanged');
    return () => this.removeAttachment(attachment);
  }

  private async cycleConnection(cycleCount: number): Promise<void> {
    for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex++) {
      for (const { tool, port } of [...this.attachments]) {
        if (tool) {
          this.attachTool(tool);
          // The app handles the replug before the late event arrives.
          await Promise.resolve();
          port?.repeatLastChunk();
        }
      }
    }
  }
}
