import { Asset } from 'expo-asset';

import { classifySky, PHOTO_SIDE, type SkyModel } from '@/domain/missions/sky/classifySky';
import type { SkyPhoto } from '@/services/sky/SkyClassifier';
import { skyModelAsset } from '@/services/sky/skyModelAsset';

let model: SkyModel | undefined;

/** Classifies the central square of a picture with the phone's own model. */
export async function photograph(
  picture: CanvasImageSource,
  { width, height }: { width: number; height: number },
): Promise<SkyPhoto> {
  const crop = Math.min(width, height);
  function shrunkTo(side: number): CanvasRenderingContext2D {
    const context = Object.assign(document.createElement('canvas'), { width: side, height: side }).getContext(
      '2d',
    )!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, (width - crop) / 2, (height - crop) / 2, crop, crop, 0, 0, side, side);
    return context;
  }
  const bytes = shrunkTo(PHOTO_SIDE).getImageData(0, 0, PHOTO_SIDE, PHOTO_SIDE).data;
  const previewUri = shrunkTo(2 * PHOTO_SIDE).canvas.toDataURL('image/jpeg');

  model ??= await (await import('../camera/liteRt')).loadModel(Asset.fromModule(skyModelAsset).uri);
  return { ...(await classifySky({ bytes, format: 'RGBA' }, model)), previewUri };
}
