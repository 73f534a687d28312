import type { VirtualPset } from '@/domain/pset';
import { MAX_PSET_NAME_LENGTH } from '@/domain/psetValidation';

import type { DuplicateResolution, SharedPset } from './sharedFile';
import { createUniqueName } from './uniqueName';

export interface PsetImportItem extends SharedPset {
  /** The virtual Pset in the Library that has the same model and name. */
  duplicate: VirtualPset | null;
}

/** Pairs each virtual Pset with at most one shared Pset, so Replace drops nothing from the file. */
export function matchDuplicates(
  sharedPsets: SharedPset[],
  library: VirtualPset[],
): PsetImportItem[] {
  const unmatchedByKey = new Map<string, VirtualPset[]>();
  for (const virtualPset of library) {
    const key = getDuplicateKey(virtualPset);
    unmatchedByKey.set(key, [...(unmatchedByKey.get(key) ?? []), virtualPset]);
  }
  return sharedPsets.map(sharedPset => ({
    ...sharedPset,
    duplicate: unmatchedByKey.get(getDuplicateKey(sharedPset))?.shift() ?? null,
  }));
}

/** The virtual Psets to save. One that replaces its duplicate has that duplicate's `id`. */
export function planPsetImport(
  sharedPsets: SharedPset[],
  library: VirtualPset[],
  resolution: DuplicateResolution,
): (SharedPset & { id?: string })[] {
  const assignUniqueName = createNameAssigner([...library, ...sharedPsets]);
  return matchDuplicates(sharedPsets, library).map(({ duplicate, ...sharedPset }) => {
    if (!duplicate) {
      return sharedPset;
    }
    return resolution === 'replace'
      ? { ...sharedPset, id: duplicate.id }
      : assignUniqueName(sharedPset);
  });
}

/** Returns a function that numbers a Pset's name if `others`, or an earlier call, already has it. */
export function createNameAssigner(others: SharedPset[]): (original: SharedPset) => SharedPset {
  const usedKeys = new Set(others.map(getDuplicateKey));
  return ({ targetModel, pset }) => {
    const renamePset = (name: string): SharedPset => ({ targetModel, pset: { ...pset, name } });
    const isUsed = (name: string): boolean => usedKeys.has(getDuplicateKey(renamePset(name)));
    const renamed = renamePset(createUniqueName(pset.name, MAX_PSET_NAME_LENGTH, isUsed));
    usedKeys.add(getDuplicateKey(renamed));
    return renamed;
  };
}

function getDuplicateKey({ targetModel, pset }: SharedPset): string {
  return JSON.stringify([targetModel, pset.name]);
}
