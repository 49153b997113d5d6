import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/components/display';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import type { Product } from '@/services/billing/BillingService';

import { describeRenewal, PLAN_NAMES } from './planWords';

interface PlanCardProps {
  product: Product;
  saving: number | null;
  chosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanCard({ product, saving, chosen, disabled, onPress }: PlanCardProps) {
  const stacked = useLargeText();
  const name = PLAN_NAMES[product.plan];
  const tag = saving === null ? null : `Save ${saving}%`;
  const price = <Text preset="heading">{product.displayPrice}</Text>;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={[name, product.displayPrice, describeRenewal(product), tag].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosen]}
    >
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={chosen ? colors.morning : colors.secondaryText}
      />
      <View style={styles.words}>
        <View style={styles.name}>
          <Text preset="strong">{name}</Text>
          {tag && (
            <View style={styles.tag}>
              <Text preset="label" size={12} color={colors.morning}>
                {tag}
              </Text>
            </View>
          )}
        </View>
        {stacked && price}
        <Text preset="secondary">{describeRenewal(product)}</Text>
      </View>
      {!stacked && price}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: space.gap,
    paddingRight: 14,
    paddingVertical: 9,
    borderRadius: radius.hero,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.morning, backgroundColor: colors.morningTint },
  words: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.tight },
  tag: {
    paddingHorizontal: space.tight,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: `${colors.morning}29`,
  },
});
