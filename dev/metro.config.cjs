const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = require('../metro.config').transformer.getTransformOptions;
// The browser's QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
