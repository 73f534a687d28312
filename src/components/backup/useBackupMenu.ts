import { useTranslation } from 'react-i18next';

import { type MenuItem, useOverlay } from '@/components/overlay/useOverlay';
import type { Backup } from '@/domain/backup';
import { getToolName } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useToolIfConnected } from '@/stores/useConnectionStore';

import { useBackupCommands } from './useBackupCommands';
import { useBackupText } from './useBackupText';

interface BackupMenu {
  openMenu(): void;
  isBusy: boolean;
}

export function useBackupMenu(backup: Backup, onDeleted?: () => void): BackupMenu {
  const { t } = useTranslation(['clone', 'common']);
  const { showMenu } = useOverlay();
  const getBackupText = useBackupText();
  const tool = useToolIfConnected();
  const commands = useBackupCommands(backup, onDeleted);
  const { run, isPending } = useAction((runCommand: () => Promise<void>) => runCommand());

  function createItems(): MenuItem[] {
    const restoreItem: MenuItem = {
      label: t('restore.title'),
      description: tool ? t('menu.target', { toolName: getToolName(tool) }) : t('menu.noTool'),
      icon: 'backup-restore',
      tone: 'ok',
      isDisabled: !tool,
      onPress: () => run(commands.startRestore),
    };
    if (backup.name === null) {
      return [
        restoreItem,
        {
          label: t('menu.saveToLibrary'),
          description: t('menu.saveToLibraryHint'),
          icon: 'folder-plus-outline',
          tone: 'violet',
          onPress: () => run(commands.saveToLibrary),
        },
      ];
    }
    return [
      restoreItem,
      {
        label: t('common:share'),
        icon: 'share-variant-outline',
        tone: 'info',
        onPress: () => run(commands.shareBackup),
      },
      {
        label: t('common:rename'),
        icon: 'form-textbox',
        onPress: () => run(commands.renameBackup),
      },
      {
        label: t('common:delete'),
        icon: 'trash-can-outline',
        tone: 'nok',
        onPress: () => run(commands.deleteBackup),
      },
    ];
  }

  return {
    openMenu: () => void showMenu({ ...getBackupText(backup), items: createItems() }),
    isBusy: isPending,
  };
}
