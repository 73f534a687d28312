import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupContents } from '@/components/backup/BackupContents';
import { IncompatibilityTag } from '@/components/backup/IncompatibilityTag';
import { useBackupCommands } from '@/components/backup/useBackupCommands';
import { useBackupMenu } from '@/components/backup/useBackupMenu';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { type Backup, getSourceToolName } from '@/domain/backup';
import { useAction } from '@/hooks/useAction';
import { useBackup } from '@/hooks/useBackups';
import { useFormatters } from '@/hooks/useFormatters';
import type { LibraryScreenProps } from '@/navigation/routes';
import { useConnectionStore } from '@/stores/useConnectionStore';

import { MissingBackup } from './components/MissingBackup';

/** Shows a backup in the Library stack, and a snapshot in the Tool stack. */
export function BackupDetailScreen({
  route,
}: Pick<LibraryScreenProps<'BackupDetail'>, 'route'>): ReactElement {
  const { t } = useTranslation('clone');
  const isConnected = useConnectionStore(state => state.phase === 'connected');
  const query = useBackup(route.params.backupId);
  const backup = query.data;

  return (
    <Screen
      header={
        <ScreenHeader
          title={backup?.name ?? t(backup ? 'detail.snapshot' : 'backup.title')}
          action={backup && <MenuButton backup={backup} />}
        />
      }
      footer={backup && isConnected && <RestoreBar backup={backup} />}
    >
      <ScreenScrollView>
        <QueryContent query={query}>
          {loadedBackup =>
            loadedBackup ? (
              <>
                <SourceCard backup={loadedBackup} />
                {!isConnected && <Banner tone="info" icon="usb" message={t('detail.noTool')} />}
                <BackupContents payload={loadedBackup.payload} />
              </>
            ) : (
              <MissingBackup />
            )
          }
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}

function SourceCard({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation(['clone', 'home']);
  const { formatDateTime } = useFormatters();
  return (
    <ListCard>
      <ListRow
        accessible
        leading={<IconTile icon="screwdriver" tone="violet" />}
        title={getSourceToolName(backup)}
        subtitle={`${backup.model} · ${backup.sourceSerial}`}
      >
        <IncompatibilityTag backup={backup} />
      </ListRow>
      <ListRow accessible title={t('detail.taken')} trailing={formatDateTime(backup.createdAt)} />
      <ListRow accessible title={t('home:firmware')} trailing={backup.firmwareVersion} />
    </ListCard>
  );
}

function MenuButton({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation('clone');
  const navigation = useNavigation();
  const { openMenu, isBusy } = useBackupMenu(backup, navigation.goBack);
  return (
    <IconButton icon="dots-vertical" label={t('detail.menu')} isBusy={isBusy} onPress={openMenu} />
  );
}

function RestoreBar({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation('clone');
  const restoreAction = useAction(useBackupCommands(backup).startRestore);
  return (
    <ActionBar>
      <Button
        icon="backup-restore"
        label={t('restore.title')}
        isBusy={restoreAction.isPending}
        onPress={restoreAction.run}
      />
    </ActionBar>
  );
}
