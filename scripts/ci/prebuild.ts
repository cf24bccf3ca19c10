import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo, runScript } from './runCommand';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'modules', 'assets/images'];

export const WIDGET_NAMES = ['NextStepWidget', 'NoteQuizWidget', 'QuickStartWidget', 'WeekWidget'];

/** Generates both native projects in `projectDirectory`, since prebuild also rewrites package.json. */
export function runPrebuild(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
}

function runAutolinking(...args: string[]): string {
  return runScript([require.resolve('expo/bin/autolinking'), ...args, '--json'], ROOT_DIRECTORY);
}

/** The Gradle project directories of the Expo modules and React Native libraries that Android links. */
export function listAndroidLibraryDirectories(): string[] {
  type Project = { sourceDir: string };
  const modules: { projects: Project[] }[] = JSON.parse(
    runAutolinking('resolve', '--platform', 'android'),
  ).modules;
  const libraries: { platforms: { android: Project } }[] = Object.values(
    JSON.parse(runAutolinking('react-native-config', '--platform', 'android')).dependencies,
  );
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...libraries.map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

export function checkAutolinking(): void {
  assert.deepEqual(JSON.parse(runAutolinking('verify')).duplicates, []);

  const appleModules = runAutolinking('resolve', '--platform', 'apple');
  for (const name of ['UsbMidiModule', 'BackupExclusionSubscriber', 'WidgetsModule']) {
    assert(appleModules.includes(`"${name}"`), `${name} is not linked on iOS`);
  }

  const androidModules = runAutolinking('resolve', '--platform', 'android');
  for (const name of ['usbmidi.UsbMidiModule', 'configuration.AndroidConfigurationModule']) {
    assert(androidModules.includes(`app.clefstep.${name}`), `${name} is not linked on Android`);
  }
  assert(!androidModules.includes('"expo-widgets"'), 'expo-widgets is linked on Android');

  const { dependencies } = JSON.parse(runAutolinking('react-native-config', '--platform', 'android'));
  for (const name of ['react-native-ble-plx', 'react-native-android-widget']) {
    assert(name in dependencies, `${name} is not linked on Android`);
  }
}
