const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Without the repository root, Metro serves stale copies of the files in src/.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
