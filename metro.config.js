const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SCREEN_DIRECTORY = path.join(__dirname, 'src/screens');
const START_UP_SCREEN_PATTERN = /^(home|failure)\b/;

const config = getDefaultConfig(__dirname);

const preloadedFiles = readdirSync(SCREEN_DIRECTORY, { recursive: true })
  .filter((fileName) => !START_UP_SCREEN_PATTERN.test(fileName))
  .map((fileName) => [path.join(SCREEN_DIRECTORY, fileName), true]);

// Module evaluation dominates start-up, so each module is evaluated on first use. The other screens keep eager imports,
// so that preloading one of them evaluates its components too.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList: Object.fromEntries(preloadedFiles) } },
});

module.exports = config;
