import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

/** A backdrop that carries a scrolling `Sunrise` on, its sky behind the header and its ground behind the footer. */
export function Horizon() {
  return (
    <>
      <View style={styles.sky} />
      <View style={styles.ground} />
    </>
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, backgroundColor: colors.night },
  ground: { flex: 2, backgroundColor: colors.nearHill },
});
