/** Makes Chromium's webcam loop a .y4m or .mjpeg file. */
export const fakeWebcam = (file: string): string[] => [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];
