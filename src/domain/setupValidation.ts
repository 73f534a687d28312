import { Buffer } from 'buffer';

import type { GeneralSetup, WifiSettings } from './configuration';
import {
  getBroadcastAddress,
  getNetworkAddress,
  isSubnetMask,
  isUnicastAddress,
  parseIpv4,
} from './ipv4';
import { countCharacters } from './text';
import type { WifiInput } from './wifiInput';

export const SETUP_LIMITS = {
  maxToolNameLength: 32,
  maxSsidByteCount: 32,
  minPasswordLength: 8,
  maxPasswordLength: 63,
};

export type SetupErrorCode =
  | 'tool_name_too_long'
  | 'ssid_empty'
  | 'ssid_too_long'
  | 'password_empty'
  | 'password_length'
  | 'address_invalid'
  | 'address_reserved'
  | 'address_is_network'
  | 'address_is_broadcast'
  | 'mask_invalid'
  | 'gateway_outside_subnet'
  | 'gateway_equals_address';

export type SetupErrors<Values> = Partial<Record<keyof Values, SetupErrorCode>>;

/** An empty name is valid, as after a factory reset: the model is then displayed instead. */
export function validateSetup({ toolName }: GeneralSetup): SetupErrors<GeneralSetup> {
  const isTooLong = countCharacters(toolName.trim()) > SETUP_LIMITS.maxToolNameLength;
  return { toolName: isTooLong ? 'tool_name_too_long' : undefined };
}

/** Checks only the fields that apply: no password when open, and no addresses under DHCP. */
export function validateWifiInput(input: WifiInput): SetupErrors<WifiInput> {
  return {
    wifiSsid: validateSsid(input.wifiSsid),
    password: validateWifiPassword(input.password, input.wifiSecurity),
    ...(input.ipMode === 'static' && validateStaticAddresses(input)),
  };
}

/** Spaces count, also at either end. */
export function validateWifiPassword(
  password: string,
  wifiSecurity: WifiSettings['wifiSecurity'],
): SetupErrorCode | undefined {
  const { minPasswordLength, maxPasswordLength } = SETUP_LIMITS;
  const length = countCharacters(password);
  if (wifiSecurity === 'open' || (length >= minPasswordLength && length <= maxPasswordLength)) {
    return undefined;
  }
  return length === 0 ? 'password_empty' : 'password_length';
}

/** Spaces count, also at either end. */
function validateSsid(ssid: string): SetupErrorCode | undefined {
  if (ssid === '') {
    return 'ssid_empty';
  }
  return Buffer.byteLength(ssid) > SETUP_LIMITS.maxSsidByteCount ? 'ssid_too_long' : undefined;
}

function validateStaticAddresses(input: WifiInput): SetupErrors<WifiInput> {
  const address = parseIpv4(input.ipAddress);
  const gateway = parseIpv4(input.gateway);
  const typedMask = parseIpv4(input.subnetMask);
  const mask = typedMask !== null && isSubnetMask(typedMask) ? typedMask : null;
  return {
    ipAddress: validateHostAddress(address, mask),
    subnetMask: mask === null ? 'mask_invalid' : undefined,
    gateway: validateHostAddress(gateway, mask) ?? validateGatewayRoute(gateway, address, mask),
  };
}

/** A null argument is a field whose text is invalid. */
function validateHostAddress(
  address: number | null,
  mask: number | null,
): SetupErrorCode | undefined {
  if (address === null) {
    return 'address_invalid';
  }
  if (!isUnicastAddress(address)) {
    return 'address_reserved';
  }
  if (mask !== null && address === getNetworkAddress(address, mask)) {
    return 'address_is_network';
  }
  if (mask !== null && address === getBroadcastAddress(address, mask)) {
    return 'address_is_broadcast';
  }
  return undefined;
}

function validateGatewayRoute(
  gateway: number | null,
  address: number | null,
  mask: number | null,
): SetupErrorCode | undefined {
  if (gateway === null || address === null || mask === null) {
    return undefined;
  }
  if (getNetworkAddress(gateway, mask) !== getNetworkAddress(address, mask)) {
    return 'gateway_outside_subnet';
  }
  return gateway === address ? 'gateway_equals_address' : undefined;
}
