import { v4 as createUuid } from 'uuid';

import {
  deleteVirtualPset,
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

  /** Numbers a name that the model already has, since the user picks a Pset by its name. */
  async saveVirtualPset({ id = createUuid(), ...input }: VirtualPsetInput): Promise<VirtualPset> {
    const library = await this.listVirtualPsets();
    const assignUniqueName = createNameAssigner(library.filter(other => other.id !== id));
    const virtualPset = { ...assignUniqueName(input), id, updatedAt: Date.now() };
    await saveVirtualPset(this.context.database, virtualPset);
    this.context.events.emit('recordsChanged', 'virtualPsets');
    return virtualPset;
  }

  async deleteVirtualPset(id: string): Promise<void> {
    await deleteVirtualPset(this.context.database, id);
    this.context.draftService.discardDraft(getVirtualDraftKey({ virtualPsetId: id }));
    this.context.events.emit('recordsChanged', 'virtualPsets');
  }
}
