import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { findToolPset } from '@/domain/tool';
import { useConnectedTool } from '@/stores/useConnectionStore';
import { useLiveResultsStore } from '@/stores/useLiveResultsStore';

import { LiveResultList } from './components/LiveResultList';
import { LiveResultsLayout } from './components/LiveResultsLayout';
import { ResultExportButton } from './components/ResultExportButton';
import { useLiveMonitoring } from './useLiveMonitoring';

export function LiveResultsScreen(): ReactElement {
  const { t } = useTranslation('results');
  const tool = useConnectedTool();
  const [isPaused, setIsPaused] = useState(false);
  const hasResults = useLiveResultsStore(state => state.results.length > 0);
  useLiveMonitoring(isPaused);

  const toolSerial = tool.info.serial;
  const activePset = findToolPset(tool, tool.status.activeSlot);

  return (
    <LiveResultsLayout
      subtitle={
        activePset ? t('pset', { slot: activePset.slot, name: activePset.pset.name }) : undefined
      }
      pauseButton={
        <Button
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'live.resume' : 'live.pause')}
          isDisabled={!hasResults}
          onPress={() => setIsPaused(!isPaused)}
        />
      }
      exportButton={<ResultExportButton filter={{ toolSerial }} isDisabled={!hasResults} />}
    >
      <LiveResultList toolSerial={toolSerial} activePset={activePset} isPaused={isPaused} />
    </LiveResultsLayout>
  );
}
