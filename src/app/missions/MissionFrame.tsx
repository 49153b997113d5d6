import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useCramped } from '@/components/display';
import { Header } from '@/components/Header';
import { Pinned } from '@/components/Pinned';
import { Screen, type ScreenProps } from '@/components/Screen';
import { colors } from '@/constants/theme';
import { PROGRESS_HOLD } from '@/domain/mornings/timing';
import { SECOND } from '@/domain/time/units';
import { formatStopwatch } from '@/domain/time/words';
import { useTimeLeft } from '@/hooks/useNow';

const SOUND_LINES = {
  full: { icon: 'volume-high', text: 'Progress turns the sound down' },
  quiet: { icon: 'volume-low', text: `Sound is down for ${PROGRESS_HOLD / SECOND} s. Keep going` },
  untilPhoto: { icon: 'volume-high', text: 'A photo of the sky stops the sound' },
  silent: { icon: 'volume-mute', text: 'The sound is off for now' },
} as const;

export interface Surroundings {
  /** Null in Try mission, where nothing rings. */
  sound: keyof typeof SOUND_LINES | null;
  onBack?: () => void;
  /** Set once hard math is on offer. */
  onWayOut: (() => void) | null;
}

export const SurroundingsContext = createContext<Surroundings>({ sound: null, onWayOut: null });

interface MissionFrameProps extends Pick<ScreenProps, 'backdrop' | 'footer' | 'contentStyle'> {
  title: string;
  children?: ReactNode;
}

/** What every mission is drawn in: the header, the time left, the state of the sound and the way out. */
export function MissionFrame({ title, footer, children, ...screen }: MissionFrameProps) {
  const { sound, onBack, onWayOut } = use(SurroundingsContext);
  const cramped = useCramped();
  const soundLine = sound && (
    <View style={styles.sound}>
      <Chip {...SOUND_LINES[sound]} color={colors.softText} style={styles.overCamera} />
    </View>
  );
  return (
    <Screen
      {...screen}
      header={<Header title={title} onBack={onBack} right={<TimeLeft />} />}
      footer={
        <>
          {/* On top, so that it never appears under a finger that is tapping the mission's own controls. */}
          {onWayOut && <Button title="Do hard math instead" variant="secondary" onPress={onWayOut} />}
          {!cramped && soundLine}
          {footer}
        </>
      }
    >
      <Pinned>
        {children}
        {cramped && soundLine}
      </Pinned>
    </Screen>
  );
}

function TimeLeft() {
  const left = useTimeLeft();
  if (left === null) return <Chip text="Practice" style={styles.time} />;
  const text = formatStopwatch(left);
  return <Chip accessible role="timer" aria-label={`${text} left`} text={text} style={styles.time} />;
}

const styles = StyleSheet.create({
  sound: { alignItems: 'center' },
  overCamera: { backgroundColor: `${colors.background}E6` },
  time: { paddingHorizontal: 10, backgroundColor: colors.card },
});
