// The payloads of Pset files and backup files. See docs/file-formats.md.
import { z } from 'zod';

import { AppError } from '@/domain/appError';
import type { BackupContent } from '@/domain/backup';
import { type Pset, psetSchema, type VirtualPset } from '@/domain/pset';
import { validatePset } from '@/domain/psetValidation';
import { findToolModel, type ToolModel } from '@/domain/toolModel';

import { backupFileSchema } from './backupFileSchema';
import { readEnvelope, writeEnvelope } from './fileEnvelope';

const MAX_PSET_COUNT = 1000;

const psetEntrySchema = z.object({ family: z.string(), model: z.string(), pset: psetSchema });
const psetFileSchema = z.object({
  type: z.literal('psets'),
  psets: z.array(psetEntrySchema).min(1).max(MAX_PSET_COUNT),
});
const payloadSchema = z.discriminatedUnion('type', [psetFileSchema, backupFileSchema]);

type Payload = z.infer<typeof payloadSchema>;

export type SharedPset = Pick<VirtualPset, 'targetModel' | 'pset'>;
export type SharedBackup = BackupContent & { name: string };
export type SharedContent =
  { type: 'psets'; psets: SharedPset[] } | { type: 'backup'; backup: SharedBackup };

/** What an import does with an item that the Library already has. */
export type DuplicateResolution = 'replace' | 'keep_both';

export function writePsetFile(sharedPsets: SharedPset[]): string {
  if (sharedPsets.length > MAX_PSET_COUNT) {
    const message = `Got ${sharedPsets.length} Psets, expected at most ${MAX_PSET_COUNT}`;
    throw new AppError('file_too_many_psets', message);
  }
  const psets = sharedPsets.map(({ targetModel, pset }) => {
    const { family, model } = getToolModel(targetModel);
    return { family, model, pset };
  });
  return writeEnvelope({ type: 'psets', psets } satisfies Payload);
}

export function writeBackupFile(backup: SharedBackup): string {
  const { family, model, firmwareVersion, sourceSerial, name, createdAt } = backup;
  const fields = { family, model, firmwareVersion, sourceSerial, name, createdAt };
  return writeEnvelope({
    type: 'backup',
    ...fields,
    configuration: backup.payload,
  } satisfies Payload);
}

/** The one reader of shared files. For any bytes, it returns valid content or throws `AppError`. */
export function readSharedFile(bytes: Uint8Array): SharedContent {
  const payload = parsePayload(readEnvelope(bytes));
  if (payload.type === 'backup') {
    const { type, configuration, ...fields } = payload;
    checkPsets(
      fields,
      configuration.psets.map(({ pset }) => pset),
    );
    return { type, backup: { ...fields, payload: configuration } };
  }
  payload.psets.forEach(entry => checkPsets(entry, [entry.pset]));
  const psets = payload.psets.map(({ model, pset }) => ({ targetModel: model, pset }));
  return { type: 'psets', psets };
}

function parsePayload(json: unknown): Payload {
  // `validate` stops at the first issue, where `parse` would collect one for each array element.
  if (!z.validate(payloadSchema, json)) {
    throw new AppError('file_invalid', 'payload does not match the schema of any file type');
  }
  return payloadSchema.parse(json);
}

function checkPsets({ family, model }: Pick<ToolModel, 'family' | 'model'>, psets: Pset[]): void {
  const toolModel = getToolModel(model);
  if (family !== toolModel.family) {
    throw new AppError('file_invalid', `family is ${family}, expected ${toolModel.family}`);
  }
  const [error] = psets.flatMap(pset => validatePset(pset, toolModel.ranges).errors);
  if (error) {
    throw new AppError('file_invalid', `${error.field} is invalid: ${error.code}`);
  }
}

function getToolModel(model: string): ToolModel {
  const toolModel = findToolModel(model);
  if (!toolModel) {
    throw new AppError('model_unknown', `model ${model} is not in TOOL_MODELS`);
  }
  return toolModel;
}
