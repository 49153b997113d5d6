import { LinearGradient } from 'expo-linear-gradient';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, radius } from '@/constants/theme';

import { Glow } from './Glow';
import { across, useGlide } from './motion';
import { scatter } from './scatter';

// Stars keep clear of where the words go, or they would read as punctuation.
const STARS = scatter(70).filter(({ x, y }) => y < 0.1 || y > 0.8 || Math.abs(x - 0.5) > 0.34);

const LOW_SKY = { colors: [colors.night, colors.dusk, colors.dawn], locations: [0, 0.62, 1] } as const;
const FULL_SKY = { colors: [...LOW_SKY.colors, colors.morning], locations: [0, 0.52, 0.82, 1] } as const;

/** The sky ends behind the hills. Level with their foot, it shows as a line where a point isn't whole pixels. */
const TUCK = 3;

interface SunriseProps {
  /** The height of the level ground under the hills, where text can sit. */
  ground?: number;
  hills?: number;
  /** The sun's diameter. */
  sun?: number;
  /** From 0 at the left edge to 1 at the right. */
  sunAt?: number;
  /** Keeps the sky dark almost to the horizon, so that small text can sit on it. */
  low?: boolean;
  /** The sky lightens and the sun comes up as it appears. */
  rising?: boolean;
}

/** Fills its parent. */
export function Sunrise({ ground = 0, hills = 56, sun = 132, sunAt = 0.5, low, rising }: SunriseProps) {
  const from = rising ? 0 : 1;
  const lit = useGlide(1, { from, duration: 400 });
  const risen = useGlide(1, { from, duration: 1800 });
  const glow = sun * 3.4;
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scene, { opacity: lit }]}>
      <LinearGradient {...(low ? LOW_SKY : FULL_SKY)} style={styles.sky}>
        <Svg width="100%" height="55%">
          {STARS.filter(({ x }) => !low || x > 0.6).map(({ x, y, z }) => (
            <Circle
              key={x}
              cx={`${x * 100}%`}
              cy={`${y * 100}%`}
              r={0.5 + z * 0.7}
              fill={colors.text}
              opacity={0.6 - y * 0.45}
            />
          ))}
        </Svg>
        <Animated.View
          style={[
            styles.light,
            { left: `${sunAt * 100}%`, marginLeft: -glow / 2, bottom: hills * 0.62 - TUCK - glow / 2 },
            { transform: [{ translateY: across(risen, [sun * 0.7, 0]) }] },
          ]}
        >
          <Glow size={glow} color={colors.morning} centre={low ? 0.7 : 0.95} />
          <View style={[styles.sun, { width: sun, height: sun }]} />
        </Animated.View>
      </LinearGradient>
      <View style={[styles.hills, { bottom: ground - 1 }]}>
        <Svg width="100%" height={hills} viewBox="0 0 390 56" preserveAspectRatio="none">
          <Path d="M0 20C45 0 105 -2 165 9S310 26 390 2V53H0Z" fill={colors.farHill} />
          <Path d="M0 38C70 56 170 54 250 42S355 28 390 36V56H0Z" fill={colors.nearHill} />
        </Svg>
      </View>

      <View style={[styles.ground, { height: ground }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', pointerEvents: 'none' },
  sky: { flex: 1, marginBottom: TUCK, overflow: 'hidden' },
  light: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  sun: { position: 'absolute', borderRadius: radius.pill, backgroundColor: colors.sun },
  hills: { position: 'absolute', left: 0, right: 0 },
  ground: { backgroundColor: colors.nearHill },
});
