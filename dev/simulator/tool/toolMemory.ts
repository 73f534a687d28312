import { FACTORY_CONFIGURATION, type ToolConfiguration } from '@/domain/configuration';
import type { Result } from '@/domain/result';
import type { ToolCalibration, ToolInfo, ToolStatus } from '@/domain/tool';
import type { CurveParameters } from '@dev/simulator/rundown/curve';
import type { JointDesign } from '@dev/simulator/rundown/joint';
import { getDefaultPset } from '@dev/simulator/samplePsets';

/** The part of a tool's memory that its creator chooses. */
interface ToolProperties {
  model: string;
  serial: string;
  firmwareVersion: string;
  hardwareRev: string;
  batteryPercent: number | null;
  /** The transducer's output divided by the true torque: 0.97 reads 3% low. */
  sensorGain: number;
  controllerSerial: string | null;
  blockSize: number;
  windowSize: number;
  /** The number of results held before the oldest is overwritten. */
  resultCapacity: number;
  /** The state of the random number generator; it advances with each rundown. */
  seed: number;
  /** A slot without an entry gets a joint that suits its Pset. */
  jointsBySlot: Record<number, JointDesign>;
}

export interface ToolMemoryOptions extends Partial<ToolProperties> {
  configuration?: Partial<ToolConfiguration>;
  calibration?: Partial<ToolCalibration>;
}

/** The bootloader's image area. */
export interface StoredImage {
  version: string;
  imageLength: number;
  imageSha256: string;
  offset: number;
  /** Has `imageLength` bytes, of which the first `offset` are written. */
  bytes: Uint8Array;
  isVerified: boolean;
}

/** A tool's non-volatile state. It is plain JSON, except for `storedImage.bytes`. */
export interface ToolMemory extends ToolProperties {
  mode: ToolInfo['mode'];
  clockOffsetMs: number;
  configuration: ToolConfiguration;
  configurationRevision: number;
  wifiPassword: string | null;
  wifiRevision: number;
  calibration: ToolCalibration;
  isLocked: boolean;
  batchPosition: number;
  counterEpoch: number;
  cycleCount: number;
  lastService: ToolStatus['lastService'];
  /** Oldest first, with consecutive cycle numbers up to `cycleCount`. */
  rundowns: { result: Result; referenceTorqueNm: number; curve: CurveParameters }[];
  eventLog: { at: number; event: string; value: string | number | null }[];
  errorLog: { at: number; errorCode: string; cycleNumber: number | null }[];
  storedImage: StoredImage | null;
  /** The SHA-256 of the last image that was activated. */
  installedImageSha256: string | null;
}

export function createToolMemory({
  model = 'CT-18P',
  serial = '24F01873',
  firmwareVersion = '2.4.1',
  hardwareRev = 'C',
  batteryPercent = 82,
  sensorGain = 1,
  controllerSerial = null,
  blockSize = 1024,
  windowSize = 8,
  resultCapacity = 5000,
  seed = 1,
  jointsBySlot = {},
  configuration,
  calibration,
}: ToolMemoryOptions): ToolMemory {
  const psets = configuration?.psets ?? [{ slot: 1, pset: getDefaultPset(model) }];
  return {
    model,
    serial,
    firmwareVersion,
    hardwareRev,
    batteryPercent,
    sensorGain,
    controllerSerial,
    blockSize,
    windowSize,
    resultCapacity,
    seed,
    jointsBySlot,
    mode: 'application',
    clockOffsetMs: 0,
    configuration: {
      setup: { ...FACTORY_CONFIGURATION.setup, toolName: 'Door line 3' },
      wifi: null,
      activeSlot: psets[0]?.slot ?? null,
      psets,
      ...configuration,
    },
    configurationRevision: 1,
    wifiPassword: null,
    wifiRevision: 0,
    calibration: { calibrationFactor: 1, lastCalibratedAt: null, ...calibration },
    isLocked: false,
    batchPosition: 0,
    counterEpoch: 1,
    cycleCount: 0,
    lastService: null,
    rundowns: [],
    eventLog: [],
    errorLog: [],
    storedImage: null,
    installedImageSha256: null,
  };
}

/** A deep copy. Hermes has no `structuredClone`. */
export function copyToolMemory({ storedImage, ...jsonFields }: ToolMemory): ToolMemory {
  return {
    ...JSON.parse(JSON.stringify(jsonFields)),
    storedImage: storedImage && { ...storedImage, bytes: new Uint8Array(storedImage.bytes) },
  };
}

export function getOldestCycleNumber(memory: ToolMemory): number {
  return memory.cycleCount - memory.rundowns.length + 1;
}

/** Appends `item`, and drops the oldest item once `items` exceeds `capacity`. */
export function appendBounded<Item>(items: Item[], item: Item, capacity: number): void {
  items.push(item);
  if (items.length > capacity) {
    items.shift();
  }
}
