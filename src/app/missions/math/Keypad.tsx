import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

interface KeypadProps {
  keyHeight: number;
  onDigit: (digit: number) => void;
  onBackspace: () => void;
  onSubmit: () => void;
}

export function Keypad({ keyHeight, onDigit, onBackspace, onSubmit }: KeypadProps) {
  const row = [styles.row, { height: keyHeight }];
  const digitKey = (digit: number) => (
    <Touchable key={digit} aria-label={String(digit)} onPress={() => onDigit(digit)} style={styles.key}>
      <Text preset="title" weight="semibold">
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.keypad}>
      {[1, 4, 7].map((first) => (
        <View key={first} style={row}>
          {[first, first + 1, first + 2].map(digitKey)}
        </View>
      ))}
      <View style={row}>
        <Touchable aria-label="Backspace" onPress={onBackspace} style={[styles.key, styles.backspace]}>
          <Icon name="backspace-outline" size={28} />
        </Touchable>
        {digitKey(0)}
        <Touchable aria-label="Submit" onPress={onSubmit} style={[styles.key, styles.submit]}>
          <Icon name="checkmark-sharp" size={32} color={colors.onMorning} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: space.tight },
  row: { flexDirection: 'row', gap: space.tight },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  backspace: { backgroundColor: colors.card },
  submit: { backgroundColor: colors.morning },
});
