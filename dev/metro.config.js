const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const unwatchedDirectories = ['.git', 'server', 'dist', 'screenshots', 'test-results'];

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...unwatchedDirectories.map((name) => new RegExp(`^${path.join(repositoryRoot, name)}(/|$)`)),
];

module.exports = config;
