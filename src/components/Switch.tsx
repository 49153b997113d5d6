import { Animated, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { across, useGlide } from './motion';
import { Touchable } from './Touchable';

interface SwitchTrackProps {
  checked: boolean;
}

/** Only the picture of a switch, for a control that is the switch as a whole. */
export function SwitchTrack({ checked }: SwitchTrackProps) {
  const on = useGlide(Number(checked));
  return (
    <View style={styles.track}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.on, { opacity: on }]} />
      <Animated.View style={[styles.thumb, { transform: [{ translateX: across(on, [0, 20]) }] }]} />
    </View>
  );
}

interface SwitchProps extends SwitchTrackProps {
  label: string;
  onChange: (checked: boolean) => void;
}

export function Switch({ label, checked, onChange }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <SwitchTrack checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: space.target, justifyContent: 'center' },
  track: { width: 51, height: 31, padding: 2, borderRadius: radius.pill, backgroundColor: colors.selected },
  on: { borderRadius: radius.pill, backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.text },
});
