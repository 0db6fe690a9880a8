const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Module evaluation dominates start-up, so each module is evaluated on first use.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
