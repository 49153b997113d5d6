import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Horizon } from '@/components/Horizon';
import { Screen } from '@/components/Screen';
import { useBackButton } from '@/components/useBackButton';
import { colors, radius, space } from '@/constants/theme';
import { useActions } from '@/hooks/useActions';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

import { Panel } from './Panel';
import { FIRST_REQUEST, STEPS } from './steps';

export function OnboardingScreen() {
  const { feedback } = useServices();
  const { finishOnboarding, requestPermission } = useActions();
  const { attempt, busy } = useAttempt();
  const [{ step, direction }, setShown] = useState({ step: STEPS[0], direction: 0 });
  const index = STEPS.indexOf(step);

  function goTo(wanted: number) {
    const next = STEPS[wanted];
    if (!next || busy) return;
    setShown({ step: next, direction: Math.sign(wanted - index) });
    feedback.announce(`${next.title}. ${next.text}`);
  }

  // Any answer leads on, and so does a prompt that fails: Alarms says what is missing.
  const ask = () =>
    attempt(async () => {
      for (const name of step.asks ?? []) await Promise.allSettled([requestPermission(name)]);
      if (step === STEPS.at(-1)) await finishOnboarding();
      else goTo(index + 1);
    });

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.section, space.section])
    .onEnd(({ translationX }) => {
      if (translationX > 0) goTo(index - 1);
      else if (!step.asks) goTo(index + 1);
    });

  const goBack = index > 0 ? () => goTo(index - 1) : undefined;
  return (
    <Screen
      backdrop={<Horizon />}
      header={
        <Header
          onBack={goBack}
          right={!step.asks && <Button variant="quiet" title="Skip" onPress={() => goTo(FIRST_REQUEST)} />}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          <View accessible role="img" aria-label={`Step ${index + 1} of ${STEPS.length}`} style={styles.dots}>
            {STEPS.map((other) => (
              <View key={other.title} style={[styles.dot, other === step && styles.currentDot]} />
            ))}
          </View>
          {/* App Review wants one neutral button before a system prompt, with the choice left to the prompt. */}
          <Button
            title={step.asks ? 'Continue' : 'Next'}
            busy={busy}
            onPress={step.asks ? ask : () => goTo(index + 1)}
          />
        </>
      }
    >
      {goBack && <SystemBack onBack={goBack} />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.panel}>
          <Panel step={step} direction={direction} dawn={index / (STEPS.length - 1)} />
        </View>
      </GestureDetector>
    </Screen>
  );
}

interface SystemBackProps {
  onBack: () => void;
}

function SystemBack({ onBack }: SystemBackProps) {
  useBackButton(onBack);
  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingVertical: 0 },
  panel: { flexGrow: 1 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.tight, marginBottom: space.gap },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.text, opacity: 0.35 },
  currentDot: { width: 24, opacity: 1 },
});
