import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useLargeText } from '@/components/display';
import { Icon } from '@/components/Icon';
import { DAY_MARKS } from '@/components/MarkDot';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius } from '@/constants/theme';
import type { Morning } from '@/domain/mornings/morning';
import type { MarkedDay } from '@/domain/streaks/week';
import type { LocalDate } from '@/domain/time/calendar';
import { clockFace, formatDate, formatTime, type Locale } from '@/domain/time/words';

interface CalendarDayProps {
  day: MarkedDay;
  morning: Morning | undefined;
  today: LocalDate;
  locale: Locale;
  onPress: () => void;
}

export function CalendarDay({ day, morning, today, locale, onPress }: CalendarDayProps) {
  const { width } = useSafeAreaFrame();
  // A time can't grow in a seventh of the screen. It is a tap away, in the day's sheet.
  const largeText = useLargeText();
  const { date, mark } = day;
  const { icon, ink, words } = DAY_MARKS[mark];
  const number = Number(date.slice(-2));
  const upAt = morning?.upAt ? `${formatTime(morning.upAt, locale)}, ` : '';
  return (
    <Touchable
      aria-label={`${formatDate(date, 'weekday', locale)} ${number}, ${upAt}${words}`}
      disabled={date > today && !morning}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.day,
          morning && styles.rang,
          mark === 'won' && styles.won,
          date === today && styles.today,
        ]}
      >
        <Text size={13} maxScale={1.7} color={morning ? colors.text : colors.secondaryText}>
          {number}
        </Text>
        <View style={styles.mark}>
          {morning?.upAt && !largeText ? (
            <Text preset="label" size={Math.min(13, width / 27)} maxScale={1} color={colors.morning}>
              {clockFace(morning.upAt, locale).digits}
            </Text>
          ) : (
            icon && (
              <Icon name={icon} size={largeText ? 18 : 15} color={mark === 'won' ? colors.morning : ink} />
            )
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 1.5 },
  day: {
    minHeight: 47,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.segment,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  rang: { backgroundColor: colors.raised },
  won: { backgroundColor: `${colors.morning}24` },
  today: { borderColor: colors.text },
  mark: { height: 18, justifyContent: 'center' },
});
