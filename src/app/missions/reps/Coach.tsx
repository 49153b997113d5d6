import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Exercise } from '@/domain/missions/reps/pose';
import { SECOND } from '@/domain/time/units';
import { useServices } from '@/hooks/useServices';

import { DepthGauge } from './DepthGauge';
import { HINTS } from './hints';
import type { RepSession, RepState } from './repSession';

const NOBODY_HINT_AFTER = 20 * SECOND;

function useNobodyForLong(session: RepSession): boolean {
  const { clock } = useServices();
  const [long, setLong] = useState(false);
  useEffect(() => {
    let cancel: (() => void) | null = null;
    const watch = ({ sighting }: RepState) => {
      if (sighting?.pose) {
        cancel?.();
        cancel = null;
        if (long) setLong(false);
      } else if (!long && !cancel) {
        cancel = clock.after(NOBODY_HINT_AFTER, () => setLong(true));
      }
    };
    watch(session.getState());
    const unsubscribe = session.subscribe(watch);
    return () => {
      unsubscribe();
      cancel?.();
    };
  }, [clock, long, session]);
  return long;
}

interface CoachProps {
  exercise: Exercise;
  session: RepSession;
}

export function Coach({ exercise, session }: CoachProps) {
  const { feedback } = useServices();
  const coaching = useStore(session, ({ counter }) => counter.coaching);
  const { title, advice } = HINTS[exercise][useNobodyForLong(session) ? 'stillNobody' : coaching];

  // Hints without advice change twice a rep, and would talk over the count.
  useEffect(() => {
    if (advice) feedback.announce(`${title}. ${advice}`);
  }, [feedback, title, advice]);

  const gauge = useMemo(
    () => (
      <>
        <DepthGauge session={session} />
        <View style={styles.privacy}>
          <Icon inline name="lock-closed" size={13} color={colors.secondaryText} />
          <Text preset="secondary" style={styles.promise}>
            Video never leaves this phone
          </Text>
        </View>
      </>
    ),
    [session],
  );

  return (
    <View style={styles.card}>
      <Text preset="title" maxScale={1} centered>
        {title}
      </Text>
      {advice ? (
        <Text maxScale={1.35} centered color={colors.softText}>
          {advice}
        </Text>
      ) : (
        gauge
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.tight,
    justifyContent: 'center',
    minHeight: 112,
    paddingHorizontal: space.margin,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: `${colors.background}DB`,
  },
  promise: { flexShrink: 1 },
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.hair },
});
