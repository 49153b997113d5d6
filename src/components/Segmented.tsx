import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { useLargeText } from './display';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  const stacked = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !stacked && styles.inLine]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text preset={chosen ? 'label' : 'secondary'} size={15} centered>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.segment + 2, backgroundColor: colors.card },
  inLine: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    minHeight: space.target,
    justifyContent: 'center',
    paddingVertical: space.hair,
    borderRadius: radius.segment + 2,
    borderWidth: 2,
    borderColor: colors.card,
  },
  chosen: { backgroundColor: colors.selected },
});
