import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

const FONTS = { Inter_200ExtraLight, Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** A phone's build embeds these. expo-font would lay the page out once for each. */
export function addFonts(): void {
  for (const [family, url] of Object.entries(FONTS)) {
    document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
  }
}
