import { BleError, BleErrorCode, BleManager, type Device, State } from 'react-native-ble-plx';

import { createEmitter } from '@/engine/store/createEmitter';
import type { BluetoothScanResult, MidiDevice } from '@/types/midi';

import { connectPeripheral } from './bluetoothConnection';
import { requestBluetoothPermission } from './bluetoothPermission';
import { type BluetoothScanner, createBluetoothScanner } from './bluetoothScanner';
import {
  type BluetoothTransport,
  type ConnectionListener,
  formatDeviceId,
  type MidiConnection,
} from './transport';
import { watchPeripheral } from './watchPeripheral';

const SCAN_DURATION_MS = 6000;

const RESULTS_BY_STATE: Partial<Record<State, BluetoothScanResult>> = {
  [State.PoweredOff]: 'powered_off',
  [State.Unauthorized]: 'blocked',
  [State.Unsupported]: 'unsupported',
};
const RESULTS_BY_ERROR_CODE: Partial<Record<BleErrorCode, BluetoothScanResult>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'powered_off',
  [BleErrorCode.BluetoothUnauthorized]: 'blocked',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

/** On iOS the state is unknown until the user answers the permission prompt. */
function waitForKnownState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

export function createBluetoothTransport(): BluetoothTransport {
  const devicesChange = createEmitter();
  const peripheralsById = new Map<string, { peripheralId: string; device: MidiDevice }>();
  const inRangeIds = new Set<string>();
  const connectedIds = new Set<string>();
  let scanner: BluetoothScanner | undefined;

  /** Constructing the manager is what makes iOS ask for permission. */
  function getScanner(): BluetoothScanner {
    scanner ??= createBluetoothScanner(new BleManager());
    return scanner;
  }

  function addPeripheral({ id: peripheralId, localName, name }: Device): void {
    const id = formatDeviceId('bluetooth', peripheralId);
    // Only some of a peripheral's advertisements carry its name.
    const knownName = peripheralsById.get(id)?.device.name;
    const deviceName = localName || name || knownName || 'Bluetooth keyboard';
    if (inRangeIds.has(id) && deviceName === knownName) return;
    peripheralsById.set(id, { peripheralId, device: { id, name: deviceName, transport: 'bluetooth' } });
    inRangeIds.add(id);
    devicesChange.emit();
  }

  function scanForDuration(): Promise<BluetoothScanResult> {
    return new Promise((resolve, reject) => {
      const timeout = setTimeout(() => {
        stopScan();
        resolve('finished');
      }, SCAN_DURATION_MS);
      const stopScan = getScanner().startScan({
        isLowLatency: true,
        onPeripheral: addPeripheral,
        onError(error) {
          clearTimeout(timeout);
          stopScan();
          const result = error instanceof BleError ? RESULTS_BY_ERROR_CODE[error.errorCode] : undefined;
          if (result) resolve(result);
          else reject(error);
        },
      });
    });
  }

  async function scanPeripherals(): Promise<BluetoothScanResult> {
    const permission = await requestBluetoothPermission();
    if (permission !== 'granted') return permission;
    const stateResult = RESULTS_BY_STATE[await waitForKnownState(getScanner().manager)];
    if (stateResult) return stateResult;
    inRangeIds.clear();
    devicesChange.emit();
    return scanForDuration();
  }

  async function connectDevice(id: string, listener: ConnectionListener): Promise<MidiConnection> {
    const peripheralEntry = peripheralsById.get(id);
    if (!peripheralEntry) throw new Error(`no Bluetooth device has id ${id}`);
    const closePeripheral = await connectPeripheral(getScanner().manager, peripheralEntry.peripheralId, {
      onMessage: listener.onMessage,
      onLost() {
        connectedIds.delete(id);
        inRangeIds.delete(id);
        devicesChange.emit();
        listener.onLost();
      },
    });
    connectedIds.add(id);
    inRangeIds.add(id);
    devicesChange.emit();
    return {
      device: peripheralEntry.device,
      close() {
        connectedIds.delete(id);
        return closePeripheral();
      },
    };
  }

  return {
    getDevices: () =>
      [...peripheralsById.values()]
        .map(({ device }) => device)
        .filter(({ id }) => inRangeIds.has(id) || connectedIds.has(id)),
    onDevicesChange: devicesChange.subscribe,
    scan: scanPeripherals,
    connect: connectDevice,
    watchDevice: (id) =>
      watchPeripheral(
        getScanner,
        (peripheral) => formatDeviceId('bluetooth', peripheral.id) === id,
        (peripheral) => {
          // Emits a device change each time, so that a failed connection is retried.
          inRangeIds.delete(id);
          addPeripheral(peripheral);
        },
      ),
  };
}
