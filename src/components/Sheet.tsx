import { type ReactNode, useEffect } from 'react';
import { Animated, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';

import { Heading } from './Heading';
import { onKeys } from './keys';
import { across, useGlide } from './motion';
import { Pinned } from './Pinned';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Its buttons, which stay in view while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Goes in a `Screen`'s `sheet`. It is drawn in the tree, because a native modal would stay on top of a ring. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const shown = useGlide(1, { from: 0, duration: 220 });
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      {...onKeys({ Escape: onClose })}
      style={[StyleSheet.absoluteFill, styles.dialog, { paddingTop: insets.top + space.gap }]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: shown }]}>
        <Pressable tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        style={[
          styles.sheet,
          {
            paddingBottom: Math.max(insets.bottom, space.margin),
            transform: [{ translateY: across(shown, [240, 0]) }],
          },
        ]}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={styles.content}
        >
          <Heading>
            <Text preset="heading" centered>
              {title}
            </Text>
          </Heading>
          {children}
        </ScrollView>
        <View style={styles.footer}>
          <Pinned>{footer}</Pinned>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { justifyContent: 'flex-end' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: space.section,
    borderTopRightRadius: space.section,
    overflow: 'hidden',
  },
  content: { gap: space.gap, padding: space.margin, paddingTop: space.section },
  footer: { gap: space.tight, paddingHorizontal: space.margin, paddingTop: space.hair },
});
