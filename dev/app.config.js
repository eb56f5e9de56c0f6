/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Latchwalk',
  slug: 'latchwalk-preview',
  version: require('../package.json').version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
