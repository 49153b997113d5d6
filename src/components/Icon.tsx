import type Ionicons from '@expo/vector-icons/Ionicons';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { deferred } from './deferred';
import { useTextScale } from './display';

type IonName = keyof typeof Ionicons.glyphMap;
type MaterialName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or `mdi:` and a MaterialCommunityIcons name. */
export type IconName = IonName | `mdi:${MaterialName}`;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** It sits in a line of text, and grows along with it. */
  inline?: boolean;
}

// The two glyph maps come to 250 kB, which Ringing must not wait for.
const Ion = deferred(async () => (await import('@expo/vector-icons/Ionicons')).default);
const Material = deferred(async () => (await import('@expo/vector-icons/MaterialCommunityIcons')).default);

/** Always decoration: whatever holds it carries the name. */
export function Icon({ name, size: plain = 20, color = colors.text, inline }: IconProps) {
  const growth = Math.sqrt(useTextScale());
  const size = inline ? Math.round(plain * growth) : plain;
  return (
    <View aria-hidden testID={`icon-${name}`} style={[styles.box, { width: size, height: size }]}>
      {name.startsWith('mdi:') ? (
        <Material name={name.slice('mdi:'.length) as MaterialName} size={size} color={color} />
      ) : (
        <Ion name={name as IonName} size={size} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
