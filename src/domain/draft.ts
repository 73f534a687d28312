export interface DraftKey {
  kind: 'pset' | 'virtual_pset' | 'setup' | 'wifi' | 'calibration';
  /** Empty for a draft that belongs to no tool. */
  toolSerial: string;
  /** The slot or virtual Pset ID; empty for a kind that has one draft per tool. */
  itemId: string;
}

/** Unsaved form input. `value` is JSON, and never holds a password. */
export interface Draft<Value = unknown> extends DraftKey {
  value: Value;
}

export function isSameDraftKey(left: DraftKey, right: DraftKey): boolean {
  return (
    left.kind === right.kind && left.toolSerial === right.toolSerial && left.itemId === right.itemId
  );
}
