const path = require('node:path');

const { expo: releaseConfig } = require('../app.json');

/** Makes the release config's `./…` paths resolve from this directory. */
function resolveRootPath(_key, value) {
  return typeof value === 'string' && value.startsWith('./') ? path.posix.join('..', value) : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(releaseConfig), resolveRootPath),
  platforms: [...releaseConfig.platforms, 'web'],
  web: { favicon: '../assets/images/icon.png' },
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
};
