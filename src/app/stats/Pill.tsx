import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/components/display';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

interface PillProps {
  title: string;
  chosen: boolean;
  disabled?: boolean;
  /** Takes an equal share of its row, whatever its title. */
  inGrid?: boolean;
  onPress: () => void;
}

/** One choice of several. */
export function Pill({ title, chosen, disabled, inGrid, onPress }: PillProps) {
  const cell = useLargeText() ? styles.third : styles.quarter;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, inGrid && cell]}
    >
      <View style={[styles.pill, !inGrid && styles.padded, chosen && styles.chosen]}>
        <Text preset="label" centered>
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
  third: { width: '33.33%' },
  quarter: { width: '25%' },
  padded: { paddingHorizontal: 14 },
  chosen: { backgroundColor: colors.button },
});
