export { default as skyModelAsset } from '../../../assets/models/sky.tflite';
