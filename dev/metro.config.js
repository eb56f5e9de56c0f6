const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  /\/backend\/target\//,
  /\/dev\/\.data\//,
].flat();

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
