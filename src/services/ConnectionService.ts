import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { createNanoEvents } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, type AppErrorCode, getErrorCode } from '@/domain/appError';
import type { ToolInfo, ToolState, ToolStatus } from '@/domain/tool';
import type { UsbDevice, UsbSerial } from '@/platform/usbSerial';
import { SerialTransport } from '@/protocol/SerialTransport';
import { ToolClient } from '@/protocol/ToolClient';
import type { ToolTransport } from '@/protocol/ToolTransport';

import { runInBackground, type ServiceEvents } from './serviceEvents';

const STATUS_POLL_INTERVAL_MS = 2000;

export interface ConnectionState {
  phase:
    | 'unsupported'
    | 'disconnected'
    | 'requesting_permission'
    | 'connecting'
    | 'connected'
    | 'bootloader';
  devices: UsbDevice[];
  /** The device of the current or latest attempt. */
  deviceName: string | null;
  /** Why the latest attempt or connection ended; null if the user ended it. */
  failureCode: AppErrorCode | null;
  /** The latest handshake. */
  info: ToolInfo | null;
  /** The latest reading. It outlives the connection, for screens that are still closing. */
  tool: ToolState | null;
}

/** The handshake of the open session, with the application or the bootloader; otherwise null. */
export function getSessionInfo({ phase, info }: ConnectionState): ToolInfo | null {
  return phase === 'connected' || phase === 'bootloader' ? info : null;
}

interface ConnectionEvents {
  /** `tool` is null if the tool is in its bootloader. */
  sessionStarted(client: ToolClient, tool: ToolState | null): void;
  sessionEnded(): void;
  statusPolled(client: ToolClient, status: ToolStatus): void;
  /** The tool was read again, after a write or a change made elsewhere. */
  toolRefreshed(tool: ToolState): void;
}

/** Owns the USB link: lists devices, connects, polls the tool's status and notices an unplug. */
export class ConnectionService {
  readonly store: StoreApi<ConnectionState>;
  readonly events = createNanoEvents<ConnectionEvents>();
  /** Keeps an older reading from replacing a newer one. */
  private readonly readMutex = new Mutex();
  private transport: ToolTransport | null = null;
  private client: ToolClient | null = null;
  private pollTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly usbSerial: UsbSerial | null,
    private readonly serviceEvents: ServiceEvents,
  ) {
    this.store = createStore<ConnectionState>(() => ({
      phase: usbSerial ? 'disconnected' : 'unsupported',
      devices: [],
      deviceName: null,
      failureCode: null,
      info: null,
      tool: null,
    }));
  }

  async watchDevices(): Promise<void> {
    this.usbSerial?.onDevicesChanged(() =>
      runInBackground(this.serviceEvents, this.refreshDevices()),
    );
    await this.refreshDevices();
  }

  /** Never rejects: the outcome is in `store`. Does nothing while a port is open or opening. */
  async connect({ deviceName, hasPermission }: UsbDevice): Promise<void> {
    if (!this.usbSerial || this.transport) {
      return;
    }
    const transport = new SerialTransport(this.usbSerial, deviceName);
    this.transport = transport;
    transport.onClose(reason => this.closeConnection(transport, reason.code));
    const phase = hasPermission ? 'connecting' : 'requesting_permission';
    this.store.setState({ phase, deviceName, failureCode: null });
    try {
      await transport.connect();
      this.store.setState({ phase: 'connecting' });
      await this.startSession(transport);
    } catch (error) {
      this.closeConnection(transport, getErrorCode(error));
    }
  }

  disconnect(): void {
    if (this.transport) {
      this.closeConnection(this.transport, null);
    }
  }

  /** Throws unless the tool with `toolSerial` is connected, so nothing reaches another tool. */
  getClient(toolSerial: string): ToolClient {
    if (!this.client) {
      throw new AppError('tool_disconnected', `Tool ${toolSerial} is not connected`);
    }
    if (this.client.info.serial !== toolSerial) {
      const message = `Connected serial is ${this.client.info.serial}, expected ${toolSerial}`;
      throw new AppError('serial_mismatch', message);
    }
    return this.client;
  }

  /** Reads the whole tool again and publishes the reading. */
  refreshTool(toolSerial: string): Promise<ToolState> {
    return this.readMutex.runExclusive(() => this.readTool(this.getClient(toolSerial)));
  }

  private async refreshDevices(): Promise<void> {
    this.store.setState({ devices: (await this.usbSerial?.listDevices()) ?? [] });
  }

  private async startSession(transport: ToolTransport): Promise<void> {
    const client = await ToolClient.startSession(transport);
    const tool = client.info.mode === 'application' ? await client.readToolState() : null;
    if (transport !== this.transport) {
      return;
    }
    this.client = client;
    this.store.setState({
      info: client.info,
      ...(tool ? { phase: 'connected', tool } : { phase: 'bootloader' }),
    });
    this.events.emit('sessionStarted', client, tool);
    if (tool) {
      this.scheduleStatusPoll(transport, client);
    }
  }

  private closeConnection(transport: ToolTransport, failureCode: AppErrorCode | null): void {
    if (transport !== this.transport) {
      return;
    }
    const hadSession = this.client !== null;
    this.transport = null;
    this.client = null;
    clearTimeout(this.pollTimer);
    void transport.close();
    this.store.setState({ phase: 'disconnected', failureCode });
    if (hadSession) {
      this.events.emit('sessionEnded');
    }
  }

  private scheduleStatusPoll(transport: ToolTransport, client: ToolClient): void {
    if (transport !== this.transport) {
      return;
    }
    this.pollTimer = setTimeout(async () => {
      try {
        await this.readMutex.runExclusive(() => this.pollStatus(client));
        this.scheduleStatusPoll(transport, client);
      } catch (error) {
        this.closeConnection(transport, getErrorCode(error));
      }
    }, STATUS_POLL_INTERVAL_MS);
  }

  private async pollStatus(client: ToolClient): Promise<void> {
    const status = await client.sendRequest('read_status', {});
    const { tool } = this.store.getState();
    if (status.configurationRevision !== tool?.status.configurationRevision) {
      await this.readTool(client);
    } else if (!isEqual(status, tool.status)) {
      this.store.setState({ tool: { ...tool, status } });
    }
    this.events.emit('statusPolled', client, status);
  }

  private async readTool(client: ToolClient): Promise<ToolState> {
    const tool = await client.readToolState();
    this.store.setState({ tool });
    this.events.emit('toolRefreshed', tool);
    return tool;
  }
}
