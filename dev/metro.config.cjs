const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;
// On two cores Metro would leave one idle.
config.maxWorkers = Math.max(2, config.maxWorkers);
// The browser's QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
