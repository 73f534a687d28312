import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The part of the touch target that lies above and below the visible pill. */
const TOUCH_PADDING = 5;

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** The chip opens a list of options instead of being one. */
  hasMenu?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, hasMenu = false, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={hasMenu ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText variant="bodyStrong" color={color}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(palette => ({
  touchTarget: { paddingVertical: TOUCH_PADDING, borderRadius: RADII.pill },
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * TOUCH_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
  selectedPill: { backgroundColor: palette.primary },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SCREEN_MARGIN,
    marginVertical: -TOUCH_PADDING,
  },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
}));
