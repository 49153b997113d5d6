import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { colors, space } from '@/constants/theme';
import { type MonthKey, shiftMonth } from '@/domain/time/calendar';
import { useLocale } from '@/hooks/useAppState';

import { Pill } from './Pill';
import { nameMonth } from './statWords';

export interface MonthChoice {
  month: MonthKey;
  first: MonthKey;
  last: MonthKey;
  onMonthChange: (month: MonthKey) => void;
}

interface MonthSheetProps extends MonthChoice {
  onClose: () => void;
}

const yearOf = (month: MonthKey) => Number(month.slice(0, 4));

/** Reaches any month of history in two taps. */
export function MonthSheet({ month, first, last, onMonthChange, onClose }: MonthSheetProps) {
  const locale = useLocale();
  const [year, setYear] = useState(yearOf(month));
  const years = Array.from({ length: yearOf(last) - yearOf(first) + 1 }, (_, index) => yearOf(first) + index);
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));

  return (
    <Sheet
      title="Choose a month"
      onClose={onClose}
      footer={<Button variant="secondary" title="Cancel" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label="Year" style={[styles.grid, styles.years]}>
        {years.map((option) => (
          <Pill
            key={option}
            title={String(option)}
            chosen={option === year}
            inGrid
            onPress={() => setYear(option)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={`Month of ${year}`} style={styles.grid}>
        {months.map((option) => (
          <Pill
            key={option}
            title={nameMonth(option, locale)}
            chosen={option === month}
            disabled={option < first || option > last}
            inGrid
            onPress={() => {
              onMonthChange(option);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  years: {
    paddingBottom: space.gap,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
});
