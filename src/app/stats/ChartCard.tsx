import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';

interface ChartCardProps {
  title: string;
  /** The one number to take away. */
  figure: string;
  children: ReactNode;
}

export function ChartCard({ title, figure, children }: ChartCardProps) {
  return (
    <Card>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} preset="strong">
          {title}
        </Text>
        <Text preset="heading" size={22} color={colors.morning}>
          {figure}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
    minHeight: 30,
  },
});
