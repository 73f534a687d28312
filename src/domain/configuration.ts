import { z } from 'zod';

import { languageSchema } from './language';
import { SLOT_COUNT, slotSchema, slottedPsetSchema } from './pset';
import { torqueUnitSchema } from './units';

export const WIFI_SECURITY_TYPES = ['wpa2', 'wpa3', 'open'] as const;
export const IP_MODES = ['dhcp', 'static'] as const;

export const generalSetupSchema = z.object({
  toolName: z.string(),
  /** The unit on the tool's own display. */
  units: torqueUnitSchema,
  led: z.boolean(),
  buzzer: z.boolean(),
  lockOnNok: z.boolean(),
  language: languageSchema,
});

/** The readable Wi-Fi settings. The password is write-only and belongs to no stored type. */
export const wifiSettingsSchema = z.object({
  wifiSsid: z.string(),
  wifiSecurity: z.enum(WIFI_SECURITY_TYPES),
  ipMode: z.enum(IP_MODES),
  /** The three addresses are null when `ipMode` is dhcp. */
  ipAddress: z.string().nullable(),
  subnetMask: z.string().nullable(),
  gateway: z.string().nullable(),
});

/** Everything that a backup or snapshot holds. */
export const toolConfigurationSchema = z.object({
  setup: generalSetupSchema,
  /** Null if Wi-Fi is not configured or the tool has no radio. */
  wifi: wifiSettingsSchema.nullable(),
  activeSlot: slotSchema.nullable(),
  /** Used slots only, in ascending order. */
  psets: z.array(slottedPsetSchema).max(SLOT_COUNT),
});

export type GeneralSetup = z.infer<typeof generalSetupSchema>;
export type WifiSettings = z.infer<typeof wifiSettingsSchema>;
export type ToolConfiguration = z.infer<typeof toolConfigurationSchema>;

/** What the protocol requires a tool to hold after a factory reset. */
export const FACTORY_CONFIGURATION: ToolConfiguration = {
  setup: { toolName: '', units: 'Nm', led: true, buzzer: true, lockOnNok: false, language: 'en' },
  wifi: null,
  activeSlot: null,
  psets: [],
};
