import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADII } from '@/theme/metrics';
import { createStylesHook, usePalette } from '@/theme/usePalette';

/** The share of the bar's width on each side of the limit window, in percent. */
const OUTSIDE_PERCENT = 20;
const MARKER_SIZE = 22;

interface LimitBarProps {
  min: number;
  max: number;
  target: number | null;
  /** Null draws no marker. A value far outside the limits stays at the end of the bar. */
  marker: { value: number; tone: 'ok' | 'nok' } | null;
  /** Spread below the bar, for the minimum, target and maximum. */
  labels: string[];
}

/** Shows where a value lies relative to its limits. */
export function LimitBar({ min, max, target, marker, labels }: LimitBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const scalePercent = scaleLinear([min, max], [OUTSIDE_PERCENT, 100 - OUTSIDE_PERCENT]);

  function getPosition(value: number): { left: `${number}%` } {
    return { left: `${Math.min(Math.max(scalePercent(value), 3), 97)}%` };
  }

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.track}>
        <View style={styles.window} />
        {target !== null && <View style={[styles.targetLine, getPosition(target)]} />}
        {marker && (
          <View
            style={[
              styles.marker,
              getPosition(marker.value),
              { backgroundColor: palette[marker.tone] },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        {labels.map((label, index) => (
          <AppText
            key={index}
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  container: { gap: 9, paddingTop: 7 },
  track: {
    height: 8,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.track,
  },
  window: {
    flex: 1,
    marginHorizontal: `${OUTSIDE_PERCENT}%`,
    backgroundColor: palette.ok,
    opacity: 0.55,
  },
  targetLine: {
    position: 'absolute',
    width: 1,
    height: 18,
    backgroundColor: palette.secondaryText,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: palette.markerOutline,
    borderRadius: RADII.pill,
  },
  labels: { flexDirection: 'row', paddingHorizontal: '5%' },
  label: { flex: 1 },
}));
