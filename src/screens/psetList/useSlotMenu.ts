import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type MenuItem, useOverlay } from '@/components/overlay/useOverlay';
import type { SlottedPset } from '@/domain/pset';
import { findToolPset, type ToolState } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import type { ToolNavigation } from '@/navigation/routes';

import { type SlotCommand, useSlotCommands } from './useSlotCommands';

interface SlotMenu {
  openMenu(slot: number): void;
  /** The slot whose command is running. */
  busySlot?: number;
}

interface CommandRequest {
  command: SlotCommand;
  source: SlottedPset;
}

export function useSlotMenu(tool: ToolState): SlotMenu {
  const { t } = useTranslation(['psetList', 'psets']);
  const navigation = useNavigation<ToolNavigation>();
  const { showMenu } = useOverlay();
  const commands = useSlotCommands(tool);
  const action = useAction(({ command, source }: CommandRequest) => command(source));

  function runCommand(name: keyof typeof commands, source: SlottedPset): void {
    action.run({ command: commands[name], source });
  }

  function createLoadItem(slot: number): MenuItem {
    return {
      label: t('menu.load'),
      icon: 'folder-open-outline',
      tone: 'info',
      onPress: () => navigation.navigate('LoadFromLibrary', { slot }),
    };
  }

  function createEmptySlotItems(slot: number): MenuItem[] {
    const openEditor = (): void => navigation.navigate('PsetEditor', { slot });
    return [
      { label: t('menu.create'), icon: 'plus', tone: 'ok', onPress: openEditor },
      createLoadItem(slot),
    ];
  }

  function createUsedSlotItems(source: SlottedPset): MenuItem[] {
    const isActive = source.slot === tool.status.activeSlot;
    return [
      {
        label: t('psets:activation.confirm'),
        description: isActive ? t('menu.alreadyActive') : undefined,
        icon: 'play-circle-outline',
        tone: 'ok',
        isDisabled: isActive,
        onPress: () => runCommand('setActive', source),
      },
      {
        label: t('menu.save'),
        icon: 'content-save-outline',
        tone: 'info',
        onPress: () => runCommand('saveToLibrary', source),
      },
      createLoadItem(source.slot),
      {
        label: t('menu.copy'),
        icon: 'content-copy',
        tone: 'violet',
        onPress: () => runCommand('copyToSlot', source),
      },
      {
        label: t('menu.clear'),
        description: isActive ? t('menu.cannotClearActive') : undefined,
        icon: 'eraser',
        tone: 'nok',
        isDisabled: isActive,
        onPress: () => runCommand('clearSlot', source),
      },
    ];
  }

  function openMenu(slot: number): void {
    const source = findToolPset(tool, slot);
    void showMenu({
      title: t('psets:slotTitle', { slot }),
      subtitle: source?.pset.name ?? t('emptySlot'),
      items: source ? createUsedSlotItems(source) : createEmptySlotItems(slot),
    });
  }

  return { openMenu, busySlot: action.pendingInput?.source.slot };
}
