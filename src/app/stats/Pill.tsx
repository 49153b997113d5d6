import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

interface PillProps {
  title: string;
  chosen: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** One choice of several. */
export function Pill({ title, chosen, disabled, style, onPress }: PillProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, chosen && styles.chosen]}>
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
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.button },
});
