import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';

import { useFocusReturn } from './focus';
import { Pinned } from './Pinned';

export interface FixedScreenProps {
  /** Fills the screen behind everything, under the status bar too. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom. */
  footer?: ReactNode;
  /** A `Sheet`. While there is one, nothing else can be reached by touch, keyboard or screen reader. */
  sheet?: ReactNode;
  children?: ReactNode;
}

/** What the last thing on a screen keeps free for the home bar. */
export const useBottomMargin = (): number => Math.max(useSafeAreaInsets().bottom, space.gap);

/** A `Screen` whose children fill its middle, and do their own scrolling. */
export function FixedScreen({ backdrop, header, footer, sheet, children }: FixedScreenProps) {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomMargin();
  useFocusReturn(Boolean(sheet));
  return (
    <View style={styles.screen}>
      {/* Hiding a view that had been flattened would move all its native children to a new parent. */}
      <View
        collapsable={false}
        style={styles.fill}
        {...(sheet ? { 'aria-hidden': true, inert: true } : null)}
      >
        <View style={StyleSheet.absoluteFill}>{backdrop}</View>
        <View style={[styles.header, { paddingTop: Math.max(top, space.tight) + space.hair }]}>
          <Pinned>{header}</Pinned>
        </View>
        {children}
        {footer ? (
          <View style={[styles.footer, { paddingBottom }]}>
            <Pinned>{footer}</Pinned>
          </View>
        ) : null}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { paddingHorizontal: space.margin, paddingBottom: space.tight },
  footer: { gap: space.tight, paddingHorizontal: space.margin, paddingTop: space.tight },
});
