import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, color, disabled, onPress }: IconButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.round}>
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: space.target,
    height: space.target,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
