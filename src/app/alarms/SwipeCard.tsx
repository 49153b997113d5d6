import { type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLargeText } from '@/components/display';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';

export interface SwipeAction {
  title: string;
  icon: IconName;
  fill: string;
  onPress: () => void;
}

interface SwipeCardProps {
  /** Shortcuts only: each has to be reachable without a swipe too. */
  actions: SwipeAction[];
  /** Told when it is swiped open, because the end of a drag with a mouse also counts as a click. */
  children: (open: boolean) => ReactNode;
}

export function SwipeCard({ actions, children }: SwipeCardProps) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [open, setOpen] = useState(false);
  const actionWidth = useLargeText() ? 116 : 84;
  const close = () => swipeable.current?.close();

  const drawActions = () => (
    <View style={[styles.actions, { width: actions.length * actionWidth }]}>
      {open &&
        actions.map(({ title, icon, fill, onPress }) => (
          <Touchable
            key={icon}
            onPress={() => {
              close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: fill }]}
          >
            <Icon name={icon} size={22} />
            <Text preset="label" size={13} maxScale={1.7}>
              {title}
            </Text>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={space.target}
      renderRightActions={drawActions}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
      containerStyle={styles.card}
      childrenContainerStyle={styles.face}
    >
      {children(open)}
      {open && <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  face: { backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.hair },
});
