import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
import { SLOT_COUNT, SLOTS } from '@/domain/pset';
import { findToolPset, getToolName, type ToolState } from '@/domain/tool';

import { SlotBadge } from './SlotBadge';

/** `sourceSlot` cannot be chosen. Resolves to undefined if the user cancels. */
type SelectSlot = (
  tool: ToolState,
  title: string,
  sourceSlot?: number,
) => Promise<number | undefined>;

/** Asks which of the tool's slots to write to. */
export function useSelectSlot(): SelectSlot {
  const { t } = useTranslation(['psetList', 'psets']);
  const { selectOption } = useOverlay();

  return (tool, title, sourceSlot) => {
    const isFull = tool.psets.length === SLOT_COUNT;
    return selectOption({
      title,
      subtitle: t(isFull ? 'selectSlot.full' : 'selectSlot.hint', { toolName: getToolName(tool) }),
      options: SLOTS.map(slot => {
        const pset = findToolPset(tool, slot)?.pset;
        return {
          value: slot,
          label: pset?.name ?? t('emptySlot'),
          description: pset && t(`psets:strategies.${pset.strategy}`),
          leading: <SlotBadge tool={tool} slot={slot} />,
          isDisabled: slot === sourceSlot,
        };
      }),
    });
  };
}
