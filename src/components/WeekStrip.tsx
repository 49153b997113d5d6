import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import type { DayMark, MarkedDay } from '@/domain/streaks/week';
import type { LocalDate } from '@/domain/time/calendar';
import { formatDate, type Locale } from '@/domain/time/words';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { weekRow } from './week';

export const DAY_MARKS: Record<DayMark, { words: string; icon: IconName | null; ink: string; fill: string }> =
  {
    won: { words: 'won', icon: 'mdi:check-bold', ink: colors.onMorning, fill: colors.morning },
    lost: { words: 'lost', icon: 'close', ink: colors.destructiveText, fill: colors.selected },
    skipped: { words: 'skipped', icon: 'mdi:skip-next', ink: colors.text, fill: colors.selected },
    pending: { words: 'ringing', icon: 'alarm', ink: colors.morning, fill: colors.selected },
    rest: { words: 'rest day', icon: 'moon', ink: colors.link, fill: colors.selected },
    none: { words: 'no morning', icon: null, ink: colors.text, fill: colors.raised },
  };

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
        const { words, icon, ink, fill } = DAY_MARKS[mark];
        const day = {
          'aria-label': `${formatDate(date, 'weekday', locale)}, ${words}`,
          style: styles.target,
          children: (
            <View style={[styles.dot, { backgroundColor: fill }]}>
              {icon && <Icon name={icon} size={17} color={ink} />}
            </View>
          ),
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
  dot: { width: 33, height: 33, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
