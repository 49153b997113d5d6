import { StyleSheet, View } from 'react-native';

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

  function drawWeek({ monday, percent }: WeekScore) {
    const name = formatDate(monday, 'dayAndMonth', locale);
    if (locked?.mondays.includes(monday)) {
      return (
        <Touchable
          key={monday}
          aria-label={`Week of ${name}: Pro`}
          onPress={locked.onUpgrade}
          style={styles.column}
        >
          <Bar name={name} figure="" percent={null} locked />
        </Touchable>
      );
    }

    const unknown = loading && percent === null;
    const score = percent === null ? 'no mornings' : `${percent}% won`;
    const column = {
      'aria-label': `Week of ${name}: ${unknown ? 'loading' : score}`,
      style: styles.column,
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
      style={styles.chart}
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
  return (
    <>
      <Text preset="caption" maxScale={1.1} color={ink} style={styles.figure}>
        {figure}
      </Text>
      <View style={styles.track}>
        {locked && <Icon name="lock-closed" size={15} color={colors.gold} />}
        <View style={[styles.bar, { height: `${percent ?? 0}%` }, !lit && styles.dim]} />
      </View>
      <Text preset="caption" size={11} maxScale={1.1} color={ink} centered>
        {name}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -space.tight },
  column: { flex: 1, alignItems: 'center', gap: space.hair },
  figure: { height: 18 },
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
    right: 0,
    bottom: 0,
    borderRadius: 6,
    backgroundColor: colors.morning,
  },
  dim: { opacity: 0.58 },
});
