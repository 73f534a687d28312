import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { GAP } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { createStylesHook } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Measurement } from './Measurement';

interface Figure {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
}

/** Key figures side by side, for use inside a `Card`. */
export function FigureStrip({ figures }: { figures: Figure[] }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, unit, color }, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, isLargeText ? styles.wideFigure : index > 0 && styles.divided]}
        >
          <Measurement value={value} unit={unit} color={color} align="center" />
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP, marginHorizontal: -GAP },
  figure: { flex: 1, gap: 2, paddingHorizontal: 4 },
  wideFigure: { minWidth: '50%' },
  divided: { borderLeftWidth: 1, borderColor: palette.border },
}));
