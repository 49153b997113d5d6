import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MarkDot } from '@/components/MarkDot';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { describeMission, MISSIONS } from '@/domain/missions/missions';
import type { Morning } from '@/domain/mornings/morning';
import { isRestDay } from '@/domain/streaks/restDays';
import type { LocalDate } from '@/domain/time/calendar';
import { MINUTE } from '@/domain/time/units';
import { formatCountdown, formatDate, formatTime, type Locale } from '@/domain/time/words';
import { useAppState, useLocale } from '@/hooks/useAppState';

import { formatSeconds, nameMark } from './statWords';

interface DaySheetProps {
  date: LocalDate;
  today: LocalDate;
  mornings: readonly Morning[];
  onClose: () => void;
}

function factsOf(morning: Morning, locale: Locale) {
  const { setTime, upAt, missionType, plannedMissionType, outcome, repsCounted, secondsToDismiss } = morning;
  const early = Date.parse(morning.scheduledAt) - Date.parse(morning.rangAt);
  return Object.entries({
    Alarm: formatTime(setTime, locale),
    'Smart Wake': early >= MINUTE && `${formatCountdown(early)} early`,
    Mission: describeMission(morning),
    'In place of': plannedMissionType !== missionType && MISSIONS[plannedMissionType].name,
    'Reps done': outcome !== 'won' && repsCounted,
    'Up at': upAt && formatTime(upAt, locale),
    'Ring to finish': secondsToDismiss !== null && formatSeconds(secondsToDismiss),
  }).filter(([, value]) => value);
}

export function DaySheet({ date, today, mornings, onClose }: DaySheetProps) {
  const locale = useLocale();
  const rest = useAppState(({ preferences }) => isRestDay(preferences.restDays, date));
  const rung = mornings.filter((morning) => morning.date === date);
  const thisYear = date.slice(0, 4) === today.slice(0, 4);
  const noMorning = date < today ? 'No alarm rang on this day.' : 'No alarm has rung yet.';

  return (
    <Sheet
      title={formatDate(date, thisYear ? 'long' : 'withYear', locale)}
      onClose={onClose}
      footer={<Button variant="secondary" title="Done" onPress={onClose} />}
    >
      {rung.length === 0 && (
        <Text preset="secondary" size={16} centered>
          {rest ? 'A rest day. Having no alarm keeps your streak.' : noMorning}
        </Text>
      )}
      {rung.map((morning, index) => (
        <Card key={morning.id} style={styles.morning}>
          <View accessible style={styles.outcome}>
            <MarkDot mark={morning.outcome} size={36} />
            <View style={styles.words}>
              <Text preset="heading">{nameMark(morning.outcome)}</Text>
              {rung.length > 1 && (
                <Text preset="secondary">
                  {index === 0 ? 'The first alarm decides the day' : 'The day was already counted'}
                </Text>
              )}
            </View>
          </View>
          {factsOf(morning, locale).map(([name, value]) => (
            <View key={name} accessible style={styles.fact}>
              <Text preset="secondary" size={16}>
                {name}
              </Text>
              <Text size={16}>{value}</Text>
            </View>
          ))}
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  morning: { backgroundColor: colors.raised },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  words: { flex: 1 },
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.gap },
});
