// Expo takes its entry only from package.json, so the dev entry is a small project of its own.
const { name, slug, scheme, experiments, web } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  experiments,
  web: { ...web, favicon: '../assets/icon.png' },
};
