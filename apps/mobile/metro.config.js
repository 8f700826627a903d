const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../..')],
  // Babel writes the address into the code, so a cached file is good for one address only.
  cacheVersion: process.env.WAXWING_SERVER_URL ?? '',
});
