import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGlide } from '@/components/motion';
import { colors, radius, space } from '@/constants/theme';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

/** Lights a dark room with the screen. It comes up slowly, for eyes that have just opened. */
export function Lamp() {
  const { device } = useServices();
  const foreground = useAppState((state) => state.foreground);
  const opacity = useGlide(0.9, { from: 0, duration: 1500 });
  const belowHeader = useSafeAreaInsets().top + space.target + space.gap;

  useEffect(() => (foreground ? device.brighten() : undefined), [device, foreground]);

  return <Animated.View testID="lamp" style={[styles.lamp, { top: belowHeader, opacity }]} />;
}

const styles = StyleSheet.create({
  lamp: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.lamp,
  },
});
