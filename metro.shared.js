const { getDefaultConfig } = require('expo/metro-config');

/** The phone app, the dev phone and the benchmark's blank app are all built this way. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);

  config.watchFolders = [__dirname];
  config.resolver.assetExts.push('tflite', 'data');
  // A module runs when it is first used, so Ringing waits for none that it doesn't need.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return config;
};
