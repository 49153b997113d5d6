import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.button, ink: colors.text },
  morning: { fill: colors.morning, ink: colors.onMorning },
  secondary: { fill: colors.raised, ink: colors.text },
  destructive: { fill: colors.raised, ink: colors.destructiveText },
  link: { fill: null, ink: colors.link },
  quiet: { fill: null, ink: colors.softText },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  busy?: boolean;
}

export function Button({
  title,
  subtitle,
  icon,
  variant = 'primary',
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[styles.button, fill && [styles.filled, { backgroundColor: fill }], style]}
    >
      <View style={styles.line}>
        {busy ? <Spinner color={ink} /> : icon && <Icon inline name={icon} color={ink} />}
        <Text
          preset={subtitle ? 'heading' : 'strong'}
          size={fill ? undefined : 15}
          color={ink}
          centered
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {subtitle ? (
        <Text preset="label" color={ink} centered>
          {subtitle}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: space.target, justifyContent: 'center', paddingHorizontal: space.tight },
  filled: {
    minHeight: 56,
    borderRadius: radius.card,
    paddingHorizontal: space.margin,
    paddingVertical: space.gap,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.tight },
  title: { flexShrink: 1 },
});
