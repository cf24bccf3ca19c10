import type { BluetoothScanResult, MidiDevice } from './midi';

export type InputProblem =
  | { kind: Exclude<BluetoothScanResult, 'finished'> | 'none_found' }
  | { kind: 'connection_failed'; deviceId: string };

export interface InputChoice {
  devices: MidiDevice[];
  connectedId: string | undefined;
  connectingId: string | undefined;
  isScanning: boolean;
  problem: InputProblem | undefined;
  onScan(): void;
  onSelectDevice(deviceId: string): void;
  onSelectScreenKeys(): void;
  onDismissProblem(): void;
  onOpenSystemSettings(): void;
}

export interface KeyPress {
  pitch: number;
  /** Absent for an on-screen key. */
  velocity?: number;
}
