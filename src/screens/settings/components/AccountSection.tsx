import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/AccountCard';
import { CloudFailureBanner } from '@/components/account/CloudFailureBanner';
import { SyncButton } from '@/components/account/SyncButton';
import { useLastSyncText } from '@/components/account/useLastSyncText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useFailureText } from '@/hooks/useFailureText';
import { useAccountStore, useIsSignedIn } from '@/stores/useAccountStore';
import { useSyncStore } from '@/stores/useSyncStore';

export function AccountSection({ onOpenAccount }: { onOpenAccount(): void }): ReactElement {
  const { t } = useTranslation('account');
  const getFailureText = useFailureText();
  const account = useAccountStore(state => state.account);
  const isSignedIn = useIsSignedIn();
  const syncErrorCode = useSyncStore(state => state.errorCode);
  const lastSyncText = useLastSyncText();

  if (!account) {
    return (
      <AccountCard title={t('title')} subtitle={t('signedOutSummary')} onPress={onOpenAccount}>
        <Button icon="login" label={t('signIn')} onPress={onOpenAccount} />
      </AccountCard>
    );
  }

  const expiryText = getFailureText('session_expired');
  return (
    <>
      <AccountCard title={account.email} subtitle={lastSyncText} onPress={onOpenAccount}>
        {isSignedIn ? (
          <SyncButton />
        ) : (
          <Button icon="login" label={expiryText.title} onPress={onOpenAccount} />
        )}
      </AccountCard>
      {isSignedIn && syncErrorCode && <CloudFailureBanner errorCode={syncErrorCode} />}
      {!isSignedIn && <Banner tone="warning" message={expiryText.remedy} />}
    </>
  );
}
