import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The artwork of src/assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 108 108">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor="#C4121A" />
            <Stop offset={1} stopColor="#5C0113" />
          </LinearGradient>
        </Defs>
        <Rect width={108} height={108} rx={24} fill={`url(#${gradientId})`} />
        <G fill="none" stroke="#FFFFFF" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M54 22l27.7 16v32L54 86 26.3 70V38z" strokeWidth={5.5} />
          <Path d="M38 64h14l15-22" strokeWidth={5} />
        </G>
        <Circle cx={52} cy={63.5} r={6} fill="#FFFFFF" />
      </Svg>
    </View>
  );
}
