const { version } = require('../package.json');

module.exports = {
  name: 'Rollspur',
  slug: 'rollspur-preview',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: require.resolve('../assets/favicon.png') },
  updates: { enabled: false },
  extra: { router: { sitemap: false } },
};
