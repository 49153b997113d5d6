import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { space } from '@/constants/theme';
import { firstMornings, isPending, rangEarly } from '@/domain/mornings/morning';
import { formatStopwatch, formatTime } from '@/domain/time/words';
import { useAppState } from '@/hooks/useAppState';
import { useTimeLeft } from '@/hooks/useNow';
import { tallyOf } from '@/store/selectors';
import type { AppState } from '@/store/state';

function stakeOf(state: AppState): string {
  if (!firstMornings(state.mornings).some(isPending)) return 'finish the mission';
  const { current } = tallyOf(state).streak;
  return current > 0 ? `keep your ${current}-day streak` : 'win this morning';
}

function earlyFor({ device, mornings }: AppState): string | null {
  const first = mornings.find(isPending);
  return first && rangEarly(first) ? formatTime(first.setTime, device.locale) : null;
}

/** The time left, and what hangs on it. */
export function Stakes() {
  const left = useTimeLeft();
  const stake = useAppState(stakeOf);
  const setTime = useAppState(earlyFor);
  const ringing = useAppState(({ mornings }) => mornings.filter(isPending).length);
  return (
    <View style={styles.stakes}>
      {left === null ? (
        <Chip text="Test alarm · nothing is recorded" />
      ) : (
        <Chip role="timer" icon="flame" text={`${formatStopwatch(left)} left to ${stake}`} />
      )}
      {setTime !== null && <Chip text={`Smart Wake · set for ${setTime}`} />}
      {ringing > 1 && <Chip text={`One mission stops ${ringing} alarms`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stakes: { alignSelf: 'stretch', alignItems: 'center', gap: space.tight, marginTop: space.section },
});
