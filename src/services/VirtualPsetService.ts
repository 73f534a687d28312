import { v4 as createUuid } from 'uuid';

import {
  deleteVirtualPset,
  findVirtualPset,
  listVirtualPsets,
  saveVirtualPset,
} from '@/database/virtualPsetRepository';
import { createNameAssigner } from '@/domain/library/psetImport';
import type { VirtualPset } from '@/domain/pset';
import { getVirtualDraftKey } from '@/domain/psetDraft';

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
  async saveCopy(original: VirtualPsetInput): Promise<VirtualPset> {
    const assignUniqueName = createNameAssigner(await this.listVirtualPsets());
    return this.saveVirtualPset(assignUniqueName(original));
  }

  async deleteVirtualPset(id: string): Promise<void> {
    await deleteVirtualPset(this.context.database, id);
    this.context.draftService.discardDraft(getVirtualDraftKey({ virtualPsetId: id }));
    this.context.events.emit('recordsChanged', 'virtualPsets');
  }
}
