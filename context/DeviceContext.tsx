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
  /** The keyboards that the user declined in favour of the on-screen keys, each until it is unplugged. */
  const declinedIdsRef = useRef<string[]>([]);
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
      declinedIdsRef.current = [];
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
    declinedIdsRef.current = devices.map(({ id }) => id);
    setDevice(undefined);
    updateSettings({ deviceId: undefined });
    await midiInput.disconnect();
  }, [devices, midiInput, updateSettings]);

  useEffect(() => {
    declinedIdsRef.current = declinedIdsRef.current.filter((id) => devices.some((other) => other.id === id));
    if (device || pendingConnectionCountRef.current > 0) return;
    const candidates = devices.filter(({ id }) => !declinedIdsRef.current.includes(id));
    const candidate =
      candidates.find(({ id }) => id === settings.deviceId) ??
      candidates.find(({ transport }) => transport === 'usb');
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
