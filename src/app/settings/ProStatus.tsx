import { StyleSheet, View } from 'react-native';

import { Sunrise } from '@/components/Sunrise';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Entitlement } from '@/domain/pro/entitlement';
import type { Situation } from '@/domain/Situation';
import { dateAt } from '@/domain/time/wallClock';
import { formatDate } from '@/domain/time/words';
import { useAppState } from '@/hooks/useAppState';
import { useFact } from '@/hooks/useSituation';

import { PLAN_NAMES } from '../paywall/planWords';

function describePlan(
  { source, expiresAt, renewingProductId }: Entitlement,
  { now, offsetAt, locale }: Situation,
) {
  if (!source) return 'Push-ups, squats and your streak';
  if (source === 'lifetime') return 'Lifetime · yours for good';
  const end = expiresAt ? Date.parse(expiresAt) : now;
  // Google Play gives no date, and the one we hold may have passed since the store was last asked.
  if (end <= now) return `${PLAN_NAMES[source]} · ${renewingProductId ? 'renews by itself' : 'won’t renew'}`;
  const day = formatDate(dateAt(end, offsetAt), 'withYear', locale);
  return `${PLAN_NAMES[source]} · ${renewingProductId ? 'renews' : 'ends'} ${day}`;
}

export function ProStatus() {
  const entitlement = useAppState((state) => state.entitlement);
  const plan = useFact((situation) => describePlan(entitlement, situation));
  return (
    <View accessible style={styles.card}>
      <Sunrise low sun={entitlement.isPro ? 50 : 30} sunAt={0.84} hills={16} />
      <Text preset="title" size={24}>
        Daywon{' '}
        <Text preset="title" size={24} color={entitlement.isPro ? colors.gold : colors.softText}>
          {entitlement.isPro ? 'Pro' : 'Free'}
        </Text>
      </Text>
      <Text size={15}>{plan}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.margin,
    paddingBottom: 40,
    borderRadius: radius.hero,
    backgroundColor: colors.nearHill,
    overflow: 'hidden',
  },
});
