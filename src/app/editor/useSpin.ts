import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useDisplay } from '@/components/display';
import { useServices } from '@/hooks/useServices';

/**
 * How many rows a wheel is drawn away from its value. The value changes as soon as a flick is let go and only the
 * picture coasts, so Save in mid-spin stores the row that it lands on.
 */
export function useSpin(onTurn: (rows: number) => void) {
  const { feedback } = useServices();
  const { reduceMotion } = useDisplay();
  const [spin] = useState(() => new Animated.Value(0));
  const [offset, setOffset] = useState(0);

  useEffect(() => {
    let row = 0;
    const listener = spin.addListener(({ value }) => {
      if (Math.round(value) !== row) feedback.cue('tick');
      row = Math.round(value);
      setOffset(value);
    });
    return () => {
      spin.stopAnimation();
      spin.removeListener(listener);
    };
  }, [feedback, spin]);

  return {
    offset,
    drag: (move: (offset: number) => number) => spin.stopAnimation((from) => spin.setValue(move(from))),
    /** Turns the value by a whole number of rows, worked out from where the wheel is drawn. */
    turn: (rowsFrom: (offset: number) => number) =>
      spin.stopAnimation((from) => {
        const rows = rowsFrom(from);
        if (rows !== 0) onTurn(rows);
        spin.setValue(reduceMotion ? 0 : from - rows);
        if (reduceMotion) return;
        Animated.timing(spin, {
          toValue: 0,
          duration: Math.min(900, 160 + Math.abs(from - rows) * 70),
          easing: Easing.out(Easing.cubic),
          useNativeDriver: false,
        }).start();
      }),
  };
}
