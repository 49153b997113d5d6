import { Platform } from 'react-native';

// The fonts are embedded at build time. iOS knows one by its PostScript name, Android by its file name.
const inter = (weight: number, name: string) =>
  Platform.select({ ios: `Inter-${name}`, default: `Inter_${weight}${name}` });

export const fonts = {
  thin: inter(200, 'ExtraLight'),
  regular: inter(400, 'Regular'),
  semibold: inter(600, 'SemiBold'),
  bold: inter(700, 'Bold'),
} as const;
