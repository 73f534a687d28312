import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useCatalogueStatus } from '@/hooks/useCatalogues';
import { useFormatters } from '@/hooks/useFormatters';
import { GAP } from '@/theme/metrics';

export function CatalogueFooter(): ReactElement | null {
  const { t } = useTranslation('errorCodes');
  const { formatDate } = useFormatters();
  const { data: status } = useCatalogueStatus();
  if (!status) {
    return null;
  }
  const { errorCodeVersion: version, lastSyncAt } = status;
  return (
    <View style={styles.footer}>
      <Icon name="cloud-check-outline" size={16} color="secondaryText" />
      <AppText variant="detail" color="secondaryText" style={styles.text}>
        {lastSyncAt === null
          ? t('footer.bundled', { version })
          : t('footer.synced', { version, date: formatDate(lastSyncAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: GAP,
  },
  text: { flexShrink: 1 },
});
