const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The barcode reader is served with the console.
config.resolver.assetExts.push('wasm');

module.exports = config;
