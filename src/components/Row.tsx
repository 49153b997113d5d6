import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';

import { useLargeText } from './display';
import { Icon, type IconName } from './Icon';
import { ProTag } from './ProTag';
import { SwitchTrack } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  /** A second line. */
  detail?: string;
  value?: string;
  icon?: IconName;
  iconColor?: string;
  pro?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Makes the whole row a switch, which `onPress` flips. */
  checked?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  value,
  icon,
  iconColor,
  pro,
  destructive,
  disabled,
  checked,
  onPress,
}: RowProps) {
  const stacked = useLargeText();
  const isSwitch = checked !== undefined;
  const color = destructive ? colors.destructiveText : colors.text;
  const shownValue = value ? (
    <Text preset="secondary" size={15} style={!stacked && styles.value}>
      {value}
    </Text>
  ) : null;
  // Voice control matches a name against the words in the order that they are drawn.
  const asDrawn = stacked ? [value, detail] : [detail, value];
  const content = (
    <>
      {icon && !stacked && <Icon name={icon} size={22} color={iconColor ?? color} />}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text color={color} style={styles.title}>
            {title}
          </Text>
          {pro && <ProTag />}
        </View>
        {stacked && shownValue}
        {detail ? <Text preset="secondary">{detail}</Text> : null}
      </View>
      {!stacked && shownValue}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      aria-label={[title, pro && 'Pro', ...asDrawn].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isSwitch && <SwitchTrack checked={checked} />}
      {!isSwitch && !destructive && (
        <View style={styles.chevron}>
          <Icon inline name="chevron-forward" size={17} color={colors.secondaryText} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: 46,
    paddingVertical: space.tight,
  },
  words: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.tight },
  title: { maxWidth: '100%' },
  value: { maxWidth: '55%', textAlign: 'right' },
  chevron: { marginLeft: -6, marginRight: -space.hair },
});
