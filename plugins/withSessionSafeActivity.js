const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android recreates the Activity for a configuration change that it does not declare. That would
// end a running session and shut the speech engine down.
const CONFIG_CHANGES = ['density', 'fontScale', 'layoutDirection', 'locale', 'navigation'];

module.exports = function withSessionSafeActivity(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const declaredChanges = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...declaredChanges, ...CONFIG_CHANGES])].join(
      '|',
    );
    return manifestConfig;
  });
};
