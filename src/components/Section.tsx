import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A short fact opposite the title. */
  aside?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, aside, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} preset="section">
          {title}
        </Text>
        {aside ? (
          <Text preset="caption" size={13}>
            {aside}
          </Text>
        ) : null}
      </View>
      {children}
      {footnote ? (
        <Text preset="caption" size={13}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight, marginTop: space.gap },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.gap },
});
