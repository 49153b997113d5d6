import { Circle, Path, Rect, Text } from 'react-native-svg';

import { fonts } from '@/constants/fonts';
import { colors } from '@/constants/theme';

import { Figure, type FigureProps } from './Figure';

// prettier-ignore
const SQUAT: FigureProps = {
  head: [152, 72],
  torso: [[140, 106], [114, 152]],
  limbs: [[[142, 103], [204, 103]], [[114, 156], [164, 158], [142, 204], [160, 204]]],
};

/** A squat inside the ring that counts it. */
export function MissionArt() {
  return (
    <>
      <Circle
        cx={150}
        cy={140}
        r={112}
        fill={colors.night}
        stroke={colors.twilight}
        strokeOpacity={0.5}
        strokeWidth={12}
      />
      <Path
        d="M150 28A112 112 0 1 1 43.5 105.4"
        fill="none"
        stroke={colors.morning}
        strokeWidth={12}
        strokeLinecap="round"
      />
      <Figure {...SQUAT} />
      <Rect x={100} y={232} width={100} height={40} rx={20} fill={colors.morning} />
      <Text
        x={150}
        y={259.5}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={21}
        fill={colors.onMorning}
      >
        12 / 15
      </Text>
    </>
  );
}
