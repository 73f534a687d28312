import { useTranslation } from 'react-i18next';

import type { Backup } from '@/domain/backup';
import { diffConfigurations } from '@/domain/configurationDiff';

/** More changed slots than this are counted instead of named. */
const MAX_NAMED_SLOT_COUNT = 3;

type DescribeSnapshotChange = (snapshot: Backup, predecessor: Backup | undefined) => string;

/** Returns the function that summarises a snapshot: "Changed: Pset 3, General Setup". */
export function useDescribeSnapshotChange(): DescribeSnapshotChange {
  const { t } = useTranslation(['clone', 'psets', 'setup', 'home']);

  return (snapshot, predecessor) => {
    if (!predecessor) {
      return t('snapshots.oldest');
    }
    const diff = diffConfigurations(predecessor.payload, snapshot.payload);
    const slotNames =
      diff.slotChanges.length > MAX_NAMED_SLOT_COUNT
        ? [t('psetCount', { count: diff.slotChanges.length })]
        : diff.slotChanges.map(({ slot }) => t('psets:slotTitle', { slot }));
    const partNames = [
      ...slotNames,
      diff.isActiveSlotChanged && t('setup:changes.activePset'),
      diff.setupFields.length > 0 && t('setup:general.title'),
      diff.wifiFields.length > 0 && t('setup:wifi.title'),
      snapshot.firmwareVersion !== predecessor.firmwareVersion && t('home:firmware'),
    ];
    return t('snapshots.changed', { parts: partNames.filter(Boolean).join(', ') });
  };
}
