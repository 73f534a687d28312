import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupContents } from '@/components/backup/BackupContents';
import { IncompatibilityTag } from '@/components/backup/IncompatibilityTag';
import { Banner } from '@/components/common/Banner';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { findDuplicateBackup } from '@/domain/library/backupImport';
import type { SharedBackup } from '@/domain/library/sharedFile';
import { useBackups } from '@/hooks/useBackups';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

import { ImportLayout } from './ImportLayout';

interface BackupImportPreviewProps {
  fileName: string | null;
  backup: SharedBackup;
}

export function BackupImportPreview({ fileName, backup }: BackupImportPreviewProps): ReactElement {
  const { t } = useTranslation('library');
  const { sharedFileService } = useServices();
  const { formatDateTime } = useFormatters();
  const query = useBackups();
  const duplicate = findDuplicateBackup(backup, query.data ?? []);
  const { name, model, firmwareVersion, sourceSerial, createdAt, payload } = backup;

  const preview = (
    <>
      <Banner
        tone="info"
        icon="file-check-outline"
        title={t('import.backup.summary', { serial: sourceSerial })}
        message={t('import.libraryOnly')}
      />
      {duplicate && (
        <Banner
          tone="warning"
          title={t('import.backup.duplicateTitle', { name: duplicate.name })}
          message={t('import.backup.duplicateMessage')}
        />
      )}
      <ListCard>
        <ListRow
          accessible
          leading={<IconTile icon="content-copy" tone="violet" />}
          title={name}
          subtitle={`${model} · ${firmwareVersion} · ${formatDateTime(createdAt)}`}
        >
          <IncompatibilityTag backup={backup} />
        </ListRow>
      </ListCard>
      <BackupContents payload={payload} />
    </>
  );

  return (
    <ImportLayout
      fileName={fileName}
      hasDuplicates={query.data && duplicate !== undefined}
      successMessage={t('import.backup.done')}
      onImport={resolution => sharedFileService.importBackup(backup, resolution)}
    >
      <ScreenScrollView>
        <QueryContent query={query}>{() => preview}</QueryContent>
      </ScreenScrollView>
    </ImportLayout>
  );
}
