import sharp from 'sharp';

import { GOLD_MARK, scaled, SKY, SUNRISE, svg, WHITE_MARK } from './art';

/** A launcher shows the middle 72 of an adaptive icon's 108 dp, and may cut that to a circle. */
const ADAPTIVE = 66 / 108;
const NOTIFICATION = 'modules/ring/android/src/main/res/drawable-xxxhdpi/ring_notification.png';

const drawn = (...layers: string[]) => sharp(Buffer.from(svg(...layers)));

const IMAGES = {
  // The App Store refuses an icon that has an alpha channel.
  'assets/icons/icon.png': drawn(SKY, SUNRISE).removeAlpha(),
  'assets/icons/adaptive-background.png': drawn(scaled(ADAPTIVE, SKY)),
  'assets/icons/adaptive-foreground.png': drawn(scaled(ADAPTIVE, SUNRISE)),
  'assets/icons/monochrome.png': drawn(scaled(0.54, WHITE_MARK)),
  'assets/icons/splash.png': drawn(GOLD_MARK),
  [NOTIFICATION]: drawn(scaled(1.22, WHITE_MARK)).resize(96),
};

for (const [file, image] of Object.entries(IMAGES)) void image.png({ compressionLevel: 9 }).toFile(file);
