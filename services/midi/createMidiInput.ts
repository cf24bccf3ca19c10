import { createLayerFilter } from '@/engine/midi/createLayerFilter';
import { createEmitter } from '@/engine/store/createEmitter';
import type { UsbMidiModule } from '@/modules/usb-midi';
import type { Clock } from '@/types/clock';
import type { MidiDevice, MidiInput, MidiMessage } from '@/types/midi';
import type { ReportSink } from '@/types/reports';

import { createBluetoothTransport } from './bluetoothTransport';
import { isBluetoothId, type MidiConnection } from './transport';
import { createUsbTransport } from './usbTransport';

/** One `MidiInput` over USB and Bluetooth, with at most one keyboard connected. */
export function createMidiInput(usbMidi: UsbMidiModule, clock: Clock, reportSink: ReportSink): MidiInput {
  const usb = createUsbTransport(usbMidi, reportSink);
  const bluetooth = createBluetoothTransport();
  const devicesChange = createEmitter<[MidiDevice[]]>();
  const noteOn = createEmitter<[number, number, number]>();
  const noteOff = createEmitter<[number, number]>();
  const controlChange = createEmitter<[number, number, number]>();
  const disconnection = createEmitter();
  let connection: MidiConnection | undefined;
  /** The newest attempt to connect. An older one closes itself when it completes. */
  let pendingAttempt: { id: string; result: Promise<MidiDevice> } | undefined;

  const getDevices = (): MidiDevice[] => [...usb.getDevices(), ...bluetooth.getDevices()];
  for (const transport of [usb, bluetooth]) transport.onDevicesChange(() => devicesChange.emit(getDevices()));

  function emitMessage(message: MidiMessage): void {
    const timeMs = clock.convertSystemTime(message.timeMs);
    if (message.type === 'noteOn') noteOn.emit(message.pitch, message.velocity, timeMs);
    else if (message.type === 'noteOff') noteOff.emit(message.pitch, timeMs);
    else controlChange.emit(message.controller, message.value, timeMs);
  }

  async function openConnection(id: string): Promise<MidiDevice> {
    const isFirstLayer = createLayerFilter();
    const isCurrent = (): boolean => connection?.device.id === id;
    const nextConnection = await (isBluetoothId(id) ? bluetooth : usb).connect(id, {
      onMessage: (message) => isCurrent() && isFirstLayer(message) && emitMessage(message),
      onLost() {
        if (!isCurrent()) return;
        connection = undefined;
        disconnection.emit();
      },
    });
    if (pendingAttempt?.id !== id) {
      await nextConnection.close();
      throw new Error(`connecting to device ${id} was cancelled`);
    }
    void connection?.close();
    connection = nextConnection;
    return nextConnection.device;
  }

  return {
    async list() {
      await usb.refreshDevices();
      return getDevices();
    },
    scanBluetooth: bluetooth.scan,
    watchDevice: (id) => (isBluetoothId(id) ? bluetooth.watchDevice(id) : () => undefined),
    async connect(id) {
      if (pendingAttempt?.id === id) return pendingAttempt.result;
      pendingAttempt = undefined;
      if (connection?.device.id === id) return connection.device;
      const attempt = { id, result: openConnection(id) };
      pendingAttempt = attempt;
      return attempt.result.finally(() => {
        if (pendingAttempt === attempt) pendingAttempt = undefined;
      });
    },
    async disconnect() {
      const closingConnection = connection;
      pendingAttempt = undefined;
      connection = undefined;
      await closingConnection?.close();
    },
    onDevicesChange: devicesChange.subscribe,
    onNoteOn: noteOn.subscribe,
    onNoteOff: noteOff.subscribe,
    onCC: controlChange.subscribe,
    onDisconnect: disconnection.subscribe,
  };
}
