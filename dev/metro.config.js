const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The preview is its own Expo project, which uses the app's source and packages from the repository root.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };
