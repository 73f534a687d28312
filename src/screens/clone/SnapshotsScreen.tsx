import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupRow } from '@/components/backup/BackupRow';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { HelpButton } from '@/components/common/HelpButton';
import { ListCardItem } from '@/components/common/ListCard';
import { QueryContent } from '@/components/common/QueryContent';
import { Tag } from '@/components/common/Tag';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';
import { MAX_SNAPSHOTS_PER_TOOL } from '@/domain/backup';
import { useSnapshots } from '@/hooks/useBackups';
import { useToolRecord } from '@/hooks/useTools';
import type { ToolScreenProps } from '@/navigation/routes';

import { useDescribeSnapshotChange } from './useDescribeSnapshotChange';

export function SnapshotsScreen({ route, navigation }: ToolScreenProps<'Snapshots'>): ReactElement {
  const { t } = useTranslation('clone');
  const { toolSerial } = route.params;
  const toolRecord = useToolRecord(toolSerial);
  const describeSnapshotChange = useDescribeSnapshotChange();
  const query = useSnapshots(toolSerial);
  const snapshots = query.data ?? [];
  const explanation = t('snapshots.explanation', { limit: MAX_SNAPSHOTS_PER_TOOL });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('snapshots.title')}
          subtitle={toolRecord?.name ?? toolSerial}
          action={<HelpButton topic="clone" />}
        />
      }
    >
      <ScreenList
        header={snapshots.length > 0 && <Banner tone="info" message={explanation} />}
        data={snapshots}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === snapshots.length - 1}>
            <BackupRow
              backup={item}
              titleAccessory={index === 0 && <Tag tone="ok" label={t('snapshots.latest')} />}
              onPress={() => navigation.navigate('BackupDetail', { backupId: item.id })}
            >
              <AppText variant="detail">
                {describeSnapshotChange(item, snapshots[index + 1])}
              </AppText>
            </BackupRow>
          </ListCardItem>
        )}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState icon="history" title={t('snapshots.emptyTitle')} message={explanation} />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}
