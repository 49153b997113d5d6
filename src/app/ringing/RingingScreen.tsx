import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { deferred } from '@/components/deferred';
import { useBottomMargin } from '@/components/FixedScreen';
import { useBackButton } from '@/components/useBackButton';
import { type MissionRun, performedMission } from '@/domain/missions/missionRun';
import { describeMission, MISSIONS } from '@/domain/missions/missions';
import { toWallClock } from '@/domain/time/wallClock';
import { formatDate } from '@/domain/time/words';
import { useActions } from '@/hooks/useActions';
import { useAppState, useLocale } from '@/hooks/useAppState';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { skipsLeftOf } from '@/store/selectors';

import { RingingLayout } from './RingingLayout';
import { Stakes } from './Stakes';

const Sunrise = deferred(async () => (await import('@/components/Sunrise')).Sunrise);
const SkipSheet = deferred(async () => (await import('./SkipSheet')).SkipSheet);

const BUTTONS_HEIGHT = 132;

interface RingingScreenProps {
  run: MissionRun;
  /** It is up, so heavier work may begin. */
  onShown: () => void;
  onStart: () => void;
}

export function RingingScreen({ run, onShown, onStart }: RingingScreenProps) {
  const { clock, poseDetector } = useServices();
  const { leaveRehearsal } = useActions();
  const locale = useLocale();
  const { date, time } = toWallClock(useNow(), clock.offsetAt);
  const skipsLeft = useAppState((state) => (state.entitlement.isPro ? skipsLeftOf(state, clock) : null));
  const { height } = useSafeAreaFrame();
  const bottom = useBottomMargin();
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
    <RingingLayout
      time={time}
      locale={locale}
      words={{
        label: run.label,
        mission: describeMission(mission) + (run.done > 0 ? ` · ${run.done} done` : ''),
      }}
      onStart={onStart}
      dateLine={formatDate(date, 'long', locale)}
      secondButton={secondButton}
      backdrop={
        <View testID="ringing-sky" onLayout={() => setShown(true)} style={StyleSheet.absoluteFill}>
          {shown && <Sunrise rising sun={height * 0.16} ground={bottom + BUTTONS_HEIGHT} />}
        </View>
      }
      sheet={skipping && <SkipSheet skipsLeft={skipsLeft ?? 0} onClose={() => setSkipping(false)} />}
    >
      <Stakes />
    </RingingLayout>
  );
}
