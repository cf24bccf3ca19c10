import { getOrCreate } from '@/engine/collections/getOrCreate';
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
  /** The id of the latest `connect` call. An attempt for any other id closes itself when it completes. */
  let requestedId: string | undefined;
  /** At most one for each id, since closing a second connection to a device would close the first too. */
  const pendingAttempts = new Map<string, Promise<MidiDevice>>();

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
    if (requestedId !== id) {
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
      requestedId = id;
      if (connection?.device.id === id) return connection.device;
      return getOrCreate(pendingAttempts, id, () =>
        openConnection(id).finally(() => pendingAttempts.delete(id)),
      );
    },
    async disconnect() {
      const closingConnection = connection;
      requestedId = undefined;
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
