require('sucrase/register/js');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const { createRelay } = require('./google/createRelay');

const config = getDefaultConfig(__dirname);
const relay = createRelay();

config.watchFolders = [path.join(__dirname, '..')];
config.server.enhanceMiddleware = (metro) => (request, response, next) =>
  relay(request, response, () => metro(request, response, next));

module.exports = withUniwindConfig(config, { cssEntryFile: './dev/global.css' });
