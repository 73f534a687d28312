import { z } from 'zod';

import { MAX_BACKUP_NAME_LENGTH } from '@/domain/backup';
import { type ToolConfiguration, toolConfigurationSchema } from '@/domain/configuration';
import { validateSetup, validateWifiInput } from '@/domain/setupValidation';
import { countCharacters } from '@/domain/text';
import { timestampSchema } from '@/domain/timestamp';
import { toolInfoSchema } from '@/domain/tool';
import { versionSchema } from '@/domain/version';
import { createWifiInput } from '@/domain/wifiInput';

/** The payload of a backup file. The rules for its Psets depend on the model, so they come later. */
export const backupFileSchema = z.object({
  type: z.literal('backup'),
  family: z.string(),
  model: z.string(),
  firmwareVersion: versionSchema,
  sourceSerial: toolInfoSchema.shape.serial,
  name: z.string().refine(isValidName),
  createdAt: timestampSchema,
  configuration: toolConfigurationSchema.refine(hasValidSlots).refine(hasValidSettings),
});

function isValidName(name: string): boolean {
  return name.trim() !== '' && countCharacters(name) <= MAX_BACKUP_NAME_LENGTH;
}

function hasValidSlots({ psets, activeSlot }: ToolConfiguration): boolean {
  const slots = psets.map(({ slot }) => slot);
  const isAscending = slots.every((slot, index) => slot > (slots[index - 1] ?? 0));
  return isAscending && (activeSlot === null || slots.includes(activeSlot));
}

function hasValidSettings({ setup, wifi }: ToolConfiguration): boolean {
  // A backup holds no password, so a missing one is not an error.
  const wifiErrors = wifi && { ...validateWifiInput(createWifiInput(wifi)), password: undefined };
  return Object.values({ ...validateSetup(setup), ...wifiErrors }).every(
    code => code === undefined,
  );
}
