const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

// Config plugins only affect `expo prebuild`, which always runs in the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
