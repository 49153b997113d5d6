import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { across, useGlide } from '@/components/motion';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import type { QuarterTurns } from '@/services/pose/PoseDetector';

interface RepCountProps {
  done: number;
  target: number;
  /** The number stays upright when the phone lies on its side. */
  turns: QuarterTurns;
}

export function RepCount({ done, target, turns }: RepCountProps) {
  const size = Math.round(useSafeAreaFrame().height * 0.275);
  const pop = across(useGlide(done % 2, { duration: 260 }), [1, 1.2, 1]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${done} / ${target}`}
      aria-valuemin={0}
      aria-valuemax={target}
      aria-valuenow={done}
      style={[styles.count, { transform: [{ rotate: `${turns * 90}deg` }] }]}
    >
      <ProgressRing size={size} progress={done / target}>
        <Animated.View style={{ transform: [{ scale: pop }] }}>
          <Text
            preset="title"
            weight="semibold"
            size={size * 0.13}
            maxScale={1.2}
            color={colors.softText}
            centered
            tabular
          >
            <Text preset="display" size={size * 0.5} tabular>
              {done}
            </Text>
            {`\n/ ${target}`}
          </Text>
        </Animated.View>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    alignSelf: 'center',
    marginTop: space.hair,
    padding: space.hair,
    borderRadius: radius.pill,
    backgroundColor: `${colors.background}CC`,
  },
});
