import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/components/display';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { type Standing, standings } from '@/domain/stats/standings';
import { useAppState } from '@/hooks/useAppState';
import { tallyOf } from '@/store/selectors';

import { Medal } from './Medal';
import { formatCount } from './statWords';

interface AchievementsProps {
  onOpen: (standing: Standing) => void;
}

export function Achievements({ onOpen }: AchievementsProps) {
  const asList = useLargeText();
  const { achievements, entitlement, ...history } = useAppState(
    ({ achievements, earlier, entitlement, mornings, preferences }) => ({
      achievements,
      earlier,
      entitlement,
      mornings,
      preferences,
    }),
  );
  const all = standings(achievements, tallyOf(history), entitlement.isPro);

  return (
    <Section
      title="Achievements"
      aside={`${all.filter(({ unlockedAt }) => unlockedAt).length} of ${all.length}`}
    >
      <View style={styles.grid}>
        {all.map((standing) => {
          const { rules, reached, unlockedAt, needsPro } = standing;
          const progress = unlockedAt ? 'Unlocked' : `${formatCount(reached)} of ${formatCount(rules.goal)}`;
          return (
            <View key={rules.key} style={asList ? styles.whole : styles.third}>
              <Touchable
                aria-label={`${rules.title}, ${progress}${needsPro ? ', Pro' : ''}`}
                onPress={() => onOpen(standing)}
                style={[styles.tile, asList && styles.inLine]}
              >
                <Medal standing={standing} size={52} />
                <View style={asList && styles.words}>
                  <Text size={13} centered={!asList}>
                    {rules.title}
                  </Text>
                  <Text preset="caption" centered={!asList}>
                    {progress}
                  </Text>
                </View>
                {needsPro && (
                  <View style={styles.lock}>
                    <Icon name="lock-closed" size={13} color={colors.gold} />
                  </View>
                )}
              </Touchable>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.hair },
  third: { width: '33.33%' },
  whole: { width: '100%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.tight,
    margin: space.hair,
    paddingHorizontal: space.hair,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  inLine: { flexDirection: 'row', gap: space.gap, paddingHorizontal: space.margin },
  words: { flex: 1 },
  lock: { position: 'absolute', top: space.tight, right: space.tight },
});
