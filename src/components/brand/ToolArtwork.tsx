import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, Ellipse, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export const TOOL_ARTWORK_SIZE = { width: 260, height: 250 };
const BATTERY_SEGMENT_INDEXES = [0, 1, 2, 3];
const LIT_COLOR = '#34D399';
const UNLIT_COLOR = '#475569';

interface ToolArtworkProps {
  isOn: boolean;
  /** Lights the gauge on the battery. */
  batteryPercent: number;
}

/** A pistol-grip tool, scaled to fit its parent. */
export const ToolArtwork = memo(function ToolArtwork({
  isOn,
  batteryPercent,
}: ToolArtworkProps): ReactElement {
  const id = useId();
  const housing = `url(#${id}housing)`;
  const steel = `url(#${id}steel)`;
  const crimson = `url(#${id}crimson)`;
  const lampColor = isOn ? LIT_COLOR : UNLIT_COLOR;
  const litSegmentCount = Math.round((batteryPercent / 100) * BATTERY_SEGMENT_INDEXES.length);

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${TOOL_ARTWORK_SIZE.width} ${TOOL_ARTWORK_SIZE.height}`}
      fill="none"
    >
      <Defs>
        <LinearGradient id={`${id}housing`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#526075" />
          <Stop offset={0.35} stopColor="#273244" />
          <Stop offset={1} stopColor="#111827" />
        </LinearGradient>
        <LinearGradient id={`${id}grip`} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor="#334155" />
          <Stop offset={1} stopColor="#111827" />
        </LinearGradient>
        <LinearGradient id={`${id}steel`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#CBD5E1" />
          <Stop offset={0.3} stopColor="#F8FAFC" />
          <Stop offset={0.65} stopColor="#94A3B8" />
          <Stop offset={1} stopColor="#64748B" />
        </LinearGradient>
        <LinearGradient id={`${id}crimson`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#E0313A" />
          <Stop offset={0.4} stopColor="#B20000" />
          <Stop offset={1} stopColor="#6E0116" />
        </LinearGradient>
      </Defs>
      <Ellipse cx={160} cy={241} rx={78} ry={5} fill="#0F172A" opacity={0.14} />
      {/* Drive */}
      <Rect x={6} y={42} width={18} height={14} rx={2} fill={steel} />
      <Circle cx={13} cy={49} r={2} fill="#475569" />
      <Rect x={22} y={38} width={18} height={22} rx={3} fill={steel} />
      <Path d="M38 36q0-3 3-4l16-6h26v46H57l-16-6q-3-1-3-4z" fill={steel} />
      <Path d="M62 26v46M67 26v46M72 26v46" stroke="#475569" strokeOpacity={0.35} />
      {/* Trigger and grip */}
      <Path d="M124 84h18v28h-13q-6 0-4-6q4-9-3-18q-2-4 2-4z" fill={crimson} />
      <Path
        d="M130 74h76q-16 10-14 30l13 76q2 10 10 14h-80q17-4 15-18l-9-50q-1-6-5-10z"
        fill={`url(#${id}grip)`}
      />
      <Path d="M166 98q-1-7 6-7h4q6 0 7 7l13 76q1 7-6 7h-5q-6 0-7-6z" fill="#0B0F19" />
      <Path
        d="M171 106h9M173 118h9M175 130h9M177 142h9M179 154h9M181 166h9"
        stroke="#334155"
        strokeWidth={2}
        strokeLinecap="round"
      />
      {/* Motor housing */}
      <Path d="M92 22q0-5 6-5h108q26 0 28 22v18q-2 24-28 24H98q-6 0-6-5z" fill={housing} />
      <Rect x={80} y={21} width={16} height={56} rx={4} fill={crimson} />
      <Path d="M104 22h98q14 0 20 7" stroke="#FFFFFF" strokeOpacity={0.28} strokeWidth={1.5} />
      <Path d="M112 37h70l-9 24h-61q-4 0-4-4V41q0-4 4-4z" fill="#0B0F19" />
      <Circle cx={121} cy={49} r={4} fill={lampColor} />
      <Circle cx={121} cy={49} r={7.5} fill={lampColor} opacity={0.22} />
      <Circle cx={136} cy={49} r={3} fill="#334155" />
      <Circle cx={148} cy={49} r={3} fill="#334155" />
      <Path
        d="M194 38l-8 22M203 38l-8 22M212 38l-8 22"
        stroke="#0B0F19"
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path d="M228 28q10 3 10 13v14q0 11-10 15q4-8 4-21t-4-21z" fill={crimson} />
      {/* Battery */}
      <Path d="M112 200q2-10 14-10h82q10 0 10 10v4H112z" fill={housing} />
      <Rect x={102} y={202} width={120} height={36} rx={8} fill={housing} />
      <Path d="M102 210q0-8 8-8h104q8 0 8 8z" fill={crimson} />
      {BATTERY_SEGMENT_INDEXES.map(index => (
        <Rect
          key={index}
          x={114 + 12 * index}
          y={220}
          width={9}
          height={6}
          rx={1.5}
          fill={index < litSegmentCount ? LIT_COLOR : UNLIT_COLOR}
        />
      ))}
    </Svg>
  );
});
