import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Wordmark } from '@/components/brand/Wordmark';
import { AppText } from '@/components/common/AppText';
import { useServices } from '@/hooks/useServices';
import { GAP } from '@/theme/metrics';

export function BrandFooter(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = useServices().platform.deviceInfo;
  return (
    <View accessible style={styles.footer}>
      <Logo size={40} />
      <View>
        <Wordmark />
        <AppText variant="detail" color="secondaryText">
          {t('version', { version: appVersion })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingVertical: GAP,
  },
});
