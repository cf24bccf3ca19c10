import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import type { MidiDevice } from '@/types/midi';

import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';

interface DeviceApi {
  devices: MidiDevice[];
  /** The connected keyboard. */
  device: MidiDevice | undefined;
  /** Rejects when the keyboard cannot be opened. */
  connectDevice(deviceId: string): Promise<void>;
  /** Disconnects and forgets the keyboard, for the on-screen keys. */
  forgetDevice(): Promise<void>;
}

const DeviceContext = createContext<DeviceApi | undefined>(undefined);

/** Tracks the MIDI connection. The last keyboard, or else any USB one, connects as soon as it appears. */
export function DeviceProvider({ children }: { children: ReactNode }): ReactElement {
  const { midiInput, reportSink } = useServices();
  const { settings, updateSettings } = useSettings();
  const [devices, setDevices] = useState<MidiDevice[]>([]);
  const [device, setDevice] = useState<MidiDevice>();
  const hasChosenScreenKeysRef = useRef(false);
  const pendingConnectionCountRef = useRef(0);

  useEffect(() => {
    midiInput.list().then(setDevices, () => reportSink.send({ area: 'midi', code: 'list_failed' }));
    const subscriptions = [
      midiInput.onDevicesChange(setDevices),
      midiInput.onDisconnect(() => setDevice(undefined)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [midiInput, reportSink]);

  const connectDevice = useCallback(
    async (deviceId: string) => {
      hasChosenScreenKeysRef.current = false;
      pendingConnectionCountRef.current++;
      try {
        setDevice(await midiInput.connect(deviceId));
        updateSettings({ deviceId });
      } finally {
        pendingConnectionCountRef.current--;
      }
    },
    [midiInput, updateSettings],
  );

  const forgetDevice = useCallback(async () => {
    hasChosenScreenKeysRef.current = true;
    setDevice(undefined);
    updateSettings({ deviceId: undefined });
    await midiInput.disconnect();
  }, [midiInput, updateSettings]);

  useEffect(() => {
    if (device || hasChosenScreenKeysRef.current || pendingConnectionCountRef.current > 0) return;
    const candidate =
      devices.find(({ id }) => id === settings.deviceId) ??
      devices.find(({ transport }) => transport === 'usb');
    if (candidate)
      connectDevice(candidate.id).catch(() => reportSink.send({ area: 'midi', code: 'reconnect_failed' }));
  }, [device, devices, settings.deviceId, connectDevice, reportSink]);

  useEffect(() => {
    if (device || settings.deviceId === undefined) return undefined;
    return midiInput.watchDevice(settings.deviceId);
  }, [device, settings.deviceId, midiInput]);

  const api = useMemo(
    () => ({ devices, device, connectDevice, forgetDevice }),
    [devices, device, connectDevice, forgetDevice],
  );
  return <DeviceContext value={api}>{children}</DeviceContext>;
}

export function useDevice(): DeviceApi {
  const api = useContext(DeviceContext);
  if (!api) throw new Error('useDevice was called outside DeviceProvider');
  return api;
}
