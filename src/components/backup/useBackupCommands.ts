import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
import { type Backup, getSourceToolName, MAX_BACKUP_NAME_LENGTH } from '@/domain/backup';
import { createRestorePlan } from '@/domain/clone/restorePlan';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { ToolNavigation } from '@/navigation/routes';
import { useToolIfConnected } from '@/stores/useConnectionStore';

type CommandName =
  'startRestore' | 'saveToLibrary' | 'shareBackup' | 'renameBackup' | 'deleteBackup';

/** What a backup's menu does. Run each command in `useAction`. */
export function useBackupCommands(
  backup: Backup,
  onDeleted?: () => void,
): Record<CommandName, () => Promise<void>> {
  const { t } = useTranslation(['clone', 'common']);
  const navigation = useNavigation<ToolNavigation>();
  const { backupService, restoreService, sharedFileService } = useServices();
  const { confirmAction, promptText, showToast } = useOverlay();
  const { formatDate } = useFormatters();
  const tool = useToolIfConnected();

  function promptName(title: string, confirmLabel: string): Promise<string | undefined> {
    const source = { toolName: getSourceToolName(backup), date: formatDate(backup.createdAt) };
    return promptText({
      title,
      confirmLabel,
      label: t('backup.nameLabel'),
      initialValue: backup.name ?? t('backup.defaultName', source),
      maxLength: MAX_BACKUP_NAME_LENGTH,
    });
  }

  return {
    async startRestore() {
      if (tool) {
        const options = { isReplacement: false, isWifiIncluded: false };
        await restoreService.refuseIfIncompatible(createRestorePlan(backup, tool, options));
        const params = { backupId: backup.id };
        navigation.navigate('ToolTab', { screen: 'Restore', params, initial: false });
      }
    },

    async saveToLibrary() {
      const name = await promptName(t('menu.saveToLibrary'), t('common:save'));
      if (name !== undefined) {
        const savedBackup = await backupService.saveNewBackup(backup, name);
        showToast(t('backup.saved', { name: savedBackup.name }));
      }
    },

    shareBackup: () => sharedFileService.shareBackup(backup),

    async renameBackup() {
      const name = await promptName(t('menu.renameTitle'), t('common:rename'));
      if (name !== undefined) {
        const savedName = await backupService.renameBackup(backup.id, name);
        showToast(t('menu.renamed', { name: savedName }));
      }
    },

    async deleteBackup() {
      const isConfirmed = await confirmAction({
        title: t('menu.deleteTitle', { name: backup.name }),
        subtitle: t('menu.deleteMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await backupService.deleteBackup(backup.id);
        showToast(t('menu.deleted', { name: backup.name }));
        onDeleted?.();
      }
    },
  };
}
