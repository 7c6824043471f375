const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const production = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = production.transformer.getTransformOptions;
config.resolver.sourceExts = production.resolver.sourceExts;
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
