import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';

const TEXT_COLORS = {
  step: 'text',
  activeSlot: 'onPrimary',
  usedSlot: 'info',
  emptySlot: 'secondaryText',
} satisfies Record<string, ColorName>;

interface NumberBadgeProps {
  number: number;
  variant?: keyof typeof TEXT_COLORS;
}

/** The number of a step, or the two-digit number of a Pset slot. */
export function NumberBadge({ number, variant = 'step' }: NumberBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[variant]]}>
      <AppText variant="badge" color={TEXT_COLORS[variant]} maxFontSizeMultiplier={1.4}>
        {String(number).padStart(variant === 'step' ? 1 : 2, '0')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: RADII.tile,
  },
  step: { width: 32, height: 32, backgroundColor: palette.field },
  activeSlot: { backgroundColor: palette.primary },
  usedSlot: { backgroundColor: palette.infoTint },
  emptySlot: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.strongBorder },
}));
