import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useOverlay } from '@/components/overlay/useOverlay';
import { useSelectSlot } from '@/components/pset/useSelectSlot';
import { useWritePset } from '@/components/pset/useWritePset';
import { findPsetIncompatibility } from '@/domain/library/psetCompatibility';
import type { Pset, VirtualPset } from '@/domain/pset';
import { validatePset } from '@/domain/psetValidation';
import type { ToolState } from '@/domain/tool';
import { useDescribePsetIssue } from '@/hooks/useDescribePsetIssue';

import { IncompatiblePsetSheet } from './IncompatiblePsetSheet';

/** Asks for a slot if none is given. Resolves to true if the Pset was written. */
type LoadVirtualPset = (
  tool: ToolState,
  virtualPset: VirtualPset,
  slot?: number,
) => Promise<boolean>;

/** Writes a virtual Pset to the tool, or explains why it cannot. Call the result in `useAction`. */
export function useLoadVirtualPset(): LoadVirtualPset {
  const { t } = useTranslation(['library', 'common']);
  const { showSheet, confirmAction } = useOverlay();
  const { describeIssueWithField } = useDescribePsetIssue();
  const selectSlot = useSelectSlot();
  const writePset = useWritePset();

  /** The user who loads a Pset may never have seen its warnings in the editor. */
  async function confirmWarnings(tool: ToolState, pset: Pset): Promise<boolean> {
    const { warnings } = validatePset(pset, tool.info.ranges);
    if (warnings.length === 0) {
      return true;
    }
    return confirmAction({
      title: t('load.warningTitle', { name: pset.name }),
      confirmLabel: t('common:continue'),
      content: warnings.map((warning, index) => (
        <Banner key={index} tone="warning" message={describeIssueWithField(warning)} />
      )),
    });
  }

  return async (tool, virtualPset, slot) => {
    const { pset } = virtualPset;
    const incompatibility = findPsetIncompatibility(virtualPset, tool.info);
    if (incompatibility) {
      void showSheet(close => (
        <IncompatiblePsetSheet
          virtualPset={virtualPset}
          toolModel={tool.info.model}
          incompatibility={incompatibility}
          onClose={close}
        />
      ));
      return false;
    }
    if (!(await confirmWarnings(tool, pset))) {
      return false;
    }
    const targetSlot = slot ?? (await selectSlot(tool, t('load.slotTitle', { name: pset.name })));
    return targetSlot !== undefined && writePset(tool, targetSlot, pset);
  };
}
