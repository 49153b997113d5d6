import { createContext, type ReactNode, use } from 'react';

import { firstRecentMonday } from '@/domain/stats/weeks';
import { mondayOf, monthOf } from '@/domain/time/calendar';
import { dateAt } from '@/domain/time/wallClock';
import { useAppState } from '@/hooks/useAppState';
import { useFact } from '@/hooks/useSituation';

import { useHistory } from './useHistory';

const RecentWeeksContext = createContext<ReturnType<typeof useHistory> | null>(null);

interface RecentWeeksProps {
  children: ReactNode;
}

/** The weekly chart can reach into a closed month. That is read before Stats is opened, so that it opens whole. */
export function RecentWeeks({ children }: RecentWeeksProps) {
  const isPro = useAppState(({ entitlement }) => entitlement.isPro);
  const today = useFact(({ now, offsetAt }) => dateAt(now, offsetAt));
  const history = useHistory(monthOf(isPro ? firstRecentMonday(today) : mondayOf(today)), monthOf(today));
  return <RecentWeeksContext value={history}>{children}</RecentWeeksContext>;
}

export function useRecentWeeks() {
  const history = use(RecentWeeksContext);
  if (!history) throw new Error('This component has to be inside <RecentWeeks>.');
  return history;
}
