import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { useDisplay } from '@/components/display';
import { Glow } from '@/components/Glow';
import { across, useGlide } from '@/components/motion';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import { breathAt } from '@/domain/missions/meditation/breathing';
import { SECOND } from '@/domain/time/units';
import { formatStopwatch } from '@/domain/time/words';
import { useServices } from '@/hooks/useServices';

import { MissionFrame } from '../MissionFrame';
import type { MissionProps } from '../MissionProps';
import { useSitting } from './useSitting';

const SWELL = Easing.inOut(Easing.sin);

export function MeditationMission(props: MissionProps) {
  const { target, onProgress } = props;
  const { feedback } = useServices();
  const { reduceMotion } = useDisplay();
  const { second, sitting, startAgain } = useSitting(props);
  const { width, height } = useSafeAreaFrame();
  const size = Math.min(width * 0.78, height * 0.37);

  const breath = breathAt(second);
  const breathing = sitting.phase === 'breathing';
  const swell = useGlide(breathing && breath.direction === 'out' && !reduceMotion ? 0 : 1, {
    from: 0,
    duration: (breathing ? breath.seconds : 1) * SECOND,
    easing: SWELL,
  });

  const prompt = { breathing: `Breathe ${breath.direction}`, waking: 'Awake?', dozed: 'Dozed off?' }[
    sitting.phase
  ];
  // A tap on each turn of the breath guides someone whose eyes are shut.
  useEffect(() => {
    feedback.cue(breathing ? 'tick' : 'rep');
    feedback.announce(prompt);
  }, [breathing, feedback, prompt]);

  const footer = {
    breathing: (
      <Text preset="secondary" centered>
        Leave the app and the alarm rings again.
      </Text>
    ),
    waking: <Button variant="morning" title="I'm up" onPress={() => onProgress(target)} />,
    dozed: <Button variant="morning" title="Start the minute again" onPress={startAgain} />,
  }[sitting.phase];

  return (
    <MissionFrame
      title="Meditation"
      backdrop={
        <LinearGradient colors={[colors.deepBlue, colors.background]} style={StyleSheet.absoluteFill} />
      }
      contentStyle={styles.content}
      footer={<View style={styles.footer}>{footer}</View>}
    >
      <ProgressRing
        size={size}
        thickness={6}
        color={colors.link}
        progress={sitting.phase === 'dozed' ? 0 : Math.min(1, second / target)}
      >
        <Animated.View
          aria-hidden
          style={[styles.halo, { padding: size * 0.07, transform: [{ scale: across(swell, [0.72, 1]) }] }]}
        >
          <Glow size={size * 0.74} color={colors.button} centre={0.9} rim={0.4} />
        </Animated.View>
        <Text weight="semibold" size={size * 0.08}>
          {prompt}
        </Text>
      </ProgressRing>
      <View style={styles.count}>
        {sitting.phase === 'breathing' ? (
          <Text
            role="timer"
            aria-label={`${sitting.secondsLeft} seconds to go`}
            preset="clock"
            size={60}
            tabular
          >
            {formatStopwatch(sitting.secondsLeft * SECOND)}
          </Text>
        ) : (
          <Text size={20} maxScale={1.3} color={colors.softText} centered tabular>
            {sitting.phase === 'waking'
              ? `Tap within ${sitting.secondsLeft} s, or the minute starts over.`
              : 'The minute counts only if you tap when it ends.'}
          </Text>
        )}
      </View>
    </MissionFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: space.section },
  halo: { position: 'absolute', borderRadius: radius.pill, backgroundColor: `${colors.accent}24` },
  count: { minHeight: 72, maxWidth: 300, justifyContent: 'center' },
  footer: { minHeight: 56, justifyContent: 'center' },
});
