import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { CardWidget } from './HomeWidget';
import { type SurfaceProps, useWidgets } from './useWidgets';

const NIGHT_RED = '#FF2D20';
const GLASS = '#00000059';

/** Where iOS takes the backdrop away: StandBy, StandBy in the dark, and a tinted home screen. */
export function BareWidgets(surface: SurfaceProps) {
  const props = { ...useWidgets(surface), backdrop: false };
  return (
    <>
      <View style={[styles.small, styles.standBy]}>
        <CardWidget {...props} />
      </View>
      <View style={[styles.small, styles.standBy]}>
        <View style={styles.onlyBrightness}>
          <CardWidget {...props} />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.red]} />
      </View>
      {[false, true].map((wide) => (
        <View key={String(wide)} style={[wide ? styles.medium : styles.small, styles.glass]}>
          <View style={styles.onlyOpacity}>
            <CardWidget {...props} wide={wide} />
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  small: { width: 164 },
  medium: { width: 350 },
  standBy: { backgroundColor: colors.background },
  glass: { borderRadius: 22, backgroundColor: GLASS },
  onlyBrightness: { filter: 'grayscale(1)' },
  onlyOpacity: { filter: 'brightness(0) invert(1)' },
  red: { backgroundColor: NIGHT_RED, mixBlendMode: 'multiply', pointerEvents: 'none' },
});
