import { type BleManager, type Device, ScanMode } from 'react-native-ble-plx';

import type { Unsubscribe } from '@/types/store';

import { MIDI_SERVICE_UUID } from './bluetoothConnection';

interface ScanRequest {
  /** Scans continuously instead of saving power. */
  isLowLatency: boolean;
  onPeripheral(peripheral: Device): void;
  onError(error: unknown): void;
}

export interface BluetoothScanner {
  manager: BleManager;
  startScan(request: ScanRequest): Unsubscribe;
}

/** Shares the library's single scan between requests. It restarts on every change, so each request receives every peripheral. */
export function createBluetoothScanner(manager: BleManager): BluetoothScanner {
  let requests: ScanRequest[] = [];
  let lastRestart = Promise.resolve();

  function reportError(error: unknown): void {
    requests.forEach((request) => request.onError(error));
  }

  async function restartScan(): Promise<void> {
    await manager.stopDeviceScan();
    if (requests.length === 0) return;
    const scanMode = requests.some(({ isLowLatency }) => isLowLatency)
      ? ScanMode.LowLatency
      : ScanMode.Balanced;
    await manager.startDeviceScan([MIDI_SERVICE_UUID], { scanMode }, (error, peripheral) => {
      if (error) reportError(error);
      else if (peripheral) requests.forEach((request) => request.onPeripheral(peripheral));
    });
    // A keyboard that the system or another app has connected to does not advertise.
    for (const peripheral of await manager.connectedDevices([MIDI_SERVICE_UUID])) {
      requests.forEach((request) => request.onPeripheral(peripheral));
    }
  }

  function setRequests(nextRequests: ScanRequest[]): void {
    requests = nextRequests;
    lastRestart = lastRestart.then(restartScan).catch(reportError);
  }

  return {
    manager,
    startScan(request) {
      setRequests([...requests, request]);
      return () => {
        if (requests.includes(request)) setRequests(requests.filter((other) => other !== request));
      };
    },
  };
}
