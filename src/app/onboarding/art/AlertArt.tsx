import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { fonts } from '@/constants/fonts';
import { colors } from '@/constants/theme';

/** A ring arriving on a locked phone. */
export function AlertArt() {
  return (
    <>
      <Rect
        x={80}
        y={10}
        width={140}
        height={264}
        rx={28}
        fill={colors.night}
        stroke={colors.twilight}
        strokeWidth={5}
      />
      <Path d="M136 30H164" stroke={colors.twilight} strokeWidth={11} strokeLinecap="round" />
      <Path d="M130 261H170" stroke={colors.twilight} strokeWidth={4} strokeLinecap="round" />
      <Text x={150} y={104} textAnchor="middle" fontFamily={fonts.thin} fontSize={48} fill={colors.text}>
        7:00
      </Text>
      <G fill="none" stroke={colors.sun} strokeWidth={5} strokeLinecap="round">
        <Path d="M62 60Q52 84 62 108M238 60Q248 84 238 108" opacity={0.85} />
        <Path d="M45 48Q30 84 45 120M255 48Q270 84 255 120" opacity={0.4} />
      </G>
      <Rect x={28} y={150} width={244} height={68} rx={20} fill={colors.morning} />
      <Circle cx={62} cy={184} r={21} fill={colors.night} />
      <Path
        d="M62 172C68 172 70 177 70 182S73 188 73 191H51C51 188 54 187 54 182S56 172 62 172ZM58 193H66A4 4 0 0 1 58 193Z"
        fill={colors.sun}
      />
      <Text x={94} y={181} fontFamily={fonts.bold} fontSize={17} fill={colors.onMorning}>
        Win your morning
      </Text>
      <Text x={94} y={200} fontFamily={fonts.regular} fontSize={13} fill={colors.onMorning}>
        15 squats to stop the ring
      </Text>
    </>
  );
}
