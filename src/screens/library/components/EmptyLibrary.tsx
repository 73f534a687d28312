import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { Action } from '@/hooks/useAction';
import { useCreateVirtualPset } from '@/screens/library/useCreateVirtualPset';
import type { LibraryFilter } from '@/screens/library/useLibraryItems';

interface EmptyLibraryProps {
  filter: LibraryFilter;
  importFile: Action;
}

export function EmptyLibrary({ filter, importFile }: EmptyLibraryProps): ReactElement {
  const { t } = useTranslation('library');
  const createVirtualPset = useCreateVirtualPset();
  return (
    <EmptyState
      icon="folder-multiple-outline"
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
    >
      {filter !== 'backups' && (
        <Button icon="plus" label={t('empty.create')} onPress={createVirtualPset} />
      )}
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('empty.import')}
        isBusy={importFile.isPending}
        onPress={importFile.run}
      />
    </EmptyState>
  );
}
