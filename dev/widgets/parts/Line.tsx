import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';

const FAMILIES = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

interface LineProps {
  children: ReactNode;
  size?: number;
  weight?: keyof typeof FAMILIES;
  color?: string;
  lines?: number;
  capitals?: boolean;
}

export function Line({
  children,
  size = 13,
  weight = 'regular',
  color = widgetColors.text,
  lines = 1,
  capitals,
}: LineProps) {
  if (children === null || children === undefined) return null;
  return (
    <Text
      numberOfLines={lines}
      style={[
        styles.text,
        { fontSize: size, fontFamily: FAMILIES[weight], color },
        capitals && styles.capitals,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: 'left', fontVariant: ['tabular-nums'], letterSpacing: -0.2 },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
