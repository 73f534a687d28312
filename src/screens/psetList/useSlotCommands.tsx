import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
import { useSelectSlot } from '@/components/pset/useSelectSlot';
import { useWritePset } from '@/components/pset/useWritePset';
import type { SlottedPset } from '@/domain/pset';
import { getToolName, type ToolState } from '@/domain/tool';
import { useServices } from '@/hooks/useServices';

import { SlotSummary } from './components/SlotRow';

type SlotCommandName = 'setActive' | 'saveToLibrary' | 'copyToSlot' | 'clearSlot';
export type SlotCommand = (source: SlottedPset) => Promise<void>;

/** What the menu of a used slot does. `tool` is the reading that the user saw. */
export function useSlotCommands(tool: ToolState): Record<SlotCommandName, SlotCommand> {
  const { t } = useTranslation(['psetList', 'psets']);
  const { psetService, virtualPsetService } = useServices();
  const { confirmAction, showToast } = useOverlay();
  const selectSlot = useSelectSlot();
  const writePset = useWritePset();

  return {
    async setActive({ slot, pset }) {
      const isConfirmed = await confirmAction({
        title: t('psets:activation.title', { slot }),
        subtitle: t('activate.subtitle', { name: pset.name, toolName: getToolName(tool) }),
        content: <SlotSummary tool={tool} slot={slot} />,
        confirmLabel: t('psets:activation.confirm'),
      });
      if (isConfirmed) {
        await psetService.setActiveSlot(tool, slot);
        showToast(t('psets:activation.done', { slot }));
      }
    },

    async saveToLibrary({ pset }) {
      const targetModel = tool.info.model;
      const saved = await virtualPsetService.saveVirtualPset({ targetModel, pset });
      showToast(t('psets:saved', { name: saved.pset.name }));
    },

    async copyToSlot({ slot, pset }) {
      const targetSlot = await selectSlot(tool, t('copyTitle', { name: pset.name }), slot);
      if (targetSlot !== undefined) {
        await writePset(tool, targetSlot, pset);
      }
    },

    async clearSlot({ slot, pset }) {
      const isConfirmed = await confirmAction({
        title: t('clear.title', { slot }),
        subtitle: t('clear.subtitle', { name: pset.name, toolName: getToolName(tool) }),
        content: <SlotSummary tool={tool} slot={slot} />,
        confirmLabel: t('menu.clear'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await psetService.clearSlot(tool, slot);
        showToast(t('clear.done', { slot }));
      }
    },
  };
}
