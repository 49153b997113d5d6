import { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

const HOURS = Array.from({ length: 12 }, (_, hour) => hour);
const SIDES = [1, -1];

/** A twin-bell clock, rocking as it rings. */
export function ClockArt() {
  return (
    <G transform="translate(150 158) rotate(-7)" strokeLinecap="round" strokeLinejoin="round">
      {SIDES.map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d="M44 62L62 90" stroke={colors.morning} strokeWidth={12} />
          <G transform="rotate(36)">
            <Path d="M0 -76V-124" stroke={colors.morning} strokeWidth={9} />
            <Path d="M-34 -90A35 33 0 0 1 34 -90Z" fill={colors.sun} stroke={colors.sun} strokeWidth={5} />
          </G>
          <G fill="none" stroke={colors.sun} strokeWidth={5}>
            <Path d="M101 -30A106 106 0 0 1 103 22" opacity={0.85} />
            <Path d="M117 -44A125 125 0 0 1 120 34" opacity={0.4} />
          </G>
        </G>
      ))}
      <Path d="M0 -78V-98M-9 -99H9" stroke={colors.morning} strokeWidth={8} />
      <Circle r={76} fill={colors.night} stroke={colors.morning} strokeWidth={12} />
      {HOURS.map((hour) => (
        <Path
          key={hour}
          d={hour % 3 === 0 ? 'M0 -60V-51' : 'M0 -60V-57'}
          transform={`rotate(${hour * 30})`}
          stroke={colors.softText}
          strokeWidth={3}
          opacity={hour % 3 === 0 ? 1 : 0.5}
        />
      ))}
      <Path d="M0 -42V0L-15 26" fill="none" stroke={colors.text} strokeWidth={7} />
      <Circle r={7} fill={colors.gold} />
    </G>
  );
}
