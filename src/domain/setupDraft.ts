import isEqual from 'fast-deep-equal';

import type { GeneralSetup } from './configuration';
import type { Draft } from './draft';
import type { ToolState } from './tool';
import { createWifiInput, parseWifiSettings, type WifiInput } from './wifiInput';

/** The General Setup form's values as they are written. */
export function normalizeSetup(setup: GeneralSetup): GeneralSetup {
  return { ...setup, toolName: setup.toolName.trim() };
}

/** True for a General Setup or Wi-Fi draft whose edits are all on `tool`. */
export function isWrittenSetupDraft({ kind, toolSerial, value }: Draft, tool: ToolState): boolean {
  if (toolSerial !== tool.info.serial) {
    return false;
  }
  if (kind === 'setup') {
    const setup = { ...tool.setup, ...(value as Partial<GeneralSetup>) };
    return isEqual(normalizeSetup(setup), tool.setup);
  }
  if (kind === 'wifi') {
    const input = { ...createWifiInput(tool.wifi), ...(value as Partial<WifiInput>) };
    return isEqual(parseWifiSettings(input), tool.wifi);
  }
  return false;
}
