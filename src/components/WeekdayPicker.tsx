import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { type Weekday, weekdaysFrom } from '@/domain/time/calendar';
import { formatWeekday, type Locale } from '@/domain/time/words';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { weekRow } from './week';

interface WeekdayPickerProps {
  label: string;
  days: readonly Weekday[];
  locale: Locale;
  onChange: (days: Weekday[]) => void;
}

export function WeekdayPicker({ label, days, locale, onChange }: WeekdayPickerProps) {
  return (
    <View role="group" aria-label={label} style={weekRow}>
      {weekdaysFrom(locale.firstWeekday).map((day) => {
        const chosen = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={formatWeekday(day, 'weekday', locale)}
            aria-checked={chosen}
            onPress={() => onChange(chosen ? days.filter((other) => other !== day) : [...days, day].sort())}
            style={styles.target}
          >
            <View style={[styles.day, chosen && styles.chosen]}>
              <Text preset={chosen ? 'label' : 'secondary'} size={15} maxScale={1.5}>
                {formatWeekday(day, 'weekdayNarrow', locale)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: space.target, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: '88%',
    maxWidth: 46,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.button },
});
