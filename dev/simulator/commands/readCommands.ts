import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { encodeCurve } from '@/protocol/curveCodec';
import { type IdempotentCommand, PROTOCOL_VERSION } from '@/protocol/messages';
import { generateCurve } from '@dev/simulator/rundown/curve';
import { getPsetRevision } from '@dev/simulator/tool/psetRevision';
import { getOldestCycleNumber, type ToolMemory } from '@dev/simulator/tool/toolMemory';

import { type CommandHandlers, rejectUnless } from './commandContext';
import { formatLog } from './formatLog';

type ReadCommand = Exclude<IdempotentCommand, 'stage_pset' | 'send_block'>;

export const READ_HANDLERS: CommandHandlers<ReadCommand> = {
  hello: ({ toolModel, memory, faults }) => ({
    protocolVersion: PROTOCOL_VERSION,
    mode: memory.mode,
    serial: memory.serial,
    ...toolModel,
    firmwareVersion: memory.firmwareVersion,
    hardwareRev: memory.hardwareRev,
    batteryPercent: memory.batteryPercent,
    controllerSerial: memory.controllerSerial,
    blockSize: memory.blockSize,
    windowSize: faults.active.receiveBufferCount ?? memory.windowSize,
  }),

  read_status: ({ memory }) => ({
    batteryPercent: memory.batteryPercent,
    activeSlot: memory.configuration.activeSlot,
    isLocked: memory.isLocked,
    configurationRevision: memory.configurationRevision,
    counterEpoch: memory.counterEpoch,
    cycleCount: memory.cycleCount,
    usedSlots: memory.configuration.psets.map(({ slot }) => slot),
    oldestCycleNumber: getOldestCycleNumber(memory),
    lastService: memory.lastService,
  }),

  read_clock: ({ storage }) => ({ time: storage.readClock() }),

  read_setup: ({ memory }) => memory.configuration.setup,

  read_calibration: ({ memory }) => memory.calibration,

  read_wifi: ({ memory }) => ({
    wifi: memory.configuration.wifi,
    wifiRevision: memory.wifiRevision,
  }),

  read_pset({ storage }, { slot }) {
    const pset = storage.findPset(slot);
    return { toolPset: pset && { slot, pset, revision: getPsetRevision(pset) } };
  },

  read_results({ memory }, { counterEpoch, firstCycleNumber, count }) {
    const index = getRundownIndex(memory, counterEpoch, firstCycleNumber);
    const rundowns = memory.rundowns.slice(Math.max(0, index), Math.max(0, index + count));
    return { results: rundowns.map(({ result }) => result) };
  },

  read_curve({ memory }, { counterEpoch, cycleNumber }) {
    const rundown = memory.rundowns[getRundownIndex(memory, counterEpoch, cycleNumber)];
    rejectUnless(rundown, 'not_found', `No curve is held for cycleNumber ${cycleNumber}`);
    return encodeCurve(generateCurve(rundown.curve, cycleNumber));
  },

  open_log({ memory, session }, { kind }) {
    const bytes = utf8ToBytes(formatLog(memory, kind));
    session.openLogs[kind] = bytes;
    return { byteCount: bytes.length, sha256: bytesToHex(sha256(bytes)) };
  },

  read_log({ memory, session }, { kind, offset }) {
    const bytes = session.openLogs[kind];
    rejectUnless(bytes, 'not_found', `The ${kind} log is not open`);
    return bytes.subarray(offset, offset + memory.blockSize);
  },
};

/** The index is out of bounds if the tool does not hold `cycleNumber`. */
function getRundownIndex(memory: ToolMemory, counterEpoch: number, cycleNumber: number): number {
  const message = `counterEpoch is ${counterEpoch}, expected ${memory.counterEpoch}`;
  rejectUnless(counterEpoch === memory.counterEpoch, 'not_found', message);
  return cycleNumber - getOldestCycleNumber(memory);
}
