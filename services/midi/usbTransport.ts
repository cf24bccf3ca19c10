import { createMidiParser, type MidiParser } from '@/engine/midi/createMidiParser';
import { convertWordsToBytes } from '@/engine/midi/universalPackets';
import { createEmitter } from '@/engine/store/createEmitter';
import type { UsbDevice, UsbMidiModule, UsbPacket } from '@/modules/usb-midi';
import type { MidiDevice } from '@/types/midi';
import type { ReportSink } from '@/types/reports';

import { type ConnectionListener, formatDeviceId, type MidiConnection, type UsbTransport } from './transport';

function describeDevice({ persistentId, name }: UsbDevice): MidiDevice {
  return { id: formatDeviceId('usb', persistentId), name: name.trim() || 'USB keyboard', transport: 'usb' };
}

export function createUsbTransport(usbMidi: UsbMidiModule, reportSink: ReportSink): UsbTransport {
  const devicesChange = createEmitter();
  let usbDevices: UsbDevice[] = [];

  async function refreshDevices(): Promise<void> {
    usbDevices = await usbMidi.listDevices();
    devicesChange.emit();
  }
  usbMidi.addListener('onDevicesChange', () => {
    refreshDevices().catch(() => reportSink.send({ area: 'midi', code: 'list_failed' }));
  });

  async function connectDevice(id: string, listener: ConnectionListener): Promise<MidiConnection> {
    const usbDevice = usbDevices.find((candidate) => describeDevice(candidate).id === id);
    if (!usbDevice) throw new Error(`no USB device has id ${id}`);
    const { handle } = usbDevice;
    const isPluggedIn = (): boolean => usbDevices.some((candidate) => candidate.handle === handle);
    const parsersByPort: MidiParser[] = [];

    function readPacket({ handle: packetHandle, portIndex, format, data, timeMs }: UsbPacket): void {
      if (packetHandle !== handle) return;
      // The origin of `performance.now()` is unspecified, so only the packet's age is taken from the module.
      const ageMs = usbMidi.getCurrentTimeMs() - timeMs;
      const systemTimeMs = performance.now() - ageMs;
      parsersByPort[portIndex] ??= createMidiParser(listener.onMessage);
      parsersByPort[portIndex].pushBytes(format === 'words' ? convertWordsToBytes(data) : data, systemTimeMs);
    }

    await usbMidi.open(handle);
    const packetSubscription = usbMidi.addListener('onPacket', readPacket);
    const unsubscribeFromDevices = devicesChange.subscribe(() => {
      if (isPluggedIn()) return;
      void closeConnection();
      listener.onLost();
    });

    async function closeConnection(): Promise<void> {
      packetSubscription.remove();
      unsubscribeFromDevices();
      await usbMidi.close(handle).catch(() => reportSink.send({ area: 'midi', code: 'disconnect_failed' }));
    }

    if (isPluggedIn()) return { device: describeDevice(usbDevice), close: closeConnection };
    await closeConnection();
    throw new Error(`the USB device with id ${id} was unplugged while opening`);
  }

  return {
    // Android gives two keyboards of one model the same id, so they are listed as one.
    getDevices: () => [
      ...new Map(usbDevices.map((device) => [device.persistentId, describeDevice(device)])).values(),
    ],
    onDevicesChange: devicesChange.subscribe,
    refreshDevices,
    connect: connectDevice,
  };
}
