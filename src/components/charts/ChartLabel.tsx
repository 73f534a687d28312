import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import type { ColorName } from '@/theme/palettes';
import { TEXT_VARIANTS } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

const { fontFamily, fontSize } = TEXT_VARIANTS.chartLabel;
const HALF_DIGIT_HEIGHT = 4;

interface ChartLabelProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  anchor?: TextAnchor;
  color?: ColorName;
  children: string;
}

/** One line of text inside a `ChartFrame`. */
export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  color = 'secondaryText',
  children,
}: ChartLabelProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      x={x}
      y={y + HALF_DIGIT_HEIGHT}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={palette[color]}
    >
      {children}
    </Text>
  );
}
