import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { WIDGET_NAMES } from './prebuild';

export function checkIosProject(iosDirectory: string): void {
  function readPlist(fileName: string): Record<string, unknown> {
    return { ...plist.parse(readFileSync(path.join(iosDirectory, fileName), 'utf8')) };
  }

  const entitlements = { 'com.apple.security.application-groups': ['group.app.clefstep'] };
  assert.deepEqual(readPlist('Clefstep/Clefstep.entitlements'), entitlements);
  assert.deepEqual(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), entitlements);

  const info = readPlist('Clefstep/Info.plist');
  // A build phase of expo-dev-client removes the local network text from release builds.
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'],
  );
  assert.match(String(info.NSBluetoothAlwaysUsageDescription), /find your keyboard/);
  assert.equal(info.UIBackgroundModes, undefined);
  assert.equal(info.UIRequiresFullScreen, true);
  assert.equal(info.UIUserInterfaceStyle, 'Light');
  assert.equal(info.ExpoWidgetsAppGroupIdentifier, 'group.app.clefstep');
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"clefstep"/);
  assert.doesNotMatch(String(info.UISupportedInterfaceOrientations), /Portrait/);

  assert.match(JSON.stringify(readPlist('Clefstep/PrivacyInfo.xcprivacy')), /35F9\.1.*1C8F\.1/);

  assert.deepEqual(
    readdirSync(path.join(iosDirectory, 'ExpoWidgetsTarget'))
      .filter((name) => name.endsWith('Widget.swift'))
      .sort(),
    WIDGET_NAMES.map((name) => `${name}.swift`),
  );
}
