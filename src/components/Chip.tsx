import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps extends ViewProps {
  text: string;
  icon?: IconName;
  color?: string;
}

/** A short fact that stays readable on artwork. */
export function Chip({ text, icon, color, style, ...rest }: ChipProps) {
  return (
    <View accessible {...rest} style={[styles.chip, style]}>
      {icon && <Icon inline name={icon} size={16} color={colors.gold} />}
      <Text preset="label" color={color} tabular centered={!icon} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    paddingVertical: 6,
    borderRadius: radius.hero,
    backgroundColor: colors.shade,
  },
  text: { flexShrink: 1 },
});
