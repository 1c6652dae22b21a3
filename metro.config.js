const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These directories hold tens of thousands of files that no bundle imports.
const ignoredDirectories = ['server', 'var', 'content'].map(
  (name) => new RegExp(`^${(path.join(__dirname, name) + path.sep).replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`),
);
config.resolver.blockList = [config.resolver.blockList, ignoredDirectories].flat();

module.exports = config;
