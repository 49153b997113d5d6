import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { registerRootComponent } from 'expo';

import { BrowserPhone } from './browser/BrowserPhone';
import { Desk } from './browser/Desk';
import { remoteControl } from './browser/remoteControl';

// A phone's build embeds these. expo-font would lay the page out for each of them before the app has started.
const FONTS = { Inter_200ExtraLight, Inter_400Regular, Inter_600SemiBold, Inter_700Bold };
for (const [family, url] of Object.entries(FONTS)) {
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
}

const browser = new BrowserPhone();
window.phone = remoteControl(browser);

registerRootComponent(() => <Desk browser={browser} />);
