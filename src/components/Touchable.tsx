import { useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { opacity } from '@/constants/theme';

import { notePress } from './focus';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button unless it is given another role, which shows that it was pressed. */
export function Touchable({ style, onPress, ...rest }: TouchableProps) {
  const control = useRef<View>(null);
  return (
    <Pressable
      ref={control}
      role="button"
      {...rest}
      onPress={(event) => {
        notePress(control);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        rest.disabled && !rest['aria-busy'] && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
