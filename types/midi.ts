import type { Unsubscribe } from './store';

export interface MidiDevice {
  /** Stable across replugging and relaunching. */
  id: string;
  name: string;
  transport: 'usb' | 'bluetooth';
}

export type BluetoothScanResult =
  'finished' | 'denied' | 'blocked' | 'powered_off' | 'location_off' | 'unsupported';

export type MidiMessage = { channel: number; timeMs: number } & (
  | { type: 'noteOn'; pitch: number; velocity: number }
  | { type: 'noteOff'; pitch: number }
  | { type: 'controlChange'; controller: number; value: number }
);

/** Every `timeMs` is the time of the key press on `Clock`, not the time of the callback. */
export interface MidiInput {
  /** The devices known now. It never prompts for a permission. */
  list(): Promise<MidiDevice[]>;
  /** Asks for Bluetooth permission and scans. Found devices are announced through `onDevicesChange`. */
  scanBluetooth(): Promise<BluetoothScanResult>;
  /**
   * Looks for a device that was connected before, until the returned function is called, and announces it
   * through `onDevicesChange` when it is in range. It never prompts for a permission.
   */
  watchDevice(id: string): Unsubscribe;
  /** Replaces the current connection, which stays open if this one fails. */
  connect(id: string): Promise<MidiDevice>;
  disconnect(): Promise<void>;
  onDevicesChange(listener: (devices: MidiDevice[]) => void): Unsubscribe;
  onNoteOn(listener: (pitch: number, velocity: number, timeMs: number) => void): Unsubscribe;
  onNoteOff(listener: (pitch: number, timeMs: number) => void): Unsubscribe;
  onCC(listener: (controller: number, value: number, timeMs: number) => void): Unsubscribe;
  /** The connected device was lost. */
  onDisconnect(listener: () => void): Unsubscribe;
}
