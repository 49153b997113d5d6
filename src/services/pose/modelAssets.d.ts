declare module '*.tflite' {
  const asset: number;
  export default asset;
}

declare module '*.data' {
  const asset: number;
  export default asset;
}
