import { StyleSheet } from 'react-native';

import { Note } from '@/components/Note';
import { Section } from '@/components/Section';
import { WeekCard } from '@/components/WeekCard';
import { WeekdayPicker } from '@/components/WeekdayPicker';
import { space } from '@/constants/theme';
import { chosenRestDays, REST_DAY_LIMIT } from '@/domain/streaks/restDays';
import { useActions } from '@/hooks/useActions';
import { useAppState, useLocale } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';

export function RestDaySettings() {
  const { setRestDays } = useActions();
  const { attempt, refusal } = useAttempt();
  const locale = useLocale();
  const days = useAppState(({ preferences }) => chosenRestDays(preferences.restDays));
  return (
    <Section
      title="Rest days"
      aside={`${days.length} of ${REST_DAY_LIMIT}`}
      footnote="A rest day with no alarm keeps your streak. An alarm set for that day still rings and counts. Changes apply from tomorrow."
    >
      <WeekCard style={styles.card}>
        <WeekdayPicker
          label="Rest days"
          days={days}
          locale={locale}
          onChange={(chosen) => attempt(() => setRestDays(chosen))}
        />
        {refusal && <Note tone="error">{refusal.message}</Note>}
      </WeekCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
});
