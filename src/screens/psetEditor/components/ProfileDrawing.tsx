import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import isEqual from 'fast-deep-equal';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import type { ProfileSegment } from '@/domain/psetProfile';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { STEP_APPEARANCE } from '@/screens/psetEditor/stepAppearance';
import { RADII } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

const HEIGHT = 96;
/** Keeps the curve and its markers inside the bands. */
const INSET = 11;
const BAND_GAP = 2;
const MARKER_RADIUS = 4.5;

const createCurvePath = line().curve(curveMonotoneX);

interface ProfileDrawingProps {
  segments: ProfileSegment[];
  /** One below each segment. */
  labels: string[];
  /** Shortens a label that is wider than its segment. Not for labels that hold values. */
  isLabelTruncated?: boolean;
  /** For screen readers. */
  summary: string;
}

/** Torque over the course of a rundown, with a tinted band for each step. */
export const ProfileDrawing = memo(function ProfileDrawing({
  segments,
  labels,
  isLabelTruncated = false,
  summary,
}: ProfileDrawingProps): ReactElement {
  const { width, onLayout } = useLayoutWidth();
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.drawing}>
      <View style={styles.plot}>
        {width > 0 && <ProfilePlot segments={segments} width={width} />}
      </View>
      <View style={styles.labels}>
        {segments.map(({ start, end }, index) => (
          <AppText
            key={index}
            variant="chartLabel"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.3}
            numberOfLines={isLabelTruncated ? 1 : undefined}
            style={{ flex: end - start }}
          >
            {labels[index]}
          </AppText>
        ))}
      </View>
    </View>
  );
}, isEqual);

function ProfilePlot({
  segments,
  width,
}: {
  segments: ProfileSegment[];
  width: number;
}): ReactElement {
  const palette = usePalette();
  const torques = segments.map(
    ({ endTorque, monitoredArea }) => monitoredArea?.maxTorque ?? endTorque,
  );
  const scaleX = scaleLinear([0, segments.at(-1)?.end ?? 1], [0, width]);
  const scaleY = scaleLinear([0, Math.max(...torques) || 1], [HEIGHT - INSET, INSET]);
  const getCurveX = (position: number): number =>
    Math.min(Math.max(scaleX(position), INSET), width - INSET);

  const points = [{ position: 0, torque: 0 }, ...segments.flatMap(segment => segment.points)];
  const path = createCurvePath(
    points.map(point => [getCurveX(point.position), scaleY(point.torque)]),
  );

  return (
    <Svg width={width} height={HEIGHT}>
      {segments.map(({ type, start, end, monitoredArea }, index) => (
        <Fragment key={index}>
          <Rect
            x={scaleX(start) + BAND_GAP / 2}
            width={scaleX(end - start) - BAND_GAP}
            height={HEIGHT}
            rx={RADII.tag}
            fill={palette[`${STEP_APPEARANCE[type].tone}Tint`]}
          />
          {monitoredArea && (
            <Rect
              x={scaleX(monitoredArea.start)}
              y={scaleY(monitoredArea.maxTorque)}
              width={Math.max(scaleX(end - monitoredArea.start) - BAND_GAP, 0)}
              height={scaleY(monitoredArea.minTorque) - scaleY(monitoredArea.maxTorque)}
              rx={2}
              fill={palette.ok}
              fillOpacity={0.18}
              stroke={palette.ok}
              strokeDasharray="4 3"
            />
          )}
        </Fragment>
      ))}
      <Path
        d={path ?? ''}
        fill="none"
        stroke={palette.text}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {segments.map(
        ({ type, end, endTorque }, index) =>
          (type === 'torque' || type === 'angle') && (
            <Circle
              key={index}
              cx={getCurveX(end)}
              cy={scaleY(endTorque)}
              r={MARKER_RADIUS}
              fill={palette[STEP_APPEARANCE[type].tone]}
            />
          ),
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { gap: 6 },
  plot: { height: HEIGHT },
  labels: { flexDirection: 'row' },
});
