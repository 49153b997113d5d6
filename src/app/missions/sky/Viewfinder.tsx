import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';

const SMALLEST_SIDE = 108;
const CORNERS = 'M5 13V8q0-3 3-3h5M87 5h5q3 0 3 3v5M95 87v5q0 3-3 3h-5M13 95H8q-3 0-3-3v-5';

interface ViewfinderProps {
  starting: boolean;
  children: ReactNode;
}

/** The largest square that fits. A square shows exactly what is judged, whichever way up the phone is held. */
export function Viewfinder({ starting, children }: ViewfinderProps) {
  const [side, setSide] = useState(SMALLEST_SIDE);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setSide(Math.floor(Math.min(layout.width, layout.height)))}
    >
      <View style={[styles.square, { width: side, height: side }]}>
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <Svg aria-hidden viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path d={CORNERS} fill="none" stroke={colors.text} strokeWidth={0.8} strokeLinecap="round" />
        </Svg>
        {starting && (
          <Text preset="secondary" centered style={styles.starting}>
            Starting the camera…
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: SMALLEST_SIDE, alignItems: 'center', justifyContent: 'center' },
  square: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: radius.hero,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  starting: { padding: space.gap },
});
