// Lets this file load the root's config, which is TypeScript.
require('tsx/cjs');

const { appConfig } = require('../../app.config');

module.exports = appConfig('../../assets');
