import type { Emitter } from 'nanoevents';

/** A group of stored records. It is also the first element of their React Query keys. */
export type RecordTopic =
  | 'tools'
  | 'audit'
  | 'results'
  | 'findings'
  | 'curves'
  | 'virtualPsets'
  | 'backups'
  | 'snapshots'
  | 'catalogues'
  | 'calibrations'
  | 'firmware'
  | 'logs';

export type ServiceEvents = Emitter<{
  recordsChanged(topic: RecordTopic): void;
  /** Work that no screen awaits has failed. */
  backgroundError(error: unknown): void;
}>;

/** Lets `task` finish unawaited, and reports its failure to the user. */
export function runInBackground(events: ServiceEvents, task: Promise<unknown>): void {
  task.catch((error: unknown) => events.emit('backgroundError', error));
}
