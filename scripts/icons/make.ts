import path from 'node:path';

import sharp from 'sharp';

import { GOLD_MARK, scaled, SKY, SUNRISE, svg, WHITE_MARK } from './art';

/** A launcher shows the middle 72 of an adaptive icon's 108 dp, and may cut that to a circle. */
const ADAPTIVE = 66 / 108;

const drawn = (...layers: string[]) => sharp(Buffer.from(svg(...layers)));

const IMAGES = {
  // The App Store refuses an icon that has an alpha channel.
  icon: drawn(SKY, SUNRISE).removeAlpha(),
  'adaptive-background': drawn(scaled(ADAPTIVE, SKY)),
  'adaptive-foreground': drawn(scaled(ADAPTIVE, SUNRISE)),
  monochrome: drawn(scaled(0.54, WHITE_MARK)),
  notification: drawn(scaled(1.22, WHITE_MARK)).resize(96),
  splash: drawn(GOLD_MARK),
};

for (const [name, image] of Object.entries(IMAGES)) {
  void image.png({ compressionLevel: 9 }).toFile(path.join(__dirname, '../../assets/icons', `${name}.png`));
}
