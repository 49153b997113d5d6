import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { fonts } from '@/constants/fonts';
import { widgetColors } from '@/constants/widgetArt';

interface LineProps {
  children: ReactNode;
  size?: number;
  weight?: keyof typeof fonts;
  color?: string;
  lines?: number;
  capitals?: boolean;
  ticks?: boolean;
}

export function Line({
  children,
  size = 13,
  weight = 'regular',
  color = widgetColors.text,
  lines = 1,
  capitals,
  ticks,
}: LineProps) {
  if (children === null || children === undefined) return null;
  return (
    <Text
      numberOfLines={lines}
      style={[
        styles.text,
        { fontSize: size, fontFamily: fonts[weight], color },
        capitals && styles.capitals,
        ticks && styles.ticks,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: 'left', letterSpacing: -0.2 },
  ticks: { fontVariant: ['tabular-nums'] },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
