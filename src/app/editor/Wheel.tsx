import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { onKeys } from '@/components/keys';
import { Text } from '@/components/Text';
import { colors, radius } from '@/constants/theme';

import { useMouseWheel } from './useMouseWheel';
import { useSpin } from './useSpin';

export const ROW_HEIGHT = 46;
const HEIGHT = 148;
/** The rows sit on a drum. */
const DRUM_RADIUS = 72;
const ROW_ANGLE = 0.56;
const ROW_TRAVEL = DRUM_RADIUS * ROW_ANGLE;
const COAST_SECONDS = 0.25;
/** Points a second. A slower finger was placing the wheel, not flicking it. */
const FLICK_SPEED = 250;

interface WheelProps {
  label: string;
  options: readonly string[];
  index: number;
  /** By how many rows, which on a wheel that wraps may pass either end. */
  onTurn: (rows: number) => void;
}

export function Wheel({ label, options, index, onTurn }: WheelProps) {
  const { offset, drag, turn } = useSpin(onTurn);
  const last = options.length - 1;
  const wraps = options.length > 2;
  const within = (rows: number, give = 0) =>
    wraps ? rows : Math.min(last - index + give, Math.max(-index - give, rows));
  const step = (rows: number) => turn(() => within(rows));
  const view = useMouseWheel(step);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-4, 4])
    .onChange(({ changeY }) => drag((from) => within(from - changeY / ROW_TRAVEL, 0.4)))
    .onEnd(({ velocityY }) => {
      const coast = Math.abs(velocityY) < FLICK_SPEED ? 0 : (velocityY * COAST_SECONDS) / ROW_TRAVEL;
      turn((from) => within(Math.round(from - coast)));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ y }, tapped) => {
      const angle = Math.asin(Math.max(-0.95, Math.min(0.95, (y - HEIGHT / 2) / DRUM_RADIUS)));
      if (tapped) turn((from) => within(Math.round(from + angle / ROW_ANGLE)));
    });

  const centre = Math.round(index + offset);
  const rows = [-2, -1, 0, 1, 2].map((away) => centre + away).filter((row) => wraps || row in options);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false}>
        <View
          ref={view}
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={last}
          aria-valuenow={index}
          aria-valuetext={options[index]}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
          tabIndex={0}
          {...onKeys({
            ArrowUp: () => step(1),
            ArrowRight: () => step(1),
            ArrowDown: () => step(-1),
            ArrowLeft: () => step(-1),
            PageUp: () => step(5),
            PageDown: () => step(-5),
            Home: () => step(-index),
            End: () => step(last - index),
          })}
          style={styles.wheel}
        >
          {rows.map((row) => {
            const angle = (row - index - offset) * ROW_ANGLE;
            const place = {
              opacity: Math.min(1, 1.4 * Math.cos(angle) ** 2 + 0.1),
              transform: [{ translateY: DRUM_RADIUS * Math.sin(angle) }, { scaleY: Math.cos(angle) }],
            };
            return (
              <View key={row} aria-hidden style={[styles.row, place]}>
                <Text
                  size={row === centre ? 31 : 27}
                  weight={row === centre ? 'semibold' : 'regular'}
                  color={row === centre ? colors.text : colors.secondaryText}
                  maxScale={1.1}
                  tabular
                >
                  {options.at(row % options.length)}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 80, height: HEIGHT, borderRadius: radius.card, overflow: 'hidden', cursor: 'pointer' },
  row: {
    position: 'absolute',
    top: (HEIGHT - ROW_HEIGHT) / 2,
    width: '100%',
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
