import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useDisplay } from './display';

const useNativeDriver = Platform.select({ native: true, default: false });

interface Glide {
  /** Where it starts on mount. By default it starts where it belongs. */
  from?: number;
  duration?: number;
  delay?: number;
  easing?: (progress: number) => number;
}

const EASE_OUT = Easing.out(Easing.cubic);

/** A value for opacity or a transform that glides to each new target. With reduced motion it jumps. */
export function useGlide(
  toValue: number,
  { from = toValue, duration = 200, delay = 0, easing = EASE_OUT }: Glide = {},
): Animated.Value {
  const { reduceMotion } = useDisplay();
  const [value] = useState(() => new Animated.Value(reduceMotion ? toValue : from));
  const unmovedFrom = useRef<number | null>(reduceMotion ? toValue : from);
  useEffect(() => {
    if (unmovedFrom.current === toValue) return;
    unmovedFrom.current = null;
    if (reduceMotion) return value.setValue(toValue);
    const glide = Animated.timing(value, { toValue, duration, delay, easing, useNativeDriver });
    glide.start();
    return () => glide.stop();
  }, [value, toValue, duration, delay, easing, reduceMotion]);
  return value;
}

/** Maps a value that runs from 0 to 1 onto evenly spaced stops. */
export const across = <Stops extends number[] | string[]>(value: Animated.Value, outputRange: Stops) =>
  value.interpolate({
    inputRange: outputRange.map((_, stop) => stop / (outputRange.length - 1)),
    outputRange,
  });
