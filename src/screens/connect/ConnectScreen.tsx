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
import { UnsupportedSection } from './components/UnsupportedSection';
import { useDeviceSelection } from './useDeviceSelection';

export function ConnectScreen(): ReactElement {
  const { t } = useTranslation(['connect', 'common']);
  const selection = useDeviceSelection();
  const { phase, selectedDevice, failureCode, connectDevice } = selection;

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
        {phase === 'unsupported' && <UnsupportedSection />}
        {phase !== 'unsupported' && !selectedDevice && <NoDeviceSection />}
        {selectedDevice && <DeviceSection selection={selection} />}
      </ScreenScrollView>
    </Screen>
  );
}
