import type { Unsubscribe } from './store';

export interface MidiDevice {
  /** Stable across replugging and relaunching. */
  id: string;
  name: string;
  transport: 'usb' | 'bluetooth';
}

export type BluetoothScanResult = 'finished' | 'denied' | 'blocked' | 'powered_off' | 'unsupported';

/** Every `timeMs` is the time of the key press on `Clock`, not the time of the callback. */
export interface MidiInput {
  /** The devices known now. It never prompts for a permission. */
  list(): Promise<MidiDevice[]>;
  /** Asks for Bluetooth permission and scans. Found devices are announced through `onDevicesChange`. */
  scanBluetooth(): Promise<BluetoothScanResult>;
  connect(id: string): Promise<MidiDevice>;
  disconnect(): Promise<void>;
  onDevicesChange(listener: (devices: MidiDevice[]) => void): Unsubscribe;
  onNoteOn(listener: (pitch: number, velocity: number, timeMs: number) => void): Unsubscribe;
  onNoteOff(listener: (pitch: number, timeMs: number) => void): Unsubscribe;
  onCC(listener: (controller: number, value: number, timeMs: number) => void): Unsubscribe;
  /** The connected device was lost. */
  onDisconnect(listener: () => void): Unsubscribe;
}
