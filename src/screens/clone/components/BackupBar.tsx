import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/layout/ActionBar';
import { useOverlay } from '@/components/overlay/useOverlay';
import { MAX_BACKUP_NAME_LENGTH } from '@/domain/backup';
import { getToolName } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useConnectedTool } from '@/stores/useConnectionStore';

export function BackupBar(): ReactElement {
  const { t } = useTranslation(['clone', 'common']);
  const { backupService } = useServices();
  const { promptText, showToast } = useOverlay();
  const { formatDate } = useFormatters();
  const tool = useConnectedTool();
  // Offered again after a failure, so that it need not be typed twice.
  const [unsavedName, setUnsavedName] = useState<string | null>(null);

  const backupAction = useAction(async () => {
    const source = { toolName: getToolName(tool), date: formatDate(Date.now()) };
    const name = await promptText({
      title: t('backup.promptTitle'),
      subtitle: t('backup.promptMessage'),
      label: t('backup.nameLabel'),
      initialValue: unsavedName ?? t('backup.defaultName', source),
      maxLength: MAX_BACKUP_NAME_LENGTH,
      confirmLabel: t('common:save'),
    });
    if (name !== undefined) {
      setUnsavedName(name);
      const backup = await backupService.backUpTool(tool.info.serial, name);
      setUnsavedName(null);
      showToast(t('backup.saved', { name: backup.name }));
    }
  });

  return (
    <ActionBar>
      <Button
        icon="content-copy"
        label={t('backup.action')}
        isBusy={backupAction.isPending}
        onPress={backupAction.run}
      />
    </ActionBar>
  );
}
