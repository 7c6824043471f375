const { expo } = require('../app.json');

// The app's own configuration, with its files found from this folder, plus the browser.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: '../assets/logo.png' },
};
