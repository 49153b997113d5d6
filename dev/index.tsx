import { registerRootComponent } from 'expo';

import { deferred } from '@/components/deferred';

// V8 parses the entry bundle a second time as react-native-web starts, so it holds React and little else.
const Page = deferred(async () => (await import('./browser/Page')).Page);

registerRootComponent(Page);
void Page.preload();
