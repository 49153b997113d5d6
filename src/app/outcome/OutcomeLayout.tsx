import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Glow } from '@/components/Glow';
import { Heading } from '@/components/Heading';
import { Icon, type IconName } from '@/components/Icon';
import { across, useGlide } from '@/components/motion';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';

interface OutcomeLayoutProps {
  icon: IconName;
  iconColor: string;
  glow: string;
  title: string;
  summary: string;
  /** Drawn over the glow. */
  art?: ReactNode;
  button: ReactNode;
  children?: ReactNode;
}

export function OutcomeLayout({
  icon,
  iconColor,
  glow,
  title,
  summary,
  art,
  button,
  children,
}: OutcomeLayoutProps) {
  const { height } = useSafeAreaFrame();
  const risen = useGlide(1, { from: 0, duration: 700 });
  return (
    <Screen
      backdrop={
        <View aria-hidden style={styles.backdrop}>
          <View style={{ marginTop: -height * 0.17 }}>
            <Glow size={height * 0.85} color={glow} centre={0.42} />
          </View>
          {art}
        </View>
      }
      footer={button}
    >
      <View style={[styles.spacer, { maxHeight: height * 0.16 }]} />
      <View style={styles.headline}>
        <Animated.View
          style={{
            opacity: risen,
            transform: [
              { translateY: across(risen, [36, 0]) },
              { rotate: across(risen, ['-30deg', '0deg']) },
            ],
          }}
        >
          <Icon name={icon} size={Math.round(height * 0.115)} color={iconColor} />
        </Animated.View>
        <Heading>
          <Text preset="hero" size={36} centered>
            {title}
          </Text>
        </Heading>
        <Text color={colors.softText} centered style={styles.summary}>
          {summary}
        </Text>
      </View>
      {children}
      <View style={styles.spacer} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  summary: { maxWidth: 320 },
  spacer: { flex: 1 },
  headline: { alignItems: 'center', gap: space.tight, marginBottom: space.margin },
});
