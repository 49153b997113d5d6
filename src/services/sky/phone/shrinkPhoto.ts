import { type Image, Images } from 'react-native-nitro-image';

import { PHOTO_SIDE, type PhotoPixels } from '@/domain/missions/sky/classifySky';

const PREVIEW_SIDE = 256;

/** Reads a photo's central square, at the classifier's size and as a preview. */
export async function shrinkPhoto(uri: string): Promise<{ pixels: PhotoPixels; previewUri: string }> {
  let image = await Images.loadFromFileAsync(decodeURIComponent(uri.replace(/^file:\/\//, '')));
  const images = [image];
  const advance = async (next: Promise<Image>) => images.push((image = await next));

  try {
    const shortSide = Math.min(image.width, image.height);
    const side = Math.max(PREVIEW_SIDE, 2 ** Math.floor(Math.log2(shortSide)));
    const left = Math.round(((image.width / shortSide - 1) * side) / 2);
    const top = Math.round(((image.height / shortSide - 1) * side) / 2);
    // On iOS only resizing applies the photo's orientation; cropping and reading pixels ignore it.
    await advance(image.resizeAsync(side + 2 * left, side + 2 * top));
    await advance(image.cropAsync(left, top, left + side, top + side));

    // Android blends only neighbouring pixels, so one big step would keep the sensor's noise as false texture.
    while (image.width > PREVIEW_SIDE) await advance(image.resizeAsync(image.width / 2, image.height / 2));
    const preview = new Uint8Array((await image.toEncodedImageDataAsync('jpg', 85)).buffer);
    await advance(image.resizeAsync(PHOTO_SIDE, PHOTO_SIDE));
    const { buffer, pixelFormat } = await image.toRawPixelDataAsync();

    return {
      pixels: { bytes: new Uint8Array(buffer), format: pixelFormat },
      previewUri: `data:image/jpeg;base64,${btoa(Array.from(preview, (byte) => String.fromCharCode(byte)).join(''))}`,
    };
  } finally {
    images.forEach((used) => used.dispose());
  }
}
