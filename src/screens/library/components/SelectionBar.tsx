import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/layout/ActionBar';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useVirtualPsets } from '@/hooks/useVirtualPsets';
import type { PsetSelection } from '@/screens/library/usePsetSelection';

/** Shares the selected virtual Psets as one file. */
export function SelectionBar({ selection }: { selection: PsetSelection }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { sharedFileService } = useServices();
  const virtualPsets = useVirtualPsets().data ?? [];
  const selectedPsets = virtualPsets.filter(({ id }) => selection.selectedIds.has(id));
  const count = selectedPsets.length;

  const share = useAction(async () => {
    await sharedFileService.sharePsets(selectedPsets);
    selection.endSelection();
  });

  return (
    <ActionBar>
      <Button variant="secondary" label={t('common:cancel')} onPress={selection.endSelection} />
      <Button
        icon="share-variant-outline"
        label={count === 0 ? t('common:share') : t('selection.share', { count })}
        isDisabled={count === 0}
        isBusy={share.isPending}
        onPress={share.run}
      />
    </ActionBar>
  );
}
