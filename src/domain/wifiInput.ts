import type { WifiSettings } from './configuration';
import { normalizeIpv4 } from './ipv4';

/** The Wi-Fi form's fields, as typed. */
export type WifiInput = Pick<WifiSettings, 'wifiSsid' | 'wifiSecurity' | 'ipMode'> &
  Record<'password' | 'ipAddress' | 'subnetMask' | 'gateway', string>;

/** `settings` is null for a tool whose Wi-Fi is not configured. */
export function createWifiInput(settings: WifiSettings | null): WifiInput {
  return {
    wifiSsid: settings?.wifiSsid ?? '',
    wifiSecurity: settings?.wifiSecurity ?? 'wpa2',
    password: '',
    ipMode: settings?.ipMode ?? 'dhcp',
    ipAddress: settings?.ipAddress ?? '',
    subnetMask: settings?.subnetMask ?? '255.255.255.0',
    gateway: settings?.gateway ?? '',
  };
}

/** Requires an `input` that `validateWifiInput` accepts. */
export function parseWifiSettings(input: WifiInput): WifiSettings {
  const { wifiSsid, wifiSecurity, ipMode } = input;
  const isStatic = ipMode === 'static';
  return {
    wifiSsid,
    wifiSecurity,
    ipMode,
    ipAddress: isStatic ? normalizeIpv4(input.ipAddress) : null,
    subnetMask: isStatic ? normalizeIpv4(input.subnetMask) : null,
    gateway: isStatic ? normalizeIpv4(input.gateway) : null,
  };
}
