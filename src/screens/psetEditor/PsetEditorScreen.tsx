import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/components/overlay/useOverlay';
import { useWritePset } from '@/components/pset/useWritePset';
import { getSlotDraftKey } from '@/domain/psetDraft';
import { findToolPset, getToolName } from '@/domain/tool';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ToolScreenProps } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { PsetEditor } from './components/PsetEditor';
import { usePsetEditor } from './usePsetEditor';

export function PsetEditorScreen({ route }: ToolScreenProps<'PsetEditor'>): ReactElement {
  const { slot } = route.params;
  return <SlotEditor key={slot} slot={slot} />;
}

function SlotEditor({ slot }: { slot: number }): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets', 'common']);
  const { virtualPsetService } = useServices();
  const { showToast } = useOverlay();
  const tool = useConnectedTool();
  const title = t('psets:slotTitle', { slot });
  const editor = usePsetEditor({
    draftKey: getSlotDraftKey(tool.info.serial, slot),
    storedPset: findToolPset(tool, slot)?.pset ?? null,
    defaultName: title,
    ranges: tool.info.ranges,
  });
  const writePset = useWritePset(editor.form.settings.units);

  const write = useAction(async () => {
    const pset = editor.submitForm();
    if (pset) {
      await writePset(tool, slot, pset);
    }
  });

  const saveAsVirtual = useAction(async () => {
    const pset = editor.submitForm();
    if (pset) {
      const targetModel = tool.info.model;
      const saved = await virtualPsetService.saveVirtualPset({ targetModel, pset });
      showToast(t('psets:saved', { name: saved.pset.name }));
    }
  });

  return (
    <PsetEditor
      editor={editor}
      location="tool"
      title={title}
      subtitle={getToolName(tool)}
      buttons={[
        { variant: 'secondary', label: t('saveAsVirtual'), action: saveAsVirtual },
        { icon: 'upload', label: t('common:write'), action: write },
      ]}
    />
  );
}
