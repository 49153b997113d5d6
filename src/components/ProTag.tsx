import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { Text } from './Text';

export function ProTag() {
  return (
    <View style={styles.tag}>
      <Text size={11} weight="bold" color={colors.gold}>
        PRO
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6, backgroundColor: `${colors.gold}26` },
});
