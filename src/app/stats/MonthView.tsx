import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { MonthGrid } from '@/components/MonthGrid';
import { WeekCard } from '@/components/WeekCard';
import { space } from '@/constants/theme';
import { countedMornings, type MissionFilter } from '@/domain/stats/counted';
import { finishTrend, monthCompletion } from '@/domain/stats/month';
import { mondaysOfMonth, scoreWeek } from '@/domain/stats/weeks';
import { markDay } from '@/domain/streaks/week';
import { shiftMonth } from '@/domain/time/calendar';
import { useAppState, useLocale } from '@/hooks/useAppState';

import { CalendarDay } from './CalendarDay';
import { ChartCard } from './ChartCard';
import { FinishCard } from './FinishCard';
import type { HistoryProps } from './HistoryProps';
import type { MonthChoice } from './MonthSheet';
import { formatPercent } from './statWords';
import { UnreadHistory } from './UnreadHistory';
import { useHistory } from './useHistory';
import { WeekBars } from './WeekBars';

interface MonthViewProps extends HistoryProps, MonthChoice {
  filter: MissionFilter;
  onChooseMonth: () => void;
}

export function MonthView({ today, filter, onOpenDay, onChooseMonth, ...choice }: MonthViewProps) {
  const { month, first, last } = choice;
  const locale = useLocale();
  const restDays = useAppState(({ preferences }) => preferences.restDays);
  // Weeks run over both ends of a month, and the trend looks back one.
  const { mornings, status, retry } = useHistory(shiftMonth(month, -1), shiftMonth(month, 1));
  const counted = countedMornings(mornings, filter);
  const loading = status === 'loading';

  return (
    <>
      {status === 'failed' && <UnreadHistory onRetry={retry} />}
      <WeekCard aria-busy={loading} style={styles.calendar}>
        <MonthGrid
          {...choice}
          locale={locale}
          renderDay={(date) =>
            status !== 'failed' && (
              <CalendarDay
                day={markDay(date, counted, restDays)}
                morning={counted.find((morning) => morning.date === date)}
                today={today}
                locale={locale}
                onPress={() => onOpenDay(date, mornings)}
              />
            )
          }
        />
        {first < last && <Button variant="link" title="Choose a month" onPress={onChooseMonth} />}
      </WeekCard>
      {status !== 'failed' && (
        <>
          <FinishCard month={month} trend={finishTrend(month, counted)} loading={loading} />
          <ChartCard
            title="Monthly completion"
            figure={loading ? '' : formatPercent(monthCompletion(month, counted))}
          >
            <WeekBars
              weeks={mondaysOfMonth(month, today).map((monday) => scoreWeek(monday, counted))}
              loading={loading}
            />
          </ChartCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 0, padding: space.tight },
});
