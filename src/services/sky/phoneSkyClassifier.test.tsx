import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { act, render, screen } from '@testing-library/react-native';

import { phoneSkyClassifier } from './phoneSkyClassifier';

// The phone's own code runs here, over stand-ins for the native libraries that keep real files in a real folder.
let mockPhone;

jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual('react');
  class CameraView extends Component {
    takePictureAsync = () => mockPhone.takePicture();
    render = () => createElement('View', { ...this.props, testID: 'camera' });
  }
  return { CameraView };
});
jest.mock('expo-file-system', () => ({
  Paths: {
    get cache() {
      return mockPhone.cache;
    },
  },
  Directory: function (...parts) {
    return mockPhone.directory(...parts);
  },
}));
// Metro turns an asset into a number.
jest.mock('../../../assets/models/sky.tflite', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///sky.tflite' }) }) },
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: (file) => mockPhone.load(file) },
}));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: async () => ({ run: (inputs) => mockPhone.run(inputs) }),
}));

function createPhone() {
  const phone = {
    cache: fs.mkdtempSync(path.join(os.tmpdir(), 'daywon cache ')),
    size: [3024, 4032],
    odds: 1,
    crops: [],
    openImages: 0,
    directory(...parts) {
      const folder = path.join(...parts);
      return { exists: fs.existsSync(folder), delete: () => fs.rmSync(folder, { recursive: true }) };
    },
    async takePicture() {
      const file = path.join(phone.cache, 'Camera', 'photo.jpg');
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, 'a bedroom');
      return { uri: `file://${encodeURI(file)}` };
    },
    load: async (file) => image(file, ...phone.size),
    run: async () => [new Float32Array(1024).fill(phone.odds).buffer],
  };

  function image(file, width, height) {
    // iOS decodes lazily, so the file must outlive the resizing.
    fs.accessSync(file);
    phone.openImages += 1;
    return {
      width,
      height,
      resizeAsync: async (...size) => image(file, ...size),
      async cropAsync(left, top, right, bottom) {
        phone.crops.push([left / width, top / height, right / width, bottom / height]);
        return image(file, right - left, bottom - top);
      },
      toEncodedImageDataAsync: async () => ({ buffer: Uint8Array.of(0xff, 0xd8, 0xff).buffer }),
      toRawPixelDataAsync: async () => ({
        buffer: new Uint8Array(width * height * 4).fill(200).buffer,
        pixelFormat: 'BGRA',
      }),
      dispose: () => (phone.openImages -= 1),
    };
  }
  return phone;
}

const photosOnDisk = () =>
  fs.readdirSync(mockPhone.cache, { recursive: true }).filter((name) => name.endsWith('.jpg'));

async function openCamera() {
  const onReady = jest.fn();
  render(<phoneSkyClassifier.Camera onReady={onReady} onError={jest.fn()} />);
  await act(async () => {});
  (await screen.findByTestId('camera')).props.onCameraReady();
  return onReady.mock.calls[0][0];
}

beforeEach(() => void (mockPhone = createPhone()));
afterEach(() => fs.rmSync(mockPhone.cache, { recursive: true }));

test.each([
  ['a pass', 1, 1],
  ['a failure', -1, 0],
])('no photo remains after %s, on disk or in native memory', async (_, odds, fraction) => {
  mockPhone.odds = odds;
  const photo = await (await openCamera()).takePhoto();
  expect(photo).toMatchObject({ fraction, previewUri: 'data:image/jpeg;base64,/9j/' });
  expect(photosOnDisk()).toHaveLength(0);
  expect(mockPhone.openImages).toBe(0);
});

test.each(['takePicture', 'load', 'run'])('no photo remains after an error in %s', async (step) => {
  const work = mockPhone[step];
  mockPhone[step] = (input) => work(input).then(() => Promise.reject(new Error('out of memory')));
  await expect((await openCamera()).takePhoto()).rejects.toThrow('out of memory');
  expect(photosOnDisk()).toHaveLength(0);
});

test('the photo of an app killed halfway is gone after the next launch', async () => {
  mockPhone.load = () => new Promise(() => {});
  void (await openCamera()).takePhoto();
  await act(async () => {});
  expect(photosOnDisk()).toHaveLength(1);

  await jest.isolateModulesAsync(async () => {
    const relaunched = await import('./phoneSkyClassifier');
    await relaunched.phoneSkyClassifier.clearLeftovers();
  });
  expect(photosOnDisk()).toHaveLength(0);
  await expect(phoneSkyClassifier.clearLeftovers()).resolves.toBeUndefined();
});

test.each([
  [3024, 4032, [0, 0.125, 1, 0.875]],
  [4032, 3024, [0.125, 0, 0.875, 1]],
  [200, 200, [0, 0, 1, 1]],
])('a %i×%i photo is cut to the square that the viewfinder showed', async (width, height, crop) => {
  mockPhone.size = [width, height];
  await (await openCamera()).takePhoto();
  expect(mockPhone.crops).toEqual([crop.map((edge) => expect.closeTo(edge))]);
});
