import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { TfliteModel } from 'react-native-fast-tflite';

import { classifySky, type SkyModel } from '@/domain/missions/sky/classifySky';

import { loadPhoneModel } from '../../pose/phone/loadPhoneModel';
import type { SkyCameraProps, SkyPhoto } from '../SkyClassifier';
import { skyModelAsset } from '../skyModelAsset';
import { deletePhotos } from './deletePhotos';
import { shrinkPhoto } from './shrinkPhoto';

let loaded: TfliteModel | undefined;

const model: SkyModel = async (photo) => {
  loaded ??= await loadPhoneModel(skyModelAsset);
  return (await loaded.run([photo.buffer])).map((output) => new Float32Array(output));
};

async function takePhoto(camera: CameraView | null): Promise<SkyPhoto> {
  if (!camera) throw new Error('The camera is closed.');
  // expo-camera gives pixels only by way of a file. With `exif` on, Android would leave them sideways.
  const { pixels, previewUri } = await camera
    .takePictureAsync({ quality: 0.9, exif: false, shutterSound: false })
    .then(({ uri }) => shrinkPhoto(uri))
    .finally(deletePhotos);
  return { ...(await classifySky(pixels, model)), previewUri };
}

export function SkyCamera({ onReady, onError }: SkyCameraProps) {
  const camera = useRef<CameraView>(null);
  return (
    <CameraView
      ref={camera}
      facing="back"
      flash="off"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady({ takePhoto: () => takePhoto(camera.current) })}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
