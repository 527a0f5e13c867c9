const { expo } = require('../app.json');

// Asset paths in the root config are relative to the root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
