import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

const DOT_SPACING = 18;

/** Fills its parent with dots. `hasFadedEdges` blends them into the screen's background. */
export const DotGrid = memo(function DotGrid({
  hasFadedEdges = false,
}: {
  hasFadedEdges?: boolean;
}): ReactElement {
  const palette = usePalette();
  const patternId = useId();
  const fadeId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={DOT_SPACING}
            height={DOT_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle
              cx={DOT_SPACING / 2}
              cy={DOT_SPACING / 2}
              r={1.2}
              fill={palette.strongBorder}
              opacity={0.55}
            />
          </Pattern>
          <RadialGradient id={fadeId}>
            <Stop offset={0.45} stopColor={palette.background} stopOpacity={0} />
            <Stop offset={1} stopColor={palette.background} stopOpacity={1} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        {hasFadedEdges && <Rect width="100%" height="100%" fill={`url(#${fadeId})`} />}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
