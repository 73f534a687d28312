import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

/** Renders only while the connected tool has no active Pset. */
export function NoActivePsetBanner(): ReactElement | null {
  const { t } = useTranslation('results', { keyPrefix: 'live.noActivePset' });
  const navigation = useNavigation<ToolNavigation>();
  const { status } = useConnectedTool();

  if (status.activeSlot !== null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('title')}
      message={t('message')}
      action={{ label: t('action'), onPress: () => navigation.navigate('PsetList') }}
    />
  );
}
