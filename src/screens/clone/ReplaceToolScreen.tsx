import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncompatibilityTag } from '@/components/backup/IncompatibilityTag';
import { useBackupText } from '@/components/backup/useBackupText';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/layout/Screen';
import { StepHeading } from '@/components/layout/StepHeading';
import { ConnectedToolHeader } from '@/components/tool/ConnectedToolHeader';
import { ToolSearchList } from '@/components/tool/ToolSearchList';
import { type Backup, getSourceToolName } from '@/domain/backup';
import { useReplacementSnapshots } from '@/hooks/useBackups';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

export function ReplaceToolScreen(): ReactElement {
  const { t } = useTranslation('clone');
  const { navigate } = useNavigation<ToolNavigation>();
  const query = useReplacementSnapshots(useConnectedTool().info);

  return (
    <Screen header={<ConnectedToolHeader title={t('replace.title')} helpTopic="clone" />}>
      <ToolSearchList
        query={query}
        getSearchText={getSearchText}
        renderRow={snapshot => <SourceToolRow snapshot={snapshot} />}
        introduction={
          <StepHeading title={t('replace.question')} message={t('replace.explanation')} />
        }
        emptyState={
          <EmptyState
            icon="swap-horizontal"
            title={t('replace.emptyTitle')}
            message={t('replace.emptyMessage')}
          >
            <Button label={t('replace.openLibrary')} onPress={() => navigate('LibraryTab')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function SourceToolRow({ snapshot }: { snapshot: Backup }): ReactElement {
  const { t } = useTranslation('clone');
  const { navigate } = useNavigation<ToolNavigation>();
  const getBackupText = useBackupText();
  const psetCount = t('psetCount', { count: snapshot.payload.psets.length });
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon="screwdriver" tone="violet" />}
      title={getSourceToolName(snapshot)}
      subtitle={`${snapshot.model} · ${snapshot.sourceSerial}`}
      onPress={() => navigate('Restore', { backupId: snapshot.id, isReplacement: true })}
    >
      <AppText variant="detail" color="secondaryText">
        {`${psetCount} · ${getBackupText(snapshot).title}`}
      </AppText>
      <IncompatibilityTag backup={snapshot} />
    </ListRow>
  );
}

function getSearchText(snapshot: Backup): string {
  return `${getSourceToolName(snapshot)} ${snapshot.model} ${snapshot.sourceSerial}`;
}
