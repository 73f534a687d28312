import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/AccountCard';
import { CloudFailureBanner } from '@/components/account/CloudFailureBanner';
import { SyncButton } from '@/components/account/SyncButton';
import { useLastSyncText } from '@/components/account/useLastSyncText';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { Account } from '@/domain/account';
import { useAction } from '@/hooks/useAction';
import { useCatalogueStatus } from '@/hooks/useCatalogues';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useSyncStore } from '@/stores/useSyncStore';

import { CatalogueCard } from './CatalogueCard';

export function AccountOverview({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { accountService } = useServices();
  const { confirmAction, showToast } = useOverlay();
  const { formatDate } = useFormatters();
  const statusQuery = useCatalogueStatus();
  const lastSyncText = useLastSyncText();
  const syncErrorCode = useSyncStore(state => state.errorCode);
  const errorCode = useIsOnline() ? syncErrorCode : 'offline';

  const signOutAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('signOut.confirmTitle'),
      subtitle: t('signOut.confirmMessage'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) {
      await accountService.signOut();
      navigation.goBack();
      showToast(t('signOut.done'));
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <ActionBar>
          <SyncButton />
        </ActionBar>
      }
    >
      <ScreenScrollView>
        <AccountCard title={account.email} subtitle={lastSyncText} />
        {errorCode && <CloudFailureBanner errorCode={errorCode} />}
        <QueryContent query={statusQuery}>
          {status => <CatalogueCard status={status} />}
        </QueryContent>
        <ListCard>
          <ListRow
            title={t('signOut.label')}
            subtitle={t('signedInUntil', { date: formatDate(account.expiresAt) })}
            leading={<IconTile icon="logout" />}
            onPress={signOutAction.run}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
