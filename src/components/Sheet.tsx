import { type ReactNode, useEffect, useRef } from 'react';
import { Animated, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/constants/theme';

import { onKeys } from './keys';
import { across, useGlide } from './motion';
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
  const dialog = useRef<View>(null);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    dialog.current?.focus();
  }, []);

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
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
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" preset="heading" maxScale={1.4} centered>
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { justifyContent: 'flex-end', outlineWidth: 0, outlineStyle: 'solid' },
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
