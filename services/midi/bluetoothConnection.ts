import { fromBase64 } from '@exodus/bytes/base64.js';
import { type BleManager, type Characteristic, ConnectionPriority, State } from 'react-native-ble-plx';

import { createBleReader } from '@/engine/midi/createBleReader';

import type { ConnectionListener } from './transport';

export const MIDI_SERVICE_UUID = '03b80e5a-ede8-4b33-a751-6ce34ec4c700';
const MIDI_CHARACTERISTIC_UUID = '7772e5db-3868-4112-a1a9-f2669d106bf3';
const CONNECT_TIMEOUT_MS = 10_000;

/** The library rejects when the peripheral is already disconnected, which is the intended result. */
async function cancelConnection(manager: BleManager, peripheralId: string): Promise<void> {
  await manager.cancelDeviceConnection(peripheralId).catch(() => undefined);
}

async function openCharacteristic(manager: BleManager, peripheralId: string): Promise<Characteristic> {
  await manager.connectToDevice(peripheralId, { timeout: CONNECT_TIMEOUT_MS });
  await manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId);
  // A refusal only lengthens the connection interval, for which the timestamps compensate.
  await manager
    .requestConnectionPriorityForDevice(peripheralId, ConnectionPriority.High)
    .catch(() => undefined);
  const characteristics = await manager.characteristicsForDevice(peripheralId, MIDI_SERVICE_UUID);
  const characteristic = characteristics.find(({ uuid }) => uuid.toLowerCase() === MIDI_CHARACTERISTIC_UUID);
  if (!characteristic) throw new Error(`peripheral ${peripheralId} has no MIDI characteristic`);
  // The value is empty. Reading it starts system pairing for a keyboard that requires it.
  if (characteristic.isReadable) await characteristic.read();
  return characteristic;
}

/** Connects to a BLE MIDI peripheral and streams its messages. Returns the function that closes it. */
export async function connectPeripheral(
  manager: BleManager,
  peripheralId: string,
  listener: ConnectionListener,
): Promise<() => Promise<void>> {
  const characteristic = await openCharacteristic(manager, peripheralId).catch(async (error: unknown) => {
    await cancelConnection(manager, peripheralId);
    throw error;
  });
  const reader = createBleReader(listener.onMessage);
  let isOpen = true;

  // Which of these reports a loss depends on the platform and the cause, and often several do.
  const subscriptions = [
    characteristic.monitor((error, update) => {
      const arrivalMs = performance.now();
      if (error) handleLoss();
      else if (isOpen && update?.value) reader.readPacket(fromBase64(update.value), arrivalMs);
    }),
    manager.onDeviceDisconnected(peripheralId, handleLoss),
    manager.onStateChange((state) => state !== State.PoweredOn && handleLoss()),
  ];

  async function closeConnection(): Promise<void> {
    isOpen = false;
    subscriptions.forEach((subscription) => subscription.remove());
    await cancelConnection(manager, peripheralId);
  }

  function handleLoss(): void {
    if (!isOpen) return;
    void closeConnection();
    listener.onLost();
  }

  return closeConnection;
}
