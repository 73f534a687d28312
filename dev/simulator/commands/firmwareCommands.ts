import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { CommandRequest } from '@/protocol/messages';
import { TOOL_ERROR_CODES } from '@dev/simulator/errorCodes';
import type { ToolFaults } from '@dev/simulator/tool/ToolFaults';
import type { StoredImage, ToolMemory } from '@dev/simulator/tool/toolMemory';

import {
  type CommandContext,
  type CommandHandlers,
  Rejection,
  rejectUnless,
} from './commandContext';
import { alterPset } from './faultyWrites';

const MIN_BATTERY_PERCENT = 50;

export const BOOTLOADER_COMMANDS = [
  'begin_firmware',
  'send_block',
  'verify_firmware',
  'activate_firmware',
] as const;

export type FirmwareCommand = 'enter_bootloader' | (typeof BOOTLOADER_COMMANDS)[number];

export const FIRMWARE_HANDLERS: CommandHandlers<FirmwareCommand> = {
  enter_bootloader({ memory, events }) {
    checkBattery(memory);
    memory.mode = 'bootloader';
    events.emit('reboot');
  },

  begin_firmware({ memory, storage, session }, request) {
    checkBattery(memory);
    const previousImage = memory.storedImage;
    if (previousImage) {
      storage.logError(TOOL_ERROR_CODES.upgradeInterrupted);
    }
    memory.storedImage =
      previousImage?.imageSha256 === request.imageSha256
        ? { ...previousImage, ...request }
        : createEmptyImage(request);
    session.hasBegunFirmware = true;
    return { offset: memory.storedImage.offset };
  },

  send_block(context, { offset }) {
    const { memory, tail, faults } = context;
    const image = getStoredImage(context);
    if (offset !== image.offset) {
      return { offset: image.offset };
    }
    const maxLength = Math.min(memory.blockSize, image.imageLength - offset);
    const message = `The block has ${tail.length} bytes, expected at most ${maxLength}`;
    rejectUnless(tail.length <= maxLength, 'invalid_request', message);
    const bytes = applyStorageFaults(faults, tail, offset);
    image.bytes.set(bytes, offset);
    image.offset += bytes.length;
    const isReplyLost =
      applyTransferFault(context, image) || applyLostAcknowledgement(context, offset);
    return isReplyLost ? null : { offset: image.offset };
  },

  verify_firmware(context) {
    const image = getStoredImage(context);
    const digest = bytesToHex(sha256(image.bytes));
    if (image.offset !== image.imageLength || digest !== image.imageSha256) {
      context.memory.storedImage = null;
      context.storage.logError(TOOL_ERROR_CODES.imageChecksum);
      throw new Rejection('image_invalid', `SHA-256 is ${digest}, expected ${image.imageSha256}`);
    }
    image.isVerified = true;
  },

  activate_firmware(context) {
    const { memory, faults, events } = context;
    const image = getStoredImage(context);
    rejectUnless(image.isVerified, 'image_invalid', 'The image has not been verified');
    if (!faults.active.revertsFirmware) {
      installImage(context, image);
    }
    memory.storedImage = null;
    memory.mode = 'application';
    events.emit('reboot', faults.active.bootDelayMs);
  },
};

function checkBattery({ batteryPercent }: ToolMemory): void {
  const message = `batteryPercent is ${batteryPercent}, expected at least ${MIN_BATTERY_PERCENT}`;
  rejectUnless((batteryPercent ?? 0) >= MIN_BATTERY_PERCENT, 'battery_low', message);
}

function createEmptyImage(header: CommandRequest<'begin_firmware'>): StoredImage {
  return { ...header, offset: 0, bytes: new Uint8Array(header.imageLength), isVerified: false };
}

function getStoredImage({ memory, session }: CommandContext): StoredImage {
  checkBattery(memory);
  const image = session.hasBegunFirmware ? memory.storedImage : null;
  rejectUnless(image, 'invalid_request', 'begin_firmware must come first');
  return image;
}

function installImage({ memory, storage, faults }: CommandContext, image: StoredImage): void {
  memory.firmwareVersion = image.version;
  memory.installedImageSha256 = image.imageSha256;
  storage.logEvent('firmware_upgraded', image.version);

  const { slotAlteredByUpgrade: slot = null, factorAfterUpgrade } = faults.active;
  const pset = storage.findPset(slot);
  if (slot !== null && pset) {
    storage.writeSlot(slot, alterPset(pset));
  }
  if (factorAfterUpgrade !== undefined) {
    memory.calibration = { ...memory.calibration, calibrationFactor: factorAfterUpgrade };
  }
}

/** Returns the bytes of `block` that reach the flash memory. */
function applyStorageFaults({ active }: ToolFaults, block: Uint8Array, offset: number): Uint8Array {
  const bytes = block.subarray(0, active.partialBlockByteCount);
  delete active.partialBlockByteCount;
  const corruptIndex = (active.corruptByteOffset ?? Infinity) - offset;
  if (corruptIndex < 0 || corruptIndex >= bytes.length) {
    return bytes;
  }
  delete active.corruptByteOffset;
  return bytes.map((byte, index) => (index === corruptIndex ? ~byte : byte));
}

/** Returns true if the fault fired. */
function applyTransferFault(
  { memory, faults, events }: CommandContext,
  image: StoredImage,
): boolean {
  const fault = faults.active.transferFault;
  if (!fault || image.offset < fault.offset) {
    return false;
  }
  delete faults.active.transferFault;
  if (fault.keepsOffset === false) {
    memory.storedImage = createEmptyImage(image);
  }
  events.emit(fault.event);
  return true;
}

/** Returns true if the fault fired. */
function applyLostAcknowledgement({ memory, faults }: CommandContext, offset: number): boolean {
  if (faults.active.unacknowledgedBlockIndex !== Math.floor(offset / memory.blockSize)) {
    return false;
  }
  delete faults.active.unacknowledgedBlockIndex;
  return true;
}
