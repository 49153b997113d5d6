import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

/** Loads a bundled model to run on the CPU. */
export async function loadPhoneModel(assetModule: number): Promise<TfliteModel> {
  // In an Android release an asset is a bare resource name, which fast-tflite can't open. This copies it to a file.
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`The model ${name} is missing from the app.`);
  return loadTensorflowModel({ url: localUri }, []);
}
