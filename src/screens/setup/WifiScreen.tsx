import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ConnectedToolHeader } from '@/components/tool/ConnectedToolHeader';
import { hasWifi } from '@/domain/toolModel';
import type { ToolScreenProps } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { WifiForm } from './components/WifiForm';

export function WifiScreen({ navigation }: ToolScreenProps<'Wifi'>): ReactElement {
  const { t } = useTranslation('setup');
  const tool = useConnectedTool();

  if (hasWifi(tool.info)) {
    return <WifiForm tool={tool} />;
  }
  return (
    <Screen header={<ConnectedToolHeader title={t('wifi.title')} helpTopic="setup" />}>
      <ScreenScrollView>
        <EmptyState
          icon="wifi-off"
          title={t('wifi.noRadio.title')}
          message={t('wifi.noRadio.message', { model: tool.info.model })}
        >
          <Button variant="secondary" label={t('wifi.noRadio.back')} onPress={navigation.goBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
