import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import type { WeekScore } from '@/domain/stats/weeks';
import type { LocalDate } from '@/domain/time/calendar';
import { formatDate } from '@/domain/time/words';
import { useLocale } from '@/hooks/useAppState';

import { formatPercent } from './statWords';

const FULL_BAR = 96;

interface WeekBarsProps {
  weeks: readonly WeekScore[];
  /** While older months are being read, no week is called empty. */
  loading: boolean;
  chosen?: LocalDate;
  onChoose?: (monday: LocalDate) => void;
  /** Puts a lock where the earlier weeks would be. */
  onUpgrade?: () => void;
}

export function WeekBars({ weeks, loading, chosen, onChoose, onUpgrade }: WeekBarsProps) {
  const locale = useLocale();
  return (
    <View
      role={onChoose ? 'radiogroup' : 'group'}
      aria-label="Weeks"
      aria-busy={loading}
      style={styles.chart}
    >
      {onUpgrade && (
        <Touchable onPress={onUpgrade} style={styles.locked}>
          <Icon name="lock-closed" size={18} color={colors.gold} />
          <Text preset="secondary" maxScale={1.4} centered>
            Earlier weeks with Pro
          </Text>
        </Touchable>
      )}
      {weeks.map(({ monday, percent }) => {
        const name = formatDate(monday, 'dayAndMonth', locale);
        const lit = !chosen || monday === chosen;
        const ink = monday === chosen ? colors.text : colors.secondaryText;
        const unknown = loading && percent === null;
        const score = percent === null ? 'no mornings' : `${percent}% won`;
        const column = {
          'aria-label': `Week of ${name}: ${unknown ? 'loading' : score}`,
          style: styles.column,
          children: (
            <>
              <View style={styles.plot}>
                <Text preset="caption" maxScale={1.1} color={ink}>
                  {unknown ? '' : formatPercent(percent)}
                </Text>
                <View
                  style={[
                    styles.bar,
                    !!percent && [styles.filled, { height: (FULL_BAR * percent) / 100 }, !lit && styles.dim],
                  ]}
                />
              </View>
              <Text preset="caption" size={11} maxScale={1.1} color={ink} centered>
                {name}
              </Text>
            </>
          ),
        };
        return onChoose ? (
          <Touchable
            key={monday}
            role="radio"
            aria-checked={lit}
            {...column}
            onPress={() => onChoose(monday)}
          />
        ) : (
          <View key={monday} accessible role="img" {...column} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -space.tight },
  column: { flex: 1, gap: space.hair },
  plot: { height: FULL_BAR + 22, alignItems: 'center', justifyContent: 'flex-end', gap: space.hair },
  bar: { width: 34, height: 2, borderRadius: 6, backgroundColor: colors.selected },
  filled: { backgroundColor: colors.morning },
  dim: { opacity: 0.58 },
  locked: {
    flex: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: space.tight,
    padding: space.tight,
    borderRadius: radius.segment,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.selected,
  },
});
