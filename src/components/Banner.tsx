import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

import { useLargeText } from './display';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

export interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole banner a link to the fix. */
  onPress?: () => void;
  /** Choices under the message, for a banner that isn't itself a link. */
  actions?: { title: string; onPress: () => void }[];
}

export function Banner({ title, message, tone = 'warning', icon, onPress, actions }: BannerProps) {
  const { color } = TONES[tone];
  const largeText = useLargeText();
  const content = (
    <>
      <View style={[styles.edge, { backgroundColor: color }]} />
      {!largeText && (
        <View style={actions && styles.top}>
          <Icon name={icon ?? TONES[tone].icon} size={22} color={color} />
        </View>
      )}
      <View style={styles.words}>
        <View accessible style={styles.lines}>
          <Text preset="label" size={15}>
            {title}
          </Text>
          {message ? <Text preset="secondary">{message}</Text> : null}
        </View>
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Touchable key={action.title} onPress={action.onPress} style={styles.action}>
                <Text preset="label" size={15} color={colors.link}>
                  {action.title}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable aria-label={message ? `${title}. ${message}` : title} onPress={onPress} style={styles.banner}>
      {content}
      <Icon inline name="chevron-forward" size={16} color={colors.secondaryText} />
    </Touchable>
  ) : (
    <View role={tone === 'error' ? 'alert' : 'status'} style={styles.banner}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.gap,
    paddingLeft: space.margin,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.hair },
  top: { alignSelf: 'flex-start' },
  words: { flex: 1 },
  lines: { gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.hair,
    marginHorizontal: -space.tight,
    marginBottom: -10,
  },
  action: { maxWidth: '100%', minHeight: space.target, justifyContent: 'center', padding: space.tight },
});
