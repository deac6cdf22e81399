const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Checkouts share Metro's cache, and a cached DOM component holds the absolute path of its file.
config.cacheVersion = __dirname;

module.exports = config;
