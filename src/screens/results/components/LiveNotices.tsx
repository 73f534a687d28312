import { memo, type ReactElement } from 'react';

import { NewLossBanner } from '@/components/result/ResultLossBanners';
import { LockedToolBanner } from '@/components/tool/LockedToolBanner';
import { NoActivePsetBanner } from '@/components/tool/NoActivePsetBanner';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useConnectedTool } from '@/stores/useConnectionStore';

/** Each notice renders only while it applies. */
export const LiveNotices = memo(function LiveNotices(): ReactElement {
  const isBesideToolHome = useIsWideLayout();
  const { info } = useConnectedTool();

  return (
    <>
      {!isBesideToolHome && <LockedToolBanner />}
      <NoActivePsetBanner />
      <NewLossBanner toolSerial={info.serial} />
    </>
  );
});
