import type { NamedBackup } from '@/domain/backup';
import type { VirtualPset } from '@/domain/pset';
import { normalizeSearchText } from '@/domain/text';

/** Returns the items whose text contains every word of `query`, in their original order. */
type Search<Item> = (query: string) => Item[];

export function createVirtualPsetSearch(virtualPsets: VirtualPset[]): Search<VirtualPset> {
  return createSearch(virtualPsets, ({ pset, targetModel }) => `${pset.name} ${targetModel}`);
}

export function createBackupSearch(backups: NamedBackup[]): Search<NamedBackup> {
  return createSearch(backups, ({ name, model, sourceSerial, payload }) =>
    [name, model, sourceSerial, payload.setup.toolName].join(' '),
  );
}

/** Normalises each item's text once, so that a keystroke only compares strings. */
export function createSearch<Item>(items: Item[], getText: (item: Item) => string): Search<Item> {
  const entries = items.map(item => ({ item, text: normalizeText(getText(item)) }));
  return query => {
    const words = normalizeText(query).split(/\s+/);
    return entries
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ item }) => item);
  };
}

/** Also removes hyphens, so that "ct18" finds CT-18P. */
function normalizeText(text: string): string {
  return normalizeSearchText(text).replaceAll('-', '');
}
