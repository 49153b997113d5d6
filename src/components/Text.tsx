import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { fonts } from '@/constants/fonts';
import { colors } from '@/constants/theme';

import { useTextScale } from './display';

interface Face {
  size: number;
  weight: keyof typeof fonts;
  color: string;
}

/** Body text at 200%. Nothing grows beyond it, so display type that is larger already stays as it is. */
const LARGEST_GROWN = 34;

// prettier-ignore
const PRESETS = {
  clock:     { size: 104, weight: 'thin',     color: colors.text },
  display:   { size: 56,  weight: 'bold',     color: colors.text },
  time:      { size: 40,  weight: 'bold',     color: colors.text },
  hero:      { size: 34,  weight: 'bold',     color: colors.text },
  title:     { size: 28,  weight: 'bold',     color: colors.text },
  heading:   { size: 20,  weight: 'bold',     color: colors.text },
  strong:    { size: 17,  weight: 'semibold', color: colors.text },
  body:      { size: 17,  weight: 'regular',  color: colors.text },
  label:     { size: 14,  weight: 'semibold', color: colors.text },
  secondary: { size: 14,  weight: 'regular',  color: colors.secondaryText },
  section:   { size: 13,  weight: 'regular',  color: colors.secondaryText },
  caption:   { size: 12,  weight: 'regular',  color: colors.secondaryText },
} as const satisfies Record<string, Face>;

export interface TextProps extends NativeTextProps, Partial<Face> {
  preset?: keyof typeof PRESETS;
  centered?: boolean;
  /** For anything that ticks. */
  tabular?: boolean;
  /** How far it follows the phone's text size. Only for text in a box that can't grow, such as a calendar's day. */
  maxScale?: number;
}

/** Large text has few words to a line, and would often leave “AM” or “min” alone on the next. */
const withUnitsAttached = (words: string) => words.replace(/(\d) (?=(?:[AP]M|min|[dhs])\b)/g, '$1\u00A0');

/** Inter's tabular setting widens hyphens and spaces too, so among words only the figures get it. */
const withTabularFigures = (words: string) =>
  words.split(/(\d[\d:]*)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={styles.tabular}>
        {part}
      </NativeText>
    ),
  );

export function Text({
  preset = 'body',
  size,
  weight,
  color,
  maxScale = Infinity,
  centered,
  tabular,
  style,
  children,
  ...rest
}: TextProps) {
  const face = PRESETS[preset];
  const scale = useTextScale();
  const plain = size ?? face.size;
  const fontSize = Math.min(plain * Math.min(scale, maxScale), Math.max(plain, LARGEST_GROWN));
  const content = scale > 1 && typeof children === 'string' ? withUnitsAttached(children) : children;
  const amongWords = tabular && typeof content === 'string' && /\s/.test(content);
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
        tabular && !amongWords && styles.tabular,
        style,
      ]}
    >
      {amongWords ? withTabularFigures(content) : content}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase', letterSpacing: 0.8 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
