import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { createEmitter } from '@/engine/store/createEmitter';

import type { DevEnvironment } from '../createDevEnvironment';
import type { BluetoothScenario } from '../fakeMidi';
import type { PlayingStyle } from '../simulatedPianist';
import type { PreviewDeviceName } from './previewDevices';

export interface PanelSettings {
  isPluggedIn: boolean;
  playingStyle: PlayingStyle;
  bluetoothScenario: BluetoothScenario;
  deviceName: PreviewDeviceName;
  fontScale: number;
}

const STORAGE_KEY = 'dev-panel';
const DEFAULT_PANEL_SETTINGS: PanelSettings = {
  isPluggedIn: false,
  playingStyle: 'learner',
  bluetoothScenario: 'found',
  deviceName: 'phone',
  fontScale: 1,
};

const panelChanges = createEmitter<[Partial<PanelSettings>]>();

/** Changes the panel's choices from outside React, as its controls do. */
export const updatePanelSettings = panelChanges.emit;

/** The panel's choices, kept across reloads and applied to the stand-ins. Undefined until they are read. */
export function usePanelSettings({
  midi,
  pianist,
}: DevEnvironment): [PanelSettings | undefined, (changes: Partial<PanelSettings>) => void] {
  const [settings, setSettings] = useState<PanelSettings>();
  const { isPluggedIn, playingStyle, bluetoothScenario } = settings ?? DEFAULT_PANEL_SETTINGS;

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((json) =>
      setSettings({ ...DEFAULT_PANEL_SETTINGS, ...JSON.parse(json ?? '{}') }),
    );
  }, []);
  useEffect(
    () =>
      panelChanges.subscribe((changes) => setSettings((current) => current && { ...current, ...changes })),
    [],
  );
  useEffect(() => {
    if (settings) void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  }, [settings]);
  useEffect(() => (isPluggedIn ? midi.plugIn() : midi.unplug()), [midi, isPluggedIn]);
  useEffect(() => pianist.setStyle(playingStyle), [pianist, playingStyle]);
  useEffect(() => midi.setBluetoothScenario(bluetoothScenario), [midi, bluetoothScenario]);

  return [settings, updatePanelSettings];
}
