import type { BluetoothScanResult, MidiDevice, MidiMessage } from '@/types/midi';
import type { Unsubscribe } from '@/types/store';

export interface ConnectionListener {
  /** `timeMs` is on the clock of `performance.now()`. */
  onMessage(message: MidiMessage): void;
  /** Called at most once, after the connection has closed itself. */
  onLost(): void;
}

export interface MidiConnection {
  device: MidiDevice;
  /** Never rejects. */
  close(): Promise<void>;
}

interface MidiTransport {
  getDevices(): MidiDevice[];
  onDevicesChange(listener: () => void): Unsubscribe;
  connect(id: string, listener: ConnectionListener): Promise<MidiConnection>;
}

export interface UsbTransport extends MidiTransport {
  refreshDevices(): Promise<void>;
}

export interface BluetoothTransport extends MidiTransport {
  scan(): Promise<BluetoothScanResult>;
  watchDevice(id: string): Unsubscribe;
}

export function formatDeviceId(transport: MidiDevice['transport'], nativeId: string): string {
  return `${transport}:${nativeId}`;
}

export function isBluetoothId(id: string): boolean {
  return id.startsWith(formatDeviceId('bluetooth', ''));
}
