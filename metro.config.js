const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In the browser preview, SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

// A module is loaded when it is first used, so that launch pays only for Tonight.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
