import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { WeekCard } from '@/components/WeekCard';
import { WeekStrip } from '@/components/WeekStrip';
import { space } from '@/constants/theme';
import { countedMornings, type MissionFilter } from '@/domain/stats/counted';
import { needsPro, recentMondays, scoreWeek } from '@/domain/stats/weeks';
import { completion, weekOf } from '@/domain/streaks/week';
import { type LocalDate, mondayOf } from '@/domain/time/calendar';
import { formatDate } from '@/domain/time/words';
import { useAppState, useLocale } from '@/hooks/useAppState';

import { ChartCard } from './ChartCard';
import type { HistoryProps } from './HistoryProps';
import { useRecentWeeks } from './RecentWeeks';
import { formatPercent } from './statWords';
import { UnreadHistory } from './UnreadHistory';
import { WeekBars } from './WeekBars';

interface WeekViewProps extends HistoryProps {
  firstDate: LocalDate | null;
  filter: MissionFilter;
  onUpgrade: () => void;
}

export function WeekView({ today, firstDate, filter, onOpenDay, onUpgrade }: WeekViewProps) {
  const locale = useLocale();
  const isPro = useAppState(({ entitlement }) => entitlement.isPro);
  const restDays = useAppState(({ preferences }) => preferences.restDays);
  const [picked, setPicked] = useState<LocalDate | null>(null);

  const thisWeek = mondayOf(today);
  const mondays = recentMondays(today);
  const chosen = mondays.find((monday) => isPro && monday === picked) ?? thisWeek;
  const { mornings, status, retry } = useRecentWeeks();
  const counted = countedMornings(mornings, filter);
  const days = weekOf(chosen, counted, restDays);

  if (status === 'failed') return <UnreadHistory onRetry={retry} />;
  return (
    <>
      <ChartCard title="Weekly completion" figure={formatPercent(completion(days))}>
        <WeekBars
          weeks={mondays.map((monday) => scoreWeek(monday, counted))}
          loading={status === 'loading'}
          chosen={chosen}
          {...(isPro
            ? { onChoose: setPicked }
            : {
                locked: {
                  mondays: mondays.filter((monday) => needsPro(monday, today, firstDate)),
                  onUpgrade,
                },
              })}
        />
      </ChartCard>
      <WeekCard>
        <Text role="heading" aria-level={2} preset="strong">
          {chosen === thisWeek ? 'This week' : `Week of ${formatDate(chosen, 'dayAndMonth', locale)}`}
        </Text>
        <View style={styles.strip}>
          <WeekStrip
            days={days}
            locale={locale}
            today={today}
            onPressDay={(date) => onOpenDay(date, mornings)}
          />
        </View>
      </WeekCard>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.tight, marginBottom: -space.hair },
});
