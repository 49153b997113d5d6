import { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { Figure, type FigureProps } from './Figure';

// prettier-ignore
const PUSH_UP: FigureProps = {
  head: [62, 108],
  torso: [[94, 124], [160, 148]],
  limbs: [[[94, 124], [106, 156], [88, 186]], [[160, 148], [204, 167], [246, 186]]],
};

/** A push-up in a viewfinder, under lock and key. */
export function CameraArt() {
  return (
    <>
      <Rect x={14} y={52} width={272} height={184} rx={26} fill={colors.night} />
      <Path
        d="M14 96V78A26 26 0 0 1 40 52H58M242 52H260A26 26 0 0 1 286 78V96M286 192V210A26 26 0 0 1 260 236H242M58 236H40A26 26 0 0 1 14 210V192"
        fill="none"
        stroke={colors.morning}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Figure {...PUSH_UP} tracked />
      <Circle cx={150} cy={238} r={26} fill={colors.morning} />
      <Path d="M143 236V230A7 7 0 0 1 157 230V236" fill="none" stroke={colors.onMorning} strokeWidth={3.5} />
      <Rect x={138} y={234} width={24} height={18} rx={4} fill={colors.onMorning} />
    </>
  );
}
