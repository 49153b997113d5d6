import { StyleSheet, View } from 'react-native';

import { useSeparator } from '@/components/display';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { WeekdayPicker } from '@/components/WeekdayPicker';
import { space } from '@/constants/theme';
import { draftRing } from '@/domain/alarms/draftRing';
import { dateAt } from '@/domain/time/wallClock';
import { formatDay } from '@/domain/time/words';
import { useLocale } from '@/hooks/useAppState';
import { useFact } from '@/hooks/useSituation';

import type { FieldProps } from './useDraft';

interface DaysFieldProps extends FieldProps {
  onPickDate: () => void;
}

export function DaysField({ draft, onChange, onPickDate }: DaysFieldProps) {
  const locale = useLocale();
  const separator = useSeparator();
  const day = useFact((situation) => {
    const today = dateAt(situation.now, situation.offsetAt);
    return formatDay(draft.date ?? draftRing(draft, situation)?.date ?? today, today, locale);
  });
  return (
    <View style={styles.field}>
      <WeekdayPicker
        label="Repeat"
        days={draft.repeatDays}
        locale={locale}
        onChange={(repeatDays) => onChange({ repeatDays, date: undefined })}
      />
      {draft.repeatDays.length === 0 && (
        <RowGroup>
          <Row title="Date" value={`Once${separator}${day}`} onPress={onPickDate} />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.gap },
});
