module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites each Paper import to its own file, so that the unused components are neither bundled nor evaluated.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
