const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android 16 ignores an orientation lock on tablets without this opt-out, which ends at target API 37. */
const PROPERTY_NAME = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

module.exports = function withAndroidLandscape(config) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    // Plain `landscape` allows one rotation only, and the USB port may need to face either way.
    activity.$['android:screenOrientation'] = 'sensorLandscape';
    activity.property = [{ $: { 'android:name': PROPERTY_NAME, 'android:value': 'true' } }];
    return mod;
  });
};
