import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/components/brand/GradientFill';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Measurement } from '@/components/common/Measurement';
import { Touchable } from '@/components/common/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { RADII } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { createStylesHook, usePalette } from '@/theme/usePalette';

interface HomeCardProps {
  title: string;
  caption: string;
  /** Null shows a dash. */
  value: string | null;
  unit?: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

/** A half-width card with one large figure, which opens its feature. */
export function HomeCard({
  title,
  caption,
  value,
  unit,
  icon,
  tone,
  onPress,
}: HomeCardProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const isNarrowLayout = useIsNarrowLayout();
  const figure = value === null ? null : `${value} ${unit ?? ''}`.trim();

  return (
    <Touchable
      aria-label={[title, figure, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, isLargeText && styles.fullWidth]}
    >
      <GradientFill
        startColor={palette.surface}
        endColor={palette[`${tone}Tint`]}
        vector={{ x1: 0.45, y1: 0.4, x2: 1, y2: 0.5 }}
      />
      <View style={styles.titleAndFigure}>
        <AppText variant="rowTitle">{title}</AppText>
        <View style={styles.figureLine}>
          <View style={styles.figure}>
            <Measurement
              variant="figure"
              color={tone}
              value={value ?? '–'}
              unit={value === null ? undefined : unit}
            />
          </View>
          {!isNarrowLayout && <Icon name={icon} size={24} color={tone} />}
        </View>
      </View>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  fullWidth: { flexBasis: '100%' },
  // The title is read first, although it is drawn below the figure.
  titleAndFigure: { flexDirection: 'column-reverse' },
  figureLine: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: 2 },
  figure: { flex: 1 },
}));
