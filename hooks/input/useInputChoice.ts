import { useState } from 'react';
import { Linking } from 'react-native';

import { useDevice } from '@/context/DeviceContext';
import { useServices } from '@/context/ServicesContext';
import type { InputChoice, InputProblem } from '@/types/inputChoice';

/** The state and actions of the input picker. `onScreenKeysChosen` runs after the keyboard is forgotten. */
export function useInputChoice(onScreenKeysChosen: () => void): InputChoice {
  const { midiInput, reportSink } = useServices();
  const { devices, device, connectDevice, forgetDevice } = useDevice();
  const [isScanning, setIsScanning] = useState(false);
  const [connectingId, setConnectingId] = useState<string>();
  const [problem, setProblem] = useState<InputProblem>();

  async function scanBluetooth(): Promise<void> {
    if (isScanning) return;
    setProblem(undefined);
    setIsScanning(true);
    try {
      const result = await midiInput.scanBluetooth();
      const isFound = (await midiInput.list()).some(({ transport }) => transport === 'bluetooth');
      if (result !== 'finished') setProblem({ kind: result });
      else if (!isFound) setProblem({ kind: 'none_found' });
    } catch {
      reportSink.send({ area: 'midi', code: 'scan_failed' });
      setProblem({ kind: 'none_found' });
    } finally {
      setIsScanning(false);
    }
  }

  async function selectDevice(deviceId: string): Promise<void> {
    if (connectingId !== undefined || deviceId === device?.id) return;
    setProblem(undefined);
    setConnectingId(deviceId);
    try {
      await connectDevice(deviceId);
    } catch {
      reportSink.send({ area: 'midi', code: 'connect_failed' });
      setProblem({ kind: 'connection_failed', deviceId });
    } finally {
      setConnectingId(undefined);
    }
  }

  return {
    devices,
    connectedId: device?.id,
    connectingId,
    isScanning,
    problem,
    onScan: () => void scanBluetooth(),
    onSelectDevice: (deviceId) => void selectDevice(deviceId),
    onSelectScreenKeys() {
      setProblem(undefined);
      forgetDevice().catch(() => reportSink.send({ area: 'midi', code: 'disconnect_failed' }));
      onScreenKeysChosen();
    },
    onDismissProblem: () => setProblem(undefined),
    onOpenSystemSettings() {
      setProblem(undefined);
      void Linking.openSettings();
    },
  };
}
