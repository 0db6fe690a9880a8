const { name, slug, version, platforms, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { favicon: '../assets/brand/favicon.png' },
};
