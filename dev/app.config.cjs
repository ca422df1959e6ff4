const { expo } = require('../app.json');

// The same app from one folder down, with the web as a further platform.
module.exports = {
  ...JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/')),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
