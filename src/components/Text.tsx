import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { fonts } from '@/constants/fonts';
import { colors } from '@/constants/theme';

import { useDisplay } from './display';

interface Face {
  size: number;
  weight: keyof typeof fonts;
  color: string;
  /** How far it follows the phone's text size. Display type is large already, and would clip. */
  maxScale: number;
}

// prettier-ignore
const PRESETS = {
  clock:     { size: 104, weight: 'thin',     color: colors.text,          maxScale: 1 },
  display:   { size: 56,  weight: 'bold',     color: colors.text,          maxScale: 1 },
  time:      { size: 40,  weight: 'bold',     color: colors.text,          maxScale: 1.1 },
  hero:      { size: 34,  weight: 'bold',     color: colors.text,          maxScale: 1.15 },
  title:     { size: 28,  weight: 'bold',     color: colors.text,          maxScale: 1.3 },
  heading:   { size: 20,  weight: 'bold',     color: colors.text,          maxScale: 1.6 },
  strong:    { size: 17,  weight: 'semibold', color: colors.text,          maxScale: 2 },
  body:      { size: 17,  weight: 'regular',  color: colors.text,          maxScale: 2 },
  label:     { size: 14,  weight: 'semibold', color: colors.text,          maxScale: 2 },
  secondary: { size: 14,  weight: 'regular',  color: colors.secondaryText, maxScale: 2 },
  section:   { size: 13,  weight: 'regular',  color: colors.secondaryText, maxScale: 1.6 },
  caption:   { size: 12,  weight: 'regular',  color: colors.secondaryText, maxScale: 2 },
} as const satisfies Record<string, Face>;

export interface TextProps extends NativeTextProps, Partial<Face> {
  preset?: keyof typeof PRESETS;
  centered?: boolean;
  /** For anything that ticks. */
  tabular?: boolean;
}

export function Text({
  preset = 'body',
  size,
  weight,
  color,
  maxScale,
  centered,
  tabular,
  style,
  ...rest
}: TextProps) {
  const face = PRESETS[preset];
  const fontSize = (size ?? face.size) * Math.min(useDisplay().fontScale, maxScale ?? face.maxScale);
  return (
    <NativeText
      allowFontScaling={false}
      {...rest}
      style={[
        {
          color: color ?? face.color,
          fontFamily: fonts[weight ?? face.weight],
          fontSize,
          lineHeight: Math.round(fontSize * (fontSize > 24 ? 1.2 : 1.35)),
          letterSpacing: fontSize * (preset === 'clock' ? -0.045 : -0.008),
        },
        preset === 'section' && styles.capitals,
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase', letterSpacing: 0.8 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
