import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import type { FinishTrend } from '@/domain/stats/month';
import { type MonthKey, shiftMonth } from '@/domain/time/calendar';
import { useLocale } from '@/hooks/useAppState';

import { ChartCard } from './ChartCard';
import { FinishChart } from './FinishChart';
import { formatSeconds, nameMonth } from './statWords';

interface FinishCardProps {
  month: MonthKey;
  trend: FinishTrend | null;
  loading: boolean;
}

function describeChange(change: number | null, monthBefore: string): string {
  if (change === null) return 'On a typical morning';
  if (change === 0) return `Typically the same as in ${monthBefore}`;
  return `Typically ${formatSeconds(Math.abs(change))} ${change < 0 ? 'faster' : 'slower'} than in ${monthBefore}`;
}

export function FinishCard({ month, trend, loading }: FinishCardProps) {
  const locale = useLocale();
  if (!trend) {
    return (
      <ChartCard title="Ring to finish" figure={loading ? '' : '—'}>
        <Text preset="secondary">
          {loading ? 'Reading your history…' : 'No won mornings to time in this month.'}
        </Text>
      </ChartCard>
    );
  }
  const { typical, change } = trend;
  const color = change !== null && change < 0 ? colors.good : colors.secondaryText;
  return (
    <ChartCard title="Ring to finish" figure={formatSeconds(typical)}>
      <View style={styles.change}>
        {change ? (
          <Icon inline name={change < 0 ? 'trending-down' : 'trending-up'} size={18} color={color} />
        ) : null}
        <Text preset="secondary" color={color} style={styles.words}>
          {describeChange(change, nameMonth(shiftMonth(month, -1), locale))}
        </Text>
      </View>
      <FinishChart month={month} trend={trend} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -space.tight },
  words: { flexShrink: 1 },
});
