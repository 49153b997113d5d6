import type { Ref } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { space } from '@/constants/theme';

import { FixedScreen, type FixedScreenProps, useBottomMargin } from './FixedScreen';

export interface ScreenProps extends FixedScreenProps {
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({ scrollRef, contentStyle, children, ...around }: ScreenProps) {
  const paddingBottom = useBottomMargin();
  return (
    <FixedScreen {...around}>
      <Scroller scrollRef={scrollRef} contentStyle={[!around.footer && { paddingBottom }, contentStyle]}>
        {children}
      </Scroller>
    </FixedScreen>
  );
}

type ScrollerProps = Pick<ScreenProps, 'scrollRef' | 'contentStyle' | 'children'>;

export function Scroller({ scrollRef, contentStyle, children }: ScrollerProps) {
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.gap, paddingHorizontal: space.margin, paddingVertical: space.hair },
});
