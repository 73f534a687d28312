import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Wordmark } from '@/components/brand/Wordmark';
import { Button } from '@/components/common/Button';
import { HelpButton } from '@/components/common/HelpButton';
import { ActionBar } from '@/components/layout/ActionBar';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

import { DeviceSection } from './components/DeviceSection';
import { NoDeviceSection } from './components/NoDeviceSection';
import { RecentToolsSection } from './components/RecentToolsSection';
import { UnfinishedUpgrades } from './components/UnfinishedUpgrades';
import { UnsupportedSection } from './components/UnsupportedSection';
import { UpgradeModeView } from './components/UpgradeModeView';
import { useDeviceSelection } from './useDeviceSelection';
import { useUpgradeMode } from './useUpgradeMode';

export function ConnectScreen(): ReactElement {
  const { t } = useTranslation(['connect', 'common']);
  const selection = useDeviceSelection();
  const { phase, selectedDevice, failureCode, connectDevice } = selection;
  const upgradeMode = useUpgradeMode();

  if (upgradeMode) {
    return <UpgradeModeView {...upgradeMode} />;
  }
  return (
    <Screen
      header={
        <HeaderBar trailing={<HelpButton topic="connect" />}>
          <Wordmark />
        </HeaderBar>
      }
      footer={
        selectedDevice && (
          <ActionBar>
            <Button
              icon={failureCode ? 'refresh' : 'usb'}
              label={failureCode ? t('common:retry') : t('connect')}
              isBusy={phase !== 'disconnected'}
              onPress={connectDevice}
            />
          </ActionBar>
        )
      }
    >
      <ScreenScrollView>
        <UnfinishedUpgrades device={selectedDevice} />
        {phase === 'unsupported' && <UnsupportedSection />}
        {phase !== 'unsupported' && !selectedDevice && <NoDeviceSection />}
        {selectedDevice && <DeviceSection selection={selection} />}
        {selectedDevice && <RecentToolsSection />}
      </ScreenScrollView>
    </Screen>
  );
}
