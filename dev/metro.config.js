const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [resolve(__dirname, '..')];
// Tiles and screenshots are written here while the server runs.
config.resolver.blockList.push(/[\\/]build[\\/](sample-tiles|screens|test-results)[\\/]/);
config.resolver.assetExts.push('gpx', 'wasm');

module.exports = config;
