const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
