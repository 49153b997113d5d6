import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/theme';

/** Keeps the header and the footer readable over a bright room. */
export function Shades() {
  const height = useSafeAreaInsets().top + 90;
  return (
    <>
      <LinearGradient colors={[colors.scrim, colors.scrim, 'transparent']} style={[styles.top, { height }]} />
      <LinearGradient colors={['transparent', colors.scrim]} style={styles.bottom} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', left: 0, right: 0, top: 0 },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 260 },
});
