const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const serveDirectory = require('sirv');
const releaseConfig = require('../metro.config');

const REPOSITORY_ROOT = path.dirname(__dirname);
const VIDEO_URL_PREFIX = '/videos';

const config = getDefaultConfig(__dirname);
config.watchFolders = [REPOSITORY_ROOT];
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

const serveVideo = serveDirectory(path.join(REPOSITORY_ROOT, 'media/videos'), {
  dev: true,
  setHeaders: (response) => response.setHeader('Access-Control-Allow-Origin', '*'),
});

// The videos share Metro's address, so every phone or browser that can load the app can also download them.
config.server.enhanceMiddleware = (serveBundle) => (request, response, next) => {
  if (!request.url.startsWith(`${VIDEO_URL_PREFIX}/`)) return serveBundle(request, response, next);
  request.url = request.url.slice(VIDEO_URL_PREFIX.length);
  return serveVideo(request, response);
};

module.exports = config;
