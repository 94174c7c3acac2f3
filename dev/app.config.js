const { expo } = require('../app.json');

// Expo Go and the browser need no native configuration, so only the app's identity is taken over.
module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: expo.ios.supportsTablet },
  web: { output: 'single' },
};
