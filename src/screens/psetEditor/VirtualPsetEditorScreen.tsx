import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { VirtualPset } from '@/domain/pset';
import { getVirtualDraftKey } from '@/domain/psetDraft';
import { findToolModel, type ToolRanges } from '@/domain/toolModel';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useVirtualPsets } from '@/hooks/useVirtualPsets';
import type { LibraryScreenProps } from '@/navigation/routes';
import { useToolIfConnected } from '@/stores/useConnectionStore';

import { PsetEditor } from './components/PsetEditor';
import { usePsetEditor } from './usePsetEditor';

interface VirtualEditorProps {
  targetModel: string;
  /** Absent for a new virtual Pset. */
  virtualPset?: VirtualPset;
}

export function VirtualPsetEditorScreen({
  route: { params },
}: LibraryScreenProps<'VirtualPsetEditor'>): ReactElement {
  return 'virtualPsetId' in params ? (
    <SavedPsetResolver key={params.virtualPsetId} virtualPsetId={params.virtualPsetId} />
  ) : (
    <RangeResolver key={params.targetModel} targetModel={params.targetModel} />
  );
}

/** Opens only from the Library, whose list is loaded. On a tablet, that list can delete the Pset. */
function SavedPsetResolver({ virtualPsetId }: { virtualPsetId: string }): ReactElement {
  const { t } = useTranslation('psetEditor');
  const virtualPset = useVirtualPsets().data?.find(({ id }) => id === virtualPsetId);
  return virtualPset ? (
    <RangeResolver targetModel={virtualPset.targetModel} virtualPset={virtualPset} />
  ) : (
    <UnavailableEditor
      icon="file-question-outline"
      title={t('deleted.title')}
      message={t('deleted.message')}
    />
  );
}

/** A connected tool's own ranges take precedence over those of the model catalogue. */
function RangeResolver(editorProps: VirtualEditorProps): ReactElement {
  const { t } = useTranslation('psetEditor');
  const model = editorProps.targetModel;
  const toolInfo = useToolIfConnected()?.info;
  const ranges = (toolInfo?.model === model ? toolInfo : findToolModel(model))?.ranges;
  return ranges ? (
    <VirtualEditor {...editorProps} ranges={ranges} />
  ) : (
    <UnavailableEditor
      icon="usb"
      title={t('unknownModel.title', { model })}
      message={t('unknownModel.message')}
    />
  );
}

function VirtualEditor({
  targetModel,
  virtualPset,
  ranges,
}: VirtualEditorProps & { ranges: ToolRanges }): ReactElement {
  const { t } = useTranslation(['psetEditor', 'psets', 'common']);
  const navigation = useNavigation();
  const { draftService, virtualPsetService } = useServices();
  const { showToast } = useOverlay();
  const id = virtualPset?.id;
  const draftKey = getVirtualDraftKey(id === undefined ? { targetModel } : { virtualPsetId: id });
  const editor = usePsetEditor({
    draftKey,
    storedPset: virtualPset?.pset ?? null,
    defaultName: t('defaultName'),
    ranges,
  });

  const save = useAction(async () => {
    const pset = editor.submitForm();
    if (pset) {
      const saved = await virtualPsetService.saveVirtualPset({ id, targetModel, pset });
      draftService.discardDraft(draftKey);
      showToast(t('psets:saved', { name: saved.pset.name }));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  return (
    <PsetEditor
      editor={editor}
      location="library"
      title={t('virtualTitle')}
      subtitle={targetModel}
      buttons={[{ icon: 'content-save-outline', label: t('common:save'), action: save }]}
    />
  );
}

function UnavailableEditor(emptyStateProps: ComponentProps<typeof EmptyState>): ReactElement {
  const { t } = useTranslation(['psetEditor', 'common']);
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={t('virtualTitle')} />}>
      <ScreenScrollView>
        <EmptyState {...emptyStateProps}>
          <Button variant="secondary" label={t('common:close')} onPress={navigation.goBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
