import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';

import { useTextScale } from './display';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface NoteProps {
  tone?: Tone;
  children: string;
}

/** A line of explanation, warning or refusal beside the thing that it is about. */
export function Note({ tone = 'info', children }: NoteProps) {
  const color = tone === 'info' ? colors.secondaryText : TONES[tone].color;
  const firstLine = 19 * useTextScale();
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={styles.note}>
      <View style={[styles.icon, { height: firstLine }]}>
        <Icon inline name={TONES[tone].icon} size={16} color={color} />
      </View>
      <Text preset="secondary" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.tight },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
