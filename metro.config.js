const config = require('expo/metro-config').getDefaultConfig(__dirname);

config.resolver.assetExts.push('tflite', 'data');

module.exports = config;
