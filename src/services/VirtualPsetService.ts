import { v4 as createUuid } from 'uuid';

import {
  deleteVirtualPset,
  findVirtualPset,
  listVirtualPsets,
  saveVirtualPset,
} from '@/database/virtualPsetRepository';
import { createUniqueName } from '@/domain/library/uniqueName';
import type { VirtualPset } from '@/domain/pset';
import { MAX_PSET_NAME_LENGTH } from '@/domain/psetValidation';

import type { ServiceContext } from './ServiceContext';

/** Without an `id`, a new virtual Pset is created. */
type VirtualPsetInput = Pick<VirtualPset, 'targetModel' | 'pset'> & { id?: string };

/** The Psets of the Library, which belong to no tool. */
export class VirtualPsetService {
  constructor(private readonly context: ServiceContext) {}

  listVirtualPsets(): Promise<VirtualPset[]> {
    return listVirtualPsets(this.context.database);
  }

  findVirtualPset(id: string): Promise<VirtualPset | null> {
    return findVirtualPset(this.context.database, id);
  }

  async saveVirtualPset(input: VirtualPsetInput): Promise<VirtualPset> {
    const { id = createUuid(), targetModel, pset } = input;
    const virtualPset = { id, targetModel, pset, updatedAt: Date.now() };
    await saveVirtualPset(this.context.database, virtualPset);
    this.context.events.emit('recordsChanged', 'virtualPsets');
    return virtualPset;
  }

  /** Saves a new virtual Pset, numbering its name if the model already has one of that name. */
  async saveCopy({ targetModel, pset }: VirtualPsetInput): Promise<VirtualPset> {
    const usedNames = (await this.listVirtualPsets())
      .filter(other => other.targetModel === targetModel)
      .map(other => other.pset.name);
    const name = createUniqueName(pset.name, new Set(usedNames), MAX_PSET_NAME_LENGTH);
    return this.saveVirtualPset({ targetModel, pset: { ...pset, name } });
  }

  async deleteVirtualPset(id: string): Promise<void> {
    await deleteVirtualPset(this.context.database, id);
    this.context.events.emit('recordsChanged', 'virtualPsets');
  }
}
