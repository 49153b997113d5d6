import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/components/display';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/theme';
import type { WeekScore } from '@/domain/stats/weeks';
import type { LocalDate } from '@/domain/time/calendar';
import { formatDate } from '@/domain/time/words';
import { useLocale } from '@/hooks/useAppState';

import { formatPercent } from './statWords';

interface WeekBarsProps {
  weeks: readonly WeekScore[];
  /** While older months are being read, no week is called empty. */
  loading: boolean;
  chosen?: LocalDate;
  onChoose?: (monday: LocalDate) => void;
  locked?: { mondays: LocalDate[]; onUpgrade: () => void };
}

export function WeekBars({ weeks, loading, chosen, onChoose, locked }: WeekBarsProps) {
  const locale = useLocale();
  const asRows = useLargeText();
  const week = asRows ? styles.row : styles.column;

  function drawWeek({ monday, percent }: WeekScore) {
    const name = formatDate(monday, 'dayAndMonth', locale);
    if (locked?.mondays.includes(monday)) {
      return (
        <Touchable key={monday} aria-label={`Week of ${name}: Pro`} onPress={locked.onUpgrade} style={week}>
          <Bar name={name} figure="" percent={null} locked />
        </Touchable>
      );
    }

    const unknown = loading && percent === null;
    const score = percent === null ? 'no mornings' : `${percent}% won`;
    const column = {
      'aria-label': `Week of ${name}: ${unknown ? 'loading' : score}`,
      style: week,
      children: (
        <Bar
          name={name}
          figure={unknown ? '' : formatPercent(percent)}
          percent={percent}
          lit={!chosen || monday === chosen}
        />
      ),
    };
    return onChoose ? (
      <Touchable
        key={monday}
        role="radio"
        aria-checked={monday === chosen}
        {...column}
        onPress={() => onChoose(monday)}
      />
    ) : (
      <View key={monday} accessible role="img" {...column} />
    );
  }

  return (
    <View
      role={onChoose ? 'radiogroup' : 'group'}
      aria-label="Weeks"
      aria-busy={loading}
      style={asRows ? styles.rows : styles.columns}
    >
      {weeks.map(drawWeek)}
    </View>
  );
}

interface BarProps {
  name: string;
  figure: string;
  percent: number | null;
  lit?: boolean;
  locked?: boolean;
}

function Bar({ name, figure, percent, lit, locked }: BarProps) {
  const ink = lit ? colors.text : colors.secondaryText;
  const lock = locked && <Icon inline name="lock-closed" size={15} color={colors.gold} />;
  const length = `${percent ?? 0}%` as const;

  if (useLargeText()) {
    return (
      <>
        <View style={styles.labels}>
          <Text preset="caption" color={ink}>
            {name}
          </Text>
          {lock || (
            <Text preset="caption" color={ink}>
              {figure}
            </Text>
          )}
        </View>
        <View style={styles.level}>
          <View style={[styles.bar, { width: length }, !lit && styles.dim]} />
        </View>
      </>
    );
  }
  return (
    <>
      <Text preset="caption" color={ink} style={styles.figure}>
        {figure}
      </Text>
      <View style={styles.track}>
        {lock}
        <View style={[styles.bar, { height: length }, !lit && styles.dim]} />
      </View>
      <Text preset="caption" size={11} color={ink} centered>
        {name}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.tight },
  row: { minHeight: space.target, justifyContent: 'center', gap: 2 },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  level: { height: 14, borderRadius: 6, backgroundColor: colors.raised },
  columns: { flexDirection: 'row', marginHorizontal: -space.tight },
  column: { flex: 1, alignItems: 'center', gap: space.hair },
  figure: { height: 21 },
  track: {
    width: 34,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.raised,
  },
  bar: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: '100%',
    height: '100%',
    borderRadius: 6,
    backgroundColor: colors.morning,
  },
  dim: { opacity: 0.58 },
});
