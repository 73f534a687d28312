import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/Database';
import { deleteDraft, listDrafts, saveDraft } from '@/database/draftRepository';
import { type Draft, type DraftKey, isSameDraftKey } from '@/domain/draft';

import { runInBackground, type ServiceEvents } from './serviceEvents';

export interface DraftState {
  /** Least recently edited first. */
  drafts: Draft[];
}

/** Keeps unsaved input across an unplug and an app restart. Each edit is stored at once. */
export class DraftService {
  readonly store: StoreApi<DraftState>;

  private constructor(
    private readonly database: Database,
    private readonly events: ServiceEvents,
    drafts: Draft[],
  ) {
    this.store = createStore(() => ({ drafts }));
  }

  static async load(database: Database, events: ServiceEvents): Promise<DraftService> {
    return new DraftService(database, events, await listDrafts(database));
  }

  saveDraft(key: DraftKey, value: unknown): void {
    const draft = { ...key, value };
    this.store.setState({ drafts: [...this.getOtherDrafts(key), draft] });
    runInBackground(this.events, saveDraft(this.database, draft));
  }

  discardDraft(key: DraftKey): void {
    this.store.setState({ drafts: this.getOtherDrafts(key) });
    runInBackground(this.events, deleteDraft(this.database, key));
  }

  private getOtherDrafts(key: DraftKey): Draft[] {
    return this.store.getState().drafts.filter(draft => !isSameDraftKey(draft, key));
  }
}
