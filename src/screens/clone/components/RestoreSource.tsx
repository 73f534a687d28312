import { useNavigation } from '@react-navigation/native';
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
import type { ToolScreenProps } from '@/navigation/routes';
import { useDescribeSnapshotChange } from '@/screens/clone/useDescribeSnapshotChange';

/** Says which backup or snapshot the values come from. */
export function RestoreSource({ backup }: { backup: Backup }): ReactElement {
  const getBackupText = useBackupText();
  if (backup.name === null) {
    return <SnapshotSource snapshot={backup} />;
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

function SnapshotSource({ snapshot }: { snapshot: Backup }): ReactElement {
  const { t } = useTranslation('clone');
  const navigation = useNavigation<ToolScreenProps<'Restore'>['navigation']>();
  const { selectOption } = useOverlay();
  const getBackupText = useBackupText();
  const describeSnapshotChange = useDescribeSnapshotChange();
  const snapshots = useSnapshots(snapshot.sourceSerial).data ?? [];
  const [latestSnapshot] = snapshots;
  const isLatest = latestSnapshot?.id === snapshot.id;
  const hasAlternatives = snapshots.length > 1;

  async function selectSnapshot(): Promise<void> {
    const backupId = await selectOption({
      title: t('review.chooseSnapshot'),
      subtitle: getSourceToolName(snapshot),
      selectedValue: snapshot.id,
      options: snapshots.map((option, index) => {
        const { title, subtitle } = getBackupText(option);
        const change = describeSnapshotChange(option, snapshots[index + 1]);
        return { value: option.id, label: title, description: `${subtitle}\n${change}` };
      }),
    });
    if (backupId !== undefined) {
      navigation.setParams({ backupId });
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
