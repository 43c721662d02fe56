const { expo } = require('../app.json');

// Native settings come from the development build, which is made from the root config.
const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: [...expo.platforms, 'web'],
  extra: { router: { sitemap: false } },
};
