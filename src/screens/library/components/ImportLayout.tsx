import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { DuplicateResolution } from '@/domain/library/sharedFile';
import { useAction } from '@/hooks/useAction';

interface ImportLayoutProps {
  fileName: string | null;
  /** Undefined until the Library has been read, which hides the actions. */
  hasDuplicates: boolean | undefined;
  successMessage: string;
  onImport(resolution: DuplicateResolution): Promise<void>;
  children: ReactNode;
}

/** The header and actions around the preview of either file type. */
export function ImportLayout({
  fileName,
  hasDuplicates,
  successMessage,
  onImport,
  children,
}: ImportLayoutProps): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { showToast } = useOverlay();

  const importAction = useAction(async (resolution: DuplicateResolution) => {
    await onImport(resolution);
    showToast(successMessage);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const actionBar = (
    <ActionBar>
      {hasDuplicates && (
        <Button
          variant="secondary"
          label={t('import.replace')}
          isBusy={importAction.pendingInput === 'replace'}
          onPress={() => importAction.run('replace')}
        />
      )}
      <Button
        icon={hasDuplicates ? undefined : 'tray-arrow-down'}
        label={t(hasDuplicates ? 'import.keepBoth' : 'import.confirm')}
        isBusy={importAction.pendingInput === 'keep_both'}
        onPress={() => importAction.run('keep_both')}
      />
    </ActionBar>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('import.title')} subtitle={fileName ?? undefined} />}
      footer={hasDuplicates !== undefined && actionBar}
    >
      {children}
    </Screen>
  );
}
