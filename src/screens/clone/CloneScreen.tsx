import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupRow } from '@/components/backup/BackupRow';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListCard, ListCardItem } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ConnectedToolHeader } from '@/components/tool/ConnectedToolHeader';
import type { Backup } from '@/domain/backup';
import { groupByCompatibility } from '@/domain/clone/backupCompatibility';
import type { ToolInfo } from '@/domain/tool';
import { useBackups } from '@/hooks/useBackups';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';
import { GAP } from '@/theme/metrics';

import { BackupBar } from './components/BackupBar';

interface RestoreItem {
  backup: Backup;
  section: 'compatible' | 'incompatible';
  isFirst: boolean;
  isLast: boolean;
}

export function CloneScreen(): ReactElement {
  const { t } = useTranslation('clone');
  const { navigate } = useNavigation<ToolNavigation>();
  const { info } = useConnectedTool();
  const query = useBackups();
  const items = useMemo(() => createItems(query.data ?? [], info), [query.data, info]);

  return (
    <Screen
      header={<ConnectedToolHeader title={t('title')} helpTopic="clone" />}
      footer={<BackupBar />}
    >
      <ScreenList
        header={
          <ListCard>
            <ListRow
              hasChevron
              leading={<IconTile icon="swap-horizontal" tone="ok" />}
              title={t('replace.title')}
              subtitle={t('replace.hint')}
              onPress={() => navigate('ReplaceTool')}
            />
            <ListRow
              hasChevron
              leading={<IconTile icon="history" tone="violet" />}
              title={t('snapshots.title')}
              subtitle={t('snapshots.hint')}
              onPress={() => navigate('Snapshots', { toolSerial: info.serial })}
            />
          </ListCard>
        }
        data={items}
        keyExtractor={item => item.backup.id}
        renderItem={({ item }) => <RestoreRow {...item} />}
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon="content-copy"
                tone="violet"
                title={t('backup.emptyTitle')}
                message={t('backup.emptyMessage')}
              />
            )}
          </QueryContent>
        }
      />
    </Screen>
  );
}

function RestoreRow({ backup, section, isFirst, isLast }: RestoreItem): ReactElement {
  const { t } = useTranslation('clone');
  const { navigate } = useNavigation<ToolNavigation>();
  return (
    <View style={[styles.item, isLast && styles.lastItem]}>
      {isFirst && <SectionHeader title={t(`sections.${section}`)} />}
      <ListCardItem isFirst={isFirst} isLast={isLast}>
        <BackupRow backup={backup} onPress={() => navigate('Restore', { backupId: backup.id })} />
      </ListCardItem>
    </View>
  );
}

function createItems(backups: Backup[], info: ToolInfo): RestoreItem[] {
  const { compatible, incompatible } = groupByCompatibility(backups, info);
  return [
    ...createSectionItems('compatible', compatible),
    ...createSectionItems('incompatible', incompatible),
  ];
}

function createSectionItems(section: RestoreItem['section'], backups: Backup[]): RestoreItem[] {
  return backups.map((backup, index) => ({
    backup,
    section,
    isFirst: index === 0,
    isLast: index === backups.length - 1,
  }));
}

const styles = StyleSheet.create({
  item: { gap: GAP },
  lastItem: { marginBottom: GAP },
});
