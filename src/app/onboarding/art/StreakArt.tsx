import { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

const DAYS = Array.from({ length: 7 }, (_, day) => {
  const angle = ((day - 3) * Math.PI) / 5.6;
  return { x: 150 + 122 * Math.sin(angle), y: 166 - 122 * Math.cos(angle), won: day < 6 };
});

/** A flame under a week of mornings, which follow the sun's path. */
export function StreakArt() {
  return (
    <>
      {DAYS.map(({ x, y, won }) => (
        <G
          key={x}
          transform={`translate(${x} ${y})`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {won ? (
            <>
              <Circle r={21} fill={colors.morning} />
              <Path d="M-8 1L-2.5 6.5L8.5 -6" stroke={colors.onMorning} strokeWidth={4} />
            </>
          ) : (
            <Circle r={19.5} stroke={colors.sun} strokeWidth={3} strokeDasharray="3 7.2" />
          )}
        </G>
      ))}
      <Path
        d="M146 96C176 112 188 138 185 162C192 158 197 151 199 143C210 158 214 176 214 194C214 232 186 258 150 258S86 232 86 196C86 152 148 144 146 96Z"
        fill={colors.morning}
      />
      <Path
        d="M150 178C162 196 180 204 180 222C180 238 167 248 150 248S120 238 120 222C120 204 144 198 150 178Z"
        fill={colors.sun}
      />
    </>
  );
}
