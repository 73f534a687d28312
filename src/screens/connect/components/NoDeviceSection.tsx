import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { IconTile } from '@/components/common/IconTile';
import { InstructionList } from '@/components/common/InstructionList';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectionStore } from '@/stores/useConnectionStore';

import { ConnectHero } from './ConnectHero';
import { RecentToolsSection } from './RecentToolsSection';

export function NoDeviceSection(): ReactElement {
  const { t } = useTranslation('connect');
  const navigation = useNavigation<ToolNavigation>();
  const wasUnplugged = useConnectionStore(state => state.failureCode === 'tool_disconnected');

  return (
    <>
      {wasUnplugged && (
        <Banner tone="info" icon="power-plug-off-outline" message={t('disconnected')} />
      )}
      <ConnectHero
        title={t('noDevice.title')}
        message={t('noDevice.message')}
        isPluggedIn={false}
      />
      <InstructionList
        instructions={[
          t('noDevice.fitBattery'),
          t('noDevice.connectCable'),
          t('noDevice.wakeTool'),
        ]}
      />
      <RecentToolsSection />
      <ListCard>
        <ListRow
          hasChevron
          leading={<IconTile icon="cable-data" tone="info" />}
          title={t('noDevice.notFoundTitle')}
          subtitle={t('noDevice.notFoundMessage')}
          onPress={() => navigation.navigate('HelpArticle', { topic: 'connect' })}
        />
      </ListCard>
    </>
  );
}
