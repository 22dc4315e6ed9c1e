const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists the workspace's packages to the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
});
