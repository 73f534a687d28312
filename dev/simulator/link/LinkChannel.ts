export interface LinkOptions {
  /** The rate of each direction. */
  bytesPerSecond: number;
  /** The delay of each direction. */
  latencyMs: number;
}

interface Delivery {
  arrivalTime: number;
  deliver(arrivalTime: number): void;
}

/**
 * One direction of a link. Arrival times accumulate on a timeline of their own, so a timer that
 * fires late delays one delivery and costs no throughput.
 */
export class LinkChannel {
  private readonly queue: Delivery[] = [];
  private idleTime = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly link: LinkOptions) {}

  /** Calls `deliver` when `byteCount` bytes, sent at `sendTime`, have arrived. */
  transmit(byteCount: number, sendTime: number, deliver: Delivery['deliver']): void {
    const { bytesPerSecond, latencyMs } = this.link;
    if (bytesPerSecond === Infinity && latencyMs === 0) {
      // A promise job runs under fake timers, which also replace queueMicrotask.
      void Promise.resolve().then(() => this.isClosed || deliver(sendTime));
      return;
    }
    this.idleTime = Math.max(this.idleTime, sendTime) + (byteCount * 1000) / bytesPerSecond;
    this.queue.push({ arrivalTime: this.idleTime + latencyMs, deliver });
    this.scheduleDelivery();
  }

  /** Discards the bytes in transit. */
  close(): void {
    this.isClosed = true;
    this.queue.length = 0;
    clearTimeout(this.timer);
  }

  private scheduleDelivery(): void {
    const [next] = this.queue;
    if (next && this.timer === undefined && !this.isClosed) {
      this.timer = setTimeout(
        () => this.deliverArrived(),
        Math.ceil(next.arrivalTime - Date.now()),
      );
    }
  }

  private deliverArrived(): void {
    while (this.queue[0] && this.queue[0].arrivalTime <= Date.now()) {
      const { arrivalTime, deliver } = this.queue[0];
      this.queue.shift();
      deliver(arrivalTime);
    }
    this.timer = undefined;
    this.scheduleDelivery();
  }
}
