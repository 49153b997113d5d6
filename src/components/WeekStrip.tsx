import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { MarkedDay } from '@/domain/streaks/week';
import type { LocalDate } from '@/domain/time/calendar';
import { formatDate, type Locale } from '@/domain/time/words';

import { DAY_MARKS, MarkDot } from './MarkDot';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { weekRow } from './week';

interface WeekStripProps {
  days: readonly MarkedDay[];
  locale: Locale;
  today?: LocalDate;
  onPressDay?: (date: LocalDate) => void;
}

export function WeekStrip({ days, locale, today, onPressDay }: WeekStripProps) {
  return (
    <View style={onPressDay ? weekRow : styles.week}>
      {days.map(({ date, mark }) => {
        const day = {
          'aria-label': `${formatDate(date, 'weekday', locale)}, ${DAY_MARKS[mark].words}`,
          style: styles.target,
          children: <MarkDot mark={mark} size={33} />,
        };
        return (
          <View key={date} style={styles.day}>
            {onPressDay ? (
              <Touchable {...day} onPress={() => onPressDay(date)} />
            ) : (
              <View accessible role="img" {...day} />
            )}
            <Text aria-hidden preset={date === today ? 'label' : 'caption'} size={12} centered>
              {formatDate(date, 'weekdayNarrow', locale)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, marginTop: -space.hair },
  target: { height: space.target, alignItems: 'center', justifyContent: 'center' },
});
