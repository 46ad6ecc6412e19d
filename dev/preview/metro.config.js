const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// The app's source lies above this folder, where Metro would not look.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
};
