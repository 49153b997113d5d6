import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/components/display';
import { MarkDot } from '@/components/MarkDot';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/theme';
import { describeMission } from '@/domain/missions/missions';
import { FREE_DAYS, freeDates } from '@/domain/stats/counted';
import { markDay } from '@/domain/streaks/week';
import { formatDay, formatTime } from '@/domain/time/words';
import { useAppState, useLocale } from '@/hooks/useAppState';

import type { HistoryProps } from './HistoryProps';
import { nameMark } from './statWords';

export function LastDays({ today, onOpenDay }: HistoryProps) {
  const locale = useLocale();
  const stacked = useLargeText();
  const mornings = useAppState((state) => state.mornings);
  const restDays = useAppState(({ preferences }) => preferences.restDays);
  const days = freeDates(today).map((date) => markDay(date, mornings, restDays));

  return (
    <Section
      title={`Last ${FREE_DAYS} days`}
      aside={`${days.filter(({ mark }) => mark === 'won').length} won`}
    >
      <RowGroup>
        {days.map((day) => {
          const morning = mornings.find(({ date }) => date === day.date);
          const name = formatDay(day.date, today, locale);
          const mission = morning && describeMission(morning);
          const upAt = morning?.upAt && formatTime(morning.upAt, locale);
          const result = day.date === today && day.mark === 'none' ? 'Not yet' : nameMark(day.mark);
          return (
            <Touchable
              key={day.date}
              aria-label={[name, mission, upAt, result].filter(Boolean).join(', ')}
              onPress={() => onOpenDay(day.date, mornings)}
              style={styles.day}
            >
              <MarkDot mark={day.mark} size={28} />
              <View style={[styles.words, !stacked && styles.inLine]}>
                <View>
                  <Text size={16}>{name}</Text>
                  {mission && (
                    <Text preset="caption" size={13}>
                      {mission}
                    </Text>
                  )}
                </View>
                {upAt ? (
                  <Text preset="strong" size={16} color={colors.morning} tabular>
                    {upAt}
                  </Text>
                ) : (
                  <Text preset="secondary" size={15}>
                    {result}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: 52, paddingVertical: 6 },
  words: { flex: 1 },
  inLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
