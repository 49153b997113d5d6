import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { useCramped } from '@/components/display';
import { FixedScreen, type FixedScreenProps } from '@/components/FixedScreen';
import { Heading } from '@/components/Heading';
import { Pinned } from '@/components/Pinned';
import { Scroller } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import type { RingWords } from '@/domain/alarms/alertWords';
import type { LocalTime } from '@/domain/time/wallClock';
import { clockFace, formatTime, type Locale } from '@/domain/time/words';

interface RingingLayoutProps extends Pick<FixedScreenProps, 'backdrop' | 'sheet' | 'children'> {
  time: LocalTime;
  locale: Locale;
  words: RingWords;
  onStart: () => void;
  /** It is about to be replaced, perhaps in mid-press. So a touch is enough to start, and it takes no focus. */
  fleeting?: boolean;
  /** Start mission has been tapped, and the mission can't open yet. */
  starting?: boolean;
  dateLine?: string;
  secondButton?: ReactNode;
}

/** The date and the second button keep their places when absent, so that nothing moves as they arrive. */
export function RingingLayout({
  time,
  locale,
  words,
  onStart,
  fleeting,
  starting,
  dateLine = ' ',
  secondButton,
  backdrop,
  sheet,
  children,
}: RingingLayoutProps) {
  const { digits, period } = clockFace(time, locale);
  const { width, height } = useSafeAreaFrame();
  const cramped = useCramped();

  const middle = (
    <Pinned>
      <View style={[styles.top, !cramped && { marginTop: height * 0.05 }]}>
        <Text preset="strong" size={19} maxScale={1.4} centered>
          {dateLine}
        </Text>
        <Heading takesFocus={!fleeting} aria-label={formatTime(time, locale)} style={styles.clock}>
          <Text preset="clock" size={Math.min(104, width / 4)} tabular>
            {digits}
          </Text>
          {period && (
            <Text size={24} maxScale={1}>
              {period}
            </Text>
          )}
        </Heading>
        {words.label ? (
          <Text size={22} maxScale={1.2} centered style={styles.label}>
            {words.label}
          </Text>
        ) : null}
        {children}
      </View>
    </Pinned>
  );

  return (
    <FixedScreen
      backdrop={<View style={styles.night}>{backdrop}</View>}
      footer={
        <>
          <Button
            variant="morning"
            title="Start mission"
            subtitle={words.mission}
            busy={starting}
            onPress={onStart}
            onTouchStart={fleeting ? onStart : undefined}
          />
          <View style={styles.secondRow}>{secondButton}</View>
        </>
      }
      sheet={sheet}
    >
      {fleeting ? (
        <View style={styles.still}>{middle}</View>
      ) : (
        <Scroller contentStyle={styles.flush}>{middle}</Scroller>
      )}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, backgroundColor: colors.night },
  top: { alignItems: 'center', paddingHorizontal: space.margin },
  clock: { flexDirection: 'row', alignItems: 'baseline', gap: space.tight },
  label: { alignSelf: 'stretch' },
  still: { flex: 1 },
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
  secondRow: { minHeight: space.target },
});
