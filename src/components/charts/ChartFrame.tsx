import { type ScaleLinear, scaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutWidth } from '@/hooks/useLayoutWidth';

interface Edges {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The area inside the axes: its edges in dp, and the scales from data values to dp. */
export interface Plot extends Edges {
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
}

/** Leaves room for the labels of `YAxis` and `XAxis`. */
const DEFAULT_MARGINS: Edges = { left: 36, right: 8, top: 8, bottom: 22 };

interface ChartFrameProps {
  /** What the chart shows, for screen readers. */
  summary: string;
  height: number;
  xDomain: [number, number];
  yDomain: [number, number];
  margins?: Partial<Edges>;
  /** Returns SVG elements. */
  children(plot: Plot): ReactNode;
}

/** An SVG chart that takes the available width. */
export function ChartFrame({
  summary,
  height,
  xDomain,
  yDomain,
  margins,
  children,
}: ChartFrameProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  const { left, top, ...farMargins } = { ...DEFAULT_MARGINS, ...margins };
  const right = width - farMargins.right;
  const bottom = height - farMargins.bottom;
  const scaleX = scaleLinear(xDomain, [left, right]);
  const scaleY = scaleLinear(yDomain, [bottom, top]);

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {children({ left, right, top, bottom, scaleX, scaleY })}
        </Svg>
      )}
    </View>
  );
}
