import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupText } from '@/components/backup/useBackupText';
import { Banner } from '@/components/common/Banner';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Tag } from '@/components/common/Tag';
import { useOverlay } from '@/components/overlay/useOverlay';
import { type Backup, getSourceToolName } from '@/domain/backup';
import { useSnapshots } from '@/hooks/useBackups';
import { useDescribeSnapshotChange } from '@/screens/clone/useDescribeSnapshotChange';

export interface RestoreSourceProps {
  backup: Backup;
  onSelectSnapshot(snapshot: Backup): void;
}

/** Says which backup or snapshot the values come from. */
export function RestoreSource({ backup, onSelectSnapshot }: RestoreSourceProps): ReactElement {
  const getBackupText = useBackupText();
  if (backup.name === null) {
    return <SnapshotSource backup={backup} onSelectSnapshot={onSelectSnapshot} />;
  }
  return (
    <ListCard>
      <ListRow
        accessible
        leading={<IconTile icon="content-copy" tone="violet" />}
        {...getBackupText(backup)}
      />
    </ListCard>
  );
}

function SnapshotSource({ backup: snapshot, onSelectSnapshot }: RestoreSourceProps): ReactElement {
  const { t } = useTranslation('clone');
  const { selectOption } = useOverlay();
  const getBackupText = useBackupText();
  const describeSnapshotChange = useDescribeSnapshotChange();
  const snapshots = useSnapshots(snapshot.sourceSerial).data ?? [];
  const [latestSnapshot] = snapshots;
  const isLatest = latestSnapshot?.id === snapshot.id;
  const hasAlternatives = snapshots.length > 1;

  async function selectSnapshot(): Promise<void> {
    const selectedId = await selectOption({
      title: t('review.chooseSnapshot'),
      subtitle: getSourceToolName(snapshot),
      selectedValue: snapshot.id,
      options: snapshots.map((option, index) => {
        const { title, subtitle } = getBackupText(option);
        const change = describeSnapshotChange(option, snapshots[index + 1]);
        return { value: option.id, label: title, description: `${subtitle}\n${change}` };
      }),
    });
    const selectedSnapshot = snapshots.find(option => option.id === selectedId);
    if (selectedSnapshot) {
      onSelectSnapshot(selectedSnapshot);
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          accessible
          leading={<IconTile icon="screwdriver" tone="violet" />}
          title={t('review.source', { toolName: getSourceToolName(snapshot) })}
          subtitle={`${snapshot.model} · ${snapshot.sourceSerial}`}
        />
        <ListRow
          leading={<IconTile icon="history" tone="violet" />}
          title={getBackupText(snapshot).title}
          titleAccessory={isLatest && <Tag tone="ok" label={t('snapshots.latest')} />}
          subtitle={t(hasAlternatives ? 'review.chooseSnapshot' : 'review.automaticSnapshot')}
          hasChevron={hasAlternatives}
          onPress={hasAlternatives ? () => void selectSnapshot() : undefined}
        />
      </ListCard>
      {latestSnapshot && !isLatest && (
        <Banner
          tone="warning"
          message={t(
            latestSnapshot.payload.psets.length === 0 ? 'review.latestIsEmpty' : 'review.notLatest',
          )}
        />
      )}
    </>
  );
}
