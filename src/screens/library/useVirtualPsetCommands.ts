import { useTranslation } from 'react-i18next';

import { useLoadVirtualPset } from '@/components/library/useLoadVirtualPset';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { VirtualPset } from '@/domain/pset';
import { MAX_PSET_NAME_LENGTH } from '@/domain/psetValidation';
import type { ToolState } from '@/domain/tool';
import { useServices } from '@/hooks/useServices';

type CommandName = 'loadPset' | 'sharePset' | 'renamePset' | 'duplicatePset' | 'deletePset';
export type VirtualPsetCommand = (virtualPset: VirtualPset) => Promise<void>;

/** What the menu of a virtual Pset does. `tool` is the reading that the user saw. */
export function useVirtualPsetCommands(
  tool: ToolState | null,
): Record<CommandName, VirtualPsetCommand> {
  const { t } = useTranslation(['library', 'psets', 'common']);
  const { virtualPsetService, sharedFileService } = useServices();
  const { confirmAction, promptText, showToast } = useOverlay();
  const loadVirtualPset = useLoadVirtualPset();

  return {
    async loadPset(virtualPset) {
      if (tool) {
        await loadVirtualPset(tool, virtualPset);
      }
    },

    sharePset: virtualPset => sharedFileService.sharePsets([virtualPset]),

    async renamePset(virtualPset) {
      const { pset } = virtualPset;
      const name = await promptText({
        title: t('rename.title', { name: pset.name }),
        label: t('psets:fields.name'),
        initialValue: pset.name,
        maxLength: MAX_PSET_NAME_LENGTH,
        confirmLabel: t('common:rename'),
      });
      if (name !== undefined) {
        const renamed = { ...virtualPset, pset: { ...pset, name } };
        const saved = await virtualPsetService.saveVirtualPset(renamed);
        showToast(t('rename.done', { name: saved.pset.name }));
      }
    },

    async duplicatePset({ targetModel, pset }) {
      const copy = await virtualPsetService.saveVirtualPset({ targetModel, pset });
      showToast(t('duplicated', { name: copy.pset.name }));
    },

    async deletePset({ id, pset }) {
      const isConfirmed = await confirmAction({
        title: t('delete.title', { name: pset.name }),
        subtitle: t('delete.subtitle'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await virtualPsetService.deleteVirtualPset(id);
        showToast(t('delete.done', { name: pset.name }));
      }
    },
  };
}
