import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { DISABLED_OPACITY, GAP, SCREEN_MARGIN } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** Beside the title, typically a `Tag`. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  /** Below the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** A string is shown as secondary text. With large text it moves below the title. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  /** Adds a visible menu button, and makes a long press open the same menu. */
  onOpenMenu?(): void;
  /** Names the row in the menu button's label. Defaults to `title`. */
  menuName?: string;
}

export function ListRow({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  children,
  leading,
  trailing,
  hasChevron = false,
  isDisabled = false,
  onPress,
  onOpenMenu,
  menuName = title,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const style = [styles.content, onOpenMenu && styles.besideMenu, isDisabled && styles.disabled];

  const trailingContent =
    typeof trailing === 'string' ? (
      <AppText color="secondaryText" style={!isLargeText && styles.trailingText}>
        {trailing}
      </AppText>
    ) : (
      trailing
    );

  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {subtitle !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {subtitle}
          </AppText>
        )}
        {children}
        {isLargeText && <View style={styles.titleLine}>{trailingContent}</View>}
      </View>
      {!isLargeText && trailingContent}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          disabled={isDisabled}
          onPress={onPress}
          onLongPress={onOpenMenu}
          style={style}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={style} {...accessibilityProps}>
          {content}
        </View>
      )}
      {onOpenMenu && (
        <IconButton
          icon="dots-vertical"
          color="secondaryText"
          label={t('menuFor', { name: menuName })}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  besideMenu: { paddingRight: 0 },
  disabled: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  trailingText: { maxWidth: '45%', textAlign: 'right' },
});
