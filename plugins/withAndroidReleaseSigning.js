const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_BLOCK = `
if (project.hasProperty('CLEFSTEP_KEYSTORE_FILE')) {
    android.buildTypes.release.signingConfig = android.signingConfigs.create('upload') {
        storeFile = file(CLEFSTEP_KEYSTORE_FILE)
        storePassword = CLEFSTEP_KEYSTORE_PASSWORD
        keyAlias = CLEFSTEP_KEY_ALIAS
        keyPassword = CLEFSTEP_KEY_PASSWORD
    }
}
`;

/** Signs release builds with the upload key that the developer's Gradle properties name. See docs/release.md. */
module.exports = function withAndroidReleaseSigning(config) {
  return withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING_BLOCK)) mod.modResults.contents += SIGNING_BLOCK;
    return mod;
  });
};
