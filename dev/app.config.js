const { name, slug, version, scheme, orientation, userInterfaceStyle, platforms } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { output: 'single' },
};
