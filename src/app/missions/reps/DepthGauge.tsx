import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { LivePath } from './LivePath';
import type { RepSession, RepState } from './repSession';

const BAR = { start: 5, lowEnough: 260, end: 321, y: 9, thickness: 10 };

function filled({ counter: { depth } }: RepState): string {
  const x = Math.min(BAR.end, BAR.start + depth * (BAR.lowEnough - BAR.start));
  return depth > 0 ? `M${BAR.start} ${BAR.y}H${Math.round(x)}` : '';
}

interface DepthGaugeProps {
  session: RepSession;
}

/** The hint above it says the same in words. */
export function DepthGauge({ session }: DepthGaugeProps) {
  const { start, lowEnough, end, y, thickness } = BAR;
  return (
    <View aria-hidden testID="depth" style={styles.gauge}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${start + end} ${2 * y}`}>
        <Line
          x1={start}
          x2={end}
          y1={y}
          y2={y}
          stroke={colors.selected}
          strokeWidth={thickness}
          strokeLinecap="round"
        />
        <LivePath session={session} outline={filled} color={colors.good} width={thickness} />
        <Line x1={lowEnough} x2={lowEnough} y1={0} y2={2 * y} stroke={colors.text} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: 2 * BAR.y },
});
