import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

interface ChartMarkerProps {
  x: number;
  y: number;
  color: ColorName;
}

/** Highlights one point inside a `ChartFrame`. */
export function ChartMarker({ x, y, color }: ChartMarkerProps): ReactElement {
  const palette = usePalette();
  return (
    <Circle cx={x} cy={y} r={5} fill={palette[color]} stroke={palette.surface} strokeWidth={1.5} />
  );
}
