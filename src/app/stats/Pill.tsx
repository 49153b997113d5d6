import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

interface PillProps {
  title: string;
  chosen: boolean;
  disabled?: boolean;
  /** Takes a quarter of its row, whatever its title. */
  inGrid?: boolean;
  onPress: () => void;
}

/** One choice of several. */
export function Pill({ title, chosen, disabled, inGrid, onPress }: PillProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, inGrid && styles.quarter]}
    >
      <View style={[styles.pill, !inGrid && styles.padded, chosen && styles.chosen]}>
        <Text preset="label" maxScale={1.5} centered>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: space.target, justifyContent: 'center', padding: 3 },
  pill: {
    paddingVertical: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  quarter: { width: '25%' },
  padded: { paddingHorizontal: 14 },
  chosen: { backgroundColor: colors.button },
});
