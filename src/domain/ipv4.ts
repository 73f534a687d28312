// Addresses and masks are unsigned 32-bit integers.

const OCTET_COUNT = 4;
const OCTET_PATTERN = /^\d{1,3}$/;
const ADDRESS_COUNT = 2 ** 32;
/** A network address, a broadcast address, the tool and its gateway. */
const MIN_SUBNET_SIZE = 4;
const LOOPBACK_OCTET = 127;
const FIRST_MULTICAST_OCTET = 224;

/**
 * Parses a typed address, or returns null. A comma separates octets too, because some decimal
 * keypads have no point. Leading zeros are padding, as on controller displays, and never octal.
 */
export function parseIpv4(text: string): number | null {
  const octets = text
    .normalize('NFKC')
    .split(/[.,。]/)
    .map(octet => octet.trim());
  const isValid =
    octets.length === OCTET_COUNT &&
    octets.every(octet => OCTET_PATTERN.test(octet) && Number(octet) <= 255);
  return isValid ? octets.reduce((address, octet) => address * 256 + Number(octet), 0) : null;
}

/** Returns the dotted-decimal form of a typed address, or null if `text` is not an address. */
export function normalizeIpv4(text: string): string | null {
  const address = parseIpv4(text);
  return address === null ? null : [24, 16, 8, 0].map(shift => (address >>> shift) & 255).join('.');
}

export function isUnicastAddress(address: number): boolean {
  const firstOctet = address >>> 24;
  return firstOctet > 0 && firstOctet !== LOOPBACK_OCTET && firstOctet < FIRST_MULTICAST_OCTET;
}

/** True for the contiguous masks from /1 to /30. */
export function isSubnetMask(mask: number): boolean {
  const subnetSize = ADDRESS_COUNT - mask;
  const isPowerOfTwo = (subnetSize & (subnetSize - 1)) === 0;
  return mask > 0 && subnetSize >= MIN_SUBNET_SIZE && isPowerOfTwo;
}

export function getNetworkAddress(address: number, mask: number): number {
  return (address & mask) >>> 0;
}

export function getBroadcastAddress(address: number, mask: number): number {
  return (address | ~mask) >>> 0;
}
