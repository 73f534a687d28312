import isEqual from 'fast-deep-equal';

import {
  type GeneralSetup,
  generalSetupSchema,
  type ToolConfiguration,
  type WifiSettings,
  wifiSettingsSchema,
} from './configuration';
import { type Pset, SLOTS, type SlottedPset } from './pset';

const SETUP_FIELDS = generalSetupSchema.keyof().options;
const WIFI_FIELDS = wifiSettingsSchema.keyof().options;

/** A null Pset is an empty slot. */
export interface SlotChange {
  slot: number;
  previous: Pset | null;
  next: Pset | null;
}

interface ConfigurationDiff {
  setupFields: (keyof GeneralSetup)[];
  wifiFields: (keyof WifiSettings)[];
  isActiveSlotChanged: boolean;
  /** In ascending slot order. */
  slotChanges: SlotChange[];
}

export function diffConfigurations(
  previous: ToolConfiguration,
  next: ToolConfiguration,
): ConfigurationDiff {
  return {
    setupFields: diffSetup(previous.setup, next.setup),
    wifiFields: diffWifi(previous.wifi, next.wifi),
    isActiveSlotChanged: previous.activeSlot !== next.activeSlot,
    slotChanges: SLOTS.map(slot => ({
      slot,
      previous: findSlotPset(previous.psets, slot),
      next: findSlotPset(next.psets, slot),
    })).filter(change => !isEqual(change.previous, change.next)),
  };
}

export function diffSetup(
  previous: GeneralSetup | null,
  next: GeneralSetup,
): (keyof GeneralSetup)[] {
  return SETUP_FIELDS.filter(field => previous?.[field] !== next[field]);
}

export function diffWifi(
  previous: WifiSettings | null,
  next: WifiSettings | null,
): (keyof WifiSettings)[] {
  return WIFI_FIELDS.filter(field => (previous?.[field] ?? null) !== (next?.[field] ?? null));
}

export function findSlotPset(psets: SlottedPset[], slot: number): Pset | null {
  return psets.find(slottedPset => slottedPset.slot === slot)?.pset ?? null;
}
