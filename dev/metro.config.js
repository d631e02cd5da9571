const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.nodeModulesPaths = [path.join(repositoryRoot, 'node_modules')];
config.resolver.blockList = [config.resolver.blockList, /[\\/](\.venv|test-results)[\\/]/].flat();
// The browser bundle resolves expo-sqlite's WebAssembly file, although it never loads the module.
config.resolver.assetExts.push('wasm');

module.exports = config;
