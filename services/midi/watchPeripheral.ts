import { AppState } from 'react-native';
import { type Device, State, type Subscription } from 'react-native-ble-plx';

import type { Unsubscribe } from '@/types/store';

import { hasBluetoothPermission } from './bluetoothPermission';
import type { BluetoothScanner } from './bluetoothScanner';

/** Android refuses more than five scans in 30 seconds. */
const RETRY_DELAY_MS = 10_000;

/**
 * Scans for one peripheral while the app is in the foreground and Bluetooth is permitted and on.
 * `onFound` is called again every `RETRY_DELAY_MS` while the peripheral stays in range.
 */
export function watchPeripheral(
  getScanner: () => BluetoothScanner,
  isTarget: (peripheral: Device) => boolean,
  onFound: (peripheral: Device) => void,
): Unsubscribe {
  let isWatching = true;
  let stopScan: Unsubscribe | undefined;
  let stateSubscription: Subscription | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function pauseScan(): void {
    clearTimeout(retryTimeout);
    stopScan?.();
    stopScan = undefined;
  }

  function scheduleRetry(): void {
    pauseScan();
    if (isWatching) retryTimeout = setTimeout(resumeScan, RETRY_DELAY_MS);
  }

  async function startScan(): Promise<void> {
    const isPermitted = await hasBluetoothPermission();
    if (!isWatching) return;
    if (isPermitted) stateSubscription ??= getScanner().manager.onStateChange(resumeScan);
    const isAvailable = isPermitted && (await getScanner().manager.state()) === State.PoweredOn;
    if (!isAvailable || !isWatching || stopScan || AppState.currentState === 'background') return;
    stopScan = getScanner().startScan({
      isLowLatency: false,
      onPeripheral(peripheral) {
        if (!isTarget(peripheral)) return;
        scheduleRetry();
        onFound(peripheral);
      },
      onError: scheduleRetry,
    });
  }

  function resumeScan(): void {
    pauseScan();
    startScan().catch(scheduleRetry);
  }

  const appSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') pauseScan();
    else if (!stopScan) resumeScan();
  });
  resumeScan();

  return () => {
    isWatching = false;
    appSubscription.remove();
    stateSubscription?.remove();
    pauseScan();
  };
}
