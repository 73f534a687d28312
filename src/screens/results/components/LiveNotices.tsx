import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { NewLossBanner } from '@/components/result/ResultLossBanners';
import { LockedToolBanner } from '@/components/tool/LockedToolBanner';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

/** Each notice renders only while it applies. */
export const LiveNotices = memo(function LiveNotices(): ReactElement {
  const { t } = useTranslation('results', { keyPrefix: 'live.noActivePset' });
  const navigation = useNavigation<ToolNavigation>();
  const isBesideToolHome = useIsWideLayout();
  const { info, status } = useConnectedTool();

  return (
    <>
      {!isBesideToolHome && <LockedToolBanner />}
      {status.activeSlot === null && (
        <Banner
          tone="warning"
          title={t('title')}
          message={t('message')}
          action={{ label: t('action'), onPress: () => navigation.navigate('PsetList') }}
        />
      )}
      <NewLossBanner toolSerial={info.serial} />
    </>
  );
});
