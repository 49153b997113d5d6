import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTextScale } from '@/components/display';
import { onKeys } from '@/components/keys';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import { speakProblem } from '@/domain/missions/math/problem';

import { MissionFrame } from '../MissionFrame';
import { FallbackBanner } from './FallbackBanner';
import { Keypad } from './Keypad';
import { type MathProps, useProblems } from './useProblems';

export function MathMission(props: MathProps) {
  const { done, target } = props;
  const { problem, typed, missed, ...keys } = useProblems(props);
  const { width, height } = useSafeAreaFrame();
  const roomy = height >= 700;

  // Above the problem, the banner would then push the answer out of sight.
  const bannerBelow = useTextScale() > 1 && !roomy;

  const hardwareKeys = onKeys({
    ...Object.fromEntries(Array.from({ length: 10 }, (_, digit) => [digit, () => keys.onDigit(digit)])),
    Backspace: keys.onBackspace,
    Enter: keys.onSubmit,
  });

  return (
    <View style={styles.fill} {...hardwareKeys}>
      <MissionFrame
        title={`Problem ${done + 1} of ${target}`}
        contentStyle={!roomy && styles.tight}
        footer={<Keypad keyHeight={roomy ? height * 0.08 : space.target} {...keys} />}
      >
        <View
          accessible
          role="progressbar"
          aria-label="Problems solved"
          aria-valuemin={0}
          aria-valuemax={target}
          aria-valuenow={done}
          style={styles.steps}
        >
          {Array.from({ length: target }, (_, step) => (
            <View key={step} style={[styles.step, step < done && styles.solved]} />
          ))}
        </View>
        {!bannerBelow && <FallbackBanner />}
        <View style={[styles.board, !roomy && styles.tight]}>
          <Text
            role="heading"
            aria-label={speakProblem(problem)}
            testID="problem"
            preset="display"
            size={Math.min(roomy ? 60 : 42, (width * 1.6) / problem.text.length)}
            maxScale={1}
          >
            {problem.text}
          </Text>
          <View
            accessible
            role="status"
            aria-label={`Answer: ${typed || 'empty'}`}
            style={[styles.answer, { height: roomy ? 70 : 54 }, missed && styles.missed]}
          >
            {missed ? (
              <Text preset="strong" maxScale={1.3} color={colors.destructiveText}>
                Not quite. Try this one
              </Text>
            ) : (
              <>
                <Text testID="answer" size={40} tabular>
                  {typed}
                </Text>
                <View style={styles.caret} />
              </>
            )}
          </View>
        </View>
        {bannerBelow && <FallbackBanner />}
      </MissionFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tight: { gap: space.tight },
  steps: { flexDirection: 'row', gap: space.hair },
  step: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.selected },
  solved: { backgroundColor: colors.morning },
  board: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.margin },
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    minWidth: 240,
    paddingHorizontal: space.gap,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.text,
  },
  missed: { borderColor: colors.destructiveText },
  caret: { width: 2, height: '66%', backgroundColor: colors.morning },
});
