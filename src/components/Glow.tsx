import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

interface GlowProps {
  size: number;
  color: string;
  /** Opacity in the middle and at the rim. */
  centre: number;
  rim?: number;
}

export function Glow({ size, color, centre, rim = 0 }: GlowProps) {
  const id = useId();
  return (
    <Svg width={size} height={size}>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={centre} />
          <Stop offset={0.6} stopColor={color} stopOpacity={rim + (centre - rim) * 0.3} />
          <Stop offset={1} stopColor={color} stopOpacity={rim} />
        </RadialGradient>
      </Defs>
      <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${id})`} />
    </Svg>
  );
}
