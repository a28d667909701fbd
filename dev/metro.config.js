const path = require('node:path');

const { withNativeWind } = require('nativewind/metro');

const baseConfig = require('../metro.base');

const config = baseConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withNativeWind(config, {
  input: '../global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
