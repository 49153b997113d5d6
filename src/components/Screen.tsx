import type { ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';

import { useFocusReturn } from './focus';
import { Pinned } from './Pinned';

export interface ScreenProps {
  /** Fills the screen behind everything, under the status bar too. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom while the rest scrolls. */
  footer?: ReactNode;
  /** A `Sheet`. While there is one, nothing else can be reached by touch, keyboard or screen reader. */
  sheet?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({ backdrop, header, footer, sheet, scrollRef, contentStyle, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottom = { paddingBottom: Math.max(insets.bottom, space.gap) };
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
        <View style={[styles.header, { paddingTop: Math.max(insets.top, space.tight) + space.hair }]}>
          <Pinned>{header}</Pinned>
        </View>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          alwaysBounceVertical={false}
          indicatorStyle="white"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottom, contentStyle]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, bottom]}>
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
  content: { flexGrow: 1, gap: space.gap, paddingHorizontal: space.margin, paddingVertical: space.hair },
  footer: { gap: space.tight, paddingHorizontal: space.margin, paddingTop: space.tight },
});
