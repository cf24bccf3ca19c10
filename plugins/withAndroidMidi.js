const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Optional, because the on-screen keys work without them. A location permission would imply its hardware. */
const OPTIONAL_FEATURES = [
  'android.software.midi',
  'android.hardware.usb.host',
  'android.hardware.bluetooth',
  'android.hardware.bluetooth_le',
  'android.hardware.location',
];
/** Android 12 replaced these with BLUETOOTH_SCAN and BLUETOOTH_CONNECT. */
const LEGACY_PERMISSIONS = ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'];

function addFeatures(manifest) {
  const otherFeatures = (manifest['uses-feature'] ?? []).filter(
    ({ $ }) => !OPTIONAL_FEATURES.includes($['android:name']),
  );
  const features = OPTIONAL_FEATURES.map((name) => ({
    $: { 'android:name': name, 'android:required': 'false' },
  }));
  manifest['uses-feature'] = [...otherFeatures, ...features];
}

function limitLegacyPermissions(manifest) {
  for (const { $ } of manifest['uses-permission']) {
    if (LEGACY_PERMISSIONS.includes($['android:name'])) $['android:maxSdkVersion'] = '30';
  }
}

/** Plugging in a USB input device changes `navigation`, which would otherwise recreate the activity. */
function handleNavigationChanges(activity) {
  const changes = new Set(activity.$['android:configChanges'].split('|')).add('navigation');
  activity.$['android:configChanges'] = [...changes].join('|');
}

module.exports = function withAndroidMidi(config) {
  return withAndroidManifest(config, (mod) => {
    addFeatures(mod.modResults.manifest);
    limitLegacyPermissions(mod.modResults.manifest);
    handleNavigationChanges(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults));
    return mod;
  });
};
