import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';

export interface Benefit {
  icon: IconName;
  title: string;
  caveat?: string;
}

interface BenefitsProps {
  benefits: readonly Benefit[];
}

export function Benefits({ benefits }: BenefitsProps) {
  return (
    <View role="list" style={styles.list}>
      {benefits.map(({ icon, title, caveat }) => (
        <View key={icon} accessible role="listitem" style={styles.benefit}>
          <Icon name={icon} inline size={22} color={colors.morning} />
          <View style={styles.words}>
            <Text size={16}>{title}</Text>
            {caveat ? <Text size={13}>{caveat}</Text> : null}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.tight + 1 },
  benefit: { flexDirection: 'row', gap: space.tight + 2 },
  words: { flex: 1 },
});
