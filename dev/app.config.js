const path = require('node:path');

const { expo: releaseConfig } = require('../app.json');

/** Makes the release config's `./assets/…` paths resolve from this directory. */
function resolveAssetPath(_key, value) {
  return typeof value === 'string' && value.startsWith('./assets/')
    ? path.posix.join('..', value)
    : value;
}

module.exports = {
  ...JSON.parse(JSON.stringify(releaseConfig), resolveAssetPath),
  platforms: [...releaseConfig.platforms, 'web'],
  web: { favicon: '../assets/images/icon.png' },
  experiments: { ...releaseConfig.experiments, typedRoutes: false },
};
