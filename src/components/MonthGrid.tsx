import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import {
  type LocalDate,
  type MonthKey,
  monthOf,
  shiftDate,
  shiftMonth,
  weekdayOf,
  weekdaysFrom,
} from '@/domain/time/calendar';
import { formatDate, formatWeekday, type Locale } from '@/domain/time/words';
import { useAnnounceChange } from '@/hooks/useAnnounceChange';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { weekRow } from './week';

/** Always as many as the longest month needs, so that the arrows stay under the thumb. */
const WEEKS = [0, 1, 2, 3, 4, 5];

interface MonthGridProps {
  month: MonthKey;
  /** The arrows stop at these. */
  first?: MonthKey;
  last?: MonthKey;
  locale: Locale;
  onMonthChange: (month: MonthKey) => void;
  renderDay: (date: LocalDate) => ReactNode;
}

export function MonthGrid({ month, first, last, locale, onMonthChange, renderDay }: MonthGridProps) {
  const weekdays = weekdaysFrom(locale.firstWeekday);
  const start = `${month}-01`;
  const lead = weekdays.indexOf(weekdayOf(start));
  const name = formatDate(start, 'month', locale);
  useAnnounceChange(name);
  return (
    <View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={!!first && month <= first}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Text preset="strong" maxScale={1.5} centered style={styles.cell}>
          {name}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={!!last && month >= last}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={[weekRow, styles.line, styles.names]}>
        {weekdays.map((day) => (
          <Text key={day} preset="caption" centered style={styles.cell}>
            {formatWeekday(day, 'weekdayNarrow', locale)}
          </Text>
        ))}
      </View>
      {WEEKS.map((week) => (
        <View key={week} style={[weekRow, styles.line]}>
          {weekdays.map((day, column) => {
            const date = shiftDate(start, week * 7 + column - lead);
            return (
              <View key={day} style={styles.cell}>
                {monthOf(date) === month && renderDay(date)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: space.target },
  names: { minHeight: 32 },
  cell: { flex: 1 },
});
