import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useServices } from '@/hooks/useServices';
import type { ToolNavigation } from '@/navigation/routes';

import { ConnectHero } from './ConnectHero';

export function UnsupportedSection(): ReactElement {
  const { t } = useTranslation('connect');
  const navigation = useNavigation<ToolNavigation>();
  const isAndroid = useServices().platform.deviceInfo.systemName === 'Android';

  return (
    <>
      <ConnectHero
        title={t(isAndroid ? 'unsupported.noHostTitle' : 'unsupported.iosTitle')}
        message={t(isAndroid ? 'unsupported.noHostMessage' : 'unsupported.iosMessage')}
        isPluggedIn={false}
      />
      <SectionHeader title={t('unsupported.availableHere')} />
      <ListCard>
        <ListRow
          hasChevron
          leading={<IconTile icon="tune-variant" tone="info" />}
          title={t('unsupported.libraryTitle')}
          subtitle={t('unsupported.libraryMessage')}
          onPress={() => navigation.navigate('LibraryTab')}
        />
        <ListRow
          hasChevron
          leading={<IconTile icon="alert-circle-outline" tone="warning" />}
          title={t('unsupported.errorsTitle')}
          subtitle={t('unsupported.errorsMessage')}
          onPress={() => navigation.navigate('ErrorsTab')}
        />
      </ListCard>
    </>
  );
}
