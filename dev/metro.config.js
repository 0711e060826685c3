const { getDefaultConfig } = require('expo/metro-config');
const { availableParallelism } = require('node:os');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');
// By default a two-core machine bundles on one.
config.maxWorkers = availableParallelism();

module.exports = config;
