import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { DotGrid } from '@/components/brand/DotGrid';
import { TOOL_ARTWORK_SIZE, ToolArtwork } from '@/components/brand/ToolArtwork';
import { AppText } from '@/components/common/AppText';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

const SCALE = 0.82;
/** The cable shares the artwork's coordinates, and is long enough to leave the widest screen. */
const CABLE_CANVAS_WIDTH = 1100;
const UNPLUGGED_OFFSET = 52;
/** In a lower window, such as a phone in landscape, the artwork would push the status out of view. */
const MIN_HEIGHT_FOR_ARTWORK = 480;

interface ConnectHeroProps {
  title: string;
  message: string;
  isPluggedIn: boolean;
  hasFailed?: boolean;
}

export function ConnectHero({
  title,
  message,
  isPluggedIn,
  hasFailed = false,
}: ConnectHeroProps): ReactElement {
  const hasRoomForArtwork = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_ARTWORK;
  const isToolOn = isPluggedIn && !hasFailed;
  return (
    <View>
      {hasRoomForArtwork && (
        <View aria-hidden style={styles.scene}>
          <DotGrid hasFadedEdges />
          <View style={styles.artwork}>
            <View style={styles.cable}>
              <UsbCable isPluggedIn={isPluggedIn} />
            </View>
            <View style={StyleSheet.absoluteFill}>
              <ToolArtwork isOn={isToolOn} batteryPercent={0} />
            </View>
          </View>
        </View>
      )}
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText
          role="heading"
          variant="pageTitle"
          color={hasFailed ? 'nok' : 'text'}
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        <AppText variant="lead" color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

function UsbCable({ isPluggedIn }: { isPluggedIn: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CABLE_CANVAS_WIDTH} ${TOOL_ARTWORK_SIZE.height}`}
      fill="none"
    >
      {!isPluggedIn && (
        <Path
          d="M230 221h22"
          stroke={palette.accent}
          strokeWidth={3}
          strokeDasharray="3 6"
          strokeLinecap="round"
        />
      )}
      <G transform={`translate(${isPluggedIn ? 0 : UNPLUGGED_OFFSET} 0)`}>
        <Path
          d="M260 221c42 0 36-36 38-58s14-38 52-38h750"
          stroke={palette.strongBorder}
          strokeWidth={7}
        />
        <Rect x={208} y={214} width={18} height={14} rx={3} fill={palette.strongBorder} />
        <Rect x={222} y={209} width={42} height={24} rx={7} fill={palette.secondaryText} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    marginHorizontal: -SCREEN_MARGIN,
    paddingVertical: 14,
  },
  artwork: {
    width: TOOL_ARTWORK_SIZE.width * SCALE,
    height: TOOL_ARTWORK_SIZE.height * SCALE,
    marginRight: 36,
  },
  cable: { position: 'absolute', width: CABLE_CANVAS_WIDTH * SCALE, height: '100%' },
  texts: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
