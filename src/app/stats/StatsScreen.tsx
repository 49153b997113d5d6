import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { NEW_ALARM } from '@/domain/alarms/alarm';
import { firstMornings, type Morning } from '@/domain/mornings/morning';
import type { MissionFilter } from '@/domain/stats/counted';
import type { Standing } from '@/domain/stats/standings';
import { type LocalDate, monthOf } from '@/domain/time/calendar';
import { dateAt } from '@/domain/time/wallClock';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useFact } from '@/hooks/useSituation';
import type { AppState } from '@/store/state';

import type { RouteProps } from '../navigation/routes';
import { Achievements } from './Achievements';
import { AchievementSheet } from './AchievementSheet';
import { DayOne } from './DayOne';
import { DaySheet } from './DaySheet';
import { LastDays } from './LastDays';
import { MissionFilterBar } from './MissionFilterBar';
import { MonthSheet } from './MonthSheet';
import { MonthView } from './MonthView';
import { ProGlimpse } from './ProGlimpse';
import { StreakTiles } from './StreakTiles';
import { UnreadHistory } from './UnreadHistory';
import { WeekView } from './WeekView';

const PERIODS = [
  { value: 'week', title: 'Week' },
  { value: 'month', title: 'Month' },
] as const;

type Opened =
  | { kind: 'day'; date: LocalDate; mornings: readonly Morning[] }
  | { kind: 'achievement'; standing: Standing }
  | { kind: 'months' };

/** Null until the first morning. In a month that is no longer in hand, its first day stands in. */
const firstDateOf = ({ earlier, firstMonth, mornings }: AppState): LocalDate | null =>
  firstMonth && firstMonth < earlier.before ? `${firstMonth}-01` : (firstMornings(mornings)[0]?.date ?? null);

export function StatsScreen({ navigation }: RouteProps<'Stats'>) {
  const { refresh } = useActions();
  const isPro = useAppState(({ entitlement }) => entitlement.isPro);
  const unread = useAppState((state) => state.unread);
  const firstDate = useAppState(firstDateOf);
  const today = useFact(({ now, offsetAt }) => dateAt(now, offsetAt));
  const [period, setPeriod] = useState<'week' | 'month'>('week');
  const [filter, setFilter] = useState<MissionFilter>('all');
  const [month, setMonth] = useState(monthOf(today));
  const [opened, setOpened] = useState<Opened | null>(null);

  const oldest = firstDate && monthOf(firstDate);
  const last = monthOf(today);
  const months = { month, first: oldest && oldest < last ? oldest : last, last, onMonthChange: setMonth };
  const close = () => setOpened(null);
  const openDay = (date: LocalDate, mornings: readonly Morning[]) =>
    setOpened({ kind: 'day', date, mornings });
  const upgrade = () => {
    close();
    navigation.navigate('Paywall');
  };

  function drawSheet() {
    switch (opened?.kind) {
      case 'day':
        return <DaySheet date={opened.date} today={today} mornings={opened.mornings} onClose={close} />;
      case 'achievement':
        return <AchievementSheet standing={opened.standing} onUpgrade={upgrade} onClose={close} />;
      case 'months':
        return <MonthSheet {...months} onClose={close} />;
    }
  }

  function drawHistory() {
    const week = (
      <WeekView
        today={today}
        firstDate={firstDate}
        filter={isPro ? filter : 'all'}
        onOpenDay={openDay}
        onUpgrade={upgrade}
      />
    );
    if (!oldest) return week;
    if (!isPro) {
      return (
        <>
          {week}
          <LastDays today={today} onOpenDay={openDay} />
          <ProGlimpse since={oldest} onUpgrade={upgrade} />
        </>
      );
    }
    return (
      <>
        <Segmented label="Period" options={PERIODS} value={period} onChange={setPeriod} />
        <MissionFilterBar filter={filter} onChange={setFilter} />
        {period === 'week' ? (
          week
        ) : (
          <MonthView
            {...months}
            today={today}
            filter={filter}
            onOpenDay={openDay}
            onChooseMonth={() => setOpened({ kind: 'months' })}
          />
        )}
      </>
    );
  }

  return (
    <Screen header={<Header title="Stats" onBack={navigation.goBack} />} sheet={drawSheet()}>
      {unread === 'failed' && <UnreadHistory onRetry={refresh} />}
      {unread === 'newer' && (
        <Banner tone="error" title="Some history needs a newer Daywon" message="Update the app to see it." />
      )}
      {/* Zeros after a failed read would look like a history that is gone. */}
      {!unread && (
        <>
          {!oldest && <DayOne onAddAlarm={() => navigation.navigate('Editor', { alarm: NEW_ALARM })} />}
          <StreakTiles />
          {drawHistory()}
          <Achievements onOpen={(standing) => setOpened({ kind: 'achievement', standing })} />
        </>
      )}
    </Screen>
  );
}
