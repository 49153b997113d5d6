import { useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { useTextScale } from '@/components/display';
import { fonts } from '@/constants/fonts';
import { colors, space } from '@/constants/theme';
import { type FinishTrend, lastDateOf } from '@/domain/stats/month';
import { daysBetween, type LocalDate, type MonthKey } from '@/domain/time/calendar';
import { formatDate } from '@/domain/time/words';
import { useLocale } from '@/hooks/useAppState';

import { formatSeconds } from './statWords';

const PLOT_HEIGHT = 110;

interface FinishChartProps {
  month: MonthKey;
  trend: FinishTrend;
}

export function FinishChart({ month, trend: { finishes, typical, fastest, slowest } }: FinishChartProps) {
  const fade = useId();
  const locale = useLocale();
  const width = useSafeAreaFrame().width - 4 * space.margin;
  const scale = useTextScale();
  const plot = { left: 46 * scale, top: 8 * scale, bottom: 8 * scale + PLOT_HEIGHT };
  const height = plot.bottom + 22 * scale;
  const right = width - space.hair;
  const firstDate = `${month}-01`;
  const lastDate = lastDateOf(month);
  // An even number of minutes, so that the middle line is a round figure too.
  const ceiling = slowest <= 60 ? 60 : Math.ceil(slowest / 120) * 120;

  const x = (date: LocalDate) =>
    plot.left + ((right - plot.left) * daysBetween(firstDate, date)) / daysBetween(firstDate, lastDate);
  const y = (seconds: number) => plot.bottom - ((plot.bottom - plot.top) * seconds) / ceiling;
  const line = `M${finishes.map(({ date, seconds }) => `${x(date)} ${y(seconds)}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Ring to finish in ${formatDate(firstDate, 'month', locale)}: typically ${formatSeconds(typical)}, fastest ${formatSeconds(fastest)}, slowest ${formatSeconds(slowest)}`}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.morning} stopOpacity={0.3} />
            <Stop offset={1} stopColor={colors.morning} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <G fontFamily={fonts.regular} fontSize={11 * scale} fill={colors.secondaryText}>
          {[0, ceiling / 2, ceiling].map((seconds) => (
            <G key={seconds}>
              <Path d={`M${plot.left} ${y(seconds)}H${right}`} stroke={colors.separator} />
              <Text x={0} y={y(seconds) + 4 * scale}>
                {formatSeconds(seconds)}
              </Text>
            </G>
          ))}
          <Text x={plot.left} y={height - 3 * scale}>
            {formatDate(firstDate, 'dayAndMonth', locale)}
          </Text>
          <Text x={right} y={height - 3 * scale} textAnchor="end">
            {formatDate(lastDate, 'dayAndMonth', locale)}
          </Text>
        </G>
        <Path d={`${line}V${plot.bottom}H${x(finishes[0]?.date ?? firstDate)}Z`} fill={`url(#${fade})`} />
        <Path
          d={`M${plot.left} ${y(typical)}H${right}`}
          stroke={colors.morning}
          strokeOpacity={0.7}
          strokeDasharray="3 4"
        />
        <Path d={line} fill="none" stroke={colors.morning} strokeWidth={2} strokeLinejoin="round" />
        {finishes.map(({ date, seconds }) => (
          <Circle key={date} cx={x(date)} cy={y(seconds)} r={3} fill={colors.morning} />
        ))}
      </Svg>
    </View>
  );
}
