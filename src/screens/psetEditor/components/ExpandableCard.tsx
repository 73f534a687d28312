import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { GAP, SCREEN_MARGIN } from '@/theme/metrics';

interface ExpandableCardProps extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  title: string;
  summary: string;
  /** Before the chevron. */
  trailing?: ReactNode;
  isExpanded: boolean;
  onToggle(): void;
  /** Shown while the card is expanded, as is `footer`, which has no padding. */
  children: ReactNode;
  footer: ReactNode;
}

export function ExpandableCard({
  icon,
  tone,
  title,
  summary,
  trailing,
  isExpanded,
  onToggle,
  children,
  footer,
}: ExpandableCardProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  return (
    <ListCard>
      <ListRow
        aria-expanded={isExpanded}
        leading={!isNarrowLayout && !isLargeText && <IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={summary}
        trailing={
          <View style={[styles.trailing, isLargeText && styles.fullWidth]}>
            {trailing}
            <View style={styles.chevron}>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
            </View>
          </View>
        }
        onPress={onToggle}
      />
      {isExpanded && <View style={styles.body}>{children}</View>}
      {isExpanded && footer}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fullWidth: { flex: 1 },
  chevron: { marginLeft: 'auto' },
  body: {
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: GAP,
    paddingBottom: SCREEN_MARGIN,
  },
});
