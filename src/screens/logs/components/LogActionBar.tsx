import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/layout/ActionBar';
import { useOverlay } from '@/components/overlay/useOverlay';
import type { LogRetrieval } from '@/domain/toolLog';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useShareRetrieval } from '@/screens/logs/useRetrievalActions';
import { useIsRetrievingLogs } from '@/stores/useLogRetrievalStore';

interface LogActionBarProps {
  toolSerial: string;
  isConnected: boolean;
  latestRetrieval: LogRetrieval | undefined;
}

export function LogActionBar({
  toolSerial,
  isConnected,
  latestRetrieval,
}: LogActionBarProps): ReactElement {
  const { t } = useTranslation(['logs', 'common']);
  const { logRetrievalService } = useServices();
  const { showToast } = useOverlay();
  const isRetrieving = useIsRetrievingLogs(toolSerial);
  const shareRetrieval = useShareRetrieval();
  const retrieveLogs = useAction(async () => {
    await logRetrievalService.retrieveLogs(toolSerial);
    showToast(t('retrieved'));
  });
  return (
    <ActionBar>
      {isConnected && (
        <Button
          variant={latestRetrieval ? 'secondary' : 'primary'}
          icon="tray-arrow-down"
          label={t('retrieve')}
          isBusy={isRetrieving}
          onPress={retrieveLogs.run}
        />
      )}
      {latestRetrieval && (
        <Button
          icon="share-variant-outline"
          label={t('common:share')}
          isBusy={shareRetrieval.isPending}
          isDisabled={isRetrieving}
          onPress={() => shareRetrieval.run(latestRetrieval)}
        />
      )}
    </ActionBar>
  );
}
