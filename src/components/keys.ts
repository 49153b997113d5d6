import type { NativeSyntheticEvent } from 'react-native';

/** Props that give a view its hardware-keyboard keys. */
export const onKeys = (actions: Partial<Record<string, () => void>>) => ({
  onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
    const action = actions[event.nativeEvent.key];
    if (!action) return;
    event.preventDefault();
    action();
  },
});
