import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { deferred } from '@/components/deferred';
import { Heading } from '@/components/Heading';
import { Pinned } from '@/components/Pinned';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBackButton } from '@/components/useBackButton';
import { colors, space } from '@/constants/theme';
import { type MissionRun, performedMission } from '@/domain/missions/missionRun';
import { describeMission, MISSIONS } from '@/domain/missions/missions';
import { toWallClock } from '@/domain/time/wallClock';
import { clockFace, formatDate, formatTime } from '@/domain/time/words';
import { useActions } from '@/hooks/useActions';
import { useAppState, useLocale } from '@/hooks/useAppState';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { skipsLeftOf } from '@/store/selectors';

import { Stakes } from './Stakes';

const Sunrise = deferred(async () => (await import('@/components/Sunrise')).Sunrise);
const SkipSheet = deferred(async () => (await import('./SkipSheet')).SkipSheet);

interface RingingScreenProps {
  run: MissionRun;
  /** The first frame is up, so heavier work may begin. */
  onShown: () => void;
  onStart: () => void;
}

export function RingingScreen({ run, onShown, onStart }: RingingScreenProps) {
  const { clock, poseDetector } = useServices();
  const { leaveRehearsal } = useActions();
  const locale = useLocale();
  const { date, time } = toWallClock(useNow(), clock.offsetAt);
  const { digits, period } = clockFace(time, locale);
  const skipsLeft = useAppState((state) => (state.entitlement.isPro ? skipsLeftOf(state, clock) : null));
  const { width, height } = useSafeAreaFrame();
  const { bottom } = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  const [skipping, setSkipping] = useState(false);

  const isTest = run.purpose === 'test';
  const mission = performedMission(run);
  const countsReps = MISSIONS[mission.missionType].unit === 'reps';

  useBackButton(() => void (isTest && leaveRehearsal()));
  useEffect(() => {
    if (!shown) return;
    onShown();
    if (countsReps) poseDetector.warmUp();
  }, [countsReps, onShown, poseDetector, shown]);

  const secondButton = isTest ? (
    <Button variant="quiet" title="End test" onPress={leaveRehearsal} />
  ) : (
    skipsLeft !== null && (
      <Button
        variant="quiet"
        title={`Emergency skip · ${skipsLeft} left`}
        disabled={skipsLeft === 0}
        onPress={() => setSkipping(true)}
      />
    )
  );

  return (
    <Screen
      backdrop={
        <View testID="ringing-sky" onLayout={() => setShown(true)} style={styles.night}>
          {shown && (
            <Sunrise
              rising
              sun={height * 0.16}
              ground={Math.max(bottom, space.gap) + (secondButton ? 132 : 80)}
            />
          )}
        </View>
      }
      contentStyle={styles.content}
      footer={
        <>
          <Button
            variant="morning"
            title="Start mission"
            subtitle={describeMission(mission) + (run.done > 0 ? ` · ${run.done} done` : '')}
            onPress={onStart}
          />
          {secondButton}
        </>
      }
      sheet={skipping && <SkipSheet skipsLeft={skipsLeft ?? 0} onClose={() => setSkipping(false)} />}
    >
      <View style={styles.above} />
      <Pinned>
        <Text preset="strong" size={19} maxScale={1.4} centered>
          {/* The first use of `Intl` is slow, so the date keeps its place and comes with the sunrise. */}
          {shown ? formatDate(date, 'long', locale) : ' '}
        </Text>
        <Heading aria-label={formatTime(time, locale)} style={styles.clock}>
          <Text preset="clock" size={Math.min(104, width / 4)} tabular>
            {digits}
          </Text>
          {period && (
            <Text size={24} maxScale={1}>
              {period}
            </Text>
          )}
        </Heading>
        {run.label ? (
          <Text size={22} maxScale={1.2} centered style={styles.label}>
            {run.label}
          </Text>
        ) : null}
        <Stakes shown={shown} />
      </Pinned>
      <View style={styles.below} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, backgroundColor: colors.night },
  content: { alignItems: 'center', gap: 0 },
  above: { flex: 1 },
  below: { flex: 9 },
  clock: { flexDirection: 'row', alignItems: 'baseline', gap: space.tight },
  label: { alignSelf: 'stretch' },
});
