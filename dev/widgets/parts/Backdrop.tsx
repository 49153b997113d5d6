import { LinearGradient as Wash } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { hillPath, widgetColors, widgetScene } from '@/constants/widgetArt';

const WASHES = {
  ringing: [widgetColors.gold, widgetColors.morning],
  plain: [widgetColors.night, widgetColors.dusk],
} as const;

interface BackdropProps {
  kind: keyof typeof WASHES | 'scene';
}

export const Backdrop = memo(function Backdrop({ kind }: BackdropProps) {
  const id = useId();
  if (kind !== 'scene') return <Wash colors={WASHES[kind]} style={StyleSheet.absoluteFill} />;

  const { width, height, sky, glow, stars, hills } = widgetScene;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMaxYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          {sky.map(({ color, at }) => (
            <Stop key={color} offset={at} stopColor={widgetColors[color]} />
          ))}
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={widgetColors[glow.color]} />
          <Stop offset={1} stopColor={widgetColors[glow.color]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id}sky)`} />
      <Circle cx={glow.x} cy={glow.y} r={glow.radius} fill={`url(#${id}glow)`} />
      {stars.map(([x, y, radius]) => (
        <Circle key={x} cx={x} cy={y} r={radius} fill={widgetColors.softText} />
      ))}
      {hills.map((hill) => (
        <Path key={hill.color} d={hillPath(hill)} fill={widgetColors[hill.color]} />
      ))}
    </Svg>
  );
});
