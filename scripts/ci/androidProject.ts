import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listAndroidLibraryDirectories, WIDGET_NAMES } from './prebuild';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type Element = { $: Record<string, string | undefined> };

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** Such as "BLUETOOTH up to 30". `isRemoved` selects the permissions that the manifest merger removes. */
function listPermissions({ manifest }: Manifest, isRemoved: boolean): string[] {
  const elements = Object.entries(manifest).flatMap(([tagName, value]) =>
    tagName.startsWith('uses-permission') ? (value as Element[]) : [],
  );
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => {
      const name = String($['android:name']).replace('android.permission.', '');
      const limit = $['android:maxSdkVersion'] ? `up to ${$['android:maxSdkVersion']}` : '';
      return [name, limit, $['android:usesPermissionFlags']].filter(Boolean).join(' ');
    })
    .sort();
}

function checkPermissions(mainManifest: Manifest, releaseManifest: Manifest): void {
  assert.deepEqual(listPermissions(mainManifest, false), [
    'ACCESS_COARSE_LOCATION up to 30',
    'ACCESS_FINE_LOCATION up to 30',
    'BLUETOOTH up to 30',
    'BLUETOOTH_ADMIN up to 30',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN neverForLocation',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
  ]);
  assert.deepEqual(listPermissions(mainManifest, true), [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.deepEqual(listPermissions(releaseManifest, true), ['INTERNET', 'SYSTEM_ALERT_WINDOW']);
}

/** Gradle merges in each library's permissions, so the app must already declare or remove all of them. */
async function checkLibraryPermissions(mainManifest: Manifest): Promise<void> {
  const getName = (permission: string): string => permission.split(' ')[0];
  const knownNames = [...listPermissions(mainManifest, false), ...listPermissions(mainManifest, true)].map(
    getName,
  );
  const manifestPaths = listAndroidLibraryDirectories()
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(
      (manifestPath) =>
        existsSync(manifestPath) && readFileSync(manifestPath, 'utf8').includes('<uses-permission'),
    );
  assert(manifestPaths.length > 0, 'no library manifest with a permission was found');
  for (const manifestPath of manifestPaths) {
    for (const name of listPermissions(await readAndroidManifestAsync(manifestPath), false).map(getName)) {
      assert(knownNames.includes(name), `${manifestPath} adds the permission ${name}`);
    }
  }
}

function checkHardware(manifest: Manifest): void {
  const requirements = new Map(
    manifest.manifest['uses-feature']?.map(({ $ }) => [$['android:name'], $['android:required']]),
  );
  assert.equal(requirements.get('android.software.midi'), 'false');
  assert.equal(requirements.get('android.hardware.usb.host'), 'false');

  const activity = getMainActivityOrThrow(manifest);
  assert.equal(activity.$['android:screenOrientation'], 'sensorLandscape');
  assert.match(String(activity.$['android:configChanges']), /\bnavigation\b/);
  assert.match(JSON.stringify(activity['intent-filter']), /"android:scheme":"clefstep"/);
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const sourceDirectory = path.join(androidDirectory, 'app/src');
  const manifest = await readAndroidManifestAsync(path.join(sourceDirectory, 'main/AndroidManifest.xml'));
  checkPermissions(
    manifest,
    await readAndroidManifestAsync(path.join(sourceDirectory, 'release/AndroidManifest.xml')),
  );
  await checkLibraryPermissions(manifest);
  checkHardware(manifest);

  const application = getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = readFileSync(path.join(sourceDirectory, 'main/res/xml/data_extraction_rules.xml'), 'utf8');
  assert.match(rules, /<cloud-backup>\s*<exclude domain="root"/);
  assert.match(rules, /<device-transfer>\s*<exclude domain="root"/);

  assert.deepEqual(
    application.receiver?.map(({ $ }) => $['android:name']).sort(),
    WIDGET_NAMES.map((name) => `.widget.${name}`),
  );
  assert.equal(readdirSync(path.join(sourceDirectory, 'main/assets/fonts')).length, 3);
  assert.match(
    readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8'),
    /^AsyncStorage_db_size_in_MB=200$/m,
  );
}
