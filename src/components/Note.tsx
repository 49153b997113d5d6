import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/constants/theme';

import { useDisplay } from './display';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

const MAX_SCALE = 1.7;

interface NoteProps {
  tone?: Tone;
  children: string;
}

/** A line of explanation, warning or refusal beside the thing that it is about. */
export function Note({ tone = 'info', children }: NoteProps) {
  const color = tone === 'info' ? colors.secondaryText : TONES[tone].color;
  const firstLine = 19 * Math.min(useDisplay().fontScale, MAX_SCALE);
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={styles.note}>
      <View style={[styles.icon, { height: firstLine }]}>
        <Icon name={TONES[tone].icon} size={16} color={color} />
      </View>
      <Text preset="secondary" color={color} maxScale={MAX_SCALE} style={styles.text}>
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
