const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default cap is 6 MB, and 10,000 runs take 7.8 MB. The database grows only as it is used. */
const MAX_SIZE_MB = 200;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_SIZE_MB),
    );
    return mod;
  });
};
