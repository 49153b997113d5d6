import { LinearGradient } from 'expo-linear-gradient';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { MISSIONS } from '@/domain/missions/missions';
import { skyVerdict } from '@/domain/missions/sky/skyReading';
import { useServices } from '@/hooks/useServices';
import type { SkyPhoto } from '@/services/sky/SkyClassifier';

import { MissionFrame, SurroundingsContext } from '../MissionFrame';
import type { MissionProps } from '../MissionProps';
import { adviceAfter, FIRST_ADVICE } from './advice';
import { Shutter } from './Shutter';
import { describeScore, SkyScore } from './SkyScore';
import { useSkyPhoto } from './useSkyPhoto';
import { Viewfinder } from './Viewfinder';

const SHORT_SCREEN = 740;

const passes = (photo: SkyPhoto | null): boolean => photo !== null && skyVerdict(photo) === 'pass';

export function SkyMission({
  target,
  onProgress,
  onFailedPhoto,
  onCameraFrame,
  onCameraFailure,
}: MissionProps) {
  const { feedback, skyClassifier } = useServices();
  const isPractice = use(SurroundingsContext).sound === null;
  const isShort = useSafeAreaFrame().height < SHORT_SCREEN;
  const { result, starting, taking, takePhoto, onReady } = useSkyPhoto({
    onCameraFrame,
    onCameraFailure,
    onResult,
  });
  const photo = result?.photo ?? null;
  const advice = result ? adviceAfter(photo) : FIRST_ADVICE;

  function onResult(taken: SkyPhoto | null) {
    // A ring stops at once. In practice the score stays up, to show how good the spot is.
    if (passes(taken) && !isPractice) return onProgress(target);
    if (taken && !passes(taken)) onFailedPhoto();
    const { title, message } = adviceAfter(taken);
    feedback.cue(passes(taken) ? 'right' : 'wrong');
    feedback.announce([taken && describeScore(taken.fraction), title, message].filter(Boolean).join('. '));
  }

  return (
    <MissionFrame
      title={MISSIONS.sky.name}
      backdrop={
        <LinearGradient colors={[colors.deepBlue, colors.background]} style={StyleSheet.absoluteFill} />
      }
      footer={
        <>
          {isPractice && passes(photo) && (
            <Button title="Done" variant="morning" onPress={() => onProgress(target)} />
          )}
          <Shutter size={isShort ? 64 : 80} busy={starting || taking} onPress={takePhoto} />
        </>
      }
    >
      <Viewfinder starting={starting}>
        <skyClassifier.Camera onReady={onReady} onError={onCameraFailure} />
      </Viewfinder>
      <View style={styles.advice}>
        <Text role="heading" preset={isShort ? 'heading' : 'title'} maxScale={1.25} centered>
          {advice.title}
        </Text>
        <Text size={isShort ? 14 : 17} color={colors.softText} centered>
          {advice.message}
        </Text>
      </View>
      {(photo || !isShort) && <SkyScore photo={photo} photoSize={isShort ? 68 : 96} />}
    </MissionFrame>
  );
}

const styles = StyleSheet.create({
  advice: { gap: space.hair },
});
