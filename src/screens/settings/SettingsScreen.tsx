import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import type { SettingsNavigation } from '@/navigation/routes';

import { AccountSection } from './components/AccountSection';
import { BrandFooter } from './components/BrandFooter';
import { PreferenceList } from './components/PreferenceList';

const SUPPORT_LINKS = [
  { routeName: 'FirmwareDownloads', labelKey: 'firmwareDownloads', icon: 'chip', tone: 'info' },
  { routeName: 'Help', labelKey: 'help', icon: 'help-circle-outline', tone: 'warning' },
  { routeName: 'About', labelKey: 'about', icon: 'information-outline', tone: 'neutral' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation<SettingsNavigation>();
  return (
    <Screen header={<PageHeader title={t('title')} />}>
      <ScreenScrollView>
        <AccountSection onOpenAccount={() => navigation.navigate('Account')} />
        <SectionHeader title={t('preferences')} />
        <PreferenceList />
        <SectionHeader title={t('support.title')} />
        <ListCard>
          {SUPPORT_LINKS.map(({ routeName, labelKey, icon, tone }) => (
            <ListRow
              key={routeName}
              hasChevron
              title={t(`support.${labelKey}`)}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </ListCard>
        <BrandFooter />
      </ScreenScrollView>
    </Screen>
  );
}
