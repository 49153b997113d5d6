import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  thickness?: number;
  color?: string;
  fill?: string;
  /** Centred in the ring. It should say in words what the ring shows. */
  children?: ReactNode;
}

export function ProgressRing({
  size,
  progress,
  thickness = 12,
  color = colors.morning,
  fill = 'none',
  children,
}: ProgressRingProps) {
  const circle = { cx: size / 2, cy: size / 2, r: (size - thickness) / 2, strokeWidth: thickness };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill={fill} stroke={colors.text} strokeOpacity={0.18} />
          {progress > 0 && (
            <Circle
              {...circle}
              fill="none"
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={`${length * progress} ${length}`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
