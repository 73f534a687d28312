import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandSurface } from '@/components/brand/BrandSurface';
import { Logo } from '@/components/brand/Logo';
import { Wordmark } from '@/components/brand/Wordmark';
import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { useServices } from '@/hooks/useServices';
import { RADII } from '@/theme/metrics';

export function AppIdentity(): ReactElement {
  const { t } = useTranslation('help');
  const { appVersion, buildNumber, deviceModel, systemName, systemVersion } =
    useServices().platform.deviceInfo;
  const version = t('about.versionAndBuild', { version: appVersion, build: buildNumber });
  return (
    <>
      <BrandSurface style={styles.brand}>
        <Logo size={72} />
        <Wordmark />
        <AppText color="secondaryText" align="center">
          {t('about.tagline')}
        </AppText>
      </BrandSurface>
      <ListCard>
        <ListRow accessible title={t('about.version')} trailing={version} />
        <ListRow accessible title={t('about.device')} trailing={deviceModel} />
        <ListRow accessible title={t('about.system')} trailing={`${systemName} ${systemVersion}`} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 10, padding: 24, borderRadius: RADII.card },
});
