import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ChangeList } from '@/components/common/ChangeList';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { Pset, ToolPset } from '@/domain/pset';
import { findToolPset, getToolName, type ToolState } from '@/domain/tool';
import type { TorqueUnit } from '@/domain/units';
import { useDescribePsetChanges } from '@/hooks/useDescribePsetChanges';
import { useServices } from '@/hooks/useServices';

/** More rows would push the warning out of view on a small phone. */
const MAX_CHANGES_ABOVE_WARNING = 4;

/** `tool` is the reading that the user saw. Resolves to false if the user cancels. */
type WritePset = (tool: ToolState, slot: number, pset: Pset) => Promise<boolean>;

/**
 * Confirms an overwrite, writes and reports success. Call the result inside `useAction`.
 * `torqueUnit` defaults to the unit chosen in Settings.
 */
export function useWritePset(torqueUnit?: TorqueUnit): WritePset {
  const { t } = useTranslation('psets');
  const { psetService, connectionService } = useServices();
  const { confirmAction, showToast, showError } = useOverlay();
  const describeChanges = useDescribePsetChanges(torqueUnit);

  function confirmOverwrite(tool: ToolState, current: ToolPset, pset: Pset): Promise<boolean> {
    const changes = describeChanges(current.pset, pset);
    const names = { name: current.pset.name, toolName: getToolName(tool) };
    const isLongList = changes.length > MAX_CHANGES_ABOVE_WARNING;
    const activeWarning = current.slot === tool.status.activeSlot && (
      <Banner tone="warning" message={t('overwrite.active')} />
    );
    return confirmAction({
      title: t('overwrite.title', { slot: current.slot }),
      subtitle: t('overwrite.subtitle', { ...names, count: changes.length }),
      confirmLabel: t('overwrite.confirm'),
      confirmIcon: 'upload',
      content:
        changes.length === 0 ? (
          <Banner tone="info" message={t('overwrite.unchanged')} />
        ) : (
          <>
            {isLongList && activeWarning}
            <ChangeList changes={changes} />
            {!isLongList && activeWarning}
          </>
        ),
    });
  }

  /** A tool with no active Pset, such as a factory-fresh one, refuses to run. */
  async function offerActivation(toolSerial: string, slot: number): Promise<void> {
    const { tool } = connectionService.store.getState();
    if (tool?.info.serial !== toolSerial || tool.status.activeSlot !== null) {
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('activation.title', { slot }),
      subtitle: t('activation.subtitle'),
      confirmLabel: t('activation.confirm'),
      cancelLabel: t('activation.cancel'),
    });
    if (isConfirmed) {
      await psetService.setActiveSlot(tool, slot);
      showToast(t('activation.done', { slot }));
    }
  }

  return async (tool, slot, pset) => {
    const current = findToolPset(tool, slot);
    if (current && !(await confirmOverwrite(tool, current, pset))) {
      return false;
    }
    await psetService.writePset(tool, slot, pset);
    showToast(t('written', { slot }));
    // The Pset is on the tool whether or not it can be activated.
    await offerActivation(tool.info.serial, slot).catch(showError);
    return true;
  };
}
