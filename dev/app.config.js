const { version } = require('../package.json');

// This root only serves JavaScript. Native builds, the development build included, use ../app.config.js, and the
// development build recognises this server by the same slug and scheme.
module.exports = {
  name: 'Waydesk',
  slug: 'waydesk',
  scheme: 'waydesk',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { favicon: './favicon.png', output: 'single' },
};
