import { type PsetIssue, validatePset } from '@/domain/psetValidation';
import { findToolModel, type ToolModel } from '@/domain/toolModel';

import type { SharedPset } from './sharedFile';

export type PsetIncompatibility = { reason: 'family' } | { reason: 'ranges'; errors: PsetIssue[] };

/** Why a virtual Pset cannot be loaded onto `tool`, or null if it can. Values are never clamped. */
export function findPsetIncompatibility(
  { targetModel, pset }: SharedPset,
  tool: ToolModel,
): PsetIncompatibility | null {
  // A model that is missing from the catalogue still matches itself.
  if (targetModel !== tool.model && findToolModel(targetModel)?.family !== tool.family) {
    return { reason: 'family' };
  }
  const { errors } = validatePset(pset, tool.ranges);
  return errors.length > 0 ? { reason: 'ranges', errors } : null;
}
