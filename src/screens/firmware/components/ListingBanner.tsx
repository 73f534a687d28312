import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { FirmwareOption } from '@/domain/firmware/firmwareOption';
import type { ToolNavigation } from '@/navigation/routes';
import { useIsSignedIn } from '@/stores/useAccountStore';

/** Leads to Account while the user is signed out, or while none of `options` is listed. */
export function ListingBanner({ options }: { options: FirmwareOption[] }): ReactElement | null {
  const { t } = useTranslation('firmware');
  const navigation = useNavigation<ToolNavigation>();
  const isSignedIn = useIsSignedIn();

  if (isSignedIn && options.some(option => option.listedFirmware)) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="cloud-outline"
      message={t(isSignedIn ? 'listing.syncMessage' : 'listing.signInMessage')}
      action={{
        label: t(isSignedIn ? 'listing.openAccount' : 'listing.signIn'),
        onPress: () => navigation.navigate('Account'),
      }}
    />
  );
}
