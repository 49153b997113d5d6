import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MonthGrid } from '@/components/MonthGrid';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { draftRing } from '@/domain/alarms/draftRing';
import { monthOf } from '@/domain/time/calendar';
import { dateAt } from '@/domain/time/wallClock';
import { formatDate } from '@/domain/time/words';
import { useSituation } from '@/hooks/useSituation';

import { type PickerProps, PickerSheet } from './PickerSheet';

export function DateSheet({ draft, onChange, onClose }: PickerProps) {
  const situation = useSituation();
  const { locale, now, offsetAt } = situation;
  const today = dateAt(now, offsetAt);
  const chosen = draft.date ?? draftRing(draft, situation)?.date ?? today;
  const [month, setMonth] = useState(monthOf(chosen));

  return (
    <PickerSheet title="Ring once on" onClose={onClose}>
      <MonthGrid
        month={month}
        first={monthOf(today)}
        locale={locale}
        onMonthChange={setMonth}
        renderDay={(date) => (
          <Touchable
            role="radio"
            aria-label={formatDate(date, 'long', locale)}
            aria-checked={date === chosen}
            disabled={date < today}
            onPress={() => onChange({ date })}
            style={[styles.day, date === chosen && styles.chosen]}
          >
            <Text
              weight={date === chosen || date === today ? 'bold' : 'regular'}
              color={date === today && date !== chosen ? colors.link : colors.text}
              maxScale={1.5}
            >
              {Number(date.slice(-2))}
            </Text>
          </Touchable>
        )}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  day: { height: space.target, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  chosen: { backgroundColor: colors.button },
});
