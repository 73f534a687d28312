import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import licenses from '@/assets/licenses.generated.json';
import { Banner } from '@/components/common/Banner';
import { ListCardItem } from '@/components/common/ListCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenList } from '@/components/layout/ScreenList';

import { AppIdentity } from './components/AppIdentity';
import { LicenseRow } from './components/LicenseRow';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('help');
  const { components, texts } = licenses;
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <ScreenList
        data={components}
        header={
          <>
            <AppIdentity />
            <Banner tone="info" icon="translate" message={t('about.translations')} />
            <SectionHeader title={t('about.licenses')} />
          </>
        }
        renderItem={({ item: { name, license, textIndex }, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === components.length - 1}>
            <LicenseRow name={name} license={license} text={texts[textIndex]} />
          </ListCardItem>
        )}
      />
    </Screen>
  );
}
