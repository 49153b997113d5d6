import { Animated, Easing, StyleSheet, View } from 'react-native';

import { useDisplay } from '@/components/display';
import { across, useGlide } from '@/components/motion';
import { scatter } from '@/components/scatter';
import { colors } from '@/constants/theme';

const PIECES = scatter(36);
const INKS = [colors.gold, colors.morning, colors.link, colors.text];
const FALL = Easing.out(Easing.quad);

/** Falls once, and is gone. */
export function Confetti() {
  const fallen = useGlide(1, { from: 0, duration: 4200, easing: FALL });
  if (useDisplay().reduceMotion) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      {PIECES.map(({ x, y, z }, index) => (
        <Animated.View
          key={x}
          style={[
            styles.piece,
            {
              left: `${x * 100}%`,
              backgroundColor: INKS[index % INKS.length],
              opacity: across(fallen, [1, 1, 1, 1, 1, 1, 1, 0]),
              transform: [
                { translateY: across(fallen, [-20 - z * 140, 30 + y * 230]) },
                { translateX: across(fallen, [0, (z - 0.5) * 50, (y - 0.5) * 40]) },
                { rotate: across(fallen, [`${y * 180}deg`, `${(z - 0.5) * 1400}deg`]) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
