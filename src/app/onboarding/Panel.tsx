import type { ReactNode } from 'react';
import { Animated, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { useCramped, useLargeText } from '@/components/display';
import { across, useGlide } from '@/components/motion';
import { Sunrise } from '@/components/Sunrise';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';

import type { Step } from './steps';

const LEAST_SKY = 60;

interface PanelProps {
  step: Step;
  /** 1 when it comes in from the right, and -1 from the left. */
  direction: number;
  /** From 0 to 1. The sun grows with each step. */
  dawn: number;
}

export function Panel({ step: { title, text, Art }, direction, dawn }: PanelProps) {
  const { height } = useSafeAreaFrame();
  const cramped = useCramped();
  // About what the words and buttons leave. A larger sun's glow would be cut off under the header.
  const sky = Math.max(LEAST_SKY, height - (useLargeText() ? 460 : 340));
  return (
    <>
      <View aria-hidden style={styles.scene}>
        <Sunrise sun={sky * (0.14 + dawn * 0.11)} hills={Math.round(sky * 0.09)} />
        {!cramped && (
          <Entrance key={title} direction={direction} style={styles.art}>
            <Svg width="100%" height="100%" viewBox="0 0 300 280">
              <Art />
            </Svg>
          </Entrance>
        )}
      </View>
      <View style={[styles.ground, { paddingVertical: height * 0.025 }]}>
        <Entrance key={title} direction={direction} style={styles.words}>
          <Text role="heading" preset="title" centered>
            {title}
          </Text>
          <Text color={colors.softText} centered>
            {text}
          </Text>
        </Entrance>
      </View>
    </>
  );
}

interface EntranceProps {
  direction: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Entrance({ direction, style, children }: EntranceProps) {
  const shown = useGlide(1, { from: 0, duration: 320 });
  const translateX = across(shown, [direction * 56, 0]);
  return (
    <Animated.View style={[style, { opacity: shown, transform: [{ translateX }] }]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: LEAST_SKY, overflow: 'hidden' },
  art: { position: 'absolute', top: 0, bottom: '22%', left: space.section, right: space.section },
  ground: { paddingHorizontal: space.margin, backgroundColor: colors.nearHill, overflow: 'hidden' },
  words: { gap: space.tight },
});
