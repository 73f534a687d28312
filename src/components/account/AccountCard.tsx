import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandSurface } from '@/components/brand/BrandSurface';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { GAP, RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { BRAND_PALETTE } from '@/theme/palettes';

interface AccountCardProps {
  title: string;
  subtitle?: string;
  onPress?(): void;
  /** Below the title row, typically a button. */
  children?: ReactNode;
}

export function AccountCard({
  title,
  subtitle,
  onPress,
  children,
}: AccountCardProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <BrandSurface style={styles.card}>
      <ListRow
        title={title}
        subtitle={subtitle}
        hasChevron={onPress !== undefined}
        onPress={onPress}
        leading={
          !isNarrowLayout && (
            <View style={styles.avatar}>
              <Icon name="account-outline" size={24} />
            </View>
          )
        }
      />
      {children && <View style={styles.content}>{children}</View>}
    </BrandSurface>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6, borderRadius: RADII.card },
  avatar: { padding: GAP, borderRadius: RADII.pill, backgroundColor: BRAND_PALETTE.neutralTint },
  content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 10 },
});
