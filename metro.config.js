const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The server's virtualenv holds thousands of files that Metro would otherwise crawl and watch.
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`\\${path.sep}server\\${path.sep}\\.`),
];

module.exports = config;
