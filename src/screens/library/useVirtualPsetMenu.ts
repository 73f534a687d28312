import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type MenuItem, useOverlay } from '@/components/overlay/useOverlay';
import type { VirtualPset } from '@/domain/pset';
import { getToolName } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import type { LibraryNavigation } from '@/navigation/routes';
import { useToolIfConnected } from '@/stores/useConnectionStore';

import { useVirtualPsetCommands, type VirtualPsetCommand } from './useVirtualPsetCommands';

export interface VirtualPsetMenu {
  openEditor(virtualPset: VirtualPset): void;
  openMenu(virtualPset: VirtualPset): void;
  /** The virtual Pset whose command is running. */
  busyId?: string;
}

interface CommandRequest {
  command: VirtualPsetCommand;
  virtualPset: VirtualPset;
}

export function useVirtualPsetMenu(): VirtualPsetMenu {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation<LibraryNavigation>();
  const { showMenu } = useOverlay();
  const tool = useToolIfConnected();
  const commands = useVirtualPsetCommands(tool);
  const action = useAction(({ command, virtualPset }: CommandRequest) => command(virtualPset));

  function openEditor({ id }: VirtualPset): void {
    navigation.navigate('VirtualPsetEditor', { virtualPsetId: id });
  }

  function createItems(virtualPset: VirtualPset): MenuItem[] {
    const runCommand = (name: keyof typeof commands): void =>
      action.run({ command: commands[name], virtualPset });
    return [
      {
        label: t('menu.load'),
        description: tool ? getToolName(tool) : t('menu.noTool'),
        icon: 'upload',
        tone: 'ok',
        isDisabled: !tool,
        onPress: () => runCommand('loadPset'),
      },
      {
        label: t('common:share'),
        icon: 'share-variant-outline',
        tone: 'info',
        onPress: () => runCommand('sharePset'),
      },
      { label: t('menu.edit'), icon: 'pencil-outline', onPress: () => openEditor(virtualPset) },
      { label: t('common:rename'), icon: 'form-textbox', onPress: () => runCommand('renamePset') },
      {
        label: t('menu.duplicate'),
        icon: 'content-copy',
        onPress: () => runCommand('duplicatePset'),
      },
      {
        label: t('common:delete'),
        icon: 'trash-can-outline',
        tone: 'nok',
        onPress: () => runCommand('deletePset'),
      },
    ];
  }

  function openMenu(virtualPset: VirtualPset): void {
    const { pset, targetModel } = virtualPset;
    void showMenu({ title: pset.name, subtitle: targetModel, items: createItems(virtualPset) });
  }

  return { openEditor, openMenu, busyId: action.pendingInput?.virtualPset.id };
}
