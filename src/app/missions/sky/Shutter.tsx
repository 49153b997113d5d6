import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

interface ShutterProps {
  size: number;
  busy: boolean;
  onPress: () => void;
}

export function Shutter({ size, busy, onPress }: ShutterProps) {
  return (
    <Touchable
      aria-label="Take photo"
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.disc}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.onMorning} />
        ) : (
          <Icon name="camera" size={size / 3} color={colors.onMorning} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: space.hair,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.text,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.morning,
  },
});
