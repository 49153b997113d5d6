import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { colors } from '@/constants/theme';
import { nextRing } from '@/domain/alarms/upcoming';
import { shownStreak } from '@/domain/Situation';
import { dateAt } from '@/domain/time/wallClock';
import { formatDate, formatTime } from '@/domain/time/words';
import { useSituation } from '@/hooks/useSituation';

import { countDays, describeRing } from '../wording';
import type { VerdictProps } from './MorningWon';
import { OutcomeLayout } from './OutcomeLayout';
import { StreakCard } from './StreakCard';

/** The one calm screen after a loss or a skip. */
export function MorningOver({ verdict, onDone }: VerdictProps) {
  const situation = useSituation();
  const { locale, now, offsetAt } = situation;
  const { outcome, date, setTime } = verdict.morning;
  const next = nextRing(situation);
  const day = date === dateAt(now, offsetAt) ? '' : ` on ${formatDate(date, 'short', locale)}`;
  const alarm = `${formatTime(setTime, locale)} alarm${day}`;
  const skipped = outcome === 'skipped';

  return (
    <OutcomeLayout
      icon={skipped ? 'play-skip-forward-circle' : 'cloudy-night'}
      iconColor={colors.softText}
      glow={colors.twilight}
      title={skipped ? 'Morning skipped' : 'Morning lost'}
      summary={
        skipped
          ? `Your ${alarm} counts as neither a win nor a loss.`
          : `The mission for your ${alarm} wasn’t finished in time. It happens.`
      }
      button={<Button title="Continue" onPress={onDone} />}
    >
      <StreakCard verdict={verdict} />
      <RowGroup>
        <Row
          icon="trophy"
          iconColor={colors.gold}
          title="Best streak"
          value={countDays(shownStreak(situation).best)}
        />
        <Row
          icon="alarm"
          iconColor={colors.link}
          title="Next alarm"
          value={next ? describeRing(next, situation) : 'None set'}
        />
      </RowGroup>
    </OutcomeLayout>
  );
}
